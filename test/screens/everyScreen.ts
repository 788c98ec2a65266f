import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';
import { addFlow, api, poses, receiveShare, setProgress } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import { launch, openAs, setDisplay, settled } from './support/phone';
import { find, see, tap, type, visit } from './support/user';

const { t } = i18n;

/** Each screen behind sign-in, and some text that shows it is up. */
const SCREENS = {
  '/': () => t('home.byLevel'),
  '/status/[status]': () => t('difficulty.beginner'),
  '/pose/[id]': () => t('pose.status'),
  '/pose/[id]/photos': () => 'Knee Hang',
  '/pose/[id]/add': () => t('editor.newTitle'),
  '/flow/[id]': () => t('practice.action'),
  '/flow/[id]/edit': () => t('editor.gestures'),
  '/flow/[id]/share': () => t('share.revoke'),
  '/flow/[id]/replies': () => t('replies.empty'),
  '/join/[token]': () => t('link.cannotJoin'),
  '/classes': () => t('classes.empty'),
  '/flow/[id]/poses': () => t('editor.pickPoses'),
  '/flow/[id]/practice': () => t('practice.countIn'),
  '/shared/[id]': () => t('shared.saveCopy'),
  '/log': () => t('log.thisWeek'),
  '/log/[id]': () => t('log.entry'),
  '/log/new': () => t('log.typeLine'),
  '/log/poses': () => t('editor.pickPoses'),
  '/log/flows': () => t('log.fromFlow'),
  '/paywall': () => t('paywall.buy'),
  '/subscription': () => t('subscription.manageHint'),
  '/language': () => 'Polski',
  '/blocked': () => t('blocked.empty'),
  '/not-saved': () => t('notSaved.title'),
  '/safety': () => t('safety.intro'),
  // Last, since a tab stays mounted once it has been opened.
  '/catalog': () => 'Heel Hang',
  '/flows': () => t('flows.mine'),
  '/inbox': () => t('inbox.markAllRead'),
  '/settings': () => t('settings.signOut'),
};

const USUAL = { width: 390, height: 844, fontScale: 1 };
const CRAMPED = { width: 320, height: 568, fontScale: 2 };

/** Gives the user, and the id that each kind of route takes. */
async function accountInUse(tier: 'premium' | 'lapsed', language: string) {
  const user = await api.signIn('premium', { name: 'Trainee' });
  const flow = await addFlow(user, ['knee-hang', 'gazelle'], {
    description: 'Slowly, on a low hoop.',
    music_url: 'https://youtu.be/abcdefghijk?t=42',
  });
  await world.shareFlow(user, flow.id, 'student@example.com');
  const share = await receiveShare(user);
  await receiveShare(user, 'Stays unread');
  await setProgress(user, 'knee-hang', {
    status: 'learning',
    note: 'Left side',
  });
  const entry = await world.createEntry(user, {
    pose_id: poses['knee-hang'].id,
    side: 'left',
    note: 'Slips when I reach back',
  });
  await user.put('/me', { language, updated_at: new Date().toISOString() });
  await api.setTier(user.id, tier);
  const ids = {
    pose: poses['knee-hang'].id,
    flow: flow.id,
    shared: share.id,
    log: entry.id,
    status: 'learning',
    join: 'gone',
  };
  return { user, ids };
}

describe('every screen', () => {
  test('no route is left out of these tests', () => {
    const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!_layout|native-intent)\.tsx$/.test(file))
      .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index|\.tsx/g, '') || '/');
    expect(routes.sort()).toEqual(
      [
        ...Object.keys(SCREENS),
        '/welcome',
        '/sign-in',
        '/f/[token]',
        '/+not-found',
      ].sort()
    );
  });

  describe.each([
    ['a usual phone, with Premium', USUAL, 'premium', 'en'],
    [
      'a small phone at 200% text, lapsed and in German',
      CRAMPED,
      'lapsed',
      'de',
    ],
  ] as const)('on %s', (_, display, tier, language) => {
    // The Paywall closes itself for a member.
    const routes = Object.keys(SCREENS).filter(
      (route) => route !== '/paywall' || tier !== 'premium'
    );
    let account: Awaited<ReturnType<typeof accountInUse>>;
    beforeAll(async () => {
      account = await accountInUse(tier, language);
    });
    beforeEach(() => setDisplay(display));

    test('each route fits', async () => {
      await openAs(account.user);
      const faults = [];
      for (const route of routes) {
        const id = account.ids[route.split('/')[1]];
        await visit(route.replace(/\[\w+\]/, id));
        await see(SCREENS[route]());
        await settled();
        faults.push(...layoutFaults().map((fault) => `${route}: ${fault}`));
        if (router.canGoBack()) await act(async () => router.back());
      }
      expect(faults).toEqual([]);
    });

    test('a dialog fits', async () => {
      await openAs(account.user, '/settings');
      await tap(t('settings.changeName'));
      expect(layoutFaults()).toEqual([]);
    });
  });

  describe('before sign-in, on a small phone at 200% text', () => {
    beforeEach(async () => {
      setDisplay(CRAMPED);
      await launch();
    });

    test('Welcome fits', async () => {
      await find('Continue with Google');
      expect(layoutFaults()).toEqual([]);
    });

    test('the form for the code fits', async () => {
      await type('Email address', 'newcomer@example.com');
      await tap('Email me a sign-in link');
      await find('Sign in');
      expect(layoutFaults()).toEqual([]);
    });

    test('a toast with an action fits', async () => {
      const action = { label: 'Open draft', run() {} };
      await act(async () =>
        showToast({ kind: 'done', message: 'Draft discarded', action })
      );
      await see('Open draft');
      expect(layoutFaults()).toEqual([]);
    });

    test('a dead link fits', async () => {
      await visit('/sign-in?code=wrong');
      await see('That link did not sign you in');
      expect(layoutFaults()).toEqual([]);
    });
  });

  test('a toast is in reach while a dialog is open', async () => {
    await openAs('free', '/settings');
    await tap('Delete account');
    await act(async () => showToast({ kind: 'done', message: 'Saved' }));
    const topWindow = Platform.OS === 'ios' ? FullWindowOverlay : Modal;
    expect(
      within(screen.UNSAFE_getByType(topWindow)).getByText('Saved')
    ).toBeOnTheScreen();
  });

  test('a link that leads nowhere opens Home', async () => {
    await openAs('free', '/nowhere');
    expect(await see('Start here')).toBeOnTheScreen();
  });

  test('a version below the minimum gets the update screen', async () => {
    setDisplay(CRAMPED);
    await launch({ appVersion: '0.0.1' });
    await see('Time to update');
    expect(layoutFaults()).toEqual([]);
  });
});
