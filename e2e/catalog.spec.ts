import { expect, test } from './support/test';

test("a pose's video plays", async ({ newMember, newPhone }) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openPose('Gazelle');
  await phone.tap('Video');

  const played = () =>
    phone.page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(played).toBeGreaterThan(0);
});

test('offline, the player says that video needs a connection', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openPose('Gazelle');
  await phone.setOnline(false);
  await phone.tap('Video');
  await expect(phone.text('Video needs a connection')).toBeVisible();
});

test('coming back from a pose keeps the query and the scroll position', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await phone.search('hock');
  const card = phone.poseCard('Single Knee Hang');
  await phone.scrollTo(card);
  const before = await card.boundingBox();
  await card.click();
  await phone.tap('Back');

  await expect(phone.field('Search poses')).toHaveValue('hock');
  await expect.poll(() => card.boundingBox()).toEqual(before);
});

test('a new query returns to the top', async ({ newMember, newPhone }) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await phone.scrollTo(phone.poseCard('Gazelle'));
  await phone.search('knee hang');
  await expect(phone.poseCard('Knee Hang')).toBeInViewport({ ratio: 1 });
});

test('a pose that staff unpublish becomes a placeholder, and its flow still saves', async ({
  backend,
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Solo', ['delilah', 'mermaid']);
  const phone = await newPhone(member);
  await phone.openFlow('Solo');
  await phone.expectPoses('Delilah', 'Mermaid');
  await backend.pool.query(
    `UPDATE poses SET published = false WHERE slug = 'mermaid'`
  );

  await phone.relaunch();
  await phone.editFlow('Solo');
  await phone.addPoses('Gazelle');
  await phone.expectPoses('Delilah', 'Pose no longer available', 'Gazelle');
  const saved = phone.page.waitForResponse(
    (response) => response.request().method() === 'PUT'
  );
  await phone.tap('Save');
  expect((await saved).status()).toBe(200);
});

test('cards never overlap as a query is typed', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await expect(phone.poseCards.first()).toBeVisible();
  await phone.field('Search poses').pressSequentially('hocks');

  const overlaps = () =>
    phone.poseCards.evaluateAll((cards) => {
      const boxes = cards.map((card) => card.getBoundingClientRect());
      return boxes.filter((upper) =>
        boxes.some((lower) => lower.top > upper.top && lower.top < upper.bottom)
      ).length;
    });
  await expect.poll(overlaps).toBe(0);
});
