import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Disk, SecretStore } from '../types';

const MEGABYTE = 1024 * 1024;
const CAPACITY = 6 * MEGABYTE;
const LARGEST_READABLE = 2 * MEGABYTE;

/** AsyncStorage as on Android: asynchronous, in order, UTF-8, and with its limits. */
export function createMemoryDisk(stored: Record<string, string> = {}) {
  const entries = new Map(Object.entries(stored));
  const unreadable = new Set<string>();
  /** The key of every write so far. */
  const writes: string[] = [];
  let capacity = CAPACITY;

  const sizeOf = (text = '') => Buffer.byteLength(text);
  const used = () =>
    [...entries.values()].reduce((sum, text) => sum + sizeOf(text), 0);
  const keysWith = (part: string) =>
    [...entries.keys()].filter((key) => key.includes(part));

  let calls = 0;
  function begin() {
    calls += 1;
    return nextTurn();
  }

  function read(key: string) {
    if (unreadable.has(key)) throw new Error('disk I/O error');
    if (sizeOf(entries.get(key)) > LARGEST_READABLE)
      throw new Error('Row too big to fit into CursorWindow');
    return entries.get(key) ?? null;
  }

  const disk: Disk = {
    async getItem(key) {
      await begin();
      return read(key);
    },
    async multiGet(keys) {
      await begin();
      return keys.map((key) => [key, read(key)]);
    },
    async setItem(key, value) {
      await begin();
      if (used() - sizeOf(entries.get(key)) + sizeOf(value) > capacity)
        throw new Error('database or disk is full');
      entries.set(key, Buffer.from(value).toString());
      writes.push(key);
    },
    async getAllKeys() {
      await begin();
      return [...entries.keys()].sort();
    },
    async multiRemove(keys) {
      await begin();
      if (keys.length === 0) throw new Error('Invalid key');
      for (const key of keys) entries.delete(key);
    },
  };

  return {
    ...disk,
    entries,
    unreadable,
    writes,
    keysWith,
    callCount: () => calls,
    /** Resolves once the app has stopped using the disk. */
    async idle() {
      for (let seen = -1; seen !== calls; await nextTurn()) seen = calls;
    },
    /** Leaves room for only so many more bytes. */
    fill(room = 0) {
      capacity = used() + room;
    },
    makeRoom() {
      capacity = CAPACITY;
    },
    /** Cuts short each entry whose key holds `part`. */
    garble(part: string) {
      for (const key of keysWith(part))
        entries.set(key, entries.get(key)!.slice(0, -5));
    },
  };
}

export function createMemoryKeychain(stored: Record<string, string> = {}) {
  const entries = new Map(Object.entries(stored));
  const secrets: SecretStore = {
    get: async (key) => entries.get(key) ?? null,
    async set(key, value) {
      await nextTurn();
      entries.set(key, value);
    },
    async remove(key) {
      await nextTurn();
      entries.delete(key);
    },
  };
  return { ...secrets, entries };
}
