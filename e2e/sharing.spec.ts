import { shareFlow } from '../server/test/flows';
import { turnLinkOn } from '../server/test/sharing';
import { expect, test } from './support/test';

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

test("a pasted list becomes a class, which gets next week's flow in three taps and answers", async ({
  newMember,
  newPhone,
}) => {
  const coach = await newMember('premium', { name: 'Coach' });
  const student = await newMember('free', { name: 'Student' });
  await coach.addFlow('Week 3', ['delilah']);
  await coach.addFlow('Week 4', ['gazelle']);
  const phone = await newPhone(coach);
  await phone.openFlow('Week 3');
  await phone.tap('Share');
  await phone
    .field('One or more email addresses')
    .fill(`Name,Email\nStudent,${student.email}\nPia,pia@example.org`);
  await phone.tap('New class');
  await phone.field('Name of the class').fill('Monday');
  await phone.confirm('Save');
  await phone.tap('Share with 2 people');
  await expect(phone.text('Shared with 2 of 50')).toBeVisible();

  await phone.relaunch();
  await phone.openFlow('Week 4');
  await phone.tap('Share');
  await phone.find('checkbox', 'Monday · 2').click();
  await phone.tap('Share with 2 people');

  const studentPhone = await newPhone(student);
  await studentPhone.tap(/^Coach shared Week 4/);
  await studentPhone.tap('Got it');
  await expect(phone.text('1 of 2 answered')).toBeVisible();
});

test('a link that starts the app is joined, and its flow prints offline with its pictures', async ({
  newMember,
  newPhone,
}) => {
  const coach = await newMember('premium', { name: 'Coach' });
  const flow = await coach.addFlow('Week 3', ['delilah', 'amazon']);
  const phone = await newPhone(await newMember('free'), { downloads: 'run' });
  await phone.relaunch(`/f/${await turnLinkOn(coach, flow.id)}`);
  await phone.tap('Add to “Shared with me”');
  await phone.tap('More');
  await phone.tap('Print or save as PDF');
  const pictures = phone.page.frameLocator('#printout').locator('img');
  await phone.confirm('Print');
  await expect(pictures).toHaveCount(2);

  await phone.setOnline(false);
  await phone.find('radio', 'A4').click();
  await phone.confirm('Print');

  await expect(phone.page.locator('#printout')).toHaveAttribute(
    'srcdoc',
    /size: A4/
  );
  await expect(pictures).toHaveCount(2);
});
