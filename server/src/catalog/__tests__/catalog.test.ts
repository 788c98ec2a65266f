import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { isNewPose } from '@/rules/catalog';
import { untilBlocked } from '../../../test/activity';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  FIXTURE_POSES,
  loadFixtureCatalog,
  readFixturePoses,
} from '../../../test/catalog';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';
import { connect } from '../../database/pool';

let api: TestApi;
let user: TestUser;
beforeAll(async () => {
  api = await startTestApi();
  user = await api.signIn('premium');
  return api.close;
});

const refresh = async (since = '') =>
  (await user.get(`/poses?since=${since}`)).body;

async function changedBy(change) {
  const { cursor } = await refresh();
  await change();
  return (await refresh(cursor)).poses;
}

describe('GET /poses', () => {
  it('gives a Premium user every pose, with its text in each language', async () => {
    const { poses } = await refresh();
    expect(poses).toEqual(
      expect.arrayContaining(Object.values(await readFixturePoses(api.pool)))
    );
    expect(poses.find(({ slug }) => slug === 'mermaid').names).toEqual({
      en: 'Mermaid',
      el: 'Γοργόνα',
    });
  });

  it('gzips the catalog, and not the answer that nothing changed', async () => {
    const whole = await user.get('/poses');
    const unchanged = await user.get(`/poses?since=${whole.body.cursor}`);
    expect(whole.headers.get('content-encoding')).toBe('gzip');
    expect(unchanged.headers.get('content-encoding')).toBeNull();
    expect(unchanged.body).toEqual({ poses: [], cursor: whole.body.cursor });
  });

  it('starts over for a cursor from a later database', async () => {
    expect(await refresh('999999')).toEqual(await refresh());
  });

  it.each(['yesterday', '-1', '9'.repeat(19)])(
    'refuses the cursor %s',
    async (since) => {
      expect(await user.get(`/poses?since=${since}`)).toMatchObject(
        refusal('invalid_request')
      );
    }
  );

  it('does not skip an edit that commits late', async () => {
    const slowEditor = await connect(api.database.url);
    onTestFinished(() => slowEditor.end());
    await slowEditor.query(
      `BEGIN; UPDATE poses SET difficulty = 'advanced' WHERE slug = 'gazelle'`
    );
    const quickEdit = api.pool.query(
      `UPDATE poses SET sort_order = 1 WHERE slug = 'delilah'`
    );
    await untilBlocked(api.pool);

    const changed = await changedBy(() =>
      Promise.all([slowEditor.query('COMMIT'), quickEdit])
    );
    expect(changed.map(({ slug }) => slug)).toEqual(['delilah', 'gazelle']);
  });
});

describe('loading the catalog', () => {
  it('keeps the teaching order', () => {
    const loaded = Object.values(api.poses).toSorted(
      (a, b) => a.sort_order - b.sort_order
    );
    expect(loaded.map(({ slug }) => slug)).toEqual(
      FIXTURE_POSES.map(({ slug }) => slug)
    );
  });

  it('shows a later pose as new, and not the first set', async () => {
    const later = {
      slug: 'amazon',
      name: 'Amazon',
      difficulty: 'intermediate',
    };
    const added = await changedBy(() =>
      loadFixtureCatalog(api.pool, [...FIXTURE_POSES, later])
    );
    const isNew = (pose) => isNewPose(pose, Date.now());
    expect([...Object.values(api.poses), ...added].filter(isNew)).toMatchObject(
      [{ slug: 'amazon' }]
    );
  });

  it('leaves a console edit alone, even of the slug', async () => {
    await api.pool.query(
      `UPDATE poses SET slug = 'seat', names = '{"en": "Seat"}' WHERE slug = 'basic-sit'`
    );
    expect(await changedBy(() => loadFixtureCatalog(api.pool))).toEqual([]);
  });

  it('adds a pose once when two loads race', async () => {
    const poses = [{ slug: 'arrow', name: 'Arrow', difficulty: 'advanced' }];
    const [first, second] = await atOnce(2, () =>
      loadFixtureCatalog(api.pool, poses)
    );
    expect(first + second).toBe(1);
  });

  it('names the pose that has no English name', async () => {
    const poses = [{ slug: 'nameless', name: '', difficulty: 'beginner' }];
    await expect(loadFixtureCatalog(api.pool, poses)).rejects.toThrow(
      'en.json: nameless needs a name'
    );
  });
});

describe('the console', () => {
  it('does what docs/catalog.md says', async () => {
    const [add, replace, translate, unpublish, ...untested] = readFileSync(
      'docs/catalog.md',
      'utf8'
    ).match(/(?<=```sql\n)[^`]+/g);
    // Fills psql's variables as psql does.
    const run = async (sql, file = '') => {
      const filled = sql.replace(
        /:'(\w+)'/g,
        (_, name) => `'${btoa(`${file} ${name}`)}'`
      );
      return (await changedBy(() => api.pool.query(filled)))[0];
    };
    const contentOf = async (key) =>
      String((await user.get(`/media/${key}`)).body);

    const pose = await run(add, 'first');
    expect(await contentOf(pose.photo_keys[0])).toBe('first photo');
    expect(await contentOf(pose.video_key)).toBe('first video');
    expect(await contentOf((await run(replace, 'second')).photo_keys[0])).toBe(
      'second photo'
    );
    expect((await run(translate)).names).toEqual({
      ...pose.names,
      de: 'Sternsitz',
    });
    expect(await run(unpublish)).toMatchObject({
      id: pose.id,
      published: false,
    });
    expect(untested).toEqual([]);
  });

  it.each([
    [`UPDATE poses SET names = '{"de": "Sitz"}'`, 'has_english'],
    [`UPDATE poses SET names = '{"en": " "}'`, 'has_english_name'],
    [
      `UPDATE poses SET names = names || '{"cz": "Sed"}'`,
      'keys_are_language_codes',
    ],
    [`UPDATE poses SET names = names || '{"cs": ["Sed"]}'`, 'values_are_text'],
    [`UPDATE poses SET photo_keys = '{}'`, 'has_a_photo'],
    [
      `UPDATE poses SET photo_keys = '{missing.jpg}'`,
      'no picture with the key missing.jpg',
    ],
    [`UPDATE poses SET thumb_key = 'missing.jpg'`, 'thumb_key'],
    [`UPDATE poses SET video_key = 'missing.mp4'`, 'video_key'],
    [`DELETE FROM poses`, 'set published = false'],
    [`DELETE FROM media WHERE key LIKE '%-2.webp'`, 'A pose still shows'],
    [`UPDATE media SET data = 'other'`, 'under a new key'],
    [
      `INSERT INTO media VALUES ('a/b.jpg', 'image/jpeg', 'x')`,
      'key_is_url_safe',
    ],
    [
      `INSERT INTO media VALUES ('clip', 'video/mp4', 'x')`,
      'video_key_ends_in_mp4',
    ],
  ])('refuses %s', async (sql, reason) => {
    await expect(api.pool.query(sql)).rejects.toThrow(reason);
  });
});
