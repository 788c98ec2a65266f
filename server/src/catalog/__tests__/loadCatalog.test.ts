import { readFile } from 'node:fs/promises';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { isNewPose } from '@/rules/catalog';
import {
  FIXTURE_POSES,
  loadFixtureCatalog,
  readFixturePoses,
} from '../../../test/catalog';
import {
  createBlankDatabase,
  createTestDatabase,
} from '../../../test/database';
import { atOnce } from '../../../test/races';
import { migrate } from '../../database/migrate';
import { connect } from '../../database/pool';
import { describeLoad } from '../describeLoad';
import firstMermaid from './mermaid-1.0.0.json';

const HAND = { part: 'hand', x: 0.25, y: 0.5 };
const BACK = { part: 'back', x: 0.5, y: 0.75 };
const SIT = { slug: 'sit', name: 'Sit', difficulty: 'beginner' };
const STAR = {
  slug: 'star',
  name: 'Star',
  difficulty: 'beginner',
  contacts: [HAND],
};
const ARROW = { slug: 'arrow', name: 'Arrow', difficulty: 'advanced' };

let pool;
beforeAll(async () => {
  const database = await createTestDatabase();
  pool = database.pool;
  return database.drop;
});
beforeEach(async () => {
  await pool.query(`TRUNCATE poses, media CASCADE;
    INSERT INTO media VALUES ('theirs.jpg', 'image/jpeg', 'theirs')`);
  await loadStar({});
});

const loadStar = (changes) =>
  loadFixtureCatalog(pool, [SIT, { ...STAR, ...changes }]);
const editStar = (change) =>
  pool.query(`UPDATE poses SET ${change} WHERE slug = 'star'`);
const stored = () => readFixturePoses(pool);
const mediaKeys = async () =>
  (await pool.query('SELECT key FROM media')).rows.map(({ key }) => key);

async function starPhotos() {
  const { rows } = await pool.query(`
    SELECT data FROM poses, unnest(photo_keys) WITH ORDINALITY photo (key, place) JOIN media USING (key)
    WHERE slug = 'star' ORDER BY place`);
  return rows.map(({ data }) => String(data));
}

describe('adding', () => {
  it('keeps the teaching order', async () => {
    await loadFixtureCatalog(pool, [
      SIT,
      { ...ARROW, difficulty: 'beginner' },
      STAR,
    ]);
    expect(Object.keys(await stored())).toEqual(['sit', 'arrow', 'star']);
  });

  it('shows a later pose as new, and not a corrected one of the first set', async () => {
    await loadFixtureCatalog(pool, [SIT, { ...STAR, name: 'Big Star' }, ARROW]);
    const poses = Object.values(await stored());
    expect(poses.filter((pose) => isNewPose(pose, Date.now()))).toMatchObject([
      { slug: 'arrow' },
    ]);
  });

  it('adds a pose once when two loads race', async () => {
    const reports = await atOnce(2, () => loadFixtureCatalog(pool, [ARROW]));
    expect(reports.flatMap(({ added }) => added)).toHaveLength(1);
  });

  it('links poses by their ids', async () => {
    await loadFixtureCatalog(pool, [
      { ...SIT, leads_to: ['arrow'] },
      { ...ARROW, learn_first: ['sit'] },
    ]);
    const { sit, arrow } = await stored();
    expect([sit.leads_to, arrow.learn_first]).toEqual([[arrow.id], [sit.id]]);
  });

  it.each([
    [{ name: '' }, 'en.json: star needs a name'],
    [{ slug: 'sit' }, 'poses.json: sit is listed twice'],
    [{ tags: ['invertd'] }, /facts.json.*star.tags/s],
    [{ learn_first: ['sitt'] }, 'links.json: star names sitt'],
  ])('names the mistake in %j', async (mistake, message) => {
    await expect(loadStar(mistake)).rejects.toThrow(message);
  });
});

describe('correcting', () => {
  it.each([
    { difficulty: 'advanced' },
    { alt_names: ['Étoile'] },
    { kind: 'mount' },
    { tags: ['inside', 'split'] },
    { contacts: [BACK, HAND] },
    { contacts: [] },
  ])('brings %j', async (change) => {
    await loadStar(change);
    expect((await stored()).star).toMatchObject(change);
  });

  it('removes a name that the files no longer have', async () => {
    await loadStar({ greekName: 'Αστέρι' });
    await loadStar({});
    expect((await stored()).star.names).toEqual({ en: 'Star' });
  });

  it('sends phones nothing when the files are the same', async () => {
    const revisions = async () =>
      (await pool.query('SELECT max(revision) FROM poses')).rows;
    const before = await revisions();
    await loadStar({});
    expect(await revisions()).toEqual(before);
  });

  it('replaces a redrawn picture, and keeps its contacts', async () => {
    await loadStar({ redrawn: ['1.webp'] });
    expect(await starPhotos()).toEqual([
      'redrawn',
      'star/2.webp',
      'star/3.webp',
    ]);
    expect((await stored()).star.contacts).toEqual([HAND]);
  });

  it('deletes the files that it replaced, but not one that another pose shows', async () => {
    const { star } = await stored();
    await pool.query(`UPDATE poses SET thumb_key = $1 WHERE slug = 'sit'`, [
      star.thumb_key,
    ]);
    const before = await mediaKeys();
    await loadStar({ redrawn: ['2.webp', 'thumb.webp', 'spin.mp4'] });
    const after = await mediaKeys();
    expect(new Set(before.filter((key) => !after.includes(key)))).toEqual(
      new Set([star.photo_keys[1], star.video_key])
    );
  });
});

