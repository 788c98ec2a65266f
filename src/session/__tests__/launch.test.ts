import { expect, test, vi } from 'vitest';
import english from '@/i18n/locales/en.json';
import { errorLog, reportError } from '@/services/reportError';
import { DAY_MS, openStudio } from '@/sync/__tests__/studio';
import { createFlow, minutesFromNow } from '../../../server/test/flows';
import { diagnostics } from '../diagnostics';
import { installApp, signedInApp } from './app';

const { api, pose, shareWith } = await openStudio();

const STORAGE_TOAST = { kind: 'problem', message: english.problems.storage };

async function appInUse() {
  const user = await api.signIn('premium');
  await user.put('/progress', {
    pose_id: pose,
    status: 'mastered',
    updated_at: minutesFromNow(-1),
  });
  await createFlow(user, { title: 'Showcase' });
  await shareWith(user);

  const app = await installApp(api.url);
  await app.session.signIn(user);
  await app.connect();
  return { user, app };
}

test('a cold start offline after a month is signed in and premium, with all its data', async () => {
  const { user, app } = await appInUse();
  app.goOffline();
  vi.setSystemTime(Date.now() + 35 * DAY_MS);
  await app.restart();
  app.account.connect();
  await expect(app.account.refresh()).rejects.toThrow();

  expect(app.userId).toBe(user.id);
  expect(app.shown).toMatchObject({
    me: { entitlement: { tier: 'premium' } },
    catalog: { poses: { [pose]: api.poses.mermaid } },
    progress: { [pose]: { status: 'mastered' } },
    flows: [{ title: 'Showcase' }],
    inbox: { shares: [{ flow: { title: 'Homework' } }] },
  });
});

test('opening makes no request, even with an edit waiting', async () => {
  const { app } = await signedInApp(api);
  app.account.actions.progress.change(pose, { is_favorite: true });
  app.network.requests.length = 0;
  await app.restart();

  // Any request made by opening would be there ahead of this one.
  await app.session.publicApi.version('ios');
  expect(app.network.requests).toEqual(['GET /version']);
  expect(app.shown.progress[pose].is_favorite).toBe(true);
});

test('the theme and closed cards are remembered', async () => {
  const { app } = await signedInApp(api);
  app.account.actions.me.changeSettings({ theme: 'dark' });
  app.session.preferences.dismiss('upgrade');
  await app.restart();
  expect(app.session.preferences.state.getState()).toMatchObject({
    theme: 'dark',
    dismissed: ['upgrade'],
  });
});

test('a refused edit shows its message', async () => {
  const { user, app } = await signedInApp(api);
  await api.setTier(user.id, 'lapsed');
  app.account.actions.progress.change(pose, { note: 'Hips up' });
  await app.connect();
  expect(app.toasts).toMatchObject([
    {
      message: english.sync.refused,
      detail: english.refusals.premium_required,
    },
  ]);
});

test('a full disk shows its message', async () => {
  const { app } = await signedInApp(api);
  app.disk.fill();
  app.account.actions.progress.change(pose, { note: 'Hips up' });
  await app.connect();
  expect(app.toasts).toContainEqual(STORAGE_TOAST);
});

test('with nothing on its shelves readable, the app says so and opens', async () => {
  const { user, app } = await signedInApp(api);
  for (const key of [
    ...app.disk.keysWith('/phone/'),
    ...app.disk.keysWith('/user/'),
  ])
    app.disk.unreadable.add(key);
  await app.restart();
  expect(app.toasts).toContainEqual(STORAGE_TOAST);
  expect(app.userId).toBe(user.id);
});

test('with an unreadable keychain, the app says so and opens signed out', async () => {
  const { app } = await signedInApp(api);
  vi.spyOn(app.keychain, 'get').mockRejectedValue(
    new Error('Could not decrypt')
  );
  await app.restart();
  expect(app.toasts).toEqual([STORAGE_TOAST]);
  expect(app.userId).toBeUndefined();
});

test("the diagnostics hold an earlier launch's errors", async () => {
  const { app } = await signedInApp(api);
  reportError(new RangeError('Oops'), 'drawing a screen');
  app.session.close();
  errorLog.setState([], true);
  await app.restart();
  expect(diagnostics({ platform: 'ios', appVersion: '1.1.0' })).toContain(
    'drawing a screen: RangeError'
  );
});
