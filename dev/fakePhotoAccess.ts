import type { Photos } from '@/services/types';
import type { Switches } from './switches';

/** The real picker and crop, behind a permission that can be denied on demand. */
export function withFakeAccess(photos: Photos, switches: Switches): Photos {
  return {
    ...photos,
    pick: async (source, shape) =>
      switches.getState().photoAccess === 'denied'
        ? { outcome: 'denied' }
        : photos.pick(source, shape),
  };
}
