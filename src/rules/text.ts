/** Counts code points, as PostgreSQL's char_length does: an emoji is not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The first `limit` characters, never half of a surrogate pair. */
export function firstCharacters(text: string, limit: number): string {
  return Array.from(text).slice(0, limit).join('');
}

/** Pasted text as one line, with single spaces and none around it. */
export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
