import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { api, poseRoute, receiveShare } from './support/data';
import { notifications, tapNotification, tray } from './support/notifications';
import { launch, openAs, setSystem, synced } from './support/phone';
import { takeNextReport } from './support/reports';
import {
  field,
  find,
  gone,
  see,
  tap,
  type,
  until,
  visit,
} from './support/user';

async function studentWithShare() {
  const student = await api.signIn('free');
  return { student, share: await receiveShare(student) };
}

describe('notifications', () => {
  test('are not asked for at launch', async () => {
    await openAs('free');
    await see('Know when a flow arrives');
    expect(tray.getState().prompts).toBe(0);
  });

  test('are asked for from the card, which then goes', async () => {
    await openAs('free');
    await tap('Turn on notifications');
    await gone('Know when a flow arrives');
    expect(tray.getState().prompts).toBe(1);
  });

  test('badge the icon as soon as they are allowed', async () => {
    await openAs((await studentWithShare()).student);
    await tap('Turn on notifications');
    await until(() => expect(tray.getState().badge).toBe(1));
  });

  test('are asked for without a channel in Expo Go', async () => {
    await setSystem({ inExpoGo: true });
    await openAs('free');
    await tap('Turn on notifications');
    await until(() => expect(tray.getState().permission).toBe('granted'));
    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('say so when the system fails to ask', async () => {
    takeNextReport();
    notifications.setNotificationChannelAsync.mockRejectedValueOnce(
      new Error('No channel')
    );
    await openAs('free');

    await tap('Turn on notifications');

    await see('Something went wrong');
  });
});

describe('denied notifications', () => {
  async function deny() {
    tray.setState({ answer: 'denied' });
    await openAs((await studentWithShare()).student, '/settings');
    fireEvent(await field('Notifications'), 'valueChange', true);
    await find('Open system settings');
  }

  test('leave the toggle off', async () => {
    await deny();
    expect(await field('Notifications')).not.toBeChecked();
  });

  test("offer a way to the system's settings", async () => {
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();
    await deny();
    await tap('Open system settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('leave shares in the inbox', async () => {
    await deny();
    await visit('/inbox');
    await see('Coach shared Week 3');
  });
});

describe('"Mark all read"', () => {
  async function markTwoRead() {
    tray.setState({ permission: 'granted' });
    const { student } = await studentWithShare();
    await receiveShare(student, 'Week 4');
    await openAs(student, '/inbox');
    await field('Inbox, 2 unread');
    await until(() => expect(tray.getState().badge).toBe(2));
    await tap('Mark all read');
    await synced();
    return student;
  }

  test("clears the tab's count", async () => {
    await markTwoRead();
    expect(screen.queryByLabelText(/unread/i)).not.toBeOnTheScreen();
  });

  test("clears the icon's badge", async () => {
    await markTwoRead();
    expect(tray.getState().badge).toBe(0);
  });

  test('reaches the other phones', async () => {
    expect(await world.inboxOf(await markTwoRead())).toMatchObject([
      { seen_at: expect.any(String) },
      { seen_at: expect.any(String) },
    ]);
  });
});

describe('a tap on a notification opens the flow', () => {
  test('from a cold start, with Home under it', async () => {
    const { student, share } = await studentWithShare();
    tapNotification(share.id);
    await openAs(student);
    await find('Week 3', 'heading');
    await tap('Back');
    await see('Start here');
  });

  test.each([
    [
      'a typed code',
      (code: string) =>
        type('Code from the email', code).then(() => tap('Sign in')),
    ],
    ['the mailed link', (code: string) => visit(`/sign-in?code=${code}`)],
  ])('after signing in with %s', async (_, signIn) => {
    const { student, share } = await studentWithShare();
    tapNotification(share.id);
    await launch();
    await type('Email address', student.email);
    await tap('Email me a sign-in link');
    await field('Code from the email');
    await signIn(api.mailbox.codeFor(student.email));
    await find('Week 3', 'heading');
    await tap('Back');
    await see('Start here');
  });

  test('above an open dialog, which waits with its text', async () => {
    const { student, share } = await studentWithShare();
    await openAs(student, '/settings');
    await tap('Change your name');
    await type('Display name', 'Student');
    await act(async () => tapNotification(share.id));
    await tap('Back');
    expect(await field('Display name')).toHaveDisplayValue('Student');
  });

  test('in place of the open sheets', async () => {
    const { student, share } = await studentWithShare();
    await openAs(student, poseRoute('mermaid'));
    await visit(`${poseRoute('mermaid')}/add`);
    await visit('/paywall');
    await act(async () => tapNotification(share.id));
    await find('Week 3', 'heading');
    await tap('Back');
    await find('Mermaid', 'heading');
  });
});

test('a link from outside closes the open sheet', async () => {
  await openAs('free', '/paywall');
  const listeners = jest.mocked(Linking).addEventListener.mock.calls;
  await act(async () => {
    for (const [, hear] of listeners) hear({ url: 'lyrid://sign-in' });
  });
  await find(/^Hello, /, 'heading');
});
