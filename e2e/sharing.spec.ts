import { flowsOf, inboxOf, shareFlow } from '../server/test/flows';
import { expect, test, type Fixtures } from './support/test';

test('a pasted list is shared address by address, and what failed stays in the field', async ({
  newMember,
  newPhone,
}) => {
  const coach = await newMember('premium');
  await coach.addFlow('Week 3', ['delilah']);
  const phone = await newPhone(coach);
  await phone.openFlow('Week 3');
  await phone.tap('Share');
  const addresses = phone.field('One or more email addresses');
  await addresses.fill(
    `student.example.com\nDuo Partner <Duo@Example.com>; ${coach.email}`
  );
  await phone.tap('Share');

  await expect(phone.text('Shared with duo@example.com')).toBeVisible();
  await expect(
    phone.text(/^student.example.com: Enter an address/)
  ).toBeVisible();
  await expect(
    phone.text(`${coach.email}: That is your own address.`)
  ).toBeVisible();
  await expect(addresses).toHaveValue(`student.example.com, ${coach.email}`);
});

test('a saved copy keeps its premium poses, locked, and outlives the original', async ({
  newMember,
  newPhone,
}) => {
  const [coach, student] = [
    await newMember('premium'),
    await newMember('free'),
  ];
  const flow = await coach.addFlow('Week 3', ['delilah', 'amazon']);
  await shareFlow(coach, flow.id, student.email);
  const phone = await newPhone(student);
  await phone.openTab('Inbox');
  await phone.tap(/Week 3/);
  await phone.tap('Save a copy');
  await expect.poll(() => flowsOf(student)).toHaveLength(1);

  await coach.delete(`/flows/${flow.id}`);
  await phone.relaunch();
  await phone.openFlow('Week 3');
  await phone.expectPoses('Delilah', 'Amazon Premium');
});

test('tapping an old push for a revoked share opens "No longer shared"', async ({
  newMember,
  newPhone,
}) => {
  const [coach, student] = [
    await newMember('premium'),
    await newMember('free'),
  ];
  const flow = await coach.addFlow('Week 3', ['delilah']);
  const phone = await newPhone(student);
  await phone.turnOnNotifications();
  const share = await shareFlow(coach, flow.id, student.email);
  await expect(phone.find('tab', 'Inbox, 1 unread')).toBeVisible();
  await coach.delete(`/shares/${share.id}`);

  await phone.tap('Dev tools');
  await phone.tap('Tap the last push');
  await expect(phone.text('No longer shared')).toBeVisible();
});

/** Gives the student's phone after the report, and a way for the sender to try again. */
async function reportSender({ newMember, newPhone }: Fixtures) {
  const sender = await newMember('premium', { name: 'Sender' });
  const student = await newMember('free');
  const send = async (title: string) =>
    shareFlow(sender, (await sender.addFlow(title, [])).id, student.email);
  await send('First');
  const phone = await newPhone(student);
  await phone.openTab('Inbox');
  await phone.tap(/First/);
  await phone.tap('More');
  await phone.tap('Report and block');
  await phone.confirm('Report and block');
  await expect(phone.text('Reported. The sender is blocked.')).toBeVisible();
  return { student, phone, send };
}

test("a reported sender's next share does not arrive", async ({
  newMember,
  newPhone,
}) => {
  const { student, send } = await reportSender({ newMember, newPhone });
  await send('Second');
  expect(await inboxOf(student)).toEqual([]);
});

test("an unblocked sender's next share arrives", async ({
  newMember,
  newPhone,
}) => {
  const { student, phone, send } = await reportSender({ newMember, newPhone });
  await phone.openTab('Settings');
  await phone.tap('Blocked senders');
  await phone.tap('Unblock: Sender');
  await expect
    .poll(async () => (await student.get('/blocks')).body)
    .toEqual({ blocks: [] });
  await send('Second');
  expect(await inboxOf(student)).toMatchObject([{ flow: { title: 'Second' } }]);
});

test("last week's class is one tap away", async ({ newMember, newPhone }) => {
  const coach = await newMember('premium');
  const lastWeek = await coach.addFlow('Week 3', []);
  for (let student = 1; student <= 12; student++)
    await shareFlow(coach, lastWeek.id, `student${student}@example.com`);
  await coach.addFlow('Week 4', []);
  const phone = await newPhone(coach);
  await phone.openFlow('Week 4');
  await phone.tap('Share');
  await phone.tap('Add all');
  await phone.tap('Share');

  await expect(phone.text('Shared with · 12 of 50')).toBeVisible();
});
