import { expect, it, onTestFinished } from 'vitest';
import { startTestApi } from '../../../test/api';
import {
  itemsOf,
  minutesFromNow,
  shareFlow,
  uploadCover,
} from '../../../test/flows';
import { createHttpClient, refusal } from '../../../test/http';
import { sendReply, shareWithMany, turnLinkOn } from '../../../test/sharing';
import { beforeEachInStudio } from '../../../test/studio';

let api, coach, student, flow, token;
beforeEachInStudio(async (studio) => {
  ({ api, coach, student, flow } = studio);
  token = await turnLinkOn(coach, flow.id);
});

const openPage = (headers?) => api.guest.get(`/f/${token}`, headers);
const openPicture = (key) => api.guest.get(`/f/${token}/${key}`);
const edit = (change) =>
  coach.put(`/flows/${flow.id}`, { ...change, updated_at: minutesFromNow(0) });

async function secondServer(env) {
  const other = await startTestApi({ database: api.database, env });
  onTestFinished(other.close);
  return other;
}

it('shows the flow in the reader’s language', async () => {
  const { body } = await openPage({ 'accept-language': 'el-GR,en;q=0.5' });
  expect(body).toContain('<html lang="el">');
  expect(body).toContain('Ζέσταμα · Coach · 2 βήματα');
  expect(body).toContain(api.poses.mermaid.names.el);
});

it.each(['/', '.', '»).'])('opens with %j after the token', async (end) => {
  expect((await fetch(`${api.url}/f/${token}${end}`)).status).toBe(200);
});

it('leads on to the app', async () => {
  expect((await openPage()).body).toContain(`href="lyrid://f/${token}"`);
});

it('serves every picture and font that it names', async () => {
  await edit({ cover_key: await uploadCover(coach) });
  const paths = [...(await openPage()).body.matchAll(/(?:src=|url\()"(.+?)"/g)];
  expect(paths).toHaveLength(6);
  for (const [, path] of paths)
    expect((await api.guest.get(path)).status, path).toBe(200);
});

it('allows no script, no indexing and no referrer', async () => {
  const { headers, body } = await openPage();
  expect(body).not.toContain('<script');
  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'none'(?!.*script)/
  );
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

it('gives away no address, message or reply', async () => {
  await shareWithMany(coach, flow.id, [student.email], 'Private');
  const { id } = await shareFlow(coach, flow.id, student.email);
  await sendReply(student, id, { text: 'Private' });
  expect((await openPage()).body).not.toMatch(/@example\.com|Private|Student/);
});

it('serves no other file under its token', async () => {
  const { mermaid, gazelle } = api.poses;
  const oldCover = await uploadCover(coach);
  await edit({ cover_key: oldCover });
  await edit({ cover_key: null, items: itemsOf(mermaid) });
  for (const key of [
    mermaid.photo_keys[0],
    mermaid.video_key,
    gazelle.thumb_key,
    oldCover,
  ])
    expect(await openPicture(key), key).toMatchObject(refusal('not_found'));
});

it('shows no cover that is a private picture', async () => {
  const cover_key = await uploadCover(coach);
  await edit({ cover_key });
  await api.pool.query('UPDATE media SET is_private = true WHERE key = $1', [
    cover_key,
  ]);
  expect((await openPage()).body).not.toContain(cover_key);
  expect(await openPicture(cover_key)).toMatchObject(refusal('not_found'));
});

it('shows nothing of a withdrawn pose', async () => {
  const { id, names, thumb_key } = api.poses.gazelle;
  const publish = (value) =>
    api.pool.query('UPDATE poses SET published = $2 WHERE id = $1', [
      id,
      value,
    ]);
  await publish(false);
  onTestFinished(() => publish(true));
  expect((await openPage()).body).not.toContain(names.en);
  expect(await openPicture(thumb_key)).toMatchObject(refusal('not_found'));
});

it.each([
  ['it is turned off', () => coach.delete(`/flows/${flow.id}/link`)],
  ['the flow is deleted', () => coach.delete(`/flows/${flow.id}`)],
  ['the account is deleted', () => coach.delete('/account')],
])('is dead once %s', async (_event, happen) => {
  await happen();
  expect(await openPage()).toMatchObject({
    status: 404,
    body: expect.stringContaining('does not work any more'),
  });
  expect(await openPicture(api.poses.mermaid.thumb_key)).toMatchObject(
    refusal('not_found')
  );
  expect(await student.post(`/links/${token}/join`)).toMatchObject(
    refusal('link_gone')
  );
});

it('keeps the token out of the logs', async () => {
  const { url, logs } = await secondServer({ LOG_LEVEL: 'debug' });
  const phone = createHttpClient(url, student.token);
  for (const path of [
    '/f/$',
    '/f/$/none.webp',
    '/f/$/no/route',
    '/f/$%zz',
    '/links/$',
    '/unsubscribe/$',
  ])
    await fetch(url + path.replace('$', token));
  await phone.post(`/links/${token}/join`);
  expect(logs.join()).toContain('/f/:token');
  expect(logs.join()).not.toContain(token);
});

it('names the app in the two well-known files', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { guest } = await secondServer({
    IOS_APP_IDS: 'A1B2C3D4E5.app.lyrid',
    ANDROID_FINGERPRINTS: fingerprint,
  });
  const apple = await guest.get('/.well-known/apple-app-site-association');
  const android = await guest.get('/.well-known/assetlinks.json');

  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.app.lyrid'], components: [{ '/': '/f/*' }] },
  ]);
  expect(android.body).toMatchObject([
    {
      target: {
        package_name: 'app.lyrid',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
