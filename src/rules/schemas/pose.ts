import * as z from 'zod';
import type { Language } from '../languages';

/** Easiest first. */
export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;

/** Every kind but `pose` is a move. */
export const POSE_KINDS = [
  'pose',
  'mount',
  'dismount',
  'roll',
  'beat',
  'spin',
  'conditioning',
] as const;

/** A pose has at most one place. */
export const TAG_GROUPS = {
  place: ['under', 'on-bar', 'inside', 'on-top'],
  shape: ['inverted', 'seated', 'standing', 'split', 'backbend', 'no-hands'],
  heldBy: [
    'knees',
    'hips',
    'back',
    'elbows',
    'shoulders',
    'feet',
    'hands-only',
  ],
  needs: ['two-straps', 'spotter'],
} as const;

export const POSE_TAGS = Object.values(TAG_GROUPS).flat();

/** `side` is the side of the hip, `pelvis` its back, and `hips` the hip crease. */
export const CONTACT_PARTS = [
  'hand',
  'elbow',
  'arm',
  'armpit',
  'shoulder',
  'neck',
  'chest',
  'belly',
  'side',
  'back',
  'pelvis',
  'hips',
  'seat',
  'thigh',
  'knee',
  'shin',
  'ankle',
  'foot',
] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];
export type PoseKind = (typeof POSE_KINDS)[number];
export type PoseTag = (typeof POSE_TAGS)[number];
export type ContactPart = (typeof CONTACT_PARTS)[number];

type Translated = { en: string } & Partial<Record<Language, string>>;

const translatedSchema: z.ZodType<Translated> = z
  .object({ en: z.string() })
  .catchall(z.string());

/** A part that bears weight, in fractions of the first picture from its top left. */
export const contactSchema = z.object({
  part: z.enum(CONTACT_PARTS),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});

/** Passes over the entries that only a newer version knows. */
function knownOnly<Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(entry.nullable().catch(null))
    .transform((entries) => entries.filter((known) => known !== null));
}

export const poseSchema = z.object({
  id: z.string(),
  slug: z.string(),
  names: translatedSchema,
  alt_names: z.array(z.string()),
  difficulty: z.enum(DIFFICULTIES),
  kind: z.enum(POSE_KINDS).catch('pose'),
  tags: knownOnly(z.enum(POSE_TAGS)),
  description: translatedSchema,
  /** The description is empty because the plan did not open the pose when it was fetched. */
  description_withheld: z.boolean(),
  photo_keys: z.array(z.string()),
  video_key: z.string().nullable(),
  thumb_key: z.string(),
  contacts: knownOnly(contactSchema),
  /** Ids, which may be of poses that are not published. */
  learn_first: z.array(z.string()),
  leads_to: z.array(z.string()),
  /** Teaching order within the level. */
  sort_order: z.number(),
  added_at: z.string(),
  /** A withdrawn pose comes with no text and no media. */
  published: z.boolean(),
});

export const catalogChangesSchema = z.object({
  poses: z.array(poseSchema),
  /** Sent back as `since` to get only what changed afterwards. */
  cursor: z.string(),
});

export type Contact = z.output<typeof contactSchema>;
export type Pose = z.output<typeof poseSchema>;
export type CatalogChanges = z.output<typeof catalogChangesSchema>;
