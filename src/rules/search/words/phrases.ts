import { foldEveryWay, spokenWords } from '../fold';

interface Phrase {
  /** Folded. */
  words: string[];
  /** The words that it stands for. */
  meant: string[];
}

/** Phrases by their first word, the longest first. */
export type PhraseBook = Map<string, Phrase[]>;

/** Each list has commas between its phrases, and is under what they mean. */
export function readPhrases(lists: Record<string, string>): Phrase[] {
  return Object.entries(lists).flatMap(([meaning, list]) =>
    list
      .split(',')
      .flatMap(foldEveryWay)
      .map((phrase) => ({
        words: spokenWords(phrase),
        meant: meaning.split(' ').filter(Boolean),
      }))
  );
}

/** Of two meanings of one phrase, the later counts. */
export function toPhraseBook(phrases: readonly Phrase[]): PhraseBook {
  const book: PhraseBook = new Map();
  const shortestFirst = [...phrases].sort(
    (a, b) => a.words.length - b.words.length
  );
  for (const phrase of shortestFirst) {
    const [first = ''] = phrase.words;
    book.set(first, [phrase, ...(book.get(first) ?? [])]);
  }
  return book;
}

/** Replaces each phrase of the book by what it stands for. The longest phrase wins. */
export function rephrase(words: readonly string[], book: PhraseBook): string[] {
  const rephrased: string[] = [];
  for (let start = 0; start < words.length;) {
    const first = words[start] ?? '';
    const phrase = book
      .get(first)
      ?.find((each) =>
        each.words.every((word, at) => word === words[start + at])
      );
    if (phrase) rephrased.push(...phrase.meant);
    else rephrased.push(first);
    start += phrase?.words.length ?? 1;
  }
  return rephrased;
}
