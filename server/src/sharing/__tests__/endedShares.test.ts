import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFlow, shareFlow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { sendReply, shareWithMany, turnLinkOn } from '../../../test/sharing';
import { everythingStored } from '../../../test/stored';
import { beforeEachInStudio } from '../../../test/studio';
import { newAddress } from '../../../test/users';
import { sweep } from '../../database/sweep';

let api, coach, student, flow, share, message, reply;
beforeEachInStudio(async (studio) => {
  ({ api, coach, student, flow } = studio);
  message = randomUUID();
  [{ share }] = await shareWithMany(coach, flow.id, [student.email], message);
  reply = await sendReply(student, share.id, { text: randomUUID() });
});

async function sweepAfter(days) {
  await api.pool.query(
    `WITH poses AS (UPDATE flow_pose_history SET added_at = added_at - $2::interval WHERE flow_id = $1)
     UPDATE flow_shares SET created_at = created_at - $2::interval,
       revoked_at = revoked_at - $2::interval, left_at = left_at - $2::interval
     WHERE flow_id = $1`,
    [flow.id, `${days} days`]
  );
  await sweep(api.pool);
}

async function wordsStored() {
  const stored = await everythingStored(api.pool);
  return [message, reply.text].filter((words) => stored.includes(words));
}

it('keeps the words of a share that its recipient left, whose going would tell the sender', async () => {
  await student.delete(`/shares/${share.id}`);
  await sweepAfter(31);
  expect(await wordsStored()).toEqual([message, reply.text]);
});

describe('a revoked share', () => {
  beforeEach(() => coach.delete(`/shares/${share.id}`));

  it('loses its message and replies after 30 days', async () => {
    await sweepAfter(31);
    expect(await wordsStored()).toEqual([]);
  });

  it('can be reported until then, and the reports keep the words', async () => {
    await sweepAfter(29);
    await student.post(`/shares/${share.id}/report`);
    await coach.post(`/replies/${reply.id}/report`);
    await sweepAfter(2);
    expect(await wordsStored()).toEqual([message, reply.text]);
  });

  it('keeps its address out of the flow’s link for good', async () => {
    await sweepAfter(31);
    const token = await turnLinkOn(coach, flow.id);
    expect(await student.post(`/links/${token}/join`)).toMatchObject(
      refusal('share_gone')
    );
  });
});

describe('30 days after a flow was deleted', () => {
  let stranger;
  beforeEach(async () => {
    stranger = newAddress();
    await shareFlow(coach, flow.id, stranger);
    await coach.delete(`/flows/${flow.id}`);
    await sweepAfter(31);
  });

  it('an address that it was shared with is stored nowhere', async () => {
    expect(await everythingStored(api.pool)).not.toContain(stranger);
  });

  it('the export has none of its shares, to an account or not', async () => {
    expect((await coach.get('/account/export')).body.shares).toEqual([]);
  });

  it('none of its recipients is offered as recent', async () => {
    const { id } = await createFlow(coach);
    expect((await coach.get(`/flows/${id}/shares`)).body.recent).toEqual([]);
  });

  it('a copy that was saved offline still arrives, with its locked pose', async () => {
    const { title, type, items } = flow;
    const copy = { id: randomUUID(), title, type, items };
    const { body } = await student.post(`/shares/${share.id}/copy`, copy);
    expect(body).toMatchObject(copy);
  });
});
