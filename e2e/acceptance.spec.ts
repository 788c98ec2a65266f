import type { DevBackend } from '../dev/server/backend';
import { flowsOf } from '../server/test/flows';
import greek from '../src/i18n/locales/el.json';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

test('1. a free user who taps an Intermediate pose gets the Paywall', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openPose('Amazon');

  await expect(phone.paywall).toBeVisible();
  await expect(phone.text(/^Amazon needs Premium/)).toBeVisible();
});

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

test('3. "knee" with the Beginner chip lists just those poses, and nonsense lists none', async ({
  backend,
  newMember,
  newPhone,
}) => {
  const { rows } = await backend.pool.query(`
    SELECT names->>'en' AS name FROM poses
    WHERE difficulty = 'beginner' AND concat(names->>'en', alt_names) ILIKE '%knee%'`);
  const phone = await newPhone(await newMember('premium'));
  // Tall enough for every match to be on screen.
  await phone.page.setViewportSize({ width: 390, height: 3000 });
  await phone.openTab('Catalog');
  await phone.find('checkbox', 'Beginner').click();
  await phone.search('knee');

  await expect(phone.poseCards).toHaveCount(rows.length);
  for (const { name } of rows) await expect(phone.poseCard(name)).toBeVisible();
  await phone.search('qzxw');
  await expect(phone.text('No poses match')).toBeVisible();
});

test('4. a pose set to Learning counts on Home and leads Practice next', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('premium'));
  await expect(phone.button('Learning, 0 poses')).toBeVisible();
  await phone.openPose('Gazelle');
  await phone.find('radio', 'Learning').click();
  await phone.tap('Back');
  await phone.openTab('Home');

  await expect(phone.button('Learning, 1 pose')).toBeVisible();
  const suggestions = phone
    .find('heading', 'Practice next')
    .locator('../..')
    .getByRole('button');
  await expect(suggestions.first()).toHaveAccessibleName(/^Gazelle, /);
});

test('5. a note survives a force-quit offline, then syncs to a second phone', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  const phone = await newPhone(member);
  await phone.openPose('Gazelle');
  await phone.setOnline(false);
  await phone.field('Your note').fill('Left side is steadier.');
  await expect(phone.text('Saved')).toBeVisible();

  await phone.relaunch();
  await expect(phone.text('Offline · 1 change waiting')).toBeVisible();
  await phone.openPose('Gazelle');
  await expect(phone.field('Your note')).toHaveValue('Left side is steadier.');

  await phone.setOnline(true);
  await expect
    .poll(async () => (await member.get('/progress')).body)
    .toMatchObject({ progress: [{}] });
  const second = await newPhone(member);
  await second.openPose('Gazelle');
  await expect(second.field('Your note')).toHaveValue('Left side is steadier.');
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

test.describe('10. Advanced poses unlock', () => {
  /** Unlocked is more than the pose's screen, whose name and thumbnail anyone may see. */
  async function expectToUnlock(
    phone: Phone,
    button: string,
    { pool }: DevBackend
  ) {
    const { rows } = await pool.query(`
      SELECT names->>'en' AS name, description->>'en' AS description, photo_keys[1] AS photo
      FROM poses WHERE published AND difficulty = 'advanced' ORDER BY sort_order LIMIT 2`);
    const [tapped, other] = rows;
    await phone.openPose(tapped.name);
    const photo = phone.page.waitForResponse(
      (response) =>
        response.url().includes(tapped.photo) && response.status() === 200
    );
    await phone.tap(button);

    await photo;
    await expect(phone.text(tapped.description)).toBeVisible();
    await phone.tap('Back');
    await phone.search(other.name);
    await expect(phone.poseCard(other.name)).not.toHaveAccessibleName(
      /Premium/
    );
    await phone.poseCard(other.name).click();
    await expect(phone.text(other.description)).toBeVisible();
  }

  test('after a purchase, without a restart', async ({
    backend,
    newMember,
    newPhone,
  }) => {
    await expectToUnlock(
      await newPhone(await newMember('free')),
      'Buy',
      backend
    );
  });

  test('after Restore on a fresh install', async ({
    backend,
    newMember,
    newPhone,
  }) => {
    await expectToUnlock(
      await newPhone(await newMember('free')),
      'Restore',
      backend
    );
  });
});

test('11. the update banner shows on Home, and stays dismissed for that version only', async ({
  backend,
  newMember,
  newPhone,
}) => {
  await backend.pool.query(`UPDATE app_versions SET latest = '1.9.0'`);
  const phone = await newPhone(await newMember('free'));
  await phone.tap('Dismiss: Lyrid 1.9.0 is here');

  const checked = phone.page.waitForResponse(/\/version/);
  await phone.relaunch();
  await (await checked).finished();
  await phone.openTab('Flows');
  await phone.openTab('Home');
  await expect(phone.find('heading', 'Start here')).toBeVisible();
  await expect(phone.text(/is here$/)).toBeHidden();

  await backend.pool.query(`UPDATE app_versions SET latest = '1.10.0'`);
  await phone.relaunch();
  await expect(phone.text('Lyrid 1.10.0 is here')).toBeVisible();
});

test('12. Greek and dark apply at once, and a pose with no Greek name keeps its English one', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await phone.openTab('Settings');
  await phone.find('radio', 'Dark').click();
  await phone.tap(/^Language/);
  await phone.find('radio', 'Ελληνικά').click();
  await phone.tap(greek.common.back);

  await expect(phone.find('heading', greek.settings.title)).toHaveCSS(
    'color',
    'rgb(246, 243, 234)'
  );
  await phone.openTab('Home');
  await expect(phone.find('heading', greek.home.byLevel)).toBeVisible();
  await phone.openTab('Catalog');
  await phone.search('γοργονα');
  await expect(phone.field(greek.catalog.search)).toHaveCSS(
    'color',
    'rgb(246, 243, 234)'
  );
  await expect(phone.poseCard('Γοργόνα')).toBeVisible();
  await phone.search('delilah');
  await expect(phone.poseCard('Delilah')).toBeVisible();
});
