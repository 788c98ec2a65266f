import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { catalogChangesSchema } from '@/rules/schemas/pose';
import { untilBlocked } from '../../../test/activity';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';
import { connect } from '../../database/pool';
import { keepAnswers, MOST_KEPT_ANSWERS } from '../keptAnswers';
import { changedBy, refresh } from './refresh';

let api: TestApi;
let member: TestUser;
beforeAll(async () => {
  api = await startTestApi();
  member = await api.signIn('premium');
  return api.close;
});

const named = (poses, slug) => poses.find((pose) => pose.slug === slug);
const OPEN = {
  description: { en: 'How to hold Gazelle.' },
  description_withheld: false,
};
const WITHHELD = { description: { en: '' }, description_withheld: true };

describe('the catalog', () => {
  it('has every pose, on any plan', async () => {
    const { poses } = await refresh(await api.signIn('free'));
    expect(poses.map(({ slug }) => slug)).toEqual(Object.keys(api.poses));
  });

  it('has the names in each language', async () => {
    const { poses } = await refresh(member);
    expect(named(poses, 'mermaid').names).toEqual({
      en: 'Mermaid',
      el: 'Γοργόνα',
    });
  });

  it('has the fields that the app reads, and no others', async () => {
    const answer = await refresh(member);
    expect(catalogChangesSchema.parse(answer)).toEqual(answer);
  });

  it.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])(
    'answers a phone that accepts %s with the encoding %s',
    async (accepted, sent) => {
      const { headers } = await member.get('/poses', {
        'accept-encoding': accepted,
      });
      expect(headers.get('content-encoding')).toBe(sent);
    }
  );
});

describe('a cursor', () => {
  it.each(['free', 'premium'])(
    'brings a %s user nothing while nothing changes',
    async (tier) => {
      const user = await api.signIn(tier);
      const { cursor } = await refresh(user);
      expect(await refresh(user, cursor)).toEqual({ poses: [], cursor });
    }
  );

  it('from a later database starts over', async () => {
    expect(await refresh(member, '999999')).toEqual(await refresh(member));
  });

  it.each(['yesterday', '-1', '-free', '9'.repeat(19)])(
    'of %s is refused',
    async (since) => {
      expect(await member.get(`/poses?since=${since}`)).toMatchObject(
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

    const changed = await changedBy(member, () =>
      Promise.all([slowEditor.query('COMMIT'), quickEdit])
    );
    expect(changed.map(({ slug }) => slug)).toEqual(['delilah', 'gazelle']);
  });
});

describe('descriptions', () => {
  it.each(['free', 'lapsed'])(
    'reach a %s user for Beginner poses only',
    async (tier) => {
      const { poses } = await refresh(await api.signIn(tier));
      expect(named(poses, 'mermaid').description.en).toBe(
        'How to hold Mermaid.'
      );
      expect(named(poses, 'gazelle').description).toEqual({ en: '' });
    }
  );

  it.each([
    ['arrive after a purchase', 'free', 'premium', OPEN],
    ['leave when the plan lapses', 'premium', 'lapsed', WITHHELD],
  ])('%s', async (_, before, after, expected) => {
    const user = await api.signIn(before);
    const poses = await changedBy(user, () => api.setTier(user.id, after));
    expect(named(poses, 'gazelle')).toMatchObject(expected);
  });

  it('leave a free phone whose cursor is a bare revision, as 1.0.0 gave', async () => {
    const { rows } = await api.pool.query('SELECT max(revision) FROM poses');
    const { poses } = await refresh(await api.signIn('free'), rows[0].max);
    expect(named(poses, 'gazelle')).toMatchObject(WITHHELD);
  });
});

describe('an unpublished pose', () => {
  const setPublished = (slug, published) =>
    api.pool.query('UPDATE poses SET published = $2 WHERE slug = $1', [
      slug,
      published,
    ]);
  const addDraft = (slug) =>
    api.pool.query(`
      INSERT INTO media VALUES ('${slug}.jpg', 'image/jpeg', 'x');
      INSERT INTO poses (slug, names, difficulty, photo_keys, thumb_key, published)
      VALUES ('${slug}', '{"en": "Secret"}', 'beginner', '{${slug}.jpg}', '${slug}.jpg', false);
      UPDATE poses SET sort_order = 5 WHERE slug = '${slug}'`);

  it('reaches no phone while it is a draft', async () => {
    expect(await changedBy(member, () => addDraft('draft'))).toEqual([]);
  });

  it('arrives once it is published', async () => {
    await addDraft('ready');
    expect(
      await changedBy(member, () => setPublished('ready', true))
    ).toMatchObject([{ names: { en: 'Secret' } }]);
  });

  it('stays listed once withdrawn, with no text and no media', async () => {
    const [pose] = await changedBy(member, () =>
      setPublished('knee-hang', false)
    );
    expect(pose).toEqual({
      ...api.poses['knee-hang'],
      published: false,
      names: { en: '' },
      alt_names: [],
      description: { en: '' },
      photo_keys: [],
      thumb_key: '',
      video_key: null,
    });
  });

  it('has none of its files served', async () => {
    const { thumb_key, video_key, photo_keys } = api.poses['heel-hang'];
    await setPublished('heel-hang', false);
    for (const key of [thumb_key, video_key, ...photo_keys])
      expect(await member.get(`/media/${key}`)).toMatchObject(
        refusal('not_found')
      );
  });
});

describe('an answer', () => {
  it('is built once for all the phones that ask for it', async () => {
    const answerFor = keepAnswers(api.pool);
    const answers = await atOnce(3, () => answerFor('', 'free'));
    answers.push(await answerFor('', 'lapsed'));
    expect(new Set(answers).size).toBe(1);
  });

  it('gives way to newer ones', async () => {
    await api.pool.query(
      'UPDATE poses SET kind = kind; UPDATE poses SET kind = kind'
    );
    const answerFor = keepAnswers(api.pool);
    const first = await answerFor('', 'premium');
    for (let revision = 1; revision <= MOST_KEPT_ANSWERS; revision++)
      await answerFor(String(revision), 'premium');
    expect(await answerFor('', 'premium')).not.toBe(first);
  });

  it('is built again after it failed', async () => {
    const answerFor = keepAnswers(api.pool);
    await api.pool.query('ALTER TABLE poses RENAME tags TO gone');
    await expect(answerFor('', 'free')).rejects.toThrow('tags');
    await api.pool.query('ALTER TABLE poses RENAME gone TO tags');
    expect(String((await answerFor('', 'free')).plain)).toContain('Mermaid');
  });
});
