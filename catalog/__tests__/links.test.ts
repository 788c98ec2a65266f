import { expect, test } from 'vitest';
import linksBySlug from '../links.json';
import listed from '../poses.json';

interface Entry {
  slug: string;
  difficulty: string;
  kind?: string;
  published?: boolean;
}
type Way = 'learn_first' | 'leads_to';

const WAYS: Way[] = ['learn_first', 'leads_to'];
const LEVELS = ['beginner', 'intermediate', 'advanced'];

const links: Record<string, Record<Way, string[]>> = linksBySlug;
const entries: Entry[] = listed.filter(
  ({ published = true }: Entry) => published
);
const slugs = entries.map(({ slug }) => slug);
const entryOf = Object.fromEntries(entries.map((entry) => [entry.slug, entry]));

const levelOf = (slug: string) => LEVELS.indexOf(entryOf[slug].difficulty);
const isDismount = (slug: string) => entryOf[slug].kind === 'dismount';
const pairsOf = (way: Way) =>
  slugs.flatMap((from) => links[from][way].map((to) => ({ from, to })));

/** Everything one or more links away, by way of nothing harder. */
function reachedFrom(slug: string, way: Way): string[] {
  const stepsFrom = (from: string) =>
    links[from][way].filter((to) => levelOf(to) <= levelOf(slug));
  const reached = new Set(stepsFrom(slug));
  for (const each of reached) {
    for (const next of stepsFrom(each)) reached.add(next);
  }
  return [...reached];
}

test('every published entry has links, and no other has', () => {
  expect(Object.keys(links).toSorted()).toEqual(slugs.toSorted());
});

test.each(WAYS)('%s names only other published entries', (way) => {
  const strays = pairsOf(way).filter(
    ({ from, to }) => to === from || !slugs.includes(to)
  );
  expect(strays).toEqual([]);
});

test.each(WAYS)('%s names nothing twice', (way) => {
  const repeating = slugs.filter(
    (slug) => new Set(links[slug][way]).size < links[slug][way].length
  );
  expect(repeating).toEqual([]);
});

test('only the first hang and the first sit have nothing to learn first', () => {
  const firsts = slugs.filter((slug) => links[slug].learn_first.length === 0);
  expect(firsts).toEqual(['straight-arm-hang', 'basic-sit']);
});

test('there are at most three to learn first', () => {
  expect(slugs.filter((slug) => links[slug].learn_first.length > 3)).toEqual(
    []
  );
});

test('nothing to learn first is harder than its entry', () => {
  const harder = pairsOf('learn_first').filter(
    ({ from, to }) => levelOf(to) > levelOf(from)
  );
  expect(harder).toEqual([]);
});

test('no entry has to be learned before itself', () => {
  const circular = slugs.filter((slug) =>
    reachedFrom(slug, 'learn_first').includes(slug)
  );
  expect(circular).toEqual([]);
});

test('an entry leads to at most four', () => {
  expect(slugs.filter((slug) => links[slug].leads_to.length > 4)).toEqual([]);
});

test('every entry leads to something that is no harder', () => {
  const cornered = slugs.filter((slug) =>
    links[slug].leads_to.every((next) => levelOf(next) > levelOf(slug))
  );
  expect(cornered).toEqual([]);
});

test('no Beginner entry leads to an Advanced one', () => {
  const leaps = pairsOf('leads_to').filter(
    ({ from, to }) => levelOf(to) > levelOf(from) + 1
  );
  expect(leaps).toEqual([]);
});

test('a dismount leads only to mounts', () => {
  const kinds = pairsOf('leads_to')
    .filter(({ from }) => isDismount(from))
    .map(({ to }) => entryOf[to].kind);
  expect(new Set(kinds)).toEqual(new Set(['mount']));
});

test('every entry finds its way to a dismount through nothing harder', () => {
  const stranded = slugs.filter(
    (slug) => !reachedFrom(slug, 'leads_to').some(isDismount)
  );
  expect(stranded).toEqual([]);
});
