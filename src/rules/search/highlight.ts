import { fold } from './fold';
import { nameSpellings, type Spelling } from './names';
import { FIT, fitOf, readQuery, type Query } from './query';

interface NamePart {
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
export function highlightMatch(name: string, text: string): NamePart[] {
  const query = readQuery(text);
  const spelling =
    query.words.length > 0 &&
    nameSpellings(name).find((each) => fitOf(each, query) !== FIT.none);
  if (!spelling) return [{ text: name, matched: false }];

  const spans = matchedSpans(spelling, query);
  const parts: NamePart[] = [];
  for (const { character, start, end } of locateCharacters(spelling)) {
    const matched = spans.some((span) => span.start < end && start < span.end);
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += character;
    else parts.push({ text: character, matched });
  }
  return parts;
}

/** The query in one piece where the name has it so, else each of its words. */
function matchedSpans(spelling: Spelling, query: Query): Span[] {
  const { letters, wordStarts, tails } = spelling;
  const pieces = tails.includes(` ${query.letters}`)
    ? [query.letters]
    : query.words;

  const spans: Span[] = [];
  for (const piece of pieces) {
    const starts = wordStarts.filter((at) => letters.startsWith(piece, at));
    // In "stand s", the "s" looks for a word of its own.
    const unused = starts.find((at) =>
      spans.every(({ start }) => start !== at)
    );
    const start = unused ?? starts[0] ?? findInsideWord(spelling, piece);
    spans.push({ start, end: start + piece.length });
  }
  return spans;
}

function findInsideWord({ spaced }: Spelling, word: string): number {
  return spaced.slice(0, spaced.indexOf(word)).replaceAll(' ', '').length;
}

/** The letters that each character became: two for "ß", none for a space. */
function locateCharacters({
  name,
  letters,
}: Spelling): (Span & { character: string })[] {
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
