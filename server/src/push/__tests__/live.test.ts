import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFlow, minutesFromNow, shareFlow } from '../../../test/flows';
import { PATIENCE } from '../../../test/races';
import { sendReply } from '../../../test/sharing';
import { beforeEachInStudio } from '../../../test/studio';
import * as news from '../news';

let coach, student, flow, share;
beforeEachInStudio(async (studio) => {
  ({ coach, student, flow } = studio);
  share = await shareFlow(coach, flow.id, student.email);
});

const look = async (user) => (await user.get('/pushes?inbox=')).body;
const reply = () => sendReply(student, share.id);
const revoke = () => coach.delete(`/shares/${share.id}`);
const see = () => student.post('/inbox/seen', { ids: [share.id] });
const edit = (change) =>
  coach.put(`/flows/${flow.id}`, { ...change, updated_at: minutesFromNow(0) });

/** Returns once the server has looked and found nothing, so that only being woken can answer. */
async function hold(user, path) {
  const isNews = vi.spyOn(news, 'isNews');
  onTestFinished(() => isNews.mockRestore());
  const answer = user.get(path).then(({ body }) => body);
  await vi.waitFor(
    () => expect(isNews).toHaveLastReturnedWith(false),
    PATIENCE
  );
  return { answer };
}

describe('an open app with no device token', () => {
  async function expectToHear(user, happen) {
    const { inbox } = await look(user);
    const { answer } = await hold(user, `/pushes?inbox=${inbox}`);
    await happen();
    expect((await answer).inbox).not.toBe(inbox);
  }

  it.each([
    [
      'a new share',
      async () => shareFlow(coach, (await createFlow(coach)).id, student.email),
    ],
    ['a revoked share', revoke],
    ['a new title', () => edit({ title: 'Week 5' })],
    ['a new order', () => edit({ items: flow.items.toReversed() })],
    ['a deleted flow', () => coach.delete(`/flows/${flow.id}`)],
    ['a deleted sender', () => coach.delete('/account')],
    ['a share seen on another phone', see],
  ])('hears of %s', (_event, happen) => expectToHear(student, happen));

  it('hears of a reply', () => expectToHear(coach, reply));

  it('hears that a reply went with its writer’s account', async () => {
    await reply();
    await expectToHear(coach, () => student.delete('/account'));
  });

  it('misses nothing between two requests', async () => {
    const { inbox } = await look(student);
    await revoke();
    const { body } = await student.get(`/pushes?inbox=${inbox}`);
    expect(news.isNews(body, inbox)).toBe(true);
  });

  it.each([
    ['looked', see],
    ['left', () => student.delete(`/shares/${share.id}`)],
    ['blocked them', () => student.post(`/shares/${share.id}/report`)],
  ])('does not tell a sender that someone %s', async (_event, happen) => {
    await reply();
    const before = await look(coach);
    await happen();
    expect(await look(coach)).toEqual(before);
  });
});

describe('a reply’s push', () => {
  const register = () =>
    coach.post('/device-token', { token: randomUUID(), platform: 'ios' });
  const waiting = async () => (await coach.get('/pushes?wait=false')).body;

  it('is kept apart from those of shares, one for each reply', async () => {
    await register();
    const sent = [await reply(), await reply()];
    expect(await waiting()).toEqual({
      pushes: [],
      replies: sent.map(({ id, text }) => ({
        id: expect.any(String),
        reply_id: id,
        share_id: share.id,
        flow_id: flow.id,
        flow_title: flow.title,
        sender_name: 'Student',
        text,
      })),
    });
  });

  it('does not end the wait of a 1.0.0 phone', async () => {
    await register();
    await reply();
    const answer = await waiting();
    expect(news.isNews(answer, undefined)).toBe(false);
    expect(news.isNews({ ...answer, inbox: 'c0ffee' }, 'c0ffee')).toBe(true);
  });

  it.each([
    ['acknowledged', ({ id }) => coach.delete(`/pushes/${id}`)],
    [
      'the reply is seen',
      ({ reply_id }) =>
        coach.post('/inbox/seen', { ids: [], reply_ids: [reply_id] }),
    ],
    [
      'the reply is reported',
      ({ reply_id }) => coach.post(`/replies/${reply_id}/report`),
    ],
    ['the share is revoked', revoke],
    ['push is turned off', () => coach.put('/me', { push_enabled: false })],
  ])('goes once %s', async (_event, happen) => {
    await register();
    await reply();
    await happen((await waiting()).replies[0]);
    expect(await waiting()).toEqual({ pushes: [] });
  });
});
