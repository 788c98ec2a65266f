import { expect, test, vi } from 'vitest';
import english from '@/i18n/locales/en.json';
import { flowContent, waitingEdits } from '@/sync/__tests__/phone';
import { openStudio, progressOf } from '@/sync/__tests__/studio';
import { createFlow } from '../../../server/test/flows';
import { showToast, toastStore } from '../toast';
import { installApp } from './app';

const { api, pose } = await openStudio();

async function signedIn() {
  const user = await api.signIn('premium');
  await createFlow(user);
  const app = await installApp(api.url);
  await app.session.signIn(user);
  await app.connect();
  const signInAgain = async () =>
    app.session.signIn(await api.signIn('premium', { email: user.email }));
  return { user, app, signInAgain };
}

async function expiredWithNote() {
  const { user, app, signInAgain } = await signedIn();
  await app.account.drafts.flows.keep('new', { ...flowContent(), changed: [] });
  await api.pool.query(
    'UPDATE sessions SET expires_at = $2 WHERE user_id = $1',
    [user.id, new Date(0)]
  );
  app.account.actions.progress.change(pose, { note: 'Hips up' });
  await app.connect();
  return { app, signInAgain };
}

test('a session that expires says so once, and stays ended', async () => {
  const { app } = await expiredWithNote();
  await app.restart();
  expect(app.userId).toBeUndefined();
  expect(app.toasts).toMatchObject([{ message: english.refusals.signed_out }]);
});

test('edits queued when the session expired go out when the same user signs in', async () => {
  const { app, signInAgain } = await expiredWithNote();
  await signInAgain();
  await app.connect();
  expect(await app.account.api.getList('/progress')).toMatchObject({
    progress: [{ note: 'Hips up' }],
  });
});

test('another user who signs in sees and sends none of them', async () => {
  const { app } = await expiredWithNote();
  const other = await api.signIn('premium');
  await app.session.signIn(other);
  const { progress, flows } = app.shown;
  expect([progress, flows, app.account.drafts.flows.state.getState()]).toEqual([
    {},
    [],
    {},
  ]);

  await app.connect();
  expect(await progressOf(other)).toEqual({});
});

test('they still wait for their owner after the other user', async () => {
  const { app, signInAgain } = await expiredWithNote();
  await app.session.signIn(await api.signIn('premium'));
  await app.connect();
  await signInAgain();
  expect(app.shown.progress[pose].note).toBe('Hips up');
});

test('signing out mid-request keeps the edit, and its reply puts nothing on the disk', async () => {
  const { user, app } = await signedIn();
  const { actions, send } = app.account;
  const held = app.network.holdReply('PUT /progress');
  actions.progress.change(pose, { note: 'Hips up' });
  const release = await held;

  await app.session.signOut();
  release();
  await send();
  expect(app.disk.keysWith(user.id)).toEqual([`lyrid/user/${user.id}/edits/1`]);
});

test('a note that its screen saves on closing outlasts a new sign-in', async () => {
  const { app, signInAgain } = await signedIn();
  const { actions } = app.account;
  app.session.state.subscribe(({ user }) => {
    if (!user) actions.progress.change(pose, { note: 'Last words' });
  });
  await signInAgain();
  expect(waitingEdits(app.account)).toMatchObject([
    { change: { note: 'Last words' } },
  ]);
});

test('a late 401 for an earlier session does not end the next', async () => {
  const { user, app, signInAgain } = await signedIn();
  await user.post('/auth/sign-out');
  const held = app.network.holdReply('GET /me');
  const request = app.account.api.getList('/me');
  const release = await held;

  await signInAgain();
  release();
  await expect(request).rejects.toThrow('signed_out');
  await app.restart();
  expect(app.userId).toBe(user.id);
});

test('of two sign-ins at once the later stands, with its own token', async () => {
  const { app } = await signedIn();
  const users = [await api.signIn('free'), await api.signIn('free')];
  await Promise.all(users.map(app.session.signIn));
  expect(app.userId).toBe(users[1].id);

  await app.restart();
  const { profile } = await app.account.api.getList('/me');
  expect([app.userId, profile.id]).toEqual([users[1].id, users[1].id]);
});

test("an earlier user's settings no longer change the phone's look", async () => {
  const { app } = await signedIn();
  const { actions } = app.account;
  await app.session.signIn(await api.signIn('free'));
  actions.me.changeSettings({ theme: 'dark' });
  expect(app.session.preferences.state.getState().theme).toBe('system');
});

test("an earlier user's toast is not left for the next", async () => {
  const { app } = await signedIn();
  showToast({
    kind: 'share',
    message: 'Coach shared a flow',
    detail: 'Week 3',
  });
  await app.session.signIn(await api.signIn('free'));
  expect(toastStore.getState().toast).toBeNull();
});

test("an earlier user's export is not left on the phone", async () => {
  const { app } = await signedIn();
  const forgetFiles = vi.spyOn(app.services.shareSheet, 'forgetFiles');
  await app.session.signOut();
  expect(forgetFiles).toHaveBeenCalled();
});

test('after account deletion nothing of the user stays on the phone', async () => {
  const { user, app } = await signedIn();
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
  const { app } = await signedIn();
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
  const { app } = await signedIn();
  const other = await api.signIn('free');
  void app.session.signIn(other);
  await expect(app.session.deleteAccount()).rejects.toThrow('signed_out');
  expect((await other.get('/me')).status).toBe(200);
});

test('a deletion that cannot reach the server leaves everything as it was', async () => {
  const { user, app } = await signedIn();
  const before = new Map(app.disk.entries);
  app.goOffline();
  await expect(app.session.deleteAccount()).rejects.toThrow();
  expect(app.userId).toBe(user.id);
  expect(app.disk.entries).toEqual(before);
});
