/**
 * Indexes items by each pair of letters in their text. The function it returns
 * gives, in their order, the items whose text holds all of some words. It reads
 * only those that have the words' rarest pair.
 */
export function createShortlist<Item extends { text: string }>(
  items: readonly Item[]
): (words: readonly string[]) => readonly Item[] {
  const byPair = new Map<string, Item[]>();
  for (const item of items) {
    for (const pair of new Set(letterPairs(item.text))) {
      const holders = byPair.get(pair);
      if (holders) holders.push(item);
      else byPair.set(pair, [item]);
    }
  }

  return (words) => {
    let shortlist = items;
    for (const pair of words.flatMap(letterPairs)) {
      const holders = byPair.get(pair) ?? [];
      if (holders.length < shortlist.length) shortlist = holders;
    }
    for (const word of words) {
      shortlist = shortlist.filter((item) => item.text.includes(word));
    }
    return shortlist;
  };
}

function letterPairs(text: string): string[] {
  const pairs: string[] = [];
  for (let end = 2; end <= text.length; end++)
    pairs.push(text.slice(end - 2, end));
  return pairs;
}
