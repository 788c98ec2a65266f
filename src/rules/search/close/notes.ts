import { fold } from '../fold';
import type { PoseMatch } from '../match';
import type { TextByPose } from '../names';
import type { Query } from '../query';
import { remember } from '../remember';

const WORDS_BEFORE = 1;
const WORDS_SHOWN = 8;

/** Finds the poses whose note holds every typed word. */
export function createNoteSearch(
  everyPose: readonly PoseMatch[]
): (notes: TextByPose, query: Query) => PoseMatch[] {
  const plainNote = remember(plain);

  function excerptOf(note: string, query: Query): string | undefined {
    const found = query.words.flatMap(
      ({ forms }) => forms.find((form) => plainNote(note).includes(form)) ?? []
    );
    if (found.length < query.words.length) return undefined;
    return excerptAround(found[0] ?? '', note);
  }

  return (notes, query) => {
    const excerpts = new Map<string, string>();
    for (const [id, note] of Object.entries(notes)) {
      const excerpt = excerptOf(note, query);
      if (excerpt) excerpts.set(id, excerpt);
    }
    if (excerpts.size === 0) return [];
    return everyPose
      .filter(({ pose }) => excerpts.has(pose.id))
      .map((match) => ({ ...match, note: excerpts.get(match.pose.id) }));
  };
}

function excerptAround(found: string, note: string): string {
  const words = note.trim().split(/\s+/);
  const at = words.findIndex((word) => plain(word).includes(found));
  const start = Math.max(0, at - WORDS_BEFORE);
  const end = start + WORDS_SHOWN;
  const excerpt = words.slice(start, end).join(' ');
  return `${start > 0 ? '…' : ''}${excerpt}${end < words.length ? '…' : ''}`;
}

function plain(text: string): string {
  return fold(text).replaceAll("'", '');
}
