import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { addFlow, api, receiveShare } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import { tray } from './support/notifications';
import {
  answerWith,
  launch,
  network,
  openAs,
  remember,
  setDisplay,
  setSystem,
  synced,
} from './support/phone';
import {
  field,
  find,
  hear,
  see,
  tap,
  type,
  until,
  visit,
} from './support/user';

async function sharedFlow() {
  const coach = await api.signIn('premium', { name: 'Coach' });
  const student = await api.signIn('free', { name: 'Student' });
  const flow = await addFlow(coach, ['delilah', 'gazelle']);
  const share = await world.shareFlow(coach, flow.id, student.email);
  return { coach, student, flow, share };
}

async function answeredFlow() {
  const { coach, student, flow, share } = await sharedFlow();
  await world.shareFlow(coach, flow.id, 'pia@example.org');
  await world.sendReply(student, share.id, { item_id: flow.items[1].id });
  return { coach, route: `/flow/${flow.id}` };
}

describe('a reply', () => {
  test('on a step waits offline, and is called sent only once it is', async () => {
    const { coach, student, flow, share } = await sharedFlow();
    await openAs(student, `/shared/${share.id}`);
    await setSystem({ online: false });
    await tap('Reply');
    await tap('2 · Gazelle', 'radio');
    await type('Your reply', 'Hard on the left');
    await tap('Send');
    await see('Your reply is waiting to be sent');

    await setSystem({ online: true });

    await see('1 reply sent');
    expect((await coach.get('/inbox')).body.replies).toMatchObject([
      { text: 'Hard on the left', item_id: flow.items[1].id },
    ]);
  });

  test('that was half written when its flow was revoked can still be read', async () => {
    const { coach, student, share } = await sharedFlow();
    await openAs(student, `/shared/${share.id}`);
    await tap('Reply');
    await type('Your reply', 'Hard on the');
    await coach.delete(`/shares/${share.id}`);
    await see('Your reply was not sent');
    await see('Hard on the');
  });

  test("shows beside its step and in the owner's count", async () => {
    const { coach, route } = await answeredFlow();
    await openAs(coach, route);
    await see('1 of 2 answered');
    await see('Student “Hard on the left”');
  });

  test('is read by opening its row in the Inbox', async () => {
    const { coach } = await answeredFlow();
    await openAs(coach, '/inbox');
    await tap(/Student replied on Gazelle/);
    await see('Hard on the left');
    await synced();
    expect((await coach.get('/inbox')).body.replies).toMatchObject([
      { seen_at: expect.any(String) },
    ]);
  });

  test('leads to its flow past an open editor, whose draft is kept', async () => {
    const { coach, route } = await answeredFlow();
    await openAs(coach, route);
    await tap('Edit');
    await type('Title', 'Week 4');
    await visit(`${route}/replies`);
    await tap(/1 of 2 answered/);
    await find('Open draft');
  });

  test('goes once it is reported', async () => {
    const { coach, route } = await answeredFlow();
    await openAs(coach, `${route}/replies`);
    await tap('More');
    await tap('Report and block');
    await tap('Report and block');
    await see('No replies yet');
  });

  test.each(['', '/replies'])(
    'fits a small phone at 200%% text, in /flow/[id]%s',
    async (screenRoute) => {
      setDisplay({ width: 320, height: 568, fontScale: 2 });
      const { coach, route } = await answeredFlow();
      await openAs(coach, route + screenRoute);
      await see(/Hard on the left/);
      expect(layoutFaults()).toEqual([]);
    }
  );
});

describe('before the catalog has loaded', () => {
  async function openWithoutCatalog() {
    const { coach, route } = await answeredFlow();
    answerWith('GET /poses', () => Promise.reject(new AxiosError('No signal')));
    await remember(coach);
    await launch();
    return route;
  }

  test("a reply's pose is not called withdrawn", async () => {
    await visit(`${await openWithoutCatalog()}/replies`);
    await see('Hard on the left');
    expect(screen.queryByText(/no longer available/)).not.toBeOnTheScreen();
  });

  test('a flow is not printed without its poses', async () => {
    await visit(await openWithoutCatalog());
    await tap('More');
    await tap('Print or save as PDF');
    await find('Try again');
    expect(await find('Print')).toBeDisabled();
  });
});

describe('with no permission for notifications', () => {
  test('a new share leads Home and counts on the tab at once', async () => {
    await receiveShare(await openAs('free'));
    await find(/Coach shared Week 3/);
    await field('Inbox, 1 unread');
  });

  test('a revoked flow leaves the open screen', async () => {
    const { coach, student, share } = await sharedFlow();
    await openAs(student, `/shared/${share.id}`);
    await synced();
    await coach.delete(`/shares/${share.id}`);
    await see('No longer shared');
  });

  test('an edited flow is marked Updated', async () => {
    const { coach, student, flow, share } = await sharedFlow();
    await student.post('/inbox/seen', { ids: [share.id] });
    await openAs(student, '/inbox');
    await coach.put(`/flows/${flow.id}`, {
      title: 'Week 4',
      updated_at: new Date().toISOString(),
    });
    await see('Updated');
  });
});

test('in the Inbox a push is read out, and no banner covers its row', async () => {
  tray.setState({ permission: 'granted' });
  const student = await openAs('free', '/inbox');
  const registering = () =>
    network.mock.calls.findIndex(([{ url }]) => url === '/device-token');
  await until(() => expect(registering()).not.toBe(-1));
  await network.mock.results[registering()].value;

  await receiveShare(student);

  await hear('Coach shared a flow');
  expect(screen.queryByText('Coach shared a flow')).not.toBeOnTheScreen();
});
