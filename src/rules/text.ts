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
