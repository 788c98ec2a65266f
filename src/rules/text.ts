/** Counts code points, as PostgreSQL's char_length does: an emoji is not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The first `limit` characters, never half of a surrogate pair. */
export function firstCharacters(text: string, limit: number): string {
  return Array.from(text).slice(0, limit).join('');
}

/**
 * Pasted text as one line, with single spaces and none around it. A line with
 * nothing to see is empty. Others keep their invisible characters, which join emoji.
 */
export function toSingleLine(text: string): string {
  const line = text.replace(/[\s\u0085]+/g, ' ').trim();
  return withoutInvisibles(line).trim() === '' ? '' : line;
}

/** Drops the direction marks, soft hyphens and zero-width spaces of a paste. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** How much of `after` is new, which tells a paste from a keystroke. */
export function insertedLength(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail))
    tail++;
  return after.length - head - tail;
}
