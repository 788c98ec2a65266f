import { expect, test, vi } from 'vitest';
import { i18n } from '@/i18n';
import english from '@/i18n/locales/en.json';
import { FIRST_CHOICES } from '@/rules/practice/choices';
import { loseReply, pass } from '@/sync/__tests__/network';
import { openStudio } from '@/sync/__tests__/studio';
import { installApp } from './app';

const { api, pose } = await openStudio();

async function signedIn() {
  const user = await api.signIn('premium');
  const app = await installApp(api.url);
  await app.session.signIn(user);
  await app.connect();
  return { user, app };
}

test("signing out leaves none of the user's language, theme and closed cards", async () => {
  const { app } = await signedIn();
  app.account.actions.me.changeSettings({ theme: 'dark', language: 'el' });
  app.session.preferences.dismiss('push-prompt');
  app.session.preferences.choosePractice({ isMuted: true });
  await app.session.signOut();
  expect(app.session.preferences.state.getState()).toEqual({
    language: 'system',
    theme: 'system',
    dismissed: [],
    practice: FIRST_CHOICES,
  });
  expect(i18n.language).toBe('en');
});

test("a sign-out made offline ends the server's session once it can", async () => {
  const { user, app } = await signedIn();
  const lost = app.network.swallow('POST /auth/sign-out');
  await app.session.signOut();
  await lost;
  expect((await user.get('/me')).status).toBe(200);

  app.network.always(pass);
  await app.restart();
  await vi.waitFor(() => expect(app.keychain.entries.size).toBe(0), 20_000);
  expect((await user.get('/me')).status).toBe(401);
});

test('a deletion whose reply is lost is found out, and takes the drafts along', async () => {
  const { user, app } = await signedIn();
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
  const { user, app } = await signedIn();
  await app.account.photos.add('data:,');
  await user.delete('/account');
  app.account.refetch('me');
  await vi.waitFor(() => expect(app.photos.files.size).toBe(0), 20_000);
});

test('the drafts of an account that turns out to be deleted go, even after a sign-out', async () => {
  const { user, app } = await signedIn();
  await app.account.drafts.notes.keep(pose, 'Draft');
  await user.delete('/account');
  await app.session.signOut();
  await vi.waitFor(
    () => expect(app.disk.keysWith(user.id)).toEqual([]),
    20_000
  );
});
