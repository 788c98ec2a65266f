import { Image } from 'expo-image';
import type { Pictures } from './types';

export const pictures: Pictures = {
  // Disk only: a long flow's pictures would push the visible ones out of memory.
  fetchAhead: (url, headers) =>
    Image.prefetch(url, { headers, cachePolicy: 'disk' }),
  async forgetAll() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
