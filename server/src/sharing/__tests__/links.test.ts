import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { createFlow, flowsOf, inboxOf, shareFlow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { runWaitingJobs } from '../../../test/jobs';
import { atOnce, countStatuses } from '../../../test/races';
import { turnLinkOn } from '../../../test/sharing';
import { beforeEachInStudio } from '../../../test/studio';

let api, coach, student, flow, token;
beforeEachInStudio(async (studio) => {
  ({ api, coach, student, flow } = studio);
  token = await turnLinkOn(coach, flow.id);
});

const join = (user = student) => user.post(`/links/${token}/join`);
const preview = async (user) => (await user.get(`/links/${token}`)).body;
const turnOff = () => coach.delete(`/flows/${flow.id}/link`);
const recipients = async () =>
  (await coach.get(`/flows/${flow.id}/shares`)).body.shares;

describe('revoking with a new link', () => {
  const renew = (revoke) => coach.put(`/flows/${flow.id}/link`, { revoke });

  it('ends the share and the old link', async () => {
    const { id } = await shareFlow(coach, flow.id, student.email);
    expect((await renew(id)).body.url).not.toContain(token);
    expect(await recipients()).toEqual([]);
  });

  it('does neither without Premium', async () => {
    const { id } = await shareFlow(coach, flow.id, student.email);
    await api.setTier(coach.id, 'lapsed');
    expect(await renew(id)).toMatchObject(refusal('premium_required'));
    expect(await flowsOf(coach)).toMatchObject([
      { link_token: token, share_count: 1 },
    ]);
  });

  it("does not reach another owner's share", async () => {
    const other = await api.signIn('premium');
    const theirs = await createFlow(other);
    const { id } = await shareFlow(other, theirs.id, student.email);
    expect(await renew(id)).toMatchObject(refusal('share_gone'));
    expect(await inboxOf(student)).toHaveLength(1);
  });
});

describe('a link', () => {
  it('is off until its owner turns it on', async () => {
    const other = await createFlow(coach);
    expect((await coach.get(`/flows/${other.id}/link`)).body).toEqual({
      url: null,
    });
  });

  it('stays the same while it is on', async () => {
    expect(await turnLinkOn(coach, flow.id)).toBe(token);
    expect((await coach.get(`/flows/${flow.id}/link`)).body.url).toBe(
      `https://api.lyrid.test/f/${token}`
    );
    expect(await flowsOf(coach)).toMatchObject([{ link_token: token }]);
  });

  it('is a new one each time it is turned on', async () => {
    await turnOff();
    expect(await turnLinkOn(coach, flow.id)).not.toBe(token);
    expect(await join()).toMatchObject(refusal('link_gone'));
  });

  it('is not given to recipients, or to their copies', async () => {
    const { id } = await shareFlow(coach, flow.id, student.email);
    const copy = await student.post(`/shares/${id}/copy`, { id: randomUUID() });
    expect(JSON.stringify([await inboxOf(student), copy.body])).not.toContain(
      token
    );
  });

  it('says whose flow it leads to', async () => {
    expect(await preview(student)).toEqual({
      owner_name: 'Coach',
      flow_title: flow.title,
      step_count: 2,
      own_flow_id: null,
      share_id: null,
    });
  });

  it('joins nobody who only looks', async () => {
    await preview(student);
    expect(await recipients()).toEqual([]);
  });

  it('tells those who have the flow where it is', async () => {
    const { id } = (await join()).body;
    expect((await preview(student)).share_id).toBe(id);
    expect((await preview(coach)).own_flow_id).toBe(flow.id);
  });
});

describe('joining', () => {
  it('makes one ordinary share', async () => {
    const [{ body }] = await atOnce(3, () => join());
    expect(await recipients()).toMatchObject([
      { id: body.id, recipient_email: student.email },
    ]);
  });

  it('outlasts the link', async () => {
    const { body } = await join();
    await turnOff();
    expect(await inboxOf(student)).toEqual([body]);
  });

  it('sends no push and no mail', async () => {
    await student.post('/device-token', {
      token: randomUUID(),
      platform: 'ios',
    });
    await join();
    await runWaitingJobs(api.pool);
    expect((await student.get('/pushes?wait=false')).body.pushes).toEqual([]);
    expect(api.mailbox.mailsTo(student.email)).toEqual([]);
  });

  it('brings back a share that the user had removed', async () => {
    const { id } = await shareFlow(coach, flow.id, student.email);
    await student.delete(`/shares/${id}`);
    expect((await join()).body.id).toBe(id);
  });

  it('is closed to someone revoked, by any link, until the owner shares again', async () => {
    await coach.delete(`/shares/${(await join()).body.id}`);
    await turnOff();
    token = await turnLinkOn(coach, flow.id);
    expect(await join()).toMatchObject(refusal('share_gone'));

    await shareFlow(coach, flow.id, student.email);
    expect((await join()).status).toBe(200);
  });

  it('waits for the owner’s Premium', async () => {
    await api.setTier(coach.id, 'lapsed');
    expect(await join()).toMatchObject(refusal('link_paused'));
    await api.setTier(coach.id, 'premium');
    expect((await join()).status).toBe(200);
  });

  it('shows an owner nothing of someone who blocked them', async () => {
    const other = await shareFlow(
      coach,
      (await createFlow(coach)).id,
      student.email
    );
    await student.post(`/shares/${other.id}/report`);
    expect(await join()).toMatchObject(refusal('owner_blocked'));
    expect(await recipients()).toEqual([]);
  });

  it('is not for the owner', async () => {
    expect(await join(coach)).toMatchObject(refusal('own_address'));
  });

  it('needs a confirmed address', async () => {
    await api.pool.query(
      'UPDATE profiles SET email_confirmed = false WHERE id = $1',
      [student.id]
    );
    await shareFlow(coach, flow.id, student.email);
    expect(await join()).toMatchObject(refusal('email_unconfirmed'));
  });

  it('gives the last place to one of those who scan at once', async () => {
    await api.pool.query(
      `INSERT INTO flow_shares (flow_id, sender_id, recipient_email)
       SELECT $1, $2, n || '@example.com' FROM generate_series(2, $3) n`,
      [flow.id, coach.id, LIMITS.recipientsPerFlow]
    );
    const students = await atOnce(4, () => api.signIn('free'));
    const answers = await Promise.all(students.map((user) => join(user)));
    expect(countStatuses(answers)).toEqual({ 200: 1, 409: 3 });
  });
});
