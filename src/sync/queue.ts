import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@/rules/refusals';
import type { EditList, Entry } from './editList';
import { buildsOn, laneOf } from './edits';
import { createLane } from './lane';
import { LANES, type Edit, type LaneName } from './topic';
import { isFinal } from './verdicts';

interface QueueOptions {
  list: EditList;
  /** It may resolve to an edit that takes this one's place. */
  deliver: (edit: Edit) => Promise<Edit | void>;
  onRefused: (refusal: Refusal) => void;
}

/** Sends the list's edits in order, each once it is stored. */
export interface Queue {
  /** The lanes whose last try got no verdict from the server. */
  stalled: StoreApi<Partial<Record<LaneName, boolean>>>;
  /** Sends now, in every lane. Resolves when the named one is empty or has to wait. */
  flush: (lane?: LaneName) => Promise<void>;
  close: () => void;
}

export function createQueue({ list, deliver, onRefused }: QueueOptions): Queue {
  const stalled: Queue['stalled'] = createStore(() => ({}));
  let closed = false;

  const lanes = new Map(
    LANES.map((name) => [
      name,
      createLane({
        next: () =>
          list.entries
            .getState()
            .find(({ edit, refusal }) => !refusal && laneOf(edit) === name),
        run: settle,
        onStalled: (isStalled) => stalled.setState({ [name]: isStalled }),
      }),
    ])
  );

  /** Rejects when the server gave no verdict, and the edit must wait. */
  async function settle(entry: Entry): Promise<void> {
    await list.stored();
    if (closed) return;
    try {
      const next = await deliver(entry.edit);
      if (closed) return;
      if (!next) return await list.remove(entry.name);
      list.replace(entry.name, next);
      void flush();
    } catch (error) {
      if (closed || !isFinal(error)) throw error;
      refuse(entry, error);
    }
  }

  /** Later edits that build on it would be refused too, for a reason that misleads. */
  function refuse(entry: Entry, refusal: Refusal): void {
    const entries = list.entries.getState();
    // A newer edit has superseded it, and gets a verdict of its own.
    if (!entries.includes(entry)) return;
    const dependents = entries
      .slice(entries.indexOf(entry) + 1)
      .filter((later) => !later.refusal && buildsOn(later.edit, entry.edit));
    for (const { name } of [entry, ...dependents])
      list.setRefusal(name, refusal.code);
    onRefused(refusal);
  }

  async function flush(awaited: LaneName = 'edits'): Promise<void> {
    for (const lane of lanes.values()) void lane.flush();
    await lanes.get(awaited)?.flush();
  }

  return {
    stalled,
    flush,
    close() {
      closed = true;
      for (const lane of lanes.values()) lane.close();
    },
  };
}
