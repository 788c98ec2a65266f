import {
  isPiece,
  readAhead,
  readValue,
  removeKeys,
  removeValue,
  writeValue,
} from './envelope';
import type { Format } from './format';
import { takeTurns } from './turns';
import type { Disk } from './types';

export type OnUnreadable = (name: string, error: unknown) => void;

/** Named JSON values of any size. A method rejects when the disk fails. */
export interface Shelf {
  /** Also rejects when the value is damaged, or is a later version's. */
  read: <Value>(
    name: string,
    format: Format<Value>
  ) => Promise<Value | undefined>;
  write: <Value>(
    name: string,
    value: Value,
    format: Format<Value>
  ) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /**
   * Every readable value whose name starts with `folder`. One that cannot be read costs
   * the others nothing, and stays on disk: a later launch or version may read it.
   */
  readFolder: <Value>(
    folder: string,
    format: Format<Value>,
    onUnreadable: OnUnreadable
  ) => Promise<Map<string, Value>>;
  removeFolder: (folder: string) => Promise<void>;
  /** Tries again each write that failed and is still the latest. It never rejects. */
  retryWrites: () => Promise<void>;
  /** Resolves once each write so far under `folder` has succeeded, or its value was removed. */
  whenWritten: (folder: string) => Promise<void>;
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
  const failedWrites = new Map<string, () => Promise<void>>();
  const waitingForRetry: (() => void)[] = [];
  let destroyed = false;

  async function write(
    name: string,
    version: number,
    value: unknown
  ): Promise<void> {
    if (destroyed) return;
    failedWrites.set(name, () => write(name, version, value));
    await writeValue(disk, prefix + name, version, value);
    failedWrites.delete(name);
  }

  async function keysIn(folder: string): Promise<string[]> {
    const keys = await disk.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix + folder));
  }

  async function readFolder<Value>(
    folder: string,
    format: Format<Value>,
    onUnreadable: OnUnreadable
  ): Promise<Map<string, Value>> {
    const keys = (await keysIn(folder)).filter((key) => !isPiece(key));
    const texts = await readAhead(disk, keys);
    const values = new Map<string, Value>();
    for (const key of keys) {
      const name = key.slice(prefix.length);
      try {
        const stored = await readValue(disk, key, texts.get(key));
        if (stored) values.set(name, format.open(stored.value, stored.version));
      } catch (error) {
        onUnreadable(name, error);
      }
    }
    return values;
  }

  function failedIn(folder: string): string[] {
    return [...failedWrites.keys()].filter((name) => name.startsWith(folder));
  }

  return {
    read: (name, format) =>
      inTurn(async () => {
        const stored = await readValue(disk, prefix + name);
        return stored && format.open(stored.value, stored.version);
      }),
    write: (name, value, format) =>
      inTurn(() => write(name, format.versionOf(value), value)),
    remove: (name) =>
      inTurn(() => {
        failedWrites.delete(name);
        return removeValue(disk, prefix + name);
      }),
    readFolder: (...what) => inTurn(() => readFolder(...what)),
    removeFolder: (folder) =>
      inTurn(async () => {
        for (const name of failedIn(folder)) failedWrites.delete(name);
        await removeKeys(disk, await keysIn(folder));
      }),
    retryWrites: () =>
      inTurn(async () => {
        // Each was reported when it first failed.
        await Promise.allSettled(
          [...failedWrites.values()].map((run) => run())
        );
        for (const wake of waitingForRetry.splice(0)) wake();
      }),
    async whenWritten(folder) {
      while (await inTurn(async () => failedIn(folder).length > 0))
        await new Promise<void>((wake) => waitingForRetry.push(wake));
    },
    destroy: () =>
      inTurn(async () => {
        destroyed = true;
        await removeKeys(disk, await keysIn(''));
      }),
  };
}
