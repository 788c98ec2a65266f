import { readFileSync } from 'node:fs';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { CONTACT_PARTS, POSE_KINDS, POSE_TAGS } from '@/rules/schemas/pose';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { changedBy } from './refresh';

let api: TestApi;
let user: TestUser;
beforeAll(async () => {
  api = await startTestApi();
  user = await api.signIn('free');
  return api.close;
});

describe('docs/catalog.md', () => {
  const [add, detail, replace, translate, unpublish, ...untested] =
    readFileSync('docs/catalog.md', 'utf8').match(/(?<=```sql\n)[^`]+/g);

  /** Fills psql's variables with files that hold their own names, and gives the changed pose. */
  async function run(sql, file = '') {
    const filled = sql.replace(
      /:'(\w+)'/g,
      (_, name) => `'${btoa(`${file} ${name}`)}'`
    );
    return (await changedBy(user, () => api.pool.query(filled)))[0];
  }
  const contentOf = async (key) =>
    String((await user.get(`/media/${key}`)).body);

  let added;
  beforeEach(async () => {
    added = await run(add, 'first');
    return () =>
      api.pool.query(`
        ALTER TABLE poses DISABLE TRIGGER never_deleted;
        DELETE FROM poses WHERE slug = 'star-seat';
        DELETE FROM media WHERE key LIKE 'star-seat%';
        ALTER TABLE poses ENABLE TRIGGER never_deleted`);
  });

  it('adds a pose whose files are served', async () => {
    expect(await contentOf(added.photo_keys[0])).toBe('first photo');
    expect(await contentOf(added.video_key)).toBe('first video');
  });

  it('adds a pose with no kind, tags, contacts or links given', () => {
    expect(added).toMatchObject({
      kind: 'pose',
      tags: [],
      contacts: [],
      learn_first: [],
      leads_to: [],
    });
  });

  it('tags and links a pose', async () => {
    expect(await run(detail)).toMatchObject({
      tags: ['inside', 'seated', 'hips'],
      contacts: [{ part: 'seat' }, { part: 'hand' }, { part: 'hand' }],
      learn_first: [api.poses['basic-sit'].id],
      leads_to: [api.poses.mermaid.id],
    });
  });

  it('replaces a picture', async () => {
    const { photo_keys } = await run(replace, 'second');
    expect(await contentOf(photo_keys[0])).toBe('second photo');
  });

  it('leaves no markers on a new first picture', async () => {
    await run(detail);
    expect((await run(replace)).contacts).toEqual([]);
  });

  it('translates', async () => {
    expect((await run(translate)).names).toEqual({
      en: 'Star Seat',
      de: 'Sternsitz',
    });
  });

  it('unpublishes', async () => {
    expect(await run(unpublish)).toMatchObject({
      id: added.id,
      published: false,
    });
  });

  it('has no statement that is not run here', () => {
    expect(untested).toEqual([]);
  });
});

describe('the database', () => {
  it.each([
    ['kind', POSE_KINDS],
    ['tags', POSE_TAGS.map((tag) => [tag])],
    [
      'contacts',
      CONTACT_PARTS.map((part) => JSON.stringify([{ part, x: 0, y: 1 }])),
    ],
  ])('accepts all that the app knows as %s', async (column, values) => {
    const update = `UPDATE poses SET ${column} = $1 WHERE slug = 'delilah'`;
    for (const value of values)
      expect(await api.pool.query(update, [value])).toMatchObject({
        rowCount: 1,
      });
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
    [`UPDATE poses SET kind = 'drop'`, 'pose_kind'],
    [`UPDATE poses SET tags = '{invertd}'`, 'tags_are_known'],
    [`UPDATE poses SET tags = '{NULL}'`, 'tags_are_known'],
    [`UPDATE poses SET tags = '{under,inside}'`, 'has_one_place_at_most'],
    [`UPDATE poses SET tags = '{split,split}'`, 'lists_have_no_repeats'],
    [
      `UPDATE poses SET contacts = '[{"part": "hands", "x": 0, "y": 0}]'`,
      'a_known_part',
    ],
    [
      `UPDATE poses SET contacts = '[{"part": "hand", "x": 40, "y": 60}]'`,
      'from_0_to_1',
    ],
    [
      `UPDATE poses SET contacts = '[{"part": "hand", "x": "0.4", "y": 0}]'`,
      'from_0_to_1',
    ],
    [`UPDATE poses SET contacts = '[{"part": "hand"}]'`, 'x_and_y'],
    [`UPDATE poses SET leads_to = ARRAY[id]`, 'links_to_other_poses'],
    [
      `UPDATE poses SET leads_to = ARRAY[gen_random_uuid()]`,
      'no pose has the id',
    ],
    [`UPDATE poses SET leads_to = '{NULL}'`, 'no pose has the id NULL'],
    [
      `UPDATE poses SET leads_to = ARRAY[pose_id('mermad')]`,
      'No pose has the slug mermad',
    ],
    [
      `UPDATE poses SET learn_first = ARRAY(SELECT id FROM poses LIMIT 4)`,
      'has_three_to_learn_first_at_most',
    ],
  ])('refuses %s', async (sql, reason) => {
    await expect(api.pool.query(sql)).rejects.toThrow(reason);
  });
});
