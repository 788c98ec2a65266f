import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EditList, Entry, StorageOptions } from './editList';
import { laneOf, subjectOf } from './edits';
import { keepIdentity } from './identity';
import type { Queue } from './queue';
import type { StuckEdits } from './stuckEdits';
import type { Edit } from './topic';
import type { Rejection } from './verdicts';

/** The reason of a row whose edits are stuck. Unlike refused ones, they still wait. */
const STUCK = 'server_error';

/** A row of the Not saved list: the edits of one pose or flow that were not saved for one reason. */
export interface NotSaved {
  id: string;
  reason: Rejection | 'unreadable';
  /** Oldest first. None if it is unreadable. */
  edits: Edit[];
  /** Where it is on the shelf. */
  names: string[];
}

export interface OutboxState {
  waiting: Edit[];
  /** The waiting edits that cannot go just now. */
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
  stuck: StuckEdits;
  /** The names of the edits and drafts that could not be read at launch. */
  unreadable: Set<string>;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { list, queue, stuck, unreadable, shelf, onStorageFault } = options;

  function notSaved(): NotSaved[] {
    const rows = new Map<string, NotSaved>();
    function include({ name, edit }: Entry, reason: Rejection): void {
      const id = `${subjectOf(edit)} ${reason}`;
      const row = rows.get(id) ?? { id, reason, edits: [], names: [] };
      // A stuck edit may also build on another stuck one.
      if (row.names.includes(name)) return;
      row.edits.push(edit);
      row.names.push(name);
      rows.set(id, row);
    }

    for (const entry of list.entries.getState()) {
      if (entry.refusal) include(entry, entry.refusal);
      else if (stuck.names.getState().includes(entry.name))
        for (const held of list.withDependents(entry)) include(held, STUCK);
    }
    for (const id of unreadable)
      rows.set(id, { id, reason: 'unreadable', edits: [], names: [id] });
    return [...rows.values()];
  }

  function current(): OutboxState {
    const isStalled = queue.stalled.getState();
    const waiting = list.waiting();
    const stalled = waiting.filter(
      (edit) => isStalled[laneOf(edit)] || stuck.holdsUp(edit)
    );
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
  stuck.names.subscribe(update);

  return {
    state,
    retry({ names }) {
      for (const name of names) {
        stuck.release(name);
        list.setRefusal(name, undefined);
      }
      void queue.flush();
    },
    discard({ names }) {
      for (const name of names) {
        if (unreadable.delete(name)) shelf.remove(name).catch(onStorageFault);
        else void list.remove(name);
      }
      update();
      void queue.flush();
    },
  };
}

/** Whether the server has all of this pose's or flow's edits. A photo may still be on its way. */
export function isSent({ waiting }: OutboxState, id: string): boolean {
  return !waiting.some(
    (edit) => laneOf(edit) === 'edits' && subjectOf(edit) === id
  );
}

/** How many edits wait, besides those that the Not saved list shows. */
export function waitingCount({ waiting, notSaved }: OutboxState): number {
  return waiting.length - stuckCount(notSaved);
}

/** How many of those cannot go just now. */
export function stalledCount({ stalled, notSaved }: OutboxState): number {
  return Math.max(stalled.length - stuckCount(notSaved), 0);
}

function stuckCount(notSaved: NotSaved[]): number {
  const stuck = notSaved.filter(({ reason }) => reason === STUCK);
  return stuck.flatMap(({ edits }) => edits).length;
}

/** How many changes would be left on this phone by signing out. */
export function unsyncedCount(outbox: OutboxState): number {
  return waitingCount(outbox) + outbox.notSaved.length;
}
