import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { addFlow, api, poseRoute, poses, receiveShare } from './support/data';
import {
  answerWith,
  launch,
  openAs,
  remember,
  setSystem,
  synced,
} from './support/phone';
import { doubleTap, find, gone, see, tap, type, visit } from './support/user';

describe('a flow', () => {
  test('is refreshed when it is opened', async () => {
    const user = await api.signIn('free');
    const { id } = await addFlow(user, []);
    await openAs(user, '/flows');
    await user.put(`/flows/${id}`, {
      items: world.itemsOf(poses.mermaid),
      updated_at: new Date().toISOString(),
    });

    await tap('Week 3');

    await see('Mermaid');
  });

  test('is made once by double taps on "+" and on Save', async () => {
    const user = await openAs('premium', '/flows');
    await doubleTap('New flow');
    await type('Title', 'Week 4');
    await doubleTap('Save');
    await tap('Back');
    await see('My flows');
    await synced();
    expect(await world.flowsOf(user)).toHaveLength(1);
  });

  test('opens one editor when a second tap lands on the screen being left', async () => {
    await openAs('premium', '/flows');
    const plus = await find('New flow');
    await tap('New flow');
    await act(async () => fireEvent.press(plus));
    await tap('Close');
    await see('My flows');
  });
});

describe('offline, and on the server later, a flow', () => {
  async function openMenuOffline() {
    const user = await api.signIn('premium');
    const { id } = await addFlow(user, ['delilah']);
    await openAs(user, `/flow/${id}`);
    await setSystem({ online: false });
    await tap('More');
    return user;
  }

  async function flowsOnceOnline(user) {
    await setSystem({ online: true });
    await synced();
    return world.flowsOf(user);
  }

  test('is duplicated', async () => {
    const user = await openMenuOffline();
    await tap('Duplicate');
    await see('Week 3 (copy)');
    expect(await flowsOnceOnline(user)).toMatchObject([
      { title: 'Week 3 (copy)', items: [{}] },
      { title: 'Week 3' },
    ]);
  });

  test('is deleted', async () => {
    const user = await openMenuOffline();
    await tap('Delete');
    await see(/^Delete .*\?$/);
    await tap('Delete');
    await gone('Week 3');
    expect(await flowsOnceOnline(user)).toEqual([]);
  });
});

describe('the Flows tab', () => {
  async function openWeeks(count: number) {
    const user = await api.signIn('premium');
    for (let week = 1; week <= count; week++)
      await addFlow(user, [], { title: `Week ${week}` });
    await openAs(user, '/flows');
    await see('Week 9');
  }

  test('has no search field for nine flows', async () => {
    await openWeeks(9);
    expect(screen.queryByLabelText('Search flows')).not.toBeOnTheScreen();
  });

  test('is searched from ten flows on', async () => {
    await openWeeks(10);
    await type('Search flows', '7 WEEK');

    await gone('Week 9');
    await see('Week 7');
  });
});

describe('while the flows cannot be loaded', () => {
  async function openWithoutFlows() {
    const user = await api.signIn('free');
    const share = await receiveShare(user);
    answerWith('GET /flows', () => Promise.reject(new AxiosError('No answer')));
    await remember(user);
    await launch();
    return share;
  }

  test('Add to flow says so, and offers no new flow', async () => {
    await openWithoutFlows();
    await visit(`${poseRoute('mermaid')}/add`);

    await see('This did not load');
    expect(screen.queryByText('New flow')).not.toBeOnTheScreen();
  });

  test('"+" says so', async () => {
    await openWithoutFlows();
    await visit('/flows');
    await tap('New flow');

    await see('Your flows have not loaded yet');
  });

  test('Save a copy says so', async () => {
    const share = await openWithoutFlows();
    await visit(`/shared/${share.id}`);
    await tap('Save a copy');

    await see('Your flows have not loaded yet');
  });
});
