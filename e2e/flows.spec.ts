import sharp from 'sharp';
import { blankPicture, flowsOf } from '../server/test/flows';
import { setTier } from '../server/test/users';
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
  await phone.tap('Removed: Delilah Undo');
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

  await phone.button('Move or remove: Gazelle').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(350, 755, { steps: 40 });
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
  await expect(phone.button('Remove cover')).toBeVisible();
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

test('a draft survives the app being killed', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openTab('Flows');
  await phone.tap('New flow');
  await phone.field('Title').fill('Half an idea');
  await phone.addPoses('Gazelle');
  await phone.expectPoses('Gazelle');

  await phone.relaunch('/flows');
  await phone.tap('Open draft');
  await expect(phone.field('Title')).toHaveValue('Half an idea');
  await phone.expectPoses('Gazelle');
});

test('flows made, duplicated and deleted offline reach the server later', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('Old', ['delilah']);
  const phone = await newPhone(member);
  await phone.openFlow('Old');
  await phone.expectPoses('Delilah');
  await phone.setOnline(false);

  await phone.tap('Delete');
  await phone.confirm('Delete');
  await phone.openPose('Gazelle');
  await phone.tap('Add to flow');
  await phone.tap('New flow');
  await phone.field('Title').fill('Solo');
  await phone.tap('Save');
  await phone.tap('Duplicate');
  await expect(phone.find('heading', 'Solo (copy)')).toBeVisible();

  await phone.setOnline(true);
  await expect
    .poll(() => flowsOf(member))
    .toMatchObject([
      { title: 'Solo (copy)', items: [{}] },
      { title: 'Solo', items: [{}] },
    ]);
});

test('a flow refused because Premium ran out offline is saved again after renewing', async ({
  backend,
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  await member.addFlow('First', ['delilah']);
  const phone = await newPhone(member);
  await phone.openTab('Flows');
  await expect(phone.button(/^First /)).toBeVisible();
  await phone.setOnline(false);
  await phone.tap('New flow');
  await phone.field('Title').fill('Second');
  await phone.tap('Save');
  await phone.tap('Back');

  await setTier(backend.pool, member.id, 'lapsed');
  await phone.setOnline(true);
  await expect(phone.text('The free plan holds one flow.')).toBeVisible();
  await phone.tap('Dismiss: A change was not saved');
  await phone.openTab('Home');
  await phone.tap('Renew Premium');
  await phone.tap('Buy');
  await phone.openTab('Flows');
  await phone.tap('Open draft');
  await phone.tap('Save');
  await expect
    .poll(() => flowsOf(member))
    .toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});
