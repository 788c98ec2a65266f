import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, line, paragraphs, stamp, textOrNull, time } from './fields';
import { SIDES } from './flowItem';

export const STATUSES = ['learning', 'competent', 'mastered'] as const;

const status = z.enum(STATUSES).nullable();

const historyItemSchema = z.object({ status, at: time });

export const progressSchema = z.object({
  pose_id: id,
  status,
  is_favorite: z.boolean(),
  note: z.string(),
  /** What the user calls the pose. */
  own_name: z.string().nullable(),
  weak_side: z.enum(SIDES).nullable(),
  /** The latest changes of status, oldest first. Only the server writes it. */
  history: z.array(historyItemSchema),
  status_changed_at: time.nullable(),
  /** The newest of the row's field stamps. */
  updated_at: time,
});

export const noteSchema = paragraphs(LIMITS.note, 'note_too_long');

export const ownNameSchema = line(LIMITS.ownName, 'own_name_too_long');

export const progressChangeSchema = progressSchema
  .pick({ status: true, is_favorite: true, weak_side: true })
  .extend({ note: noteSchema, own_name: textOrNull(ownNameSchema) })
  .partial()
  .extend({ pose_id: id, updated_at: stamp });

export type Status = (typeof STATUSES)[number];
export type HistoryItem = z.output<typeof historyItemSchema>;
export type Progress = z.output<typeof progressSchema>;
export type ProgressByPose = Record<string, Progress>;
export type ProgressChange = z.output<typeof progressChangeSchema>;
