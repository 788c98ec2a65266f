import { randomBytes } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { refusal } from '../../../test/http';

const VIDEO = randomBytes(700_000);

let api: TestApi;
let user: TestUser;
beforeAll(async () => {
  api = await startTestApi();
  user = await api.signIn('free');
  await api.pool.query(
    `INSERT INTO media VALUES ('long.mp4', 'video/mp4', $1)`,
    [VIDEO]
  );
  await api.pool.query(
    `UPDATE poses SET video_key = 'long.mp4' WHERE slug = 'delilah'`
  );
  return api.close;
});

it.each([
  ['free', 'mermaid', 200],
  ['free', 'gazelle', 403],
  ['lapsed', 'heel-hang', 403],
  ['premium', 'heel-hang', 200],
])(
  'gives a %s user the thumbnail of %s, and %i for the rest',
  async (tier, slug, status) => {
    const viewer = await api.signIn(tier);
    const { thumb_key, photo_keys, video_key } = api.poses[slug];
    expect(String((await viewer.get(`/media/${thumb_key}`)).body)).toBe(
      `${slug}/thumb.webp`
    );
    for (const key of [...photo_keys, video_key])
      expect((await viewer.get(`/media/${key}`)).status).toBe(status);
  }
);

it('lets the phone, and no shared cache, keep a file', async () => {
  const { headers } = await user.get('/media/long.mp4');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'private, max-age=31536000, immutable',
    'content-type': 'video/mp4',
    'content-length': String(VIDEO.length),
    'accept-ranges': 'bytes',
  });
});

it.each([
  ['bytes=0-1', 0, 1],
  ['bytes=0-', 0, 699_999],
  ['bytes=100-600000', 100, 600_000],
  ['bytes=699990-999999', 699_990, 699_999],
  ['bytes=-10', 699_990, 699_999],
  ['bytes=-999999', 0, 699_999],
])('serves the range %s', async (range, start, end) => {
  const { status, headers, body } = await user.get('/media/long.mp4', {
    range,
  });
  expect(status).toBe(206);
  expect(headers.get('content-range')).toBe(
    `bytes ${start}-${end}/${VIDEO.length}`
  );
  expect(body.equals(VIDEO.subarray(start, end + 1))).toBe(true);
});

it.each(['', 'nonsense', 'pages=1-2', 'bytes=0-1,50-60'])(
  'serves the whole file for the range %j',
  async (range) => {
    const { status, body } = await user.get('/media/long.mp4', { range });
    expect(status).toBe(200);
    expect(body.equals(VIDEO)).toBe(true);
  }
);

it('gives the size for a range past the end', async () => {
  const { status, headers } = await user.get('/media/long.mp4', {
    range: `bytes=${VIDEO.length}-`,
  });
  expect(status).toBe(416);
  expect(headers.get('content-range')).toBe(`bytes */${VIDEO.length}`);
});

it('does not find an unknown key', async () => {
  expect(await user.get('/media/unknown.webp')).toMatchObject(
    refusal('not_found')
  );
});
