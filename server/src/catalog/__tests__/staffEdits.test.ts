import { readFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  FIXTURE_POSES,
  loadFixtureCatalog,
  readFixturePoses,
} from '../../../test/catalog';
import { createBlankDatabase } from '../../../test/database';
import { migrate } from '../../database/migrate';
import { connect } from '../../database/pool';
import firstMermaid from './mermaid-1.0.0.json';
import { ARROW, BACK, HAND, openSmallCatalog, SIT } from './smallCatalog';

const { pool, loadStar, editStar, stored, starPhotos } =
  await openSmallCatalog();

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
