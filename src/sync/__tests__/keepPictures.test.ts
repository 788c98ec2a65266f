import { onlineManager } from '@tanstack/react-query';
import fs from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Paths, storedFiles } from '@/services/__tests__/fakeFiles';
import { createPictures } from '@/services/pictures';
import { errorLog } from '@/services/reportError';
import { installApp } from '@/session/__tests__/app';
import {
  blankPicture,
  createFlow,
  itemsOf,
  uploadCover,
} from '../../../server/test/flows';
import { keepPictures, missingPictures } from '../keepPictures';
import { uriOfJpeg } from './memoryPhotos';
import { hang, loseRequest, pass, type Fate } from './network';
import { openStudio } from './studio';

const clearDiskCache = vi.hoisted(() => vi.fn());
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-file-system', () => import('@/services/__tests__/fakeFiles'));
vi.mock('expo-image', () => ({
  Image: { clearMemoryCache: vi.fn(), clearDiskCache },
}));

const { api } = await openStudio();
const { gazelle: paid, delilah: free, mermaid } = api.poses;
const THUMBNAILS = Object.values(api.poses).map((pose) => pose.thumb_key);
const PATIENTLY = { timeout: 20_000 };

const cutShort: Fate = async (forward) => {
  const { status, headers } = await forward();
  return { status, headers: { ...headers, connection: 'close' }, body: 'x' };
};

let stop = () => {};

beforeEach(() => void fs.mkdirSync(Paths.document, { recursive: true }));

afterEach(() => {
  stop();
  vi.clearAllMocks();
  Paths.availableDiskSpace = Infinity;
  fs.rmSync(Paths.document, { recursive: true });
});

function holdsOnly(...keys: string[]) {
  return expect.poll(storedFiles, PATIENTLY).toEqual(keys.toSorted());
}

function isMissing(count: number, isDiskAtFault = false) {
  return expect
    .poll(missingPictures.getState, PATIENTLY)
    .toEqual({ count, isDiskAtFault });
}

function regainSignal() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

/** A member whose one flow has a cover, a paid pose and a free one. */
async function member() {
  const user = await api.signIn('premium');
  const cover = await uploadCover(user);
  const items = itemsOf(paid, free);
  const flow = await createFlow(user, { cover_key: cover, items });
  const app = await installApp(api.url);
  await app.session.signIn(user);
  await app.connect();

  function startKeeping() {
    stop();
    const pictures = createPictures();
    stop = keepPictures(app.account, pictures);
    return pictures;
  }

  const all = [...THUMBNAILS, cover, ...free.photo_keys, ...paid.photo_keys];
  return { user, app, flow, cover, all, startKeeping };
}

async function memberWithPictures() {
  const made = await member();
  const pictures = made.startKeeping();
  await holdsOnly(...made.all);
  return { ...made, pictures };
}

test("a kept picture is a file with the server's bytes", async () => {
  const { pictures } = await memberWithPictures();
  expect(fs.readFileSync(pictures.uriOf(paid.photo_keys[0]), 'utf8')).toBe(
    'gazelle/1.webp'
  );
});

test('a second launch downloads only what has become wanted', async () => {
  const { app, all, startKeeping } = await memberWithPictures();
  await app.restart();
  app.network.requests.length = 0;

  startKeeping();
  app.account.actions.progress.change(mermaid.id, { status: 'learning' });
  await holdsOnly(...all, ...mermaid.photo_keys);

  expect(app.network.requests.filter((route) => /media/.test(route))).toEqual(
    mermaid.photo_keys.map((key) => `GET /media/${key}`)
  );
});

test("a deleted flow's pictures are removed", async () => {
  const { app, flow } = await memberWithPictures();
  app.account.actions.flows.remove(flow.id);
  await holdsOnly(...THUMBNAILS);
});

test('nothing is removed while the flows have not loaded', async () => {
  const { user, app, all, startKeeping } = await memberWithPictures();
  stop();
  await app.session.signOut();
  await app.session.signIn(await api.signIn('premium', { email: user.email }));
  app.network.next('GET /flows', hang);
  app.account.connect();

  startKeeping();
  app.account.actions.progress.change(mermaid.id, { status: 'learning' });

  await holdsOnly(...all, ...mermaid.photo_keys);
});

test('a lapse removes the paid photos, and those that were only looked at', async () => {
  const { user, app, cover } = await memberWithPictures();
  await api.setTier(user.id, 'lapsed');
  await app.account.refresh(['me']);

  await holdsOnly(...THUMBNAILS, cover, ...free.photo_keys);
  expect(clearDiskCache).toHaveBeenCalledOnce();
});

test('a download that was cut short is not kept', async () => {
  const { app, cover, all, startKeeping } = await member();
  app.network.next(`GET /media/${cover}`, cutShort);
  const pictures = startKeeping();

  await holdsOnly(...all.filter((key) => key !== cover));
  expect(pictures.uriOf(cover)).toBeUndefined();
});

test('a download that failed counts as missing until the signal is back', async () => {
  const { app, cover, all, startKeeping } = await member();
  app.network.next(`GET /media/${cover}`, loseRequest);
  startKeeping();
  await isMissing(1);

  regainSignal();

  await holdsOnly(...all);
  await isMissing(0);
});

test('a full disk is named as the cause, and reported once', async () => {
  const { app, all, startKeeping } = await member();
  Paths.availableDiskSpace = 0;
  startKeeping();
  await isMissing(all.length, true);

  app.account.actions.progress.change(mermaid.id, { status: 'learning' });
  await isMissing(all.length + mermaid.photo_keys.length, true);
  expect(errorLog.getState()).toMatchObject([{ during: 'keeping pictures' }]);
});

test('a cover that was just uploaded is kept, though the signal drops at once', async () => {
  const { app, flow } = await member();
  const pictures = Object.assign(app.services.pictures, createPictures());
  const jpeg = await blankPicture(160, 90).jpeg().toBuffer();
  const picked = await app.photos.add(uriOfJpeg(jpeg));
  const file = `${Paths.document}/picked.jpg`;
  fs.writeFileSync(file, jpeg);
  app.photos.uriOf = () => file;
  app.goOffline();
  app.network.next('POST /media', pass);

  app.account.actions.flows.change(flow, { ...flow, cover_key: picked });
  const cover = () => app.shown.flows[0].cover_key;
  await expect.poll(cover, PATIENTLY).not.toBe(picked);

  expect(fs.readFileSync(pictures.uriOf(cover()))).toEqual(jpeg);
});

test.each(['a/b.webp', '100% é=.jpg'])(
  'the key %s is found again after a restart',
  (key) => {
    createPictures().adopt(key, import.meta.filename);
    expect(createPictures().keys()).toEqual([key]);
  }
);
