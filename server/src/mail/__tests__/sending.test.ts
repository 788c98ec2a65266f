import { describe, expect, it } from 'vitest';
import { createFlow, shareFlow } from '../../../test/flows';
import { runWaitingJobs, untilJobsDone } from '../../../test/jobs';
import { shareWithMany } from '../../../test/sharing';
import { beforeEachInStudio } from '../../../test/studio';
import { newAddress } from '../../../test/users';
import { SERVER_LIMITS } from '../../limits';
import { wordsIn } from '../../pages/words';

let api, coach, student, flow;
beforeEachInStudio((studio) => ({ api, coach, student, flow } = studio));

const share = () => shareFlow(coach, flow.id, student.email);

async function mailsInTheEnd(email) {
  await runWaitingJobs(api.pool);
  return api.mailbox.mailsTo(email);
}

describe('an address with no account', () => {
  async function invite(message?) {
    const email = newAddress();
    await shareWithMany(coach, flow.id, [email], message);
    await untilJobsDone(api.pool);
    const [{ text, html }] = api.mailbox.mailsTo(email);
    return [text, html];
  }

  it('is invited to the flow at once', async () => {
    for (const part of await invite()) expect(part).toContain(flow.title);
  });

  it('is invited in the sender’s language', async () => {
    await coach.put('/me', { language: 'de' });
    for (const part of await invite())
      expect(part).toContain(wordsIn('de')('shareMail.invitation'));
  });

  it('is not mailed the message', async () => {
    expect((await invite('Both sides')).join()).not.toContain('Both sides');
  });

  it('is led to the app and the stores', async () => {
    const [text] = await invite();
    const { body } = await api.guest.get(/\/open\S+/.exec(text)[0]);
    expect(body).toContain('href="lyrid://inbox"');
    expect(body).toContain('href="https://play.google.com/');
  });

  it('is not tried again when the mail server does not know it', async () => {
    const email = newAddress();
    api.mailbox.refuse(email, '5.1.1 No such user');
    await shareFlow(coach, flow.id, email);
    await runWaitingJobs(api.pool);
    expect(
      (await api.pool.query('SELECT FROM graphile_worker.jobs')).rowCount
    ).toBe(0);
  });
});

describe('an account', () => {
  it('first gets time to see the share', async () => {
    await share();
    await untilJobsDone(api.pool);
    const { rows } = await api.pool.query(
      'SELECT extract(epoch FROM run_at - created_at)::int / 60 AS minutes FROM graphile_worker.jobs'
    );
    expect(rows).toEqual([{ minutes: SERVER_LIMITS.unseenShareMinutes }]);
    expect(api.mailbox.mailsTo(student.email)).toEqual([]);
  });

  it('then gets one mail in its own language', async () => {
    await student.put('/me', { language: 'el' });
    await share();
    await share();
    expect(await mailsInTheEnd(student.email)).toMatchObject([
      { text: expect.stringContaining(wordsIn('el')('shareMail.reminder')) },
    ]);
  });

  it.each([
    ['system', 'cs'],
    ['el', 'el'],
  ])('set to %s on a Czech phone gets it in %s', async (language, mailed) => {
    await student.put('/me', { phone_language: 'cs' });
    await student.put('/me', { language });
    await share();
    const [{ text }] = await mailsInTheEnd(student.email);
    expect(text).toContain(wordsIn(mailed)('shareMail.reminder'));
  });

  it('whose phone has not told its language gets the one that it signed up in', async () => {
    const email = newAddress();
    await api.guest.post('/auth/magic-link', { email });
    await api.guest.post('/auth/verify', {
      code: api.mailbox.codeFor(email),
      language: 'pl',
    });
    await (
      await api.signIn('free', { email })
    ).put('/me', { language: 'system' });
    await shareFlow(coach, flow.id, email);
    expect((await mailsInTheEnd(email)).at(-1).subject).toBe(
      'Coach udostępnia ci kombinację'
    );
  });

  it('gets no second mail when a removed share is sent again', async () => {
    const { id } = await share();
    await runWaitingJobs(api.pool);
    await student.delete(`/shares/${id}`);
    await share();
    expect(await mailsInTheEnd(student.email)).toHaveLength(1);
  });

  it.each([
    [
      'has seen the share',
      ({ id }) => student.post('/inbox/seen', { ids: [id] }),
    ],
    ['has removed it', ({ id }) => student.delete(`/shares/${id}`)],
    ['was revoked', ({ id }) => coach.delete(`/shares/${id}`)],
    [
      'turned notifications off',
      () => student.put('/me', { push_enabled: false }),
    ],
    ['turned mail off', () => student.put('/me', { mail_enabled: false })],
    ['was deleted', () => student.delete('/account')],
    [
      'was sent a flow that is now deleted',
      () => coach.delete(`/flows/${flow.id}`),
    ],
    [
      'has blocked the sender',
      async () => {
        const other = await shareFlow(
          coach,
          (await createFlow(coach)).id,
          student.email
        );
        await student.post(`/shares/${other.id}/report`);
      },
    ],
  ])('gets none if it %s', async (_event, happen) => {
    await happen(await share());
    expect(await mailsInTheEnd(student.email)).toEqual([]);
  });
});
