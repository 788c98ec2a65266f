import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OnUnreadable, Shelf } from '@/storage/shelf';
import { buildsOn, EDIT_FORMAT, subjectOf, supersede } from './edits';
import type { Edit } from './topic';
import type { Rejection } from './verdicts';

/** One value an edit, numbered in order, so that damage to one spares the rest. */
export const EDITS_FOLDER = 'edits/';

export interface Entry {
  name: string;
  edit: Edit;
  /** What the user did, if another edit has taken its place on the way to the server. */
  original?: Edit;
  /** A refused edit is kept, but neither shown nor sent. */
  refusal?: Rejection;
  /** It is shown, but not sent while the user can take it back. A launch ends that. */
  isUndoable?: boolean;
}

type StoredEdit = Edit & Pick<Entry, 'refusal'>;

export interface StorageOptions {
  shelf: Shelf;
  onStorageFault: (error: unknown) => void;
  onUnreadable: OnUnreadable;
}

/** The edits that the server has not accepted, oldest first, in memory and on disk. */
export interface EditList {
  entries: StoreApi<Entry[]>;
  named: (name: string) => Entry | undefined;
  /** Every entry of the same pose, flow or other subject. */
  aboutSame: (edit: Edit) => Entry[];
  /** The entry, and the waiting ones after it that build on it. */
  withDependents: (entry: Entry) => Entry[];
  /** As one change of the list, however many. */
  add: (edits: Edit[]) => void;
  /** The edits that are still to be sent. */
  waiting: () => Edit[];
  addRefused: (edit: Edit, refusal: Rejection) => Entry;
  addUndoable: (edit: Edit) => Entry;
  /**
   * Sends another edit in a waiting one's place. The disk keeps the original, and a
   * refusal goes back to it: the server soon drops an uploaded photo that nothing uses.
   */
  replace: (name: string, edit: Edit) => void;
  /** With no refusal, the edit waits again. */
  setRefusal: (name: string, refusal: Rejection | undefined) => void;
  remove: (name: string) => Promise<void>;
  /** Resolves once all changes so far are on disk, or the disk has failed. */
  stored: () => Promise<void>;
}

export async function openEditList({
  shelf,
  onStorageFault,
  onUnreadable,
}: StorageOptions): Promise<EditList> {
  const numberOf = (name: string): number =>
    Number(name.slice(EDITS_FOLDER.length));
  const unreadable: string[] = [];
  const onDisk = await shelf.readFolder<StoredEdit>(
    EDITS_FOLDER,
    EDIT_FORMAT,
    (name, error) => {
      unreadable.push(name);
      onUnreadable(name, error);
    }
  );
  const entries = createStore(() =>
    [...onDisk]
      .map(([name, { refusal, ...edit }]): Entry => ({ name, edit, refusal }))
      .sort((a, b) => numberOf(a.name) - numberOf(b.name))
  );
  // Counts unreadable edits too, so that none is written over.
  let lastNumber = Math.max(
    0,
    ...[...onDisk.keys(), ...unreadable].map(numberOf)
  );
  /** By entry, the names of those it supersedes. They stay on disk until it is safe. */
  const superseded = new Map<string, string[]>();
  let lastWrite = Promise.resolve();

  function store({ name, edit, refusal }: Entry): void {
    // On a full disk the edit still goes out: the server is then its only safe place.
    lastWrite = shelf
      .write<StoredEdit>(name, { ...edit, refusal }, EDIT_FORMAT)
      .then(() => removeSuperseded(name))
      .catch(onStorageFault);
  }

  async function removeSuperseded(name: string): Promise<void> {
    for (const older of superseded.get(name) ?? []) await shelf.remove(older);
    superseded.delete(name);
  }

  /** Stores the edit, and gives the list with it in place of those that it supersedes. */
  function withAdded(list: Entry[], edit: Edit): Entry[] {
    const entry: Entry = { name: EDITS_FOLDER + ++lastNumber, edit };
    const outdated: string[] = [];
    for (const older of list.toReversed()) {
      const both = !older.refusal && supersede(entry.edit, older.edit);
      if (!both) continue;
      entry.edit = both;
      outdated.push(older.name, ...(superseded.get(older.name) ?? []));
    }
    superseded.set(entry.name, outdated);
    store(entry);
    return [...list.filter(({ name }) => !outdated.includes(name)), entry];
  }

  /** Supersedes nothing. */
  function append(fields: Omit<Entry, 'name'>): Entry {
    const entry = { ...fields, name: EDITS_FOLDER + ++lastNumber };
    store(entry);
    entries.setState((list) => [...list, entry], true);
    return entry;
  }

  function named(name: string): Entry | undefined {
    return entries.getState().find((entry) => entry.name === name);
  }

  function put(entry: Entry): void {
    entries.setState(
      (list) => list.map((old) => (old.name === entry.name ? entry : old)),
      true
    );
  }

  async function remove(name: string): Promise<void> {
    entries.setState(
      (list) => list.filter((entry) => entry.name !== name),
      true
    );
    await removeSuperseded(name)
      .then(() => shelf.remove(name))
      .catch(onStorageFault);
    // On a full disk, that may have made room.
    await shelf.retryWrites();
  }

  return {
    entries,
    named,
    stored: () => lastWrite,
    aboutSame: (edit) =>
      entries
        .getState()
        .filter((entry) => subjectOf(entry.edit) === subjectOf(edit)),
    withDependents(entry) {
      const all = entries.getState();
      const dependents = all
        .slice(all.indexOf(entry) + 1)
        .filter((later) => !later.refusal && buildsOn(later.edit, entry.edit));
      return [entry, ...dependents];
    },
    add: (edits) =>
      entries.setState((list) => edits.reduce(withAdded, list), true),
    waiting: () =>
      entries.getState().flatMap(({ edit, refusal }) => (refusal ? [] : edit)),
    addRefused: (edit, refusal) => append({ edit, refusal }),
    addUndoable: (edit) => append({ edit, isUndoable: true }),
    replace(name, edit) {
      const entry = named(name);
      if (!entry || entry.refusal) return;
      put({ name, edit, original: entry.original ?? entry.edit });
    },
    setRefusal(name, refusal) {
      const before = named(name);
      if (!before) return;
      const entry = { name, edit: before.original ?? before.edit, refusal };
      store(entry);
      put(entry);
    },
    remove,
  };
}
