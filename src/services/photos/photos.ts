import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { COVER_SIDES } from '@/theme';
import type { CoverPick, Photos } from '../types';
import { coverCrop } from './coverCrop';

const JPEG_QUALITY = 0.85;

const PICKER_OPTIONS: Picker.ImagePickerOptions = {
  mediaTypes: 'images',
  // The iOS editor ignores `aspect` and only crops squares.
  allowsEditing: Platform.OS === 'android',
  aspect: COVER_SIDES,
};

const SOURCES = {
  library: {
    ask: Picker.requestMediaLibraryPermissionsAsync,
    open: Picker.launchImageLibraryAsync,
  },
  camera: {
    ask: Picker.requestCameraPermissionsAsync,
    open: Picker.launchCameraAsync,
  },
};

async function toCover(photoUri: string | undefined): Promise<CoverPick> {
  if (!photoUri) return { outcome: 'cancelled' };
  return { outcome: 'picked', uri: await saveCover(photoUri) };
}

export const photos: Photos = {
  async pickCover(source) {
    const { ask, open } = SOURCES[source];
    if (!(await ask()).granted) return { outcome: 'denied' };
    const { assets } = await open(PICKER_OPTIONS);
    return toCover(assets?.[0]?.uri);
  },
  async recoverCover() {
    const pending = await Picker.getPendingResultAsync();
    if (pending && 'code' in pending) throw new Error(pending.message);
    return toCover(pending?.assets?.[0]?.uri);
  },
};

async function saveCover(photoUri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(photoUri);
  // Decoding turns a sideways photo upright, so only then is its size known.
  const photo = await editor.renderAsync();
  const { area, size } = coverCrop(photo);
  const cover = await editor.crop(area).resize(size).renderAsync();
  const { uri } = await cover.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded photo holds tens of megabytes until it is collected.
  for (const bitmap of [editor, photo, cover]) bitmap.release();
  return uri;
}
