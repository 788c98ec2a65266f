import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  blankPicture,
  createFlow,
  fileForm,
  minutesFromNow,
  uploadCover,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses, PATIENCE } from '../../../test/races';
import { sweep } from '../../database/sweep';
import { RATES, SERVER_LIMITS } from '../../limits';
import { readUpload } from '../upload';

// The real function runs. Watching it tells what became of an abandoned upload.
vi.mock('../upload', { spy: true });

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

const upload = (bytes) => user.post('/media', fileForm(bytes));
const statusOf = async (key) => (await user.get(`/media/${key}`)).status;
const edit = (flow, fields) =>
  user.put(`/flows/${flow.id}`, { updated_at: minutesFromNow(0), ...fields });

async function storedAs(picture) {
  const { body } = await upload(await picture.toBuffer());
  return sharp((await user.get(`/media/${body.key}`)).body).metadata();
}

async function halfOf(format) {
  const noise = sharp(randomBytes(200 * 200 * 3), {
    raw: { width: 200, height: 200, channels: 3 },
  });
  const whole = await noise.toFormat(format).toBuffer();
  return whole.subarray(0, whole.length / 2);
}

/** Sends the start of a file, and leaves the request open. */
function startUpload(bytes) {
  const sending = request(`${api.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  onTestFinished(() => void sending.destroy());
  sending.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
  );
  sending.write(bytes);
  return sending;
}

describe('an upload', () => {
  it('is turned upright', async () => {
    const sideways = blankPicture(90, 160)
      .withMetadata({ orientation: 6 })
      .jpeg();
    expect(await storedAs(sideways)).toMatchObject({ width: 160, height: 90 });
  });

  it('leaves no decoder in memory', async () => {
    await uploadCover(user);
    expect(sharp.cache().items.current).toBe(0);
  });

  it('loses its location', async () => {
    const located = blankPicture(160, 90)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 5/1 0/1' } })
      .jpeg();
    expect((await storedAs(located)).exif).toBeUndefined();
  });

  it.each(['png', 'webp'])(
    'in %s becomes a JPEG of a phone’s size',
    async (format) => {
      expect(
        await storedAs(blankPicture(2560, 1440).toFormat(format))
      ).toMatchObject({ format: 'jpeg', width: 1920, height: 1080 });
    }
  );

  it.each([
    [LIMITS.coverBytes, 200],
    [LIMITS.coverBytes + 1, 413],
    [LIMITS.coverBytes * 4, 413],
  ])('of %i bytes is answered with %i', async (size, status) => {
    const padded = Buffer.concat(
      [await blankPicture(16, 9).jpeg().toBuffer()],
      size
    );
    expect((await upload(padded)).status).toBe(status);
  });

  it('that never ends is refused as soon as it passes the limit', async () => {
    const sending = startUpload(Buffer.alloc(LIMITS.coverBytes + 1024));
    const [answer] = await once(sending, 'response');
    expect(await json(answer)).toEqual({
      code: 'image_too_large',
      message: expect.not.stringContaining('cover'),
    });
  });

  it('is let go when the phone loses its connection halfway', async () => {
    const { mock } = vi.mocked(readUpload).mockClear();
    const sending = startUpload(await halfOf('jpeg'));
    const { value: reading } = await vi.waitUntil(
      () => mock.results[0],
      PATIENCE
    );
    await once(sending.destroy(), 'error');
    await expect(reading).rejects.toThrow('invalid_image');
  });

  it('of 16 megapixels is accepted', async () => {
    expect(await storedAs(blankPicture(4000, 4000).jpeg())).toMatchObject({
      width: 1920,
    });
  });

  it('of more pixels is refused from its header', async () => {
    const jpeg = await blankPicture(16, 16).jpeg().toBuffer();
    const frameHeader = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(4000, frameHeader + 5);
    jpeg.writeUInt16BE(4001, frameHeader + 7);
    expect(await upload(jpeg)).toMatchObject(refusal('image_too_large'));
  });

  it.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('Not a picture')],
    [
      'an SVG',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
        ),
    ],
    ['half a JPEG', () => halfOf('jpeg')],
    ['half a PNG', () => halfOf('png')],
    ['half a WebP', () => halfOf('webp')],
  ])('of %s is refused', async (_kind, bytes) => {
    expect(await upload(await bytes())).toMatchObject(refusal('invalid_image'));
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b--'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ],
  ])('is refused as %s with the body %j', async (type, body) => {
    expect(
      await user.post('/media', body, { 'content-type': type })
    ).toMatchObject(refusal('invalid_image'));
  });

  it('is refused while too many photos lie unused', async () => {
    await api.pool.query(
      `INSERT INTO media (key, content_type, data, owner_id)
       SELECT gen_random_uuid(), 'image/jpeg', 'x', $1 FROM generate_series(2, $2)`,
      [user.id, SERVER_LIMITS.unusedCovers]
    );
    const last = await uploadCover(user);
    await expect(uploadCover(user)).rejects.toThrow(/too_many_covers.*photos/);
    await createFlow(user, { cover_key: last });
    expect(await statusOf(await uploadCover(user))).toBe(200);
  });

  it('is refused past the rate limit', async () => {
    const { times } = RATES.uploadsPerUser;
    expect(
      countStatuses(await atOnce(times + 1, () => upload(Buffer.from('x'))))
    ).toEqual({ 400: times, 429: 1 });
  });
});

describe('a flow’s cover', () => {
  it('is replaced and removed', async () => {
    const flow = await createFlow(user, { cover_key: await uploadCover(user) });
    for (const cover_key of [await uploadCover(user), null])
      expect((await edit(flow, { cover_key })).body.cover_key).toBe(cover_key);
  });

  it('stays when an edit names a key that is not the user’s', async () => {
    const flow = await createFlow(user, { cover_key: await uploadCover(user) });
    const strangers = await uploadCover(await api.signIn('free'));
    for (const cover_key of [
      '',
      'unknown.jpg',
      strangers,
      api.poses.gazelle.photo_keys[0],
    ])
      expect(
        (await edit(flow, { title: 'Saved', cover_key })).body
      ).toMatchObject({ title: 'Saved', cover_key: flow.cover_key });
  });

  it('is swept only after it has lain unused for the whole period', async () => {
    const keys = await atOnce(4, () => uploadCover(user));
    const [, removed, deleted] = await atOnce(3, (index) =>
      createFlow(user, { cover_key: keys[index] })
    );
    await api.pool.query(
      'UPDATE media SET used_at = now() - make_interval(days => $1)',
      [SERVER_LIMITS.unusedCoverDays + 1]
    );
    await edit(removed, { cover_key: null });
    await user.delete(`/flows/${deleted.id}`);

    await sweep(api.pool);
    expect(await Promise.all(keys.map(statusOf))).toEqual([200, 200, 200, 404]);
    expect(await statusOf(api.poses.gazelle.thumb_key)).toBe(200);
  });
});
