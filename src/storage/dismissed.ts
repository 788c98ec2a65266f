import type { Shelf } from './shelf';

/** Names of the cards and banners that were closed for good, on the phone's shelf. */
export async function readDismissed(shelf: Shelf): Promise<string[]> {
  return (await shelf.read<string[]>('dismissed')) ?? [];
}

export function writeDismissed(shelf: Shelf, names: string[]): Promise<void> {
  return shelf.write('dismissed', names);
}
