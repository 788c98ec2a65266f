import { expect, test, vi } from 'vitest';
import english from '@/i18n/locales/en.json';
import { Abandoned } from '@/rules/refusals';
import { flowContent, waitingEdits } from '@/sync/__tests__/phone';
import { openStudio, progressOf } from '@/sync/__tests__/studio';
import { showFailure, showToast, toastStore } from '../toast';
import { signedInApp } from './app';

const { api, pose } = await openStudio();

async function expiredWithNote() {
  const { user, app, signInAgain } = await signedInApp(api);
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
  const { user, app } = await signedInApp(api);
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
  const { app, signInAgain } = await signedInApp(api);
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
  const { user, app, signInAgain } = await signedInApp(api);
  await user.post('/auth/sign-out');
  const held = app.network.holdReply('GET /me');
  const request = app.account.api.getList('/me');
  const release = await held;

  await signInAgain();
  release();
  await expect(request).rejects.toThrow(Abandoned);
  await app.restart();
  expect(app.userId).toBe(user.id);
});

test('an export that arrives after signing out reaches nobody', async () => {
  const { app } = await signedInApp(api);
  const held = app.network.holdReply('GET /account/export');
  const request = app.account.api.exportData();
  const release = await held;

  await app.session.signOut();
  release();
  expect([await request.catch(showFailure), app.toasts]).toEqual([
    undefined,
    [],
  ]);
});

test('of two sign-ins at once the later stands, with its own token', async () => {
  const { app } = await signedInApp(api);
  const users = [await api.signIn('free'), await api.signIn('free')];
  await Promise.all(users.map(app.session.signIn));
  expect(app.userId).toBe(users[1].id);

  await app.restart();
  const { profile } = await app.account.api.getList('/me');
  expect([app.userId, profile.id]).toEqual([users[1].id, users[1].id]);
});

test("an earlier user's settings no longer change the phone's look", async () => {
  const { app } = await signedInApp(api);
  const { actions } = app.account;
  await app.session.signIn(await api.signIn('free'));
  actions.me.changeSettings({ theme: 'dark' });
  expect(app.session.preferences.state.getState().theme).toBe('system');
});

test("an earlier user's toast is not left for the next", async () => {
  const { app } = await signedInApp(api);
  showToast({
    kind: 'share',
    message: 'Coach shared a flow',
    detail: 'Week 3',
  });
  await app.session.signIn(await api.signIn('free'));
  expect(toastStore.getState().toast).toBeNull();
});

test("an earlier user's export is not left on the phone", async () => {
  const { app } = await signedInApp(api);
  const forgetFiles = vi.spyOn(app.services.shareSheet, 'forgetFiles');
  await app.session.signOut();
  expect(forgetFiles).toHaveBeenCalled();
});
