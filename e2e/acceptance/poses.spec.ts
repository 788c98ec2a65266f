import { expect, test } from '../support/test';

test('1. a free user who taps an Intermediate pose gets the Paywall', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openPose('Amazon');

  await expect(phone.paywall).toBeVisible();
  await expect(phone.text(/^Amazon needs Premium/)).toBeVisible();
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
