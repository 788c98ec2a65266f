import { expect, test, vi } from 'vitest';
import { i18n } from '@/i18n';
import { FIRST_CHOICES } from '@/rules/practice/choices';
import { pass } from '@/sync/__tests__/network';
import { openStudio } from '@/sync/__tests__/studio';
import { signedInApp } from './app';

const { api } = await openStudio();

test("signing out leaves none of the user's language, theme and closed cards", async () => {
  const { app } = await signedInApp(api);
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
  const { user, app } = await signedInApp(api);
  const lost = app.network.swallow('POST /auth/sign-out');
  await app.session.signOut();
  await lost;
  expect((await user.get('/me')).status).toBe(200);

  app.network.always(pass);
  await app.restart();
  await vi.waitFor(() => expect(app.keychain.entries.size).toBe(0), 20_000);
  expect((await user.get('/me')).status).toBe(401);
});
