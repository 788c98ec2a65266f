import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RefusalCode } from '@/rules/refusals';
import type { EditList, StorageOptions } from './editList';
import { laneOf, subjectOf } from './edits';
import { keepIdentity } from './identity';
import type { Queue } from './queue';
import type { Edit } from './topic';

/** A row of the Not saved list: the edits of one pose or flow that were refused for one reason. */
export interface NotSaved {
  id: string;
  reason: RefusalCode | 'unreadable';
  /** Oldest first. None if it is unreadable. */
  edits: Edit[];
  /** Where it is on the shelf. */
  names: string[];
}

export interface OutboxState {
  waiting: Edit[];
  /** The waiting edits whose lane got no verdict at its last try. */
  stalled: Edit[];
  notSaved: NotSaved[];
}

/** All that the user did and the server does not have. */
export interface Outbox {
  state: StoreApi<OutboxState>;
  /** Sends the row's edits again, with their original stamps. */
  retry: (row: NotSaved) => void;
  discard: (row: NotSaved) => void;
}

interface OutboxOptions extends StorageOptions {
  list: EditList;
  queue: Queue;
  /** The names of the edits and drafts that could not be read at launch. */
  unreadable: Set<string>;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { list, queue, unreadable, shelf, onStorageFault } = options;

  function notSaved(): NotSaved[] {
    const rows = new Map<string, NotSaved>();
    for (const { name, edit, refusal } of list.entries.getState()) {
      if (!refusal) continue;
      const id = `${subjectOf(edit)} ${refusal}`;
      const row = rows.get(id) ?? { id, reason: refusal, edits: [], names: [] };
      row.edits.push(edit);
      row.names.push(name);
      rows.set(id, row);
    }
    for (const id of unreadable)
      rows.set(id, { id, reason: 'unreadable', edits: [], names: [id] });
    return [...rows.values()];
  }

  function current(): OutboxState {
    const isStalled = queue.stalled.getState();
    const waiting = list.entries
      .getState()
      .filter(({ refusal }) => !refusal)
      .map(({ edit }) => edit);
    const stalled = waiting.filter((edit) => isStalled[laneOf(edit)]);
    return { waiting, stalled, notSaved: notSaved() };
  }

  const state = createStore(current);
  function update(): void {
    const now = current();
    const rows = keepIdentity(state.getState().notSaved, now.notSaved);
    state.setState({ ...now, notSaved: rows });
  }
  list.entries.subscribe(update);
  queue.stalled.subscribe(update);

  return {
    state,
    retry({ names }) {
      for (const name of names) list.setRefusal(name, undefined);
      void queue.flush();
    },
    discard({ names }) {
      for (const name of names) {
        if (unreadable.delete(name)) shelf.remove(name).catch(onStorageFault);
        else void list.remove(name);
      }
      update();
    },
  };
}

/** Whether the server has all of this pose's or flow's edits. A photo may still be on its way. */
export function isSent({ waiting }: OutboxState, id: string): boolean {
  return !waiting.some(
    (edit) => laneOf(edit) === 'edits' && subjectOf(edit) === id
  );
}

/** How many changes would be left on this phone by signing out. */
export function unsyncedCount({ waiting, notSaved }: OutboxState): number {
  return waiting.length + notSaved.length;
}
