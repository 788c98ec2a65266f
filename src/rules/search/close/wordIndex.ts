import type { Pose } from '../../schemas/pose';

export interface IndexedName {
  pose: Pose;
  text: string;
  /** The words that find it. */
  words: readonly string[];
}

/** For each typed word, the known words that it may be. */
export type Readings = readonly (readonly string[])[];

export interface WordIndex<Name> {
  /** Every word of every name. */
  known: string[];
  /** The names that hold any of the typed words, and how many each holds. */
  countHeld: (readings: Readings) => Map<Name, number>;
  holdingAll: (readings: Readings) => Name[];
}

export function indexByWord<Name extends IndexedName>(
  names: readonly Name[]
): WordIndex<Name> {
  const byWord = new Map<string, Name[]>();
  for (const name of names) {
    for (const word of name.words) {
      const holders = byWord.get(word);
      if (holders) holders.push(name);
      else byWord.set(word, [name]);
    }
  }

  const holdersOf = (word: string): Name[] => byWord.get(word) ?? [];
  const holdingAny = (words: readonly string[]): Set<Name> =>
    new Set([...new Set(words)].flatMap(holdersOf));
  const frequency = (words: readonly string[]): number =>
    words.reduce((sum, word) => sum + holdersOf(word).length, 0);

  return {
    known: [...byWord.keys()],
    countHeld(readings) {
      const counts = new Map<Name, number>();
      for (const words of readings)
        for (const name of holdingAny(words))
          counts.set(name, (counts.get(name) ?? 0) + 1);
      return counts;
    },
    holdingAll(readings) {
      const [rarest = [], ...others] = [...readings].sort(
        (a, b) => frequency(a) - frequency(b)
      );
      return [...holdingAny(rarest)].filter((name) =>
        others.every((words) => words.some((word) => name.words.includes(word)))
      );
    },
  };
}
