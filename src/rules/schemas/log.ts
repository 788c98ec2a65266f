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

/** As 2027-01. */
const month = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);

export const monthRangeSchema = z.object({ from: month, to: month });

/** A month's digest changes whenever one of its entries does. */
export const logDigestsSchema = z.object({
  digests: z.record(month, z.string()),
});

export const logMonthsSchema = z.object({
  months: z.record(month, logListSchema.extend({ digest: z.string() })),
});

export type EntryContent = z.output<typeof entryContentSchema>;
export type LogEntry = z.output<typeof logEntrySchema>;
export type EntryChange = z.output<typeof entryChangeSchema>;
export type LogList = z.output<typeof logListSchema>;
export type MonthRange = z.output<typeof monthRangeSchema>;
export type LogDigests = z.output<typeof logDigestsSchema>;
export type LogMonths = z.output<typeof logMonthsSchema>;
