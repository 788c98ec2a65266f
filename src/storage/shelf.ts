import { takeTurns } from './turns';
import type { Disk } from './types';

/** Raise it, and migrate in `read`, whenever a stored shape changes. */
const FORMAT_VERSION = 1;

/** At most 900 KB of UTF-8. Android cannot read back an entry over 2 MB. */
const PIECE_LENGTH = 300_000;

/** Holds a small value itself, and names the pieces of a large one. */
interface Envelope {
  version: number;
  value?: unknown;
  pieces?: string[];
}

/** Named JSON values of any size. A method rejects when the disk fails. */
export interface Shelf {
  read: <Value>(name: string) => Promise<Value | undefined>;
  write: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /** The stored names that start with `folder`. */
  list: (folder: string) => Promise<string[]>;
  /** Tries again each write that failed and is still the latest. It never rejects. */
  retryWrites: () => Promise<void>;
  /** Removes everything for good: later writes to this shelf are dropped. */
  destroy: () => Promise<void>;
}

/** What belongs to the phone, whoever is signed in. */
export function phoneShelf(disk: Disk): Shelf {
  return createShelf(disk, 'lyrid/phone/');
}

export function userShelf(disk: Disk, userId: string): Shelf {
  return createShelf(disk, `lyrid/user/${userId}/`);
}

function createShelf(disk: Disk, prefix: string): Shelf {
  // An older write must never land on a newer one.
  const inTurn = takeTurns();
  const unwritten = new Map<string, unknown>();
  let destroyed = false;

  async function store(name: string, value: unknown): Promise<void> {
    if (destroyed) return;
    unwritten.set(name, value);
    await write(disk, prefix + name, value);
    unwritten.delete(name);
  }

  return {
    read: <Value>(name: string) =>
      inTurn(() => read(disk, prefix + name) as Promise<Value | undefined>),
    write: (name, value) => inTurn(() => store(name, value)),
    remove: (name) =>
      inTurn(() => {
        unwritten.delete(name);
        return removeWhere(disk, (key) => key.split('#')[0] === prefix + name);
      }),
    list: (folder) =>
      inTurn(async () =>
        (await disk.getAllKeys())
          .filter(
            (key) => key.startsWith(prefix + folder) && !key.includes('#')
          )
          .map((key) => key.slice(prefix.length))
      ),
    retryWrites: () =>
      inTurn(async () => {
        // Each was reported when it first failed.
        for (const [name, value] of unwritten)
          await store(name, value).catch(() => {});
      }),
    destroy: () =>
      inTurn(() => {
        destroyed = true;
        return removeWhere(disk, (key) => key.startsWith(prefix));
      }),
  };
}

async function read(disk: Disk, key: string): Promise<unknown> {
  const stored = await disk.getItem(key);
  if (stored === null) return undefined;

  const { version, value, pieces }: Envelope = JSON.parse(stored);
  if (version !== FORMAT_VERSION)
    throw new Error(`${key} has the unknown format ${version}`);
  if (!pieces) return value;

  const texts = await Promise.all(pieces.map((piece) => disk.getItem(piece)));
  if (texts.includes(null)) throw new Error(`${key} has lost a piece`);
  return JSON.parse(texts.join(''));
}

/** The envelope goes last, so a write that is cut short leaves the old value whole. */
async function write(disk: Disk, key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  const oldPieces = (await disk.getAllKeys()).filter((stored) =>
    stored.startsWith(`${key}#`)
  );

  if (json.length <= PIECE_LENGTH) {
    await disk.setItem(key, `{"version":${FORMAT_VERSION},"value":${json}}`);
  } else {
    const numbers = oldPieces.map((piece) => Number(piece.split('#')[1]));
    const firstFree = Math.max(0, ...numbers) + 1;
    await writePieces(disk, key, json, firstFree);
  }
  if (oldPieces.length > 0) await disk.multiRemove(oldPieces);
}

async function writePieces(
  disk: Disk,
  key: string,
  json: string,
  firstNumber: number
): Promise<void> {
  const pieces: string[] = [];
  try {
    for (const text of split(json)) {
      const piece = `${key}#${firstNumber + pieces.length}`;
      await disk.setItem(piece, text);
      pieces.push(piece);
    }
    await disk.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, pieces })
    );
  } catch (error) {
    // Left behind, they would take the last of the room that edits need.
    await removeWhere(disk, (stored) => pieces.includes(stored));
    throw error;
  }
}

/** Never cuts inside an emoji: half of one does not survive being stored as UTF-8. */
function split(json: string): string[] {
  const texts: string[] = [];
  for (let start = 0; start < json.length;) {
    const cut = start + PIECE_LENGTH;
    const end = (json.codePointAt(cut - 1) ?? 0) > 0xffff ? cut - 1 : cut;
    texts.push(json.slice(start, end));
    start = end;
  }
  return texts;
}

async function removeWhere(
  disk: Disk,
  matches: (key: string) => boolean
): Promise<void> {
  const keys = (await disk.getAllKeys()).filter(matches);
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await disk.multiRemove(keys);
}
