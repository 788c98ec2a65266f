import { describe, expect, jest, test } from '@jest/globals';
import type { CoverPick } from '@/services/types';
import { editFlow } from './support/flow';
import { openAs, quit, setSystem } from './support/phone';
import { field, see, tap, type } from './support/user';

function photosOf(bytes: Uint8Array) {
  return {
    pickCover: jest.fn(async (): Promise<CoverPick> => ({
      outcome: 'picked',
      form: world.fileForm(bytes),
    })),
    recoverCover: jest.fn(async (): Promise<CoverPick> => ({
      outcome: 'cancelled',
    })),
  };
}

describe('the cover stays', () => {
  test('when the upload is refused', async () => {
    const { flow, save } = await editFlow([], {
      photos: photosOf(Buffer.from('No picture')),
    });
    await tap('Change cover');
    await see('That file is not a photo Lyrid can read.');
    expect((await save()).cover_key).toBe(flow.cover_key);
  });

  test('offline, where the picker does not open', async () => {
    const photos = photosOf(Buffer.from(''));
    await editFlow([], { photos });
    await setSystem({ online: false });
    await tap('Change cover');
    await see('You are offline. This needs a connection.');
    expect(photos.pickCover).not.toHaveBeenCalled();
  });
});

describe('a photo picked while the system killed the app', () => {
  test('is taken up by the draft', async () => {
    const photos = photosOf(Buffer.from(''));
    const { user } = await editFlow([]);
    await type('Title', 'Week 4');
    await quit();

    await openAs(user, '/flows', { photos });
    await tap('Open draft');
    await field('Title');

    expect(photos.recoverCover).toHaveBeenCalledTimes(1);
  });

  test('is not taken up by another flow', async () => {
    const photos = photosOf(Buffer.from(''));
    await editFlow([], { photos });
    await field('Title');

    expect(photos.recoverCover).not.toHaveBeenCalled();
  });
});
