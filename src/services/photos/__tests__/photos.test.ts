import * as Picker from 'expo-image-picker';
import { beforeEach, expect, test, vi } from 'vitest';
import { photos } from '../photos';

const crop = vi.hoisted(() => vi.fn());

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: vi.fn(async () => ({ granted: true })),
  requestCameraPermissionsAsync: vi.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  getPendingResultAsync: vi.fn(async () => null),
}));
vi.mock('expo-image-manipulator', () => {
  const upright = {
    width: 3024,
    height: 4032,
    saveAsync: async ({ format }) => ({ uri: `file:///cover.${format}` }),
    release() {},
  };
  const editor = {
    crop(area) {
      crop(area);
      return editor;
    },
    resize: () => editor,
    renderAsync: async () => upright,
    release() {},
  };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => editor },
  };
});

const sidewaysHeic = {
  assets: [{ uri: 'file:///photo.heic', width: 4032, height: 3024 }],
};

beforeEach(() => {
  vi.resetAllMocks();
});

test('a HEIC photo becomes a JPEG', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(sidewaysHeic);

  expect(await photos.pick('library', 'cover')).toEqual({
    outcome: 'picked',
    uri: 'file:///cover.jpeg',
  });
});

test('a sideways photo is cropped by its upright size', async () => {
  Picker.launchCameraAsync.mockResolvedValue(sidewaysHeic);

  await photos.pick('camera', 'cover');

  expect(crop.mock.lastCall[0]).toMatchObject({ width: 3024, height: 1701 });
});

test('a photo for the log is not cropped', async () => {
  Picker.launchCameraAsync.mockResolvedValue(sidewaysHeic);

  await photos.pick('camera', 'whole');

  expect(crop.mock.lastCall[0]).toMatchObject({ width: 3024, height: 4032 });
});

test.each([
  ['library', Picker.requestMediaLibraryPermissionsAsync],
  ['camera', Picker.requestCameraPermissionsAsync],
])('denied access to the %s is reported', async (source, ask) => {
  ask.mockResolvedValue({ granted: false });

  expect(await photos.pick(source, 'cover')).toEqual({ outcome: 'denied' });
});

test('closing the picker is a cancellation', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue({ assets: null });

  expect(await photos.pick('library', 'cover')).toEqual({
    outcome: 'cancelled',
  });
});

test('a photo taken while the system killed the app is recovered once', async () => {
  Picker.getPendingResultAsync.mockResolvedValueOnce(sidewaysHeic);

  expect((await photos.recover('cover')).outcome).toBe('picked');
  expect((await photos.recover('cover')).outcome).toBe('cancelled');
});
