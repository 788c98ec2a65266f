import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@/rules/refusals';
import { readFolder } from '@/storage/readFolder';
import type { Shelf } from '@/storage/shelf';
import { supersedes, type Edit } from './edit';
import { isFinal } from './verdicts';

/** One entry an edit, numbered in order, so that damage to one spares the rest. */
const FOLDER = 'edits/';
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

interface Entry {
  name: string;
  edit: Edit;
  /** Names of the outdated entries that stay on disk until this one is safe. */
  replaces: string[];
  stored?: Promise<void>;
}

interface QueueState {
  waiting: Entry[];
  /** Tries in a row that got no verdict from the server. */
  failures: number;
}

interface QueueOptions {
  shelf: Shelf;
  deliver: (edit: Edit) => Promise<void>;
  /** The edit leaves the queue once this resolves. */
  onRefused: (edit: Edit, refusal: Refusal) => Promise<void>;
  onStorageFault: (error: unknown) => void;
}

/** One user's unsent edits. They go out in order, each stored before it is sent. */
export interface Queue {
  state: StoreApi<QueueState>;
  add: (edit: Edit) => void;
  /** Sends now. Resolves when the queue is empty or has to wait. */
  flush: () => Promise<void>;
  close: () => void;
}

export async function openQueue({
  shelf,
  deliver,
  onRefused,
  onStorageFault,
}: QueueOptions): Promise<Queue> {
  const numberOf = (name: string): number => Number(name.slice(FOLDER.length));
  const restored = [...(await readFolder<Edit>(shelf, FOLDER, onStorageFault))]
    .map(([name, edit]): Entry => ({ name, edit, replaces: [] }))
    .sort((a, b) => numberOf(a.name) - numberOf(b.name));
  const state = createStore<QueueState>(() => ({
    waiting: restored,
    failures: 0,
  }));

  // Counts unreadable entries too, so that none is written over.
  let lastNumber = Math.max(0, ...(await shelf.list(FOLDER)).map(numberOf));
  let sending: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function add(edit: Edit): void {
    const { waiting } = state.getState();
    const outdated = waiting.filter((entry) => supersedes(edit, entry.edit));
    const entry: Entry = {
      name: FOLDER + ++lastNumber,
      edit,
      replaces: outdated.flatMap(({ replaces, name }) => [...replaces, name]),
    };
    // On a full disk the edit still goes out: the server is then its only safe place.
    entry.stored = store(entry).catch(onStorageFault);

    const kept = waiting.filter((other) => !outdated.includes(other));
    state.setState({ waiting: [...kept, entry] });
    void flush();
  }

  async function store(entry: Entry): Promise<void> {
    await shelf.write(entry.name, entry.edit);
    await removeAll(entry.replaces);
    entry.replaces = [];
  }

  async function removeAll(names: string[]): Promise<void> {
    for (const name of names) await shelf.remove(name);
  }

  /** A purchase goes first, since the edits that wait may need Premium. */
  function nextEntry(): Entry | undefined {
    if (closed) return undefined;
    const { waiting } = state.getState();
    return waiting.find(({ edit }) => edit.kind === 'receipt') ?? waiting[0];
  }

  /** Rejects when the server gave no verdict, and the edit must wait. */
  async function settle(entry: Entry): Promise<void> {
    await entry.stored;
    if (closed) return;
    try {
      await deliver(entry.edit);
    } catch (error) {
      if (closed || !isFinal(error)) throw error;
      const stillWanted = state.getState().waiting.includes(entry);
      if (stillWanted) await onRefused(entry.edit, error);
    }
    if (closed) return;

    await removeAll([...entry.replaces, entry.name]).catch(onStorageFault);
    // On a full disk, that has made room for the edit's draft or answer.
    await shelf.retryWrites();
    state.setState(({ waiting }) => ({
      waiting: waiting.filter((other) => other !== entry),
      failures: 0,
    }));
  }

  async function sendAll(): Promise<void> {
    try {
      for (let entry = nextEntry(); entry; entry = nextEntry())
        await settle(entry);
    } catch {
      if (!closed) retryLater();
    }
    sending = undefined;
  }

  function retryLater(): void {
    const { failures } = state.getState();
    state.setState({ failures: failures + 1 });
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    retry = setTimeout(() => void flush(), delay);
  }

  async function flush(): Promise<void> {
    clearTimeout(retry);
    if (nextEntry()) sending ??= sendAll();
    await Promise.all([sending, shelf.retryWrites()]);
  }

  function close(): void {
    closed = true;
    clearTimeout(retry);
  }

  return { state, add, flush, close };
}
