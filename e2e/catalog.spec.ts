import type { Phone } from './support/phone';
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

test('coming back from a pose keeps the query and the scroll position', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await phone.search('hang');
  const card = phone.poseCard('Top Bar Knee Hang');
  await expect(phone.poseCard('Hanging Straddle')).toBeInViewport();
  await expect(card).not.toBeInViewport();
  await phone.scrollTo(card);
  const before = await card.boundingBox();
  await card.click();
  await phone.tap('Back');

  await expect(phone.field('Search poses')).toHaveValue('hang');
  await expect.poll(() => card.boundingBox()).toEqual(before);
});

test('a new query returns to the top', async ({ newMember, newPhone }) => {
  const phone = await newPhone(await newMember('premium'));
  await phone.openTab('Catalog');
  await phone.scrollTo(phone.poseCard('Gazelle'));
  // Its list is long enough to stay scrolled.
  await phone.search('hang');
  await expect(phone.poseCard('Hanging Straddle')).toBeInViewport({
    ratio: 0.99,
  });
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

  for (const key of ['h', 'o', 'c', 'k', 's', 'Backspace']) {
    await phone.field('Search poses').press(key);
    const cards = await drawnCards(phone);
    expect(cards.length).toBeGreaterThan(3);
    const covered = cards.filter((card) =>
      cards.some((other) => other !== card && overlap(card, other))
    );
    expect(covered).toEqual([]);
  }
});

test('six whole cards fit a usual phone', async ({ newMember, newPhone }) => {
  const phone = await newPhone(await newMember('premium'));
  // What the status bar and the home bar leave of 844 points.
  await phone.page.setViewportSize({ width: 390, height: 763 });
  await phone.openTab('Catalog');
  for (let card = 0; card < 6; card++)
    await expect(phone.poseCards.nth(card)).toBeInViewport({ ratio: 0.99 });
});

for (const [language, word] of [
  ['de', 'Fortgeschritten'],
  ['ru', 'Горизонтальный'],
]) {
  test(`"${word}" stays whole on the narrowest cards`, async ({
    backend,
    newMember,
    newPhone,
  }) => {
    const member = await newMember('premium');
    await backend.pool.query(
      'UPDATE profiles SET language = $1 WHERE email = $2',
      [language, member.email]
    );
    const phone = await newPhone(member);
    await phone.openTab('Catalog');
    await phone.search('horizontal split');
    const text = phone.page.getByRole('button').getByText(word).first();

    // Two columns, then three.
    for (const width of [320, 360]) {
      await phone.page.setViewportSize({ width, height: 640 });
      await drawn(phone);
      const fits = await text.evaluate((element, length) => {
        const range = new Range();
        range.setStart(element.firstChild!, 0);
        range.setEnd(element.firstChild!, length);
        const lines = range.getClientRects();
        const card = element.closest('[role=button]')!.getBoundingClientRect();
        return lines.length === 1 && lines[0].right < card.right;
      }, word.length);
      expect(fits, `at ${width} points`).toBe(true);
    }
  });
}

/** Waits until the browser has drawn the last change. */
function drawn({ page }: Phone) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function drawnCards(phone: Phone): Promise<DOMRect[]> {
  await drawn(phone);
  return phone.poseCards.evaluateAll((cards) =>
    cards.map((card) => card.getBoundingClientRect().toJSON())
  );
}

function overlap(a: DOMRect, b: DOMRect) {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}
