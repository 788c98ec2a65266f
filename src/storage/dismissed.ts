import * as z from 'zod';
import { format } from './format';
import type { Shelf } from './shelf';

const FORMAT = format(z.array(z.string()));

/** Names of the cards and banners that were closed for good, on the phone's shelf. */
export async function readDismissed(shelf: Shelf): Promise<string[]> {
  return (await shelf.read('dismissed', FORMAT)) ?? [];
}

export function writeDismissed(shelf: Shelf, names: string[]): Promise<void> {
  return shelf.write('dismissed', names, FORMAT);
}
