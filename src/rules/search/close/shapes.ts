import type { Language } from '../../languages';
import { DIFFICULTIES, POSE_KINDS } from '../../schemas/pose';
import { NO_FILTER, SHAPE_TAGS, type PoseFilter, type Shape } from '../filter';
import { readQuery } from '../query';
import { remember } from '../remember';
import { phraseBooks } from '../words';
import { rephrase } from '../words/phrases';

const SHAPE_WORDS: ReadonlySet<string> = new Set([
  ...SHAPE_TAGS,
  ...POSE_KINDS,
  ...DIFFICULTIES,
]);

const wordsOfPhrases = remember((language: Language) =>
  [...phraseBooks(language).shapes.values()]
    .flat()
    .flatMap(({ words }) => words)
);

/** The shape and the levels that some of the words describe, if any do, and the other words. */
export function readShape(
  words: readonly string[],
  language: Language
): { filter: PoseFilter; others: string[] } | undefined {
  const meant = rephrase(words, phraseBooks(language).shapes);
  const others = meant.filter((word) => !SHAPE_WORDS.has(word));
  if (others.length === meant.length) return undefined;

  // The list for "upside" stays while "down" is being typed.
  const last = words.at(-1) ?? '';
  const isUnfinished =
    others.at(-1) === last &&
    wordsOfPhrases(language).some((word) => word.startsWith(last));
  if (isUnfinished) others.pop();

  const tags = SHAPE_TAGS.filter((tag) => meant.includes(tag));
  const kinds = POSE_KINDS.filter((kind) => meant.includes(kind));
  const levels = DIFFICULTIES.filter((level) => meant.includes(level));
  return { filter: { ...NO_FILTER, tags, kinds, levels }, others };
}

/** The shape of a query that describes one and says nothing else. */
export function describedShape(
  text: string,
  language: Language
): Shape | undefined {
  const words = readQuery(text, language).spoken;
  const read = readShape(words, language);
  if (read?.others.length !== 0) return undefined;
  const { tags, kinds, levels } = read.filter;
  return levels.length === 0 ? { tags, kinds } : undefined;
}
