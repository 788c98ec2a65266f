import { beforeEach, expect, test } from 'vitest';
import { phoneShelf, userShelf, type Shelf } from '../shelf';
import { createMemoryDisk } from './memoryDisk';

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
  await expect(shelf.write(name, value)).rejects.toThrow('full');
  disk.makeRoom();
}

test('a name that was never written reads as undefined', async () => {
  expect(await shelf.read('note')).toBeUndefined();
});

test("a value over Android's 2 MB comes back whole", async () => {
  await shelf.write('catalog', LARGE);
  expect(await shelf.read('catalog')).toBe(LARGE);
});

test.each(['', 'a'])(
  'emoji after %j survive being cut into pieces',
  async (start) => {
    const text = start + '🌙'.repeat(400_000);
    await shelf.write('flows', text);
    expect(await shelf.read('flows')).toBe(text);
  }
);

test('a quick write is not overtaken by the slow one before it', async () => {
  await Promise.all([shelf.write('flows', LARGE), shelf.write('flows', 'new')]);
  expect(await shelf.read('flows')).toBe('new');
});

test('a value that shrinks leaves no pieces', async () => {
  await shelf.write('flows', LARGE);
  await shelf.write('flows', 'small');
  expect(disk.entries.size).toBe(1);
});

test('a write that runs out of room halfway leaves the disk as it was', async () => {
  await shelf.write('catalog', LARGE);
  const before = new Map(disk.entries);
  await failToWrite('catalog', `new ${LARGE}`, 1_000_000);
  expect(disk.entries).toEqual(before);
});

test('a failed write is made good once there is room', async () => {
  await failToWrite('note', 'Hips up');
  await shelf.retryWrites();
  expect(await shelf.read('note')).toBe('Hips up');
});

test('a failed write is not retried over a newer one', async () => {
  await failToWrite('note', 'old');
  await shelf.write('note', 'new');
  await shelf.retryWrites();
  expect(await shelf.read('note')).toBe('new');
});

test('a failed write is not retried once its name is removed', async () => {
  await failToWrite('note', 'old');
  await shelf.remove('note');
  await shelf.retryWrites();
  expect(disk.entries.size).toBe(0);
});

test('removing a value takes its pieces, and spares a name that starts alike', async () => {
  await shelf.write('edits/1', LARGE);
  await shelf.write('edits/10', 'kept');
  await shelf.remove('edits/1');
  expect(disk.keysWith('')).toEqual(['lyrid/user/trainee/edits/10']);
});

test("a folder lists its own names, without pieces or another shelf's", async () => {
  await shelf.write('cache/flows', LARGE);
  await shelf.write('edits/1', 'edit');
  await userShelf(disk, 'coach').write('cache/me', 'Coach');
  await phoneShelf(disk).write('cache/catalog', 'poses');
  expect(await shelf.list('cache/')).toEqual(['cache/flows']);
});

test('a value that has lost a piece is refused', async () => {
  await shelf.write('catalog', LARGE);
  disk.entries.delete(disk.keysWith('#2')[0]);
  await expect(shelf.read('catalog')).rejects.toThrow('lost a piece');
});

test('a value in a later format is refused', async () => {
  disk.entries.set('lyrid/user/trainee/note', '{"version":999,"value":"x"}');
  await expect(shelf.read('note')).rejects.toThrow('unknown format');
});

test('a destroyed shelf stays empty, and other shelves keep theirs', async () => {
  await userShelf(disk, 'coach').write('note', 'kept');
  await shelf.write('flows', LARGE);
  await shelf.destroy();
  await shelf.write('note', 'late');
  expect(disk.keysWith('')).toEqual(['lyrid/user/coach/note']);
});
