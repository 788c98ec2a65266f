import { beforeEach, describe, expect, it } from 'vitest';
import {
  createFlow,
  inboxOf,
  minutesFromNow,
  shareFlow,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { beforeEachInStudio } from '../../../test/studio';

let api, coach, student, flow, share;
beforeEachInStudio(async (studio) => {
  ({ api, coach, student, flow } = studio);
  share = await shareFlow(coach, flow.id, student.email);
});

const shareAnother = async () =>
  shareFlow(coach, (await createFlow(coach)).id, student.email);

describe('a report', () => {
  const report = () => student.post(`/shares/${share.id}/report`, {});

  it('keeps the flow for staff as it was, once', async () => {
    await report();
    await coach.put(`/flows/${flow.id}`, {
      title: 'Harmless',
      updated_at: minutesFromNow(0),
    });
    await report();
    const { rows } = await api.pool.query(
      'SELECT * FROM reports WHERE sender_id = $1',
      [coach.id]
    );
    expect(rows).toMatchObject([
      { reporter_id: student.id, flow: { title: flow.title } },
    ]);
  });

  it('cannot be filed by the sender', async () => {
    expect(await coach.post(`/shares/${share.id}/report`)).toMatchObject(
      refusal('share_gone')
    );
  });
});

describe('a reported sender', () => {
  const blocksOf = async (user) => (await user.get('/blocks')).body.blocks;
  const unblock = async () =>
    student.delete(`/blocks/${(await blocksOf(student))[0].id}`);
  const inboxIds = async () => (await inboxOf(student)).map(({ id }) => id);

  let earlier;
  beforeEach(async () => {
    earlier = await shareAnother();
    await student.post(`/shares/${share.id}/report`);
  });

  it('is listed as blocked', async () => {
    expect(await blocksOf(student)).toEqual([
      {
        id: expect.any(String),
        sender_name: 'Coach',
        created_at: expect.any(String),
      },
    ]);
  });

  it('has nothing in the inbox, old or new', async () => {
    await shareAnother();
    expect(await inboxIds()).toEqual([]);
  });

  it('still reaches other people', async () => {
    const classmate = await api.signIn('free');
    await shareFlow(coach, flow.id, classmate.email);
    expect(await inboxOf(classmate)).toHaveLength(1);
  });

  it.each([
    ['another flow', shareAnother],
    ['the reported flow again', () => shareFlow(coach, flow.id, student.email)],
    [
      'the reported flow after revoking it',
      async () => {
        await coach.delete(`/shares/${share.id}`);
        await shareFlow(coach, flow.id, student.email);
      },
    ],
  ])(
    'who sent %s gets only earlier shares back when unblocked',
    async (_sent, send) => {
      await send();
      await unblock();
      expect(await inboxIds()).toEqual([earlier.id]);
    }
  );

  it('can send a new flow once unblocked', async () => {
    await unblock();
    const later = await shareAnother();
    expect(await inboxIds()).toEqual([later.id, earlier.id]);
  });

  it('can send a flow that was turned away once unblocked', async () => {
    const { id } = await createFlow(coach);
    await shareFlow(coach, id, student.email);
    await unblock();
    const again = await shareFlow(coach, id, student.email);
    expect(await inboxIds()).toEqual([again.id, earlier.id]);
  });
});
