import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, paragraphs, stamp } from './fields';

export const STATUSES = ['learning', 'competent', 'mastered'] as const;

export type Status = (typeof STATUSES)[number];

export interface Progress {
  pose_id: string;
  status: Status | null;
  is_favorite: boolean;
  note: string;
  status_changed_at: string | null;
  /** The newest of the row's field stamps. */
  updated_at: string;
}

export type ProgressByPose = Record<string, Progress>;

export const noteSchema = paragraphs(LIMITS.note, 'note_too_long');

export const progressChangeSchema = z.object({
  pose_id: id,
  updated_at: stamp,
  status: z.enum(STATUSES).nullable().optional(),
  is_favorite: z.boolean().optional(),
  note: noteSchema.optional(),
});

export type ProgressChange = z.output<typeof progressChangeSchema>;
