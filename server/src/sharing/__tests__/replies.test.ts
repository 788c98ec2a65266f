import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import {
  createFlow,
  inboxOf,
  minutesFromNow,
  shareFlow,
} from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { sendReply } from '../../../test/sharing';
import { everythingStored } from '../../../test/stored';
import { beforeEachInStudio } from '../../../test/studio';
import { SERVER_LIMITS } from '../../limits';

let api, coach, student, flow, share;
beforeEachInStudio(async (studio) => {
  ({ api, coach, student, flow } = studio);
  share = await shareFlow(coach, flow.id, student.email);
});

const post = (fields?) =>
  student.post(`/shares/${share.id}/replies`, {
    id: randomUUID(),
    text: 'Hard',
    ...fields,
  });
const reply = (fields?) => sendReply(student, share.id, fields);
const repliesOf = async (user) => (await user.get('/inbox')).body.replies;
const removeSteps = () =>
  coach.put(`/flows/${flow.id}/items`, {
    items: [],
    updated_at: minutesFromNow(0),
  });

describe('a reply', () => {
  it('reaches the owner’s inbox and the flow’s list', async () => {
    const sent = await reply({
      text: ' Hard on the left\n',
      item_id: flow.items[1].id,
    });
    const expected = {
      ...sent,
      text: 'Hard on the left',
      item_id: flow.items[1].id,
      flow_id: flow.id,
      flow_title: flow.title,
      sender_name: 'Student',
      seen_at: null,
    };
    expect(await repliesOf(coach)).toEqual([expected]);
    expect((await coach.get(`/flows/${flow.id}/replies`)).body.replies).toEqual(
      [expected]
    );
  });

  it('may be empty', async () => {
    await reply({ text: '' });
    expect(await repliesOf(coach)).toMatchObject([{ text: '' }]);
  });

  it('counts in its writer’s share', async () => {
    await reply();
    expect(await inboxOf(student)).toMatchObject([{ reply_count: 1 }]);
  });

  it('shows to no other recipient', async () => {
    const other = await api.signIn('free');
    await shareFlow(coach, flow.id, other.email);
    const before = (await other.get('/inbox')).body;
    await reply();
    expect((await other.get('/inbox')).body).toEqual(before);
    expect(await other.get(`/flows/${flow.id}/replies`)).toMatchObject(
      refusal('flow_gone')
    );
  });

  it('arrives once, however often it is sent', async () => {
    const id = randomUUID();
    const [first, second] = await atOnce(2, () => reply({ id }));
    expect(first).toEqual(second);
    expect(await repliesOf(coach)).toHaveLength(1);
  });

  it('is confirmed to a phone that lost the answer, even after the share ended', async () => {
    const sent = await reply();
    await student.delete(`/shares/${share.id}`);
    expect(await reply({ id: sent.id })).toEqual(sent);
  });

  it('goes to the whole flow once its step is removed', async () => {
    const item_id = flow.items[0].id;
    await reply({ item_id });
    await removeSteps();
    await reply({ item_id });
    expect(await repliesOf(coach)).toMatchObject([
      { item_id: null },
      { item_id: null },
    ]);
  });

  it('is marked seen by the owner alone', async () => {
    const seen = { ids: [], reply_ids: [(await reply()).id] };
    await student.post('/inbox/seen', seen);
    expect(await repliesOf(coach)).toMatchObject([{ seen_at: null }]);
    await coach.post('/inbox/seen', seen);
    expect(await repliesOf(coach)).toMatchObject([
      { seen_at: expect.any(String) },
    ]);
  });

  it('is refused past its length', async () => {
    expect((await post({ text: '🤸'.repeat(LIMITS.reply) })).status).toBe(200);
    expect(await post({ text: 'a'.repeat(LIMITS.reply + 1) })).toMatchObject(
      refusal('reply_too_long')
    );
  });

  it('is refused past the share’s limit', async () => {
    const answers = await atOnce(LIMITS.repliesPerShare + 3, () => post());
    expect(countStatuses(answers)).toEqual({
      200: LIMITS.repliesPerShare,
      409: 3,
    });
  });

  it('is erased with its flow', async () => {
    const { text } = await reply({ text: randomUUID() });
    await coach.delete(`/flows/${flow.id}`);
    expect(await everythingStored(api.pool)).not.toContain(text);
  });
});

// The last column is how many earlier replies the owner still sees.
it.each([
  ['revoking', () => coach.delete(`/shares/${share.id}`), 0],
  ['leaving', () => student.delete(`/shares/${share.id}`), 1],
  ['blocking the owner', () => student.post(`/shares/${share.id}/report`), 1],
])('%s ends replies', async (_event, happen, stillSeen) => {
  await reply();
  await happen();
  expect(await post()).toMatchObject(refusal('share_gone'));
  expect(await repliesOf(coach)).toHaveLength(stillSeen);
});

describe('reporting a reply', () => {
  const report = ({ id }) => coach.post(`/replies/${id}/report`);

  it('files its text once, and that outlasts the flow', async () => {
    const rude = await reply({ text: 'Rude' });
    await atOnce(2, () => report(rude));
    await coach.delete(`/flows/${flow.id}`);
    const { rows } = await api.pool.query(
      'SELECT reply FROM reports WHERE sender_id = $1',
      [student.id]
    );
    expect(rows).toEqual([{ reply: 'Rude' }]);
  });

  it('blocks its writer, who cannot tell', async () => {
    await reply();
    await report(await reply());
    expect((await post()).status).toBe(200);
    expect(await repliesOf(coach)).toEqual([]);
  });

  it('brings back only the earlier replies on unblocking', async () => {
    const earlier = await reply();
    await report(await reply());
    await reply();
    const [block] = (await coach.get('/blocks')).body.blocks;
    await coach.delete(`/blocks/${block.id}`);
    expect(await repliesOf(coach)).toMatchObject([{ id: earlier.id }]);
  });
});

describe('the inbox', () => {
  const { inboxReplies, inboxRepliesPerWriter } = SERVER_LIMITS;

  async function floodFromNewWriter() {
    const { email } = await api.signIn('free');
    const { id } = await shareFlow(coach, (await createFlow(coach)).id, email);
    await api.pool.query(
      `INSERT INTO replies (id, share_id, reader_id, text)
       SELECT gen_random_uuid(), $1, $2, 'Again' FROM generate_series(0, $3)`,
      [id, coach.id, inboxRepliesPerWriter]
    );
  }

  it('lets no writer crowd out another', async () => {
    const { id } = await reply();
    await floodFromNewWriter();
    const replies = await repliesOf(coach);
    expect(replies).toHaveLength(inboxRepliesPerWriter + 1);
    expect(replies.at(-1).id).toBe(id);
  });

  it('holds only the newest replies', async () => {
    const oldest = await reply();
    await atOnce(inboxReplies / inboxRepliesPerWriter, floodFromNewWriter);
    const ids = (await repliesOf(coach)).map(({ id }) => id);
    expect(ids).toHaveLength(inboxReplies);
    expect(ids).not.toContain(oldest.id);
  });
});
