import { fold } from '../fold';
import type { Query } from '../query';

const WORDS_BEFORE = 1;
const WORDS_SHOWN = 8;

/** The few words of the note where the query starts, or undefined unless it holds every typed word. */
export function findInNote(note: string, query: Query): string | undefined {
  const folded = plain(note);
  const found = query.words.flatMap(
    ({ forms }) => forms.find((form) => folded.includes(form)) ?? []
  );
  if (found.length < query.words.length) return undefined;

  const words = note.trim().split(/\s+/);
  const at = words.findIndex((word) => plain(word).includes(found[0] ?? ''));
  const start = Math.max(0, at - WORDS_BEFORE);
  const end = start + WORDS_SHOWN;
  const excerpt = words.slice(start, end).join(' ');
  return `${start > 0 ? '…' : ''}${excerpt}${end < words.length ? '…' : ''}`;
}

function plain(text: string): string {
  return fold(text).replaceAll("'", '');
}
