import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';
import { showStorageFault } from './toast';

const NAME = 'waiting-link';
const FORMAT = format(z.string().nullable());

/** The token of a flow's link that was opened, and has yet to be shown. */
export type WaitingLink = StoreApi<{ token: string | null }>;

/** It is on disk, since the system may close the app while the user fetches their sign-in code. */
export async function openWaitingLink(shelf: Shelf): Promise<WaitingLink> {
  const stored = await shelf.read(NAME, FORMAT).catch(showStorageFault);
  const link: WaitingLink = createStore(() => ({ token: stored ?? null }));
  link.subscribe(({ token }) => {
    shelf.write(NAME, token, FORMAT).catch(showStorageFault);
  });
  return link;
}
