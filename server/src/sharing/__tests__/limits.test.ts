import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { createFlow, insertFlows, shareFlow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { newAddress } from '../../../test/users';
import { SERVER_LIMITS } from '../../limits';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let coach: TestUser, student: TestUser;
beforeEach(async () => {
  [coach, student] = [await api.signIn('premium'), await api.signIn('free')];
});

const shareEmptyFlow = async (sender) =>
  shareFlow(sender, (await createFlow(sender)).id, student.email);

describe('a sender who has used up the day’s shares to one address', () => {
  let flow, other, last;
  const share = ({ id }, recipient_email) =>
    coach.post(`/flows/${id}/shares`, { recipient_email });

  beforeEach(async () => {
    [flow, other] = [await createFlow(coach), await createFlow(coach)];
    await api.pool.query(
      `INSERT INTO flow_shares (flow_id, sender_id, recipient_email, revoked_at)
       SELECT $1, $2, $3, now() FROM generate_series(2, $4)`,
      [flow.id, coach.id, student.email, SERVER_LIMITS.sharesToOneAddressPerDay]
    );
    last = await shareFlow(coach, flow.id, student.email);
  });

  it('cannot send it another flow', async () => {
    expect(await share(other, student.email)).toMatchObject(
      refusal('too_many_shares_to_address')
    );
  });

  it('can repeat a share', async () => {
    expect((await share(flow, student.email)).body).toEqual(last);
  });

  it('still reaches other addresses', async () => {
    expect((await share(other, newAddress())).status).toBe(200);
  });

  it('reaches it again a day later', async () => {
    await api.pool.query(
      `UPDATE flow_shares SET created_at = now() - interval '26 hours' WHERE sender_id = $1`,
      [coach.id]
    );
    expect((await share(other, student.email)).status).toBe(200);
  });
});

describe('the inbox', () => {
  const { inboxItems, inboxItemsPerSender } = SERVER_LIMITS;
  const FULL_FLOWS = inboxItemsPerSender / LIMITS.flowItems;
  const inbox = async () => (await student.get('/inbox')).body;

  async function fillRoomOf(sender) {
    await insertFlows(api.pool, sender.id, FULL_FLOWS, LIMITS.flowItems);
    await api.pool.query(
      `INSERT INTO flow_shares (flow_id, sender_id, recipient_email, recipient_id)
       SELECT id, owner_id, $2, $3 FROM flows WHERE owner_id = $1`,
      [sender.id, student.email, student.id]
    );
  }

  it('leaves nothing out up to the limit', async () => {
    await fillRoomOf(coach);
    const answer = await inbox();
    expect(answer.shares).toHaveLength(FULL_FLOWS);
    expect(answer).not.toHaveProperty('left_out');
  });

  it('leaves out the oldest of a sender past their limit, and nobody else’s', async () => {
    const fromFriend = await shareEmptyFlow(await api.signIn('premium'));
    const pest = await api.signIn('premium');
    await fillRoomOf(pest);
    const newest = await shareEmptyFlow(pest);

    const { shares, left_out } = await inbox();
    expect(left_out).toBe(1);
    expect([shares[0].id, shares.at(-1).id]).toEqual([
      newest.id,
      fromFriend.id,
    ]);
  });

  it('leaves out the oldest of all when it is full', async () => {
    const oldest = await shareEmptyFlow(coach);
    for (let total = 0; total < inboxItems; total += inboxItemsPerSender)
      await fillRoomOf(await api.signIn('premium'));

    const { shares, left_out } = await inbox();
    expect(left_out).toBe(1);
    expect(shares.map(({ id }) => id)).not.toContain(oldest.id);
  });
});