describe('what staff edited', () => {
  it('stays, load after load', async () => {
    await editStar(`difficulty = 'advanced', video_key = NULL`);
    await loadStar({ difficulty: 'intermediate', redrawn: ['spin.mp4'] });
    await loadStar({});
    expect((await stored()).star).toMatchObject({
      difficulty: 'advanced',
      video_key: null,
    });
  });

  it('in one language does not hold back another', async () => {
    await editStar(`names = names || '{"el": "Άστρο"}'`);
    await loadStar({ name: 'Big Star', greekName: 'Αστέρι' });
    expect((await stored()).star.names).toEqual({
      en: 'Big Star',
      el: 'Άστρο',
    });
  });

  it('may be the slug', async () => {
    await editStar(`slug = 'sun'`);
    await loadStar({ name: 'Big Star' });
    expect(Object.values(await stored())).toMatchObject([
      { slug: 'sit' },
      { slug: 'sun', names: { en: 'Big Star' } },
    ]);
  });

  it('is corrected again once the files have agreed with it', async () => {
    await editStar(`difficulty = 'advanced'`);
    await loadStar({ difficulty: 'advanced' });
    await loadStar({ difficulty: 'intermediate' });
    expect((await stored()).star.difficulty).toBe('intermediate');
  });

  it('may be the choice and order of pictures', async () => {
    await editStar(
      `photo_keys = ARRAY['theirs.jpg', photo_keys[3], photo_keys[2]]`
    );
    await loadStar({ redrawn: ['1.webp', '2.webp'] });
    expect(await starPhotos()).toEqual(['theirs', 'star/3.webp', 'redrawn']);
  });

  it.each([
    ['no markers on their picture', `photo_keys[1] = 'theirs.jpg'`, []],
    [
      'their markers on their picture',
      `photo_keys[1] = 'theirs.jpg', contacts = contacts || contacts`,
      [HAND, HAND],
    ],
    [
      'no markers that were placed on a picture since redrawn',
      'contacts = contacts || contacts',
      [BACK],
    ],
  ])('leaves %s', async (_, edit, contacts) => {
    await editStar(edit);
    await loadStar({ redrawn: ['1.webp'], contacts: [BACK] });
    expect((await stored()).star.contacts).toEqual(contacts);
  });

  it('may be a whole pose of their own under a listed slug', async () => {
    await pool.query(`INSERT INTO poses (slug, names, difficulty, photo_keys, thumb_key)
      VALUES ('arrow', '{"en": "Our Arrow"}', 'beginner', '{theirs.jpg}', 'theirs.jpg')`);
    const { arrow } = await stored();
    await loadFixtureCatalog(pool, [{ ...SIT, leads_to: ['arrow'] }, ARROW]);
    expect(await stored()).toMatchObject({
      arrow,
      sit: { leads_to: [arrow.id] },
    });
  });
});

describe('a withdrawn entry', () => {
  it('unpublishes its pose', async () => {
    await loadStar({ published: false });
    expect((await stored()).star.published).toBe(false);
  });

  it('can come back', async () => {
    const before = await stored();
    await loadStar({ published: false });
    await loadStar({});
    expect(await stored()).toEqual(before);
  });

  it('is not added to a database that never had it', async () => {
    await loadFixtureCatalog(pool, [{ ...ARROW, published: false }]);
    expect(Object.keys(await stored())).toEqual(['sit', 'star']);
  });

  it.each([true, false])(
    'does not overrule staff who set published to %s',
    async (published) => {
      await loadStar({ published: !published });
      await editStar(`published = ${published}`);
      await loadStar({ published: !published });
      expect((await stored()).star.published).toBe(published);
    }
  );
});

it('reports what it added, changed and kept', async () => {
  await editStar(`difficulty = 'advanced'`);
  const star = { ...STAR, greekName: 'Αστέρι', redrawn: ['2.webp'] };
  const report = await loadFixtureCatalog(pool, [SIT, star, ARROW]);
  expect(describeLoad(report).split('\n')).toEqual([
    'Poses added: 1',
    '  arrow',
    'Poses changed: 1',
    '  star: names.el, photo_keys.2',
    'Poses with staff edits kept: 1',
    '  star: difficulty',
  ]);
});

it('corrects all of the Mermaid that 1.0.0 loaded, but for what staff edited', async () => {
  const old = await createBlankDatabase();
  onTestFinished(() => old.drop());
  const db = await connect(old.url);
  await db.query(await readFile('test/fixtures/1.0.0/database.sql', 'utf8'));
  await db.end();

  // That database holds a test catalog, so it gets the release's own Mermaid here.
  const { photo_keys, thumb_key, video_key } = firstMermaid;
  const columns = Object.keys(firstMermaid).join();
  await old.pool.query(
    `INSERT INTO media SELECT unnest($1::text[]), 'image/webp', 'x'::bytea UNION SELECT $2, 'video/mp4', 'x'`,
    [[...photo_keys, thumb_key], video_key]
  );
  await old.pool.query(
    `UPDATE poses SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(NULL::poses, $1))
     WHERE slug = 'mermaid'`,
    [{ ...firstMermaid, names: { ...firstMermaid.names, de: 'Unsere Nixe' } }]
  );

  await migrate(old.url);
  const corrected = FIXTURE_POSES.map((pose) => ({
    ...pose,
    contacts: [BACK],
  }));
  await loadFixtureCatalog(old.pool, corrected);
  await loadFixtureCatalog(pool, corrected);
  const { mermaid } = await stored();
  expect((await readFixturePoses(old.pool)).mermaid).toEqual({
    ...mermaid,
    names: { ...mermaid.names, de: 'Unsere Nixe' },
    added_at: expect.any(String),
  });
});
