import { expect, test, vi } from 'vitest';
import english from '@/i18n/locales/en.json';
import { loseReply } from '@/sync/__tests__/network';
import { openStudio } from '@/sync/__tests__/studio';
import { signedInApp } from './app';

const { api, pose } = await openStudio();

test('after account deletion nothing of the user stays on the phone', async () => {
  const { user, app } = await signedInApp(api);
  const { actions, drafts } = app.account;
  const inFlight = app.network.swallow('PUT /progress');
  actions.progress.change(pose, { is_favorite: true });
  await inFlight;
  await drafts.notes.keep(pose, 'Draft');

  await app.session.deleteAccount();
  actions.progress.change(pose, { note: 'Saved as the screen closes' });
  await app.disk.idle();
  expect(app.disk.keysWith('')).toEqual(app.disk.keysWith('lyrid/phone/'));
  expect([...app.disk.entries].join()).not.toContain(user.id);
  expect(app.keychain.entries.size).toBe(0);
});

test('a 401 that overtakes the answer to a deletion is not shown as a problem', async () => {
  const { app } = await signedInApp(api);
  const held = app.network.holdReply('DELETE /account');
  const deleting = app.session.deleteAccount();
  const release = await held;
  await expect(app.account.api.getList('/me')).rejects.toThrow('signed_out');

  release();
  await deleting;
  await app.disk.idle();
  expect(app.toasts).toMatchObject([{ message: english.settings.deleted }]);
});

test('a deletion never falls on a user who signed in meanwhile', async () => {
  const { app } = await signedInApp(api);
  const other = await api.signIn('free');
  void app.session.signIn(other);
  await expect(app.session.deleteAccount()).rejects.toThrow('signed_out');
  expect((await other.get('/me')).status).toBe(200);
});

test('a deletion that cannot reach the server leaves everything as it was', async () => {
  const { user, app } = await signedInApp(api);
  const before = new Map(app.disk.entries);
  app.goOffline();
  await expect(app.session.deleteAccount()).rejects.toThrow();
  expect(app.userId).toBe(user.id);
  expect(app.disk.entries).toEqual(before);
});

test('a deletion whose reply is lost is found out, and takes the drafts along', async () => {
  const { user, app } = await signedInApp(api);
  await app.account.drafts.notes.keep(pose, 'Draft');
  app.network.next('DELETE /account', loseReply);
  await expect(app.session.deleteAccount()).rejects.toThrow();

  await vi.waitFor(
    () =>
      expect(app.toasts).toMatchObject([{ message: english.settings.deleted }]),
    20_000
  );
  expect(app.disk.keysWith(user.id)).toEqual([]);
});

test('an account that was deleted on another phone leaves no photo on this one', async () => {
  const { user, app } = await signedInApp(api);
  await app.account.photos.add('data:,');
  await user.delete('/account');
  app.account.refetch('me');
  await vi.waitFor(() => expect(app.photos.files.size).toBe(0), 20_000);
});

test('the drafts of an account that turns out to be deleted go, even after a sign-out', async () => {
  const { user, app } = await signedInApp(api);
  await app.account.drafts.notes.keep(pose, 'Draft');
  await user.delete('/account');
  await app.session.signOut();
  await vi.waitFor(
    () => expect(app.disk.keysWith(user.id)).toEqual([]),
    20_000
  );
});
