import * as z from 'zod';
import { LIMITS } from '../limits';
import { parseMusicLink, type MusicKind } from '../music';
import { id, line, paragraphs, refuse, stamp, storableText } from './fields';

export const FLOW_TYPES = ['training', 'warmup', 'routine'] as const;

export const cueSchema = line(LIMITS.cue, 'cue_too_long');

const item = z.object({
  id,
  pose_id: id,
  cue: cueSchema.nullish().transform((cue) => cue || null),
});

const items = z
  .array(item)
  .max(LIMITS.flowItems, refuse('too_many_items'))
  .refine((list) => new Set(list.map(({ id }) => id)).size === list.length);

/** Whatever was pasted becomes a clean link. Nothing at all removes the link. */
const musicUrl = z
  .string()
  .trim()
  .nullable()
  .refine((text) => !text || parseMusicLink(text), refuse('invalid_music_link'))
  .transform((text) => parseMusicLink(text ?? '')?.url ?? null);

/** What a person writes in the Flow Editor. */
export const flowContentSchema = z.object({
  title: line(LIMITS.flowTitle, 'title_too_long').refine(
    (title) => title !== '',
    refuse('title_required')
  ),
  type: z.enum(FLOW_TYPES),
  description: paragraphs(LIMITS.flowDescription, 'description_too_long'),
  cover_key: storableText.max(200).nullable(),
  music_url: musicUrl,
  items,
});

export const flowChangeSchema = flowContentSchema
  .partial()
  .extend({ updated_at: stamp });

export const newFlowSchema = flowChangeSchema
  .required({ title: true, type: true })
  .extend({ id });

export const flowItemsSchema = z.object({ items, updated_at: stamp });

export type FlowItem = z.output<typeof item>;
export type FlowContent = z.output<typeof flowContentSchema>;
export type FlowChange = z.output<typeof flowChangeSchema>;
export type NewFlow = z.output<typeof newFlowSchema>;
export type FlowItemsChange = z.output<typeof flowItemsSchema>;

/** A flow as its recipients see it. Its items come in order. */
export interface SharedFlow extends FlowContent {
  id: string;
  music_kind: MusicKind | null;
  created_at: string;
  /** The newest of the flow's field stamps. */
  updated_at: string;
}

/** A flow as its owner sees it. */
export interface Flow extends SharedFlow {
  share_count: number;
}
