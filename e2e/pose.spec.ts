import { expect, test } from './support/test';

test('the carousel keeps its place after full screen and after the video', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openPose('Gazelle');
  const second = phone.button('Gazelle, picture 2 of 3');
  await second.scrollIntoViewIfNeeded();

  await phone.tap('Gazelle, picture 2 of 3');
  await phone.tap('Close');
  await expect(second).toBeInViewport({ ratio: 0.99 });

  await phone.tap('Video');
  await phone.settle();
  await phone.tap('Photos');
  await expect(second).toBeInViewport({ ratio: 0.99 });
});
