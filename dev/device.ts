import type { Api } from '@/api/client';
import type { Services } from '@/services/types';
import type { Shelf } from '@/storage/shelf';
import type { FakePush } from './fakePush';
import type { Switches } from './switches';

/** The services that differ between a phone and the browser preview. */
export interface Device extends Pick<
  Services,
  | 'secrets'
  | 'photos'
  | 'photoFolderOf'
  | 'links'
  | 'shareSheet'
  | 'printer'
  | 'pictures'
  | 'videoSource'
  | 'voice'
  | 'screenReader'
  | 'keepAwake'
> {
  switches: Switches;
  createPush: (
    shelf: Shelf,
    connect: () => Promise<Api | null>
  ) => Services['push'] | FakePush;
}
