import type { Language } from '../../languages';
import type { PoseMatch } from '../match';
import type { Names, TextByPose } from '../names';
import type { Query } from '../query';
import { remember } from '../remember';
import { dropFillers, meaningOf } from '../words';
import { indexMeanings } from './meanings';
import { createNoteSearch } from './notes';
import { indexOtherLanguages } from './otherLanguages';
import { STEPS, type Catalog } from './steps';

type CloseSearch = (
  query: Query,
  notes: TextByPose,
  keepWanted: (matches: PoseMatch[]) => PoseMatch[]
) => PoseMatch[];

/** Longer text is a paste, and holds some pose's name only by chance. */
const MOST_LETTERS = 100;

export function createCloseSearch(
  everyPose: readonly PoseMatch[],
  names: Names,
  language: Language
): CloseSearch {
  const catalog: Catalog = {
    language,
    everyPose,
    names,
    meanings: remember(() => indexMeanings(names.all, language)),
    otherLanguages: remember(() =>
      indexOtherLanguages(everyPose.map(({ pose }) => pose))
    ),
    searchNotes: createNoteSearch(everyPose),
  };

  return (query, notes, keepWanted) => {
    if (query.letters.length > MOST_LETTERS) return [];
    const words = withoutPronoun(query.spoken);
    const kept = dropFillers(words, language);
    const meant = meaningOf(words, language);
    const asked = { query, words, kept, meant, notes };

    for (const step of STEPS) {
      const matches = keepWanted(step(asked, catalog));
      if (matches.length > 0)
        return matches.map((match) => ({ ...match, close: true }));
    }
    return [];
  };
}

/** In "that moon one", the last word is no number. */
function withoutPronoun(words: string[]): string[] {
  const endsInPronoun = words.length > 1 && /^ones?$/.test(words.at(-1) ?? '');
  return endsInPronoun ? words.slice(0, -1) : words;
}
