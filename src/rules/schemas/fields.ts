import * as z from 'zod';
import { LIMITS } from '../limits';
import type { RefusalCode } from '../refusals';
import { countCharacters, toSingleLine, withoutInvisibles } from '../text';

/**
 * On every answer of the API, as an ISO time. It sets the phone's clock, and
 * tells our answers from a Wi-Fi login page's.
 */
export const SERVER_TIME_HEADER = 'lyrid-time';

/** Says "deleted" on the 401 for a token whose account is gone. */
export const ACCOUNT_HEADER = 'lyrid-account';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

/** Options that make a failed check report the given refusal. */
export function refuse(code: RefusalCode): { error: RefusalCode } {
  return { error: code };
}

export const storableText = z
  .string()
  .refine(isStorable, refuse('invalid_text'));

// No character is made of more than this many UTF-16 units before normalizing.
const LONGEST_CHARACTER = 6;

/** Leaves alone text that cannot fit: normalizing a flood of accents takes a minute. */
function normalizeWithin(limit: number): (text: string) => string {
  return (text) =>
    text.length > limit * LONGEST_CHARACTER ? text : text.normalize();
}

export function paragraphs(limit: number, tooLong: RefusalCode): z.ZodString {
  return storableText
    .overwrite(normalizeWithin(limit))
    .refine((text) => countCharacters(text) <= limit, refuse(tooLong));
}

export function line(
  limit: number,
  tooLong: RefusalCode
): z.ZodType<string, string> {
  return z.string().overwrite(toSingleLine).pipe(paragraphs(limit, tooLong));
}

/** A few lines to another person, trimmed. One with nothing to see is empty. */
export function remark(
  limit: number,
  tooLong: RefusalCode
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => (toSingleLine(text) === '' ? '' : text.trim()))
    .pipe(paragraphs(limit, tooLong));
}

/** For text that can be taken away: an empty one is stored as null. */
export function textOrNull(
  text: z.ZodType<string, string>
): z.ZodType<string | null, string | null> {
  return text.nullable().transform((value) => value || null);
}

export function secondsUpTo(limit: number, outside: RefusalCode): z.ZodInt {
  const refusal = refuse(outside);
  return z.int(refusal).min(1, refusal).max(limit, refusal);
}

/** Counts before it checks: finding fault with each of a flood of entries takes seconds. */
export function listUpTo<Entry, Sent>(
  limit: number,
  tooMany: RefusalCode,
  entry: z.ZodType<Entry, Sent>
): z.ZodType<Entry[], Sent[]> {
  return z
    .array(z.custom<Sent>())
    .max(limit, refuse(tooMany))
    .pipe(z.array(entry));
}

export const id = z.guid().toLowerCase();

/** A time as the API writes it. */
export const time = z.iso.datetime({ precision: 3 });

/** When an edit was made, as UTC with milliseconds. */
export const stamp = z.iso
  .datetime({ offset: true, abort: true })
  .refine((time) => /^(19|2\d)\d\d-/.test(time), { abort: true })
  .transform((time) => new Date(time).toISOString());

// Wider than zod's own pattern, which refuses a&b@example.com and a@müller.de.
const ADDRESS =
  /^[\w'&+=#%~-]+(\.[\w'&+=#%~-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}[\p{L}\d-]+$/u;

/** Addresses compare without letter case or surrounding spaces. */
export const email = z
  .string()
  .overwrite(withoutInvisibles)
  .trim()
  .overwrite(normalizeWithin(LIMITS.email))
  .toLowerCase()
  // Phone keyboards curl the apostrophe in o'neill@.
  .overwrite((address) => address.replace(/[‘’]/g, "'"))
  .max(LIMITS.email, refuse('invalid_email'))
  .pipe(z.email({ pattern: ADDRESS, ...refuse('invalid_email') }));
