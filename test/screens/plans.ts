import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { toastStore } from '@/session/toast';
import {
  addFlow,
  api,
  poseRoute,
  progressOf,
  receiveShare,
  setProgress,
} from './support/data';
import {
  leaveAndReturn,
  openAs,
  setSystem,
  switches,
  synced,
} from './support/phone';
import { takeNextReport } from './support/reports';
import { field, find, gone, see, tap, visit } from './support/user';

const WHY_PROGRESS = 'Statuses, favorites and notes need Premium.';

describe('a free user', () => {
  test('gets the upgrade card and "Start here" in place of the counts', async () => {
    await openAs('free');
    await see('See how far you have come');
    await see('Start here');
    expect(screen.queryByText('Learning')).not.toBeOnTheScreen();
  });

  test.each([
    ['status', 'Learning', 'radio'],
    ['heart', 'Favorite: Mermaid', 'checkbox'],
    ['note', /^Your better side/, 'button'],
  ])('is told why the %s is locked', async (_, name, role) => {
    const user = await openAs('free', poseRoute('mermaid'));
    await tap(name, role);
    await see(WHY_PROGRESS);
    expect(await progressOf(user, 'mermaid')).toBeUndefined();
  });
});

describe('a lapsed member', () => {
  test('reads their status and note on a pose that is now locked', async () => {
    const user = await api.signIn('premium');
    await setProgress(user, 'gazelle', {
      status: 'competent',
      note: 'Left side',
    });
    await api.setTier(user.id, 'lapsed');
    await openAs(user, '/catalog');
    await tap('Gazelle, Intermediate, Competent, Needs Premium');
    await see('Left side');
    expect(await find('Competent', 'radio')).toBeChecked();
    expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen();
  });

  test('edits only the oldest flow', async () => {
    const user = await api.signIn('premium');
    await addFlow(user, [], { title: 'Oldest' });
    await addFlow(user, [], { title: 'Newer' });
    await api.setTier(user.id, 'lapsed');
    await openAs(user, '/flows');
    await tap(/view only/);
    await tap('Edit');
    await see('Without Premium, only your oldest flow can be edited.');
    await tap('Close');
    await tap('Back');
    await tap('Oldest');
    await tap('Edit');
    expect(await field('Title')).toHaveDisplayValue('Oldest');
  });
});

describe('the Paywall', () => {
  test('is quiet about a cancelled purchase', async () => {
    switches.setState({ purchase: 'cancels' });
    await openAs('free', '/paywall');
    await tap('Buy');
    await tap('Close');
    expect(toastStore.getState().toast).toBeNull();
    await find('See Premium');
  });

  test('says that a purchase failed', async () => {
    switches.setState({ purchase: 'fails' });
    const report = takeNextReport();
    await openAs('free', '/paywall');

    await tap('Buy');

    await see('The purchase did not go through. Try again.');
    expect(report()).toMatchObject({ during: 'an action' });
  });

  test('says that there is nothing to restore', async () => {
    switches.setState({ restore: 'nothing' });
    await openAs('free', '/paywall');

    await tap('Restore');

    await see('This store account has no active subscription to restore.');
  });

  test('says that buying needs a connection', async () => {
    await openAs('free', '/paywall');
    await find('Buy');
    await setSystem({ online: false });

    await tap('Buy');

    await see('You are offline. This needs a connection.');
  });

  test('once closed, forgets the status that was tapped', async () => {
    const user = await openAs('free', poseRoute('mermaid'));
    await tap('Learning', 'radio');
    await tap('Close');

    await visit('/paywall');
    await tap('Buy');
    await field('Your note');
    await synced();

    expect(await progressOf(user, 'mermaid')).toBeUndefined();
  });

  test('goes on to set the status that was tapped', async () => {
    const user = await openAs('free', poseRoute('mermaid'));
    await tap('Learning', 'radio');
    await tap('Buy');
    await see(/^You are working on it/);
    await synced();
    expect(await progressOf(user, 'mermaid')).toMatchObject({
      status: 'learning',
    });
  });

  test('gives way to the sheet that was asked for', async () => {
    const user = await api.signIn('free');
    const flow = await addFlow(user, []);
    await openAs(user, `/flow/${flow.id}`);
    await tap('Share');
    await tap('Buy');
    await see('Share “Week 3”');
    await tap('Close');
    await find('Edit');
  });

  test('does not close a screen that was opened over it', async () => {
    const user = await api.signIn('free');
    const share = await receiveShare(user);
    await openAs(user, '/paywall');
    await visit(`/shared/${share.id}`);
    await see('Premium');
    await api.setTier(user.id, 'premium');
    await leaveAndReturn();
    await gone('Premium');
    await tap('Back');
    await see('Mastered by level');
  });
});
