import { oncePerPose, type PoseMatch } from './match';
import type { Names, PoseName, Spelling } from './names';
import type { Query, QueryWord } from './query';

/** How well a name fits a query. */
type Fit = 'exact' | 'everyWord' | 'startOfName' | 'startOfWord' | 'insideWord';

/** The poses with a name that holds every typed word. Equal fits keep the order of `names`. */
export function findByName(names: Names, query: Query): PoseMatch[] {
  const found: Record<Fit, PoseName[]> = {
    exact: [],
    everyWord: [],
    startOfName: [],
    startOfWord: [],
    insideWord: [],
  };
  names.withLetters(query.stems).forEach((name) => {
    const fit = fitOf(name, query);
    if (fit) found[fit].push(name);
  });
  const { exact, everyWord, startOfName, startOfWord, insideWord } = found;
  return oncePerPose(
    exact.concat(everyWord, startOfName, startOfWord, insideWord)
  );
}

/** Undefined unless the name holds every typed word. The word that fits worst decides. */
export function fitOf(spelling: Spelling, query: Query): Fit | undefined {
  // Otherwise "ecke" would find "Rücken", by way of "ruecken".
  if (spelling.spellsOutUmlaut && !query.maySpellOutUmlaut) return undefined;

  if (spelling.letters === query.letters) return 'exact';
  const startsName = spelling.letters.startsWith(query.letters);
  if (startsName || query.words.every((word) => startsAWord(word, spelling))) {
    if (isEveryWordTyped(spelling, query)) return 'everyWord';
    return startsName ? 'startOfName' : 'startOfWord';
  }
  const holdsAll = query.words.every(
    (word) => isInsideAWord(word, spelling) || startsAWord(word, spelling)
  );
  return holdsAll ? 'insideWord' : undefined;
}

/** From there it may run on into the next words: "birdsnest". */
function startsAWord(word: QueryWord, spelling: Spelling): boolean {
  // A filler counts only whole, or "a gazelle" would find just "Gazelle Allegra".
  if (word.isFiller) return isAWholeWord(word, spelling);
  return (
    spelling.tails.includes(word.afterSpace) ||
    (word.forms.length > 1 && isAWholeWord(word, spelling))
  );
}

/** Or the whole name, run together: "pullups". */
function isAWholeWord(
  { forms }: QueryWord,
  { words, letters }: Spelling
): boolean {
  return forms.some((form) => words.includes(form) || form === letters);
}

/** It may not run on: "knee" is not in "Hock Needle". */
function isInsideAWord(word: QueryWord, { words }: Spelling): boolean {
  return !word.isFiller && words.some((whole) => whole.includes(word.typed));
}

function isEveryWordTyped({ words }: Spelling, query: Query): boolean {
  return (
    words.length <= query.words.length &&
    words.every((word) => query.words.some(({ forms }) => forms.includes(word)))
  );
}
