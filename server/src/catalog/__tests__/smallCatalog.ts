import { afterAll, beforeEach } from 'vitest';
import { loadFixtureCatalog, readFixturePoses } from '../../../test/catalog';
import { createTestDatabase } from '../../../test/database';

export const HAND = { part: 'hand', x: 0.25, y: 0.5 };
export const BACK = { part: 'back', x: 0.5, y: 0.75 };
export const SIT = { slug: 'sit', name: 'Sit', difficulty: 'beginner' };
export const STAR = {
  slug: 'star',
  name: 'Star',
  difficulty: 'beginner',
  contacts: [HAND],
};
export const ARROW = { slug: 'arrow', name: 'Arrow', difficulty: 'advanced' };

const STAR_PHOTOS = `
  SELECT data FROM poses, unnest(photo_keys) WITH ORDINALITY photo (key, place) JOIN media USING (key)
  WHERE slug = 'star' ORDER BY place`;

/** A database for the file. Each test finds Sit, Star and one picture of the staff's in it. */
export async function openSmallCatalog() {
  const { pool, drop } = await createTestDatabase();
  const loadStar = (changes) =>
    loadFixtureCatalog(pool, [SIT, { ...STAR, ...changes }]);

  afterAll(drop);
  beforeEach(async () => {
    await pool.query(`TRUNCATE poses, media CASCADE;
      INSERT INTO media VALUES ('theirs.jpg', 'image/jpeg', 'theirs')`);
    await loadStar({});
  });

  return {
    pool,
    loadStar,
    editStar: (change) =>
      pool.query(`UPDATE poses SET ${change} WHERE slug = 'star'`),
    stored: () => readFixturePoses(pool),
    starPhotos: async () =>
      (await pool.query(STAR_PHOTOS)).rows.map(({ data }) => String(data)),
  };
}
