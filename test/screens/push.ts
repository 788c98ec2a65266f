import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { api, receiveShare } from './support/data';
import { notifications, tapNotification, tray } from './support/notifications';
import { launch, openAs, synced } from './support/phone';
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
  test('are asked for from the card, never at launch, and then badge the icon', async () => {
    const { student } = await studentWithShare();
    await openAs(student);
    await see('Know when a flow arrives');
    expect(tray.getState().prompts).toBe(0);

    await tap('Turn on notifications');
    await gone('Know when a flow arrives');
    await until(() =>
      expect(tray.getState()).toMatchObject({ prompts: 1, badge: 1 })
    );
  });

  test('say so when the system fails to ask', async () => {
    notifications.setNotificationChannelAsync.mockRejectedValueOnce(
      new Error('No channel')
    );
    await openAs('free');

    await tap('Turn on notifications');

    await see('Something went wrong');
  });

  test('once denied, leave the toggle off, a way to settings, and the inbox', async () => {
    tray.setState({ answer: 'denied' });
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();
    const { student } = await studentWithShare();
    await openAs(student, '/settings');
    fireEvent(await field('Notifications'), 'valueChange', true);
    await tap('Open system settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(await field('Notifications')).not.toBeChecked();

    await visit('/inbox');
    await see('Coach shared a flow');
  });

  test('"Mark all read" clears the tab, the badge and the other phones', async () => {
    tray.setState({ permission: 'granted' });
    const { student } = await studentWithShare();
    await receiveShare(student, 'Week 4');
    await openAs(student, '/inbox');
    await field('Inbox, 2 unread');
    await until(() => expect(tray.getState().badge).toBe(2));

    await tap('Mark all read');
    await synced();
    expect(screen.queryByLabelText(/unread/i)).not.toBeOnTheScreen();
    expect(tray.getState().badge).toBe(0);
    expect(
      (await world.inboxOf(student)).map(({ seen_at }) => seen_at)
    ).not.toContain(null);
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
});
