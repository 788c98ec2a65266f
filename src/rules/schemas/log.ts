import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, paragraphs, refuse, stamp, storableText, time } from './fields';
import { checkedItemSchema, flowItemSchema } from './flowItem';

/** A day on the phone's calendar, as 2027-01-08. It is in no time zone. */
const day = z.iso
  .date(refuse('invalid_day'))
  .regex(/^(19|2\d)/, refuse('invalid_day'));

/** What the user writes. As in a flow's step, a label stands for what the catalog lacks. */
export const entryContentSchema = flowItemSchema
  .pick({ pose_id: true, label: true, side: true })
  .extend({ day, note: z.string(), photo_key: z.string().nullable() });

export const ENTRY_FIELDS = entryContentSchema.keyof().options;

export const logEntrySchema = entryContentSchema.extend({
  id,
  /** When it was logged. It orders the entries of a day. */
  created_at: time,
  updated_at: time,
});

/** Content that is within the limits. A draft's may not be. */
export const checkedEntrySchema = entryContentSchema.extend({
  label: checkedItemSchema.shape.label,
  note: paragraphs(LIMITS.entryNote, 'entry_note_too_long'),
  photo_key: storableText.max(200).nullable(),
});

/** A field that it leaves out stays as it is. Only a new entry takes `created_at`. */
export const entryChangeSchema = checkedEntrySchema
  .partial()
  .extend({ created_at: stamp.optional(), updated_at: stamp });

export const logListSchema = z.object({ entries: z.array(logEntrySchema) });

export type EntryContent = z.output<typeof entryContentSchema>;
export type LogEntry = z.output<typeof logEntrySchema>;
export type EntryChange = z.output<typeof entryChangeSchema>;
export type LogList = z.output<typeof logListSchema>;
