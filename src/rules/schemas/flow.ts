import * as z from 'zod';
import { LIMITS } from '../limits';
import { parseMusicLink } from '../music';
import {
  id,
  line,
  paragraphs,
  refuse,
  secondsUpTo,
  stamp,
  storableText,
  textOrNull,
  time,
} from './fields';
import {
  checkedItemSchema,
  flowItemSchema,
  itemList,
  sentItemSchema,
} from './flowItem';

export const FLOW_TYPES = ['training', 'warmup', 'routine'] as const;

/** What a person writes in the Flow Editor. */
export const flowContentSchema = z.object({
  title: z.string(),
  type: z.enum(FLOW_TYPES),
  description: z.string(),
  cover_key: z.string().nullable(),
  music_url: z.string().nullable(),
  music_title: z.string().nullable(),
  music_seconds: z.number().nullable(),
  /** In order. */
  items: z.array(flowItemSchema),
});

/** A flow as its recipients see it. */
export const sharedFlowSchema = flowContentSchema.extend({
  id,
  music_kind: z.enum(['spotify', 'youtube']).nullable(),
  /** The music's name and length are still an earlier song's. A flow that the phone made has no such key. */
  song_changed: z.boolean().optional(),
  created_at: time,
  /** The newest of the flow's field stamps. */
  updated_at: time,
});

/** A flow as its owner sees it. */
export const flowSchema = sharedFlowSchema.extend({
  share_count: z.int(),
  /** Set while the flow's link is on, so that a print made offline has its QR code. */
  link_token: z.string().nullish(),
});

/** Whatever was pasted becomes a clean link. Nothing at all removes the link. */
const musicUrl = z
  .string()
  .trim()
  .nullable()
  .refine((text) => !text || parseMusicLink(text), refuse('invalid_music_link'))
  .transform((text) => parseMusicLink(text ?? '')?.url ?? null);

/** Content that can be saved. A draft's may be half written. */
export const checkedContentSchema = flowContentSchema.extend({
  title: line(LIMITS.flowTitle, 'title_too_long').refine(
    (title) => title !== '',
    refuse('title_required')
  ),
  description: paragraphs(LIMITS.flowDescription, 'description_too_long'),
  cover_key: storableText.max(200).nullable(),
  music_url: musicUrl,
  music_title: textOrNull(line(LIMITS.musicTitle, 'music_title_too_long')),
  music_seconds: secondsUpTo(
    LIMITS.musicSeconds,
    'invalid_music_length'
  ).nullable(),
  items: itemList(checkedItemSchema),
});

export const flowItemsSchema = z.object({
  items: itemList(sentItemSchema),
  /** The list that the edit started from. With it, the lists are merged. */
  base_items: itemList(sentItemSchema).optional(),
  updated_at: stamp,
});

export const flowChangeSchema = checkedContentSchema
  .extend({
    ...flowItemsSchema.shape,
    /** All of the music as the edit leaves it, changed or not. */
    song: checkedContentSchema
      .pick({ music_title: true, music_seconds: true })
      .extend({ music_url: storableText.max(LIMITS.musicLink).nullable() }),
  })
  .partial()
  .required({ updated_at: true });

export const newFlowSchema = flowChangeSchema
  .omit({ base_items: true, song: true })
  .required({ title: true, type: true })
  .extend({ id });

export type FlowContent = z.output<typeof flowContentSchema>;
export type SharedFlow = z.output<typeof sharedFlowSchema>;
export type Flow = z.output<typeof flowSchema>;
export type FlowChange = z.output<typeof flowChangeSchema>;
export type NewFlow = z.output<typeof newFlowSchema>;
