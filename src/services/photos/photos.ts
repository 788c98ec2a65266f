import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { COVER_SIDES } from '@/theme';
import type { PhotoPick, Photos, PhotoShape } from '../types';
import { coverCrop, noCrop } from './crops';

const JPEG_QUALITY = 0.85;

const PICKER_OPTIONS: Record<PhotoShape, Picker.ImagePickerOptions> = {
  cover: {
    mediaTypes: 'images',
    // The iOS editor ignores `aspect` and only crops squares.
    allowsEditing: Platform.OS === 'android',
    aspect: COVER_SIDES,
  },
  whole: { mediaTypes: 'images' },
};

const CROPS = { cover: coverCrop, whole: noCrop };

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

async function toPick(
  photoUri: string | undefined,
  shape: PhotoShape
): Promise<PhotoPick> {
  if (!photoUri) return { outcome: 'cancelled' };
  return { outcome: 'picked', uri: await saveJpeg(photoUri, shape) };
}

export const photos: Photos = {
  async pick(source, shape) {
    const { ask, open } = SOURCES[source];
    if (!(await ask()).granted) return { outcome: 'denied' };
    const { assets } = await open(PICKER_OPTIONS[shape]);
    return toPick(assets?.[0]?.uri, shape);
  },
  async recover(shape) {
    const pending = await Picker.getPendingResultAsync();
    if (pending && 'code' in pending) throw new Error(pending.message);
    return toPick(pending?.assets?.[0]?.uri, shape);
  },
};

async function saveJpeg(photoUri: string, shape: PhotoShape): Promise<string> {
  const editor = ImageManipulator.manipulate(photoUri);
  // Decoding turns a sideways photo upright, so only then is its size known.
  const photo = await editor.renderAsync();
  const { area, size } = CROPS[shape](photo);
  const scaled = await editor.crop(area).resize(size).renderAsync();
  const { uri } = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A decoded photo holds tens of megabytes until it is collected.
  for (const bitmap of [editor, photo, scaled]) bitmap.release();
  return uri;
}
