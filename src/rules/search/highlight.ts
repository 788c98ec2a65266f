import type { Language } from '../languages';
import { fitOf } from './byName';
import { fold } from './fold';
import { nameSpellings, type Spelling } from './names';
import { readQuery, type Query } from './query';

export interface NamePart {
  text: string;
  matched: boolean;
}

/** A stretch of a spelling's letters. `end` is just past it. */
interface Span {
  start: number;
  end: number;
}

const CHARACTER_WITH_MARKS = /[^]\p{M}*/gu;

/** The name in consecutive parts. One unmatched part if the query does not find it. */
export function highlightMatch(
  name: string,
  text: string,
  language: Language
): NamePart[] {
  const query = readQuery(text, language);
  const spelling =
    query.words.length > 0 &&
    nameSpellings(name).find((each) => fitOf(each, query));
  if (!spelling) return [{ text: name, matched: false }];

  const spans = matchedSpans(spelling, query);
  const parts: NamePart[] = [];
  for (const { character, start, end } of locateCharacters(name, spelling)) {
    const matched = spans.some((span) => span.start < end && start < span.end);
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += character;
    else parts.push({ text: character, matched });
  }
  return parts;
}

function matchedSpans(spelling: Spelling, query: Query): Span[] {
  const spans: Span[] = [];
  for (const piece of piecesToMark(spelling, query)) {
    const starts = findAtWordStarts(spelling, piece);
    // In "stand s", the "s" looks for a word of its own.
    const unused = starts.find((at) =>
      spans.every(({ start }) => start !== at)
    );
    const start = unused ?? starts[0] ?? findInsideWord(spelling, piece);
    spans.push({ start, end: start + piece.length });
  }
  return spans;
}

/** The typed words as the name has them, in one piece where they follow each other. */
function piecesToMark({ words, tails }: Spelling, query: Query): string[] {
  const pieces = query.words.map(({ typed, forms }) =>
    words.some((word) => word.startsWith(typed))
      ? typed
      : (forms.find((form) => words.includes(form)) ?? typed)
  );
  const together = pieces.join('');
  return tails.includes(` ${together}`) ? [together] : pieces;
}

function findAtWordStarts(
  { letters, tails }: Spelling,
  piece: string
): number[] {
  return tails
    .split(' ')
    .filter((tail) => tail.startsWith(piece))
    .map((tail) => letters.length - tail.length);
}

function findInsideWord({ words }: Spelling, piece: string): number {
  const spaced = words.join(' ');
  return spaced.slice(0, spaced.indexOf(piece)).replaceAll(' ', '').length;
}

/** The letters that each character became: two for "ß", none for a space. */
function locateCharacters(
  name: string,
  { letters }: Spelling
): (Span & { character: string })[] {
  let end = 0;
  return (name.match(CHARACTER_WITH_MARKS) ?? []).map((character) => {
    const folded = fold(character);
    // The "e" of a spelled-out umlaut has no character of its own.
    const skipsE =
      !letters.startsWith(folded, end) && letters.startsWith(`e${folded}`, end);
    const start = skipsE ? end + 1 : end;
    end = letters.startsWith(folded, start) ? start + folded.length : start;
    return { character, start, end };
  });
}
