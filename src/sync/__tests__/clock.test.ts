import { expect, test, vi } from 'vitest';
import { createMemoryDisk } from '@/storage/__tests__/memoryDisk';
import { phoneShelf } from '@/storage/shelf';
import { openClock } from '../clock';

const NOON = Date.parse('2027-01-01T12:00:00.000Z');
const ONE_O_CLOCK = Date.parse('2027-01-01T13:00:00.000Z');

/** On a phone that believes it is noon. */
function clockOn(disk = createMemoryDisk(), onFault = vi.fn()) {
  return openClock(phoneShelf(disk), onFault, () => NOON);
}

test("until the server is heard, the phone's own time stands", async () => {
  expect((await clockOn()).now()).toBe(NOON);
});

test("an edit is stamped with the server's time", async () => {
  const clock = await clockOn();
  clock.hear(ONE_O_CLOCK, 100);
  expect(clock.stampAfter(undefined)).toBe('2027-01-01T13:00:00.000Z');
});

test('an edit is stamped later than the version it edits', async () => {
  const clock = await clockOn();
  expect(clock.stampAfter('2027-01-02T00:00:00.000Z')).toBe(
    '2027-01-02T00:00:00.001Z'
  );
});

test("the server's time outlasts a restart", async () => {
  const disk = createMemoryDisk();
  (await clockOn(disk)).hear(ONE_O_CLOCK, 100);
  await disk.idle();
  expect((await clockOn(disk)).now()).toBe(ONE_O_CLOCK);
});

test('an answer that was slow to arrive does not set the clock back', async () => {
  const clock = await clockOn();
  clock.hear(NOON - 20_000, 25_000);
  expect(clock.now()).toBe(NOON);
});

test('a slow answer still corrects a clock that is far out', async () => {
  const clock = await clockOn();
  clock.hear(ONE_O_CLOCK, 25_000);
  expect(clock.now()).toBe(ONE_O_CLOCK);
});

test('jitter is not written to the disk', async () => {
  const disk = createMemoryDisk();
  (await clockOn(disk)).hear(NOON - 300, 400);
  await disk.idle();
  expect(disk.writes).toEqual([]);
});

test("a damaged offset is reported, and the phone's own time stands", async () => {
  const disk = createMemoryDisk({ 'lyrid/phone/clock-offset': '{"vers' });
  const onFault = vi.fn();
  expect((await clockOn(disk, onFault)).now()).toBe(NOON);
  expect(onFault).toHaveBeenCalledOnce();
});
