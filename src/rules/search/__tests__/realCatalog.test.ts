import { describe, expect, test } from 'vitest';
import { createPoseSearch } from '..';
import { ids, realCatalog } from '../../__tests__/fixtures';
import { LANGUAGES } from '../../languages';
import { describedShape } from '../close/shapes';
import { remember } from '../remember';
import { atLevel } from './support';

const { catalog } = realCatalog();
const searchIn = remember((language) => createPoseSearch(catalog, language));
const search = searchIn('en');
const tagged = (tag, poses = catalog) =>
  poses.filter(({ tags }) => tags.includes(tag)).map(({ id }) => id);

describe('by name', () => {
  test.each([
    ['en', 'hang knee', 'knee-hang'],
    ['en', 'balance back', 'back-balance'],
    ['fr', 'equilibre dors', 'back-balance'],
    ['ru', 'задний бал', 'back-balance'],
    ['en', 'knee hangs', 'knee-hang'],
    ['en', 'mermaids', 'mermaid'],
    ['en', 'kne hang', 'knee-hang'],
    ['en', 'pullups', 'pull-up'],
    ['en', '#maninthemoon', 'man-in-the-moon'],
    ['fr', 'cochon pendu', 'knee-hang'],
  ])('in %s, "%s" puts %s first', (language, query, id) => {
    const [first] = searchIn(language)(query);
    expect([first.pose.id, first.close]).toEqual([id, undefined]);
  });

  test.each([
    'gazelle 🦌',
    'gazelle✨',
    '🤸🏽‍♀️ gazelle ❤️',
    '• gazelle *',
    'gazelle ->',
  ])('"%s" finds what "gazelle" finds', (query) => {
    expect(search(query)).toEqual(search('gazelle'));
  });

  test('"splits" finds what "split" finds', () => {
    expect(search('split').length).toBeGreaterThan(20);
    expect(ids(search('splits')).sort()).toEqual(ids(search('split')).sort());
  });
});

describe('close matches', () => {
  test.each([
    ['en', 'gazelle pose', 'gazelle'],
    ['en', 'the mermaid', 'mermaid'],
    ['en', 'lyra mermaid', 'mermaid'],
    ['en', 'that moon thing', 'crescent-moon'],
    ['en', 'that moon one', 'crescent-moon'],
    ['en', 'the one where you hang by your knees', 'knee-hang'],
    ['en', 'lovely moon', 'crescent-moon'],
    ['en', 'tummy balance', 'front-balance'],
    ['fr', 'celle de la lune', 'crescent-moon'],
    ['de', 'wie geht die Gazelle', 'gazelle'],
    ['nl', 'zeemeerminnetje', 'mermaid'],
    ['uk', 'русалонька', 'mermaid'],
    ['de', 'irgendwas mit Mond', 'crescent-moon'],
    ['en', 'lyra hocks', 'knee-hang'],
    ['el', 'η γοργόνα', 'mermaid'],
    ['fr', "l'ange", 'angel'],
    ['en', 'Pencil - Bottom Bar', 'pencil'],
    ['en', 'one elbow hang', 'single-elbow-hang'],
    ['en', '1 elbow hang', 'single-elbow-hang'],
    ['en', 'single arm tuck', 'one-arm-tuck'],
    ['en', 'both elbow hang', 'double-elbow-hang'],
    ['en', 'hocks and elbow hang', 'knee-and-elbow-hang'],
    ['en', 'Back Balance - Hands On', 'back-balance-with-hands'],
    ['en', 'gazelle hands on', 'gazelle'],
    ['en', 'gazelle hands off', 'no-hands-gazelle'],
    ['de', 'gazelle freihändig', 'no-hands-gazelle'],
    ['en', 'mitm', 'man-in-the-moon'],
    ['en', 'upside down mitm', 'inverted-man-in-the-moon'],
    ['en', 'gazele', 'gazelle'],
    ['en', 'lion in the tree', 'lion-in-a-tree'],
    ['ru', 'вис подколенки', 'knee-hang'],
    ['en', 'meerjungfrau', 'mermaid'],
    ['en', 'η γοργόνα', 'mermaid'],
    ['en', 'rusalka', 'mermaid'],
    ['ru', 'rusalka', 'mermaid'],
    ['el', 'gorgona', 'mermaid'],
    ['el', 'anthropos sto feggari', 'man-in-the-moon'],
    ['en', 'аллегра', 'allegra'],
    ['ru', 'хокс', 'knee-hang'],
    ['en', 'spider under the bar', 'spider'],
    ['en', 'profile plank with flamenco grip', 'profile-plank'],
    ['en', 'single knee hang thing', 'single-knee-hang-with-hands'],
  ])('in %s, "%s" puts %s first', (language, query, id) => {
    const [first] = searchIn(language)(query);
    expect([first.pose.id, first.close]).toEqual([id, true]);
  });

  test.each([
    ['en', 'upside down', 'inverted'],
    ['en', 'the upside down one', 'inverted'],
    ['en', 'easy splits', 'split'],
    ['en', 'sitting', 'seated'],
    ['en', 'under the hoop', 'under'],
    ['fr', 'à l’envers', 'inverted'],
    ['ru', 'вниз головой', 'inverted'],
  ])('in %s, "%s" lists the poses tagged %s', (language, query, tag) => {
    const found = ids(searchIn(language)(query));
    expect(found).not.toHaveLength(0);
    expect(new Set(found)).toEqual(new Set(tagged(tag)));
  });

  test('a level narrows a shape down', () => {
    const advanced = catalog.filter(atLevel('advanced').isWanted);
    const found = ids(search('advanced splits'));
    expect(found).not.toHaveLength(0);
    expect(new Set(found)).toEqual(new Set(tagged('split', advanced)));
  });

  test('"backbend" lists the backbends of a level where no name has the word', () => {
    const { isWanted } = atLevel('beginner');
    const found = ids(search('backbend', { isWanted }));
    expect(found).not.toHaveLength(0);
    expect(new Set(found)).toEqual(
      new Set(tagged('backbend', catalog.filter(isWanted)))
    );
  });

  test('"backbend" is offered as a shape beside the names that have it', () => {
    expect(describedShape('Backbend', 'en')).toEqual({
      tags: ['backbend'],
      kinds: [],
    });
  });
});

test.each(LANGUAGES)('in %s, nonsense finds nothing', (language) => {
  const nonsense = [
    'asd',
    'asdfgh',
    'qwerty',
    'zzzz',
    'xyzzy plugh',
    'lorem ipsum',
    'hello world',
    'banana pose',
    'no idea',
    'constructor',
    '12345',
    '(*\\%',
    '🙂🙂🙂🙂',
    'йцукен',
  ];
  expect(
    nonsense.filter((query) => searchIn(language)(query).length > 0)
  ).toEqual([]);
});

test('a pasted page finds nothing, though it names a pose', () => {
  expect(
    search('Today we tried the gazelle, and it hurt. '.repeat(5000))
  ).toEqual([]);
});
