import { beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { format } from '../format';
import { phoneShelf, userShelf, type Shelf } from '../shelf';
import { createMemoryDisk } from './memoryDisk';

const TEXT = format(z.string());

/** 2.4 MB as UTF-8. */
const LARGE = '€'.repeat(800_000);

let disk: ReturnType<typeof createMemoryDisk>;
let shelf: Shelf;
beforeEach(() => {
  disk = createMemoryDisk();
  shelf = userShelf(disk, 'trainee');
});

async function failToWrite(name: string, value: string, room = 0) {
  disk.fill(room);
  await expect(shelf.write(name, value, TEXT)).rejects.toThrow('full');
  disk.makeRoom();
}

test('a name that was never written reads as undefined', async () => {
  expect(await shelf.read('note', TEXT)).toBeUndefined();
});

test("a value over Android's 2 MB comes back whole", async () => {
  await shelf.write('catalog', LARGE, TEXT);
  expect(await shelf.read('catalog', TEXT)).toBe(LARGE);
});

test.each(['', 'a'])(
  'emoji after %j survive being cut into pieces',
  async (start) => {
    const text = start + '🌙'.repeat(400_000);
    await shelf.write('flows', text, TEXT);
    expect(await shelf.read('flows', TEXT)).toBe(text);
  }
);

test('a quick write is not overtaken by the slow one before it', async () => {
  await Promise.all([
    shelf.write('flows', LARGE, TEXT),
    shelf.write('flows', 'new', TEXT),
  ]);
  expect(await shelf.read('flows', TEXT)).toBe('new');
});

test('a value that shrinks leaves no pieces', async () => {
  await shelf.write('flows', LARGE, TEXT);
  await shelf.write('flows', 'small', TEXT);
  expect(disk.entries.size).toBe(1);
});

test('a write that runs out of room halfway leaves the disk as it was', async () => {
  await shelf.write('catalog', LARGE, TEXT);
  const before = new Map(disk.entries);
  await failToWrite('catalog', `new ${LARGE}`, 1_000_000);
  expect(disk.entries).toEqual(before);
});

test('a failed write is made good once there is room', async () => {
  await failToWrite('note', 'Hips up');
  await shelf.retryWrites();
  expect(await shelf.read('note', TEXT)).toBe('Hips up');
});

test('a failed write is not retried over a newer one', async () => {
  await failToWrite('note', 'old');
  await shelf.write('note', 'new', TEXT);
  await shelf.retryWrites();
  expect(await shelf.read('note', TEXT)).toBe('new');
});

test('a failed write is not retried once its name is removed', async () => {
  await failToWrite('note', 'old');
  await shelf.remove('note');
  await shelf.retryWrites();
  expect(disk.entries.size).toBe(0);
});

test('removing a value takes its pieces, and spares a name that starts alike', async () => {
  await shelf.write('edits/1', LARGE, TEXT);
  await shelf.write('edits/10', 'kept', TEXT);
  await shelf.remove('edits/1');
  expect(disk.keysWith('')).toEqual(['lyrid/user/trainee/edits/10']);
});

test("a folder gives its own values, without pieces or another shelf's", async () => {
  await shelf.write('cache/flows', LARGE, TEXT);
  await shelf.write('edits/1', 'edit', TEXT);
  await userShelf(disk, 'coach').write('cache/me', 'Coach', TEXT);
  await phoneShelf(disk).write('cache/catalog', 'poses', TEXT);
  const values = await shelf.readFolder('cache/', TEXT, (name) =>
    expect.fail(name)
  );
  expect(values).toEqual(new Map([['cache/flows', LARGE]]));
});

test('a value that has lost a piece is refused', async () => {
  await shelf.write('catalog', LARGE, TEXT);
  disk.entries.delete(disk.keysWith('#2')[0]);
  await expect(shelf.read('catalog', TEXT)).rejects.toThrow('lost a piece');
});

test('a value in a later format is refused', async () => {
  disk.entries.set('lyrid/user/trainee/note', '{"version":999,"value":"x"}');
  await expect(shelf.read('note', TEXT)).rejects.toThrow('is unknown');
});

test('a destroyed shelf stays empty, and other shelves keep theirs', async () => {
  await userShelf(disk, 'coach').write('note', 'kept', TEXT);
  await shelf.write('flows', LARGE, TEXT);
  await shelf.destroy();
  await shelf.write('note', 'late', TEXT);
  expect(disk.keysWith('')).toEqual(['lyrid/user/coach/note']);
});

test('a write does not list the disk', async () => {
  const getAllKeys = vi.spyOn(disk, 'getAllKeys');
  await shelf.write('flows', LARGE, TEXT);
  await shelf.write('flows', 'small', TEXT);
  expect(getAllKeys).not.toHaveBeenCalled();
});

test('removing a folder takes the pieces that a killed write left behind', async () => {
  disk.entries.set('lyrid/user/trainee/cache/flows#1', 'half');
  await shelf.removeFolder('cache/');
  expect(disk.entries.size).toBe(0);
});
