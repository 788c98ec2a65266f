import { flowsOf } from '../../server/test/flows';
import { expect, test } from '../support/test';

test('2. a free user builds one flow, and a second opens the Paywall', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('free');
  const phone = await newPhone(member);
  await phone.openTab('Flows');
  await expect(phone.text('No flows yet')).toBeVisible();
  await phone.tap('New flow');
  await phone.field('Title').fill('Warm-up');
  await phone.addPoses('Delilah', 'Basic Sit', 'Gazelle');
  await phone.tap('Save');
  await phone.expectPoses('Delilah', 'Basic Sit', 'Gazelle');
  await phone.tap('Back');

  await expect(phone.button(/^Warm-up .* 3 poses/)).toBeVisible();
  await expect
    .poll(() => flowsOf(member))
    .toMatchObject([{ title: 'Warm-up' }]);
  await phone.tap('New flow');
  await expect(phone.paywall).toBeVisible();
});

test('6. dragging C to the top of A, B, C gives C, A, B on reopening', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Solo', ['delilah', 'mermaid', 'gazelle']);
  const phone = await newPhone(member);
  await phone.editFlow('Solo');
  await phone.drag('Move or remove: Gazelle', { x: 0, y: -180 });
  await phone.expectPoses('Gazelle', 'Delilah', 'Mermaid');
  await phone.tap('Save');
  await expect(phone.button('Edit')).toBeVisible();
  // An edit that still waited would show the order whatever the server did with it.
  await phone.synced();

  await phone.relaunch();
  await phone.openFlow('Solo');
  await phone.expectPoses('Gazelle', 'Delilah', 'Mermaid');
});

test("7. another site's link blocks saving, and a YouTube link saves and opens", async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Solo', ['delilah']);
  const phone = await newPhone(member);
  await phone.editFlow('Solo');
  await phone.field('Music link').fill('https://music.example.com/song');
  await expect(phone.text('Only Spotify or YouTube links')).toBeVisible();
  await phone.tap('Save');
  await phone.synced();
  await expect(phone.text('Only Spotify or YouTube links')).toBeInViewport();

  await phone.field('Music link').fill('youtu.be/a1B2c3D4e5F?si=tracking&t=42');
  await expect(phone.text('YouTube video, starts at 0:42')).toBeVisible();
  await phone.tap('Save');
  await phone.tap(/^Play on YouTube/);
  await expect
    .poll(() => phone.openedLinks())
    .toEqual(['https://youtu.be/a1B2c3D4e5F?t=42']);
});

test('8. a share brings a push, an inbox item and a read-only view, until it is revoked', async ({
  newMember,
  newPhone,
}) => {
  const coach = await newMember('premium', { name: 'Coach' });
  const student = await newMember('free');
  await coach.addFlow('Week 3', ['delilah', 'amazon']);
  const studentPhone = await newPhone(student);
  await studentPhone.turnOnNotifications();

  const coachPhone = await newPhone(coach);
  await coachPhone.openFlow('Week 3');
  await coachPhone.tap('Share');
  await coachPhone.field('One or more email addresses').fill(student.email);
  await coachPhone.tap('Share with 1 person');

  await expect(
    studentPhone.button('Coach shared a flow Week 3 Open')
  ).toBeVisible();
  await studentPhone.tap('Dismiss: Coach shared a flow');
  await studentPhone.find('tab', 'Inbox, 1 unread').click();
  await studentPhone.tap(/^Coach shared Week 3/);
  await studentPhone.expectPoses('Delilah', 'Amazon Premium');
  await expect(studentPhone.button('Save a copy')).toBeVisible();
  await expect(studentPhone.button('Edit')).toBeHidden();

  await coachPhone.tap(`Revoke: ${student.email}`);
  const revoked = coachPhone.page.waitForResponse(
    (response) => response.request().method() === 'DELETE'
  );
  await coachPhone.confirm('Revoke');
  await revoked;
  await studentPhone.tap('Back');
  await studentPhone.openTab('Flows');
  await studentPhone.find('radio', 'Shared with me').click();
  await expect(studentPhone.text('Nothing shared yet')).toBeVisible();
});

test('9. denied photo access is explained, with a link to settings, and changes nothing', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  const flow = await member.addFlow('Solo', ['delilah']);
  const phone = await newPhone(member, { photoAccess: 'denied' });
  await phone.editFlow('Solo');
  await phone.tap('Add cover');

  await expect(phone.text('Lyrid cannot see your photos')).toBeVisible();
  await expect(phone.button('Open system settings')).toBeVisible();
  await phone.confirm('Cancel');
  await phone.tap('Save');
  await expect(phone.button('Edit')).toBeVisible();
  await phone.synced();
  expect(await flowsOf(member)).toEqual([flow]);
});
