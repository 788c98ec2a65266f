import sharp from 'sharp';
import { blankPicture } from '../server/test/flows';
import { entriesOf } from '../server/test/log';
import { expect, test } from './support/test';

test('a class logged offline, with a photo, reaches a second phone', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember('premium');
  const phone = await newPhone(member);
  await expect(phone.text('0 days this month')).toBeVisible();
  await phone.setOnline(false);

  await phone.tap('Log a class');
  await phone.search('Gazelle');
  await phone.tap(/^Gazelle, /);
  await phone.tap('Done');
  await phone.find('radio', 'Yesterday').click();
  await phone.find('radio', 'Competent').click();
  await phone.tap('Add a photo: Gazelle');
  const picker = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a photo');
  const buffer = await blankPicture(960, 1600)
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  await (
    await picker
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await phone.tap('Save');
  await expect(phone.text('Saved to your log')).toBeVisible();
  await phone.relaunch();
  await phone.setOnline(true);
  await phone.synced();

  const [{ photo_key }] = await entriesOf(member);
  const photo = await member.get<Buffer>(`/media/${photo_key}`);
  const { width, height, exif } = await sharp(photo.body).metadata();
  expect({ width, height, exif }).toEqual({ width: 768, height: 1280 });

  const second = await newPhone(member);
  await second.tap(/^Training log/);
  await expect(second.find('heading', 'Yesterday')).toBeVisible();
  await expect(second.button('Gazelle, Competent, Photo')).toBeVisible();
});
