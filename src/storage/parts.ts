import * as z from 'zod';
import { format, type Format } from './format';
import { pace } from './pace';
import type { Shelf } from './shelf';

/** A large record. Each of its fields is stored by itself, as a record with that one field. */
export type Parts = Record<string, unknown>;

const PART_NAMES = format(z.array(z.string()));

/** Reads a part at a time, so that it holds up neither the screen nor the shelf. */
export async function readParts(
  shelf: Shelf,
  name: string,
  partFormat: Format<unknown>
): Promise<Parts | undefined> {
  const partNames = await shelf.read(name, PART_NAMES);
  if (!partNames) return undefined;

  const parts: Parts = {};
  const giveWay = pace();
  for (const partName of partNames) {
    const part = await shelf.read(`${name}/${partName}`, partFormat);
    if (!part) throw new Error('A value has lost a part');
    Object.assign(parts, part);
    await giveWay();
  }
  return parts;
}

/** Writes only the parts that are not the very same as in `stored`. */
export async function writeParts(
  shelf: Shelf,
  name: string,
  partFormat: Format<unknown>,
  parts: Parts,
  stored: Parts = {}
): Promise<void> {
  const partNames = Object.keys(parts);
  const changed = partNames.filter((part) => parts[part] !== stored[part]);
  const gone = Object.keys(stored).filter((part) => !(part in parts));

  // The shelf keeps this order, so the names never run ahead of their parts.
  await Promise.all([
    ...changed.map((part) =>
      shelf.write(`${name}/${part}`, { [part]: parts[part] }, partFormat)
    ),
    shelf.write(name, partNames, PART_NAMES),
    ...gone.map((part) => shelf.remove(`${name}/${part}`)),
  ]);
}
