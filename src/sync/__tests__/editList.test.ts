import { ifError } from 'node:assert';
import { expect, test } from 'vitest';
import { createMemoryDisk } from '@/storage/__tests__/memoryDisk';
import { userShelf } from '@/storage/shelf';
import { openEditList } from '../editList';

async function diskCallsToOpen(edits: number) {
  const disk = createMemoryDisk();
  const shelf = userShelf(disk, 'trainee');
  const storage = { shelf, onStorageFault: ifError, onUnreadable: ifError };
  const list = await openEditList(storage);
  for (let flow = 0; flow < edits; flow++)
    list.add([{ kind: 'deleteFlow', flowId: String(flow) }]);
  await list.stored();

  const before = disk.callCount();
  expect((await openEditList(storage)).entries.getState()).toHaveLength(edits);
  return disk.callCount() - before;
}

test('fifty edits take no more trips to the disk than one', async () => {
  expect(await diskCallsToOpen(50)).toBe(await diskCallsToOpen(1));
});
