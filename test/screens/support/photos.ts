import { afterAll, expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPictures } from '@/services/pictures';
import type { PhotoPick } from '@/services/types';
import { createMemoryPhotos } from '@/sync/__tests__/memoryPhotos';
import { until } from './user';

const openPickers: ((pick: PhotoPick) => void)[] = [];

/** A picker that the user never leaves. */
export const staysOpen = () =>
  new Promise<PhotoPick>((close) => openPickers.push(close));

// An action that is still under way would keep jest from ending.
afterAll(() => {
  for (const close of openPickers) close({ outcome: 'cancelled' });
});

export async function photoOf(bytes?: Buffer) {
  const jpeg = bytes ?? (await world.blankPicture(320, 180).jpeg().toBuffer());
  const uri = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return { outcome: 'picked', uri } as const;
}

/** A phone with this picker, which held `pending` while the app was dead. */
export function phoneWith(
  pick: () => Promise<PhotoPick>,
  pending: PhotoPick = { outcome: 'cancelled' }
) {
  const folder = createMemoryPhotos();
  const formOf = async (key: string) =>
    world.fileForm(Buffer.from(folder.uriOf(key).split(',')[1], 'base64'));
  return {
    photos: {
      pick,
      recover: async () => pending,
    },
    // These photos are no files, so there is nothing to copy after an upload.
    pictures: { ...createPictures(), adopt() {} },
    photoFolderOf: () => ({ ...folder, formOf }),
  };
}

export function seePicture(source: string) {
  return until(() =>
    expect(screen.UNSAFE_queryAllByProps({ source })).not.toHaveLength(0)
  );
}
