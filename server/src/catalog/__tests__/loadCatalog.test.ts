import { describe, expect, it } from 'vitest';
import { isNewPose } from '@/rules/catalog';
import { loadFixtureCatalog } from '../../../test/catalog';
import { atOnce } from '../../../test/races';
import { describeLoad } from '../describeLoad';
import { ARROW, BACK, HAND, openSmallCatalog, SIT, STAR } from './smallCatalog';

const { pool, loadStar, editStar, stored, starPhotos } =
  await openSmallCatalog();

const mediaKeys = async () =>
  (await pool.query('SELECT key FROM media')).rows.map(({ key }) => key);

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
