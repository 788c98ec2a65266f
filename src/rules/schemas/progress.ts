import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, line, paragraphs, stamp, textOrNull, time } from './fields';

export const STATUSES = ['learning', 'competent', 'mastered'] as const;

export const progressSchema = z.object({
  pose_id: id,
  status: z.enum(STATUSES).nullable(),
  is_favorite: z.boolean(),
  note: z.string(),
  /** What the user calls the pose. */
  own_name: z.string().nullable(),
  status_changed_at: time.nullable(),
  /** The newest of the row's field stamps. */
  updated_at: time,
});

export const noteSchema = paragraphs(LIMITS.note, 'note_too_long');

export const ownNameSchema = line(LIMITS.ownName, 'own_name_too_long');

export const progressChangeSchema = progressSchema
  .pick({ status: true, is_favorite: true })
  .extend({ note: noteSchema, own_name: textOrNull(ownNameSchema) })
  .partial()
  .extend({ pose_id: id, updated_at: stamp });

export type Status = (typeof STATUSES)[number];
export type Progress = z.output<typeof progressSchema>;
export type ProgressByPose = Record<string, Progress>;
export type ProgressChange = z.output<typeof progressChangeSchema>;
