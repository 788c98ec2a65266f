import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { createFlow, inboxOf, shareFlow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';
import { shareWithMany } from '../../../test/sharing';
import { everythingStored } from '../../../test/stored';
import { beforeEachInStudio } from '../../../test/studio';
import { newAddress, newAddresses } from '../../../test/users';

let api, coach, student, flow;
beforeEachInStudio((studio) => ({ api, coach, student, flow } = studio));

const send = (emails, message?) =>
  shareWithMany(coach, flow.id, emails, message);
const outcomeOf = ({ share, code }) => code ?? share.recipient_email;

describe('sharing with many', () => {
  it('gives each address its verdict, in order', async () => {
    const held = newAddress();
    const verdicts = await send([
      held,
      'dan@school',
      coach.email,
      ` ${student.email.toUpperCase()}`,
    ]);
    expect(verdicts.map(outcomeOf)).toEqual([
      held,
      'invalid_email',
      'own_address',
      student.email,
    ]);
    expect(await inboxOf(student)).toHaveLength(1);
  });

  it('makes one share for an address, however often it is sent', async () => {
    const share = await shareFlow(coach, flow.id, student.email);
    const held = newAddress();
    const [again, first, second] = await send([student.email, held, held]);
    expect([again, first]).toEqual([{ share }, second]);
  });

  it('gives the room that is left to the first addresses', async () => {
    await send([student.email, ...newAddresses(LIMITS.recipientsPerFlow - 2)]);
    const [first, second] = newAddresses(2);
    expect((await send([first, second, student.email])).map(outcomeOf)).toEqual(
      [first, 'too_many_recipients', student.email]
    );
  });

  it('refuses more addresses than a flow can have', async () => {
    await expect(
      send(newAddresses(LIMITS.recipientsPerFlow + 1))
    ).rejects.toThrow('too_many_recipients');
  });

  it('pushes each recipient their own share', async () => {
    const students = [student, await api.signIn('free')];
    for (const phone of students)
      await phone.post('/device-token', {
        token: randomUUID(),
        platform: 'ios',
      });
    const verdicts = await send(students.map(({ email }) => email));
    for (const [index, phone] of students.entries())
      expect((await phone.get('/pushes')).body.pushes).toMatchObject([
        { share_id: verdicts[index].share.id },
      ]);
  });

  it('works for two coaches who list one class in opposite orders', async () => {
    const other = await api.signIn('premium');
    const otherFlow = await createFlow(other);
    const emails = (await atOnce(6, () => api.signIn('free'))).map(
      ({ email }) => email
    );
    const [first, second] = await Promise.all([
      send(emails),
      shareWithMany(other, otherFlow.id, emails.toReversed()),
    ]);
    expect([first.map(outcomeOf), second.map(outcomeOf).toReversed()]).toEqual([
      emails,
      emails,
    ]);
  });
});

it('runs the same statements whoever is behind an address', async () => {
  async function statementsFor(email) {
    const spy = vi.spyOn(Client.prototype, 'query');
    await shareFlow(coach, flow.id, email);
    const calls = spy.mock.calls.map(([sent], index) => ({
      text: sent.text ?? sent,
      client: spy.mock.contexts[index],
    }));
    spy.mockRestore();

    // Mail jobs run meanwhile, so only the share's own transaction is compared.
    const insert = calls.find(({ text }) =>
      text.includes('INSERT INTO flow_shares')
    );
    const texts = calls
      .filter(({ client }) => client === insert.client)
      .map(({ text }) => text);
    const at = texts.indexOf(insert.text);
    return texts.slice(
      texts.lastIndexOf('BEGIN', at),
      texts.indexOf('COMMIT', at)
    );
  }
  const blocker = await api.signIn('free');
  const reported = await shareFlow(
    coach,
    (await createFlow(coach)).id,
    blocker.email
  );
  await blocker.post(`/shares/${reported.id}/report`);
  await student.post('/device-token', { token: randomUUID(), platform: 'ios' });

  const forNobody = await statementsFor(newAddress());
  expect(forNobody.join()).toContain('INSERT INTO flow_shares');
  expect(await statementsFor(student.email)).toEqual(forNobody);
  expect(await statementsFor(blocker.email)).toEqual(forNobody);
});

describe('a message', () => {
  const shareWith = (message) =>
    coach.post(`/flows/${flow.id}/shares`, {
      recipient_email: student.email,
      message,
    });
  const received = async () => (await inboxOf(student))[0].message;

  it.each([
    [' Both sides,\nplease ', 'Both sides,\nplease'],
    ['🤸'.repeat(LIMITS.shareMessage), '🤸'.repeat(LIMITS.shareMessage)],
    [' \u200b\n', null],
  ])('reaches the inbox trimmed (%#)', async (typed, stored) => {
    await shareWith(typed);
    expect(await received()).toBe(stored);
  });

  it('is refused past its limit', async () => {
    expect(await shareWith('a'.repeat(LIMITS.shareMessage + 1))).toMatchObject(
      refusal('message_too_long')
    );
  });

  it.each([
    ['stays when a repeated share leaves it out', undefined, 'First'],
    ['is replaced by that of a repeated share', 'Second', 'Second'],
  ])('%s', async (_rule, repeated, stored) => {
    await send([student.email], 'First');
    await shareWith(repeated);
    expect(await received()).toBe(stored);
  });

  it('is erased with its flow', async () => {
    const message = randomUUID();
    await shareWith(message);
    await coach.delete(`/flows/${flow.id}`);
    expect(await everythingStored(api.pool)).not.toContain(message);
  });

  it('is kept in a report for staff', async () => {
    const { id } = (await shareWith('Rude')).body;
    await student.post(`/shares/${id}/report`);
    const { rows } = await api.pool.query(
      'SELECT message FROM reports WHERE share_id = $1',
      [id]
    );
    expect(rows).toEqual([{ message: 'Rude' }]);
  });
});
