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

test('a tap at the edge of the scrubber holds that frame of the video', async ({
  newMember,
  newPhone,
}) => {
  const phone = await newPhone(await newMember('free'));
  await phone.openPose('Gazelle');
  await phone.tap('Video');
  await phone.settle();

  const scrubber = phone.find('slider', 'Position in the video');
  const { width } = (await scrubber.boundingBox())!;
  await scrubber.click({ position: { x: width / 2, y: 42 } });

  const frame = () =>
    phone.page.locator('video').evaluate((video: HTMLVideoElement) => ({
      paused: video.paused,
      position: video.currentTime / video.duration,
    }));
  await expect
    .poll(frame)
    .toEqual({ paused: true, position: expect.closeTo(0.5, 1) });
});
