import sharp from 'sharp';
import { blankPicture, flowsOf, shareFlow } from '../server/test/flows';
import { expect, test } from './support/test';

test('swiping away the second A of A, B, A leaves A, B, and Undo brings it back', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Solo', ['delilah', 'mermaid', 'delilah']);
  const phone = await newPhone(member);
  await phone.editFlow('Solo');

  await phone.drag(/^3 Delilah/, { x: -140, y: 0 });
  await phone.expectPoses('Delilah', 'Mermaid');
  await phone.tap('Undo');
  await phone.expectPoses('Delilah', 'Mermaid', 'Delilah');
});

test('a drag to the edge scrolls a long flow along', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Marathon', ['gazelle', ...Array(199).fill('delilah')]);
  const phone = await newPhone(member);
  await phone.editFlow('Marathon');

  await phone.dragDownAndHold('Move or remove: Gazelle', 760);
  await expect(phone.button(/^12 Delilah/)).toBeInViewport();
  await phone.page.mouse.up();
  await expect(phone.button(/^\d\d+ Gazelle/)).toBeAttached();
});

test('a tall photo becomes a 16:9 cover', async ({ newMember, newPhone }) => {
  const member = await newMember('free');
  await member.addFlow('Solo', ['delilah']);
  const phone = await newPhone(member);
  await phone.editFlow('Solo');

  const picker = phone.page.waitForEvent('filechooser');
  await phone.tap('Add cover');
  const buffer = await blankPicture(960, 1600).jpeg().toBuffer();
  await (
    await picker
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(phone.button('Change cover')).toBeVisible();
  await phone.tap('Save');

  await expect
    .poll(async () => (await flowsOf(member))[0].cover_key)
    .not.toBeNull();
  const [{ cover_key }] = await flowsOf(member);
  const { width, height } = await sharp(
    (await member.get<Buffer>(`/media/${cover_key}`)).body
  ).metadata();
  expect(width / height).toBeCloseTo(16 / 9);
});

test('six named poses with a title take 12 taps from Home, besides typing', async ({
  newMember,
  newPhone,
}) => {
  const names = [
    'Delilah',
    'Basic Sit',
    'Mermaid',
    'Amazon',
    'Gazelle',
    'Knee Hang',
  ];
  const phone = await newPhone(await newMember('premium'));
  const { page } = phone;
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() =>
    addEventListener(
      'pointerdown',
      () => Reflect.get(window, 'countTap')(),
      true
    )
  );

  // The keys go wherever the app has put the focus.
  await phone.openTab('Flows');
  await phone.tap('New flow');
  await expect(phone.field('Title')).toBeFocused();
  await page.keyboard.type('Solo\n');
  await phone.tap('Add poses');
  await phone.field('Search poses').click();
  for (const name of names) {
    await page.keyboard.insertText(name);
    await expect(phone.field('Search poses')).toHaveValue(name);
    await phone.poseCard(name).click();
  }
  await phone.tap('Done');
  await phone.tap('Save');

  await expect(phone.find('heading', 'Solo')).toBeVisible();
  await phone.expectPoses(...names);
  expect(taps).toBe(12);
});

test('a step that is added to a long flow scrolls into view', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Marathon', Array(60).fill('delilah'));
  const phone = await newPhone(member);
  await phone.editFlow('Marathon');

  await phone.addPoses('Gazelle');

  await expect(phone.button('61 Gazelle')).toBeInViewport({ ratio: 1 });
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the editor opens with its first step in view', async ({
    newMember,
    newPhone,
  }) => {
    const member = await newMember('free');
    await member.addFlow('Solo', ['delilah']);
    const phone = await newPhone(member);
    await phone.editFlow('Solo');

    await expect(phone.button('Move or remove: Delilah')).toBeInViewport({
      ratio: 1,
    });
  });

  test('the refusal of a music link is in view', async ({
    newMember,
    newPhone,
  }) => {
    const member = await newMember('free');
    await member.addFlow('Solo', ['delilah'], {
      description: 'Slowly.\n'.repeat(12),
    });
    const phone = await newPhone(member);
    await phone.editFlow('Solo');

    await phone.field('Music link').fill('https://music.example.com/song');
    await expect(phone.text('Only Spotify or YouTube links')).toBeInViewport({
      ratio: 1,
    });
  });

  test('a link that blocks Save is scrolled back into view', async ({
    newMember,
    newPhone,
  }) => {
    const member = await newMember('free');
    await member.addFlow('Solo', Array(8).fill('delilah'));
    const phone = await newPhone(member);
    const refusal = phone.text('Only Spotify or YouTube links');
    await phone.editFlow('Solo');
    await phone.field('Music link').fill('https://music.example.com/song');
    await phone.button('8 Delilah').hover();
    await expect(refusal).not.toBeInViewport();

    await phone.tap('Save');

    await expect(refusal).toBeInViewport({ ratio: 1 });
  });
});

test('a double tap on Save a copy, Duplicate or Save acts once, and not on the next screen', async ({
  newMember,
  newPhone,
}) => {
  const coach = await newMember('premium');
  const member = await newMember('premium');
  const { id } = await coach.addFlow('Solo', ['delilah']);
  const share = await shareFlow(coach, id, member.email);
  const phone = await newPhone(member);
  await phone.relaunch(`/shared/${share.id}`);

  async function expectToRestOn(title: string) {
    await phone.synced();
    await expect(phone.page).toHaveURL(/\/flow\/[\da-f-]+$/);
    await expect(phone.find('heading', title)).toBeVisible();
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  }

  await phone.doubleTap('Save a copy');
  await expectToRestOn('Solo');
  await phone.tap('More');
  await phone.doubleTap('Duplicate');
  await expectToRestOn('Solo (copy)');
  await phone.tap('Edit');
  await phone.field('Title').fill('Duet');
  await phone.doubleTap('Save');
  await expectToRestOn('Duet');

  expect(await flowsOf(member)).toMatchObject([
    { title: 'Duet' },
    { title: 'Solo' },
  ]);
});
