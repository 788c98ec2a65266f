import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RefusalCode } from '@/rules/refusals';
import { reportError } from '@/services/reportError';
import type { EditList, Entry } from './editList';
import { isDeletion, laneOf } from './edits';
import { createLane } from './lane';
import type { StuckEdits } from './stuckEdits';
import { LANES, type Edit, type LaneName } from './topic';
import { isFault, isFinal, meansDeleted } from './verdicts';

interface QueueOptions {
  list: EditList;
  stuck: StuckEdits;
  /** It may resolve to an edit that takes this one's place. */
  deliver: (edit: Edit) => Promise<Edit | void>;
  onRefused: (code: RefusalCode) => void;
}

/** Sends the list's edits in order, each once it is stored. */
export interface Queue {
  /** The lanes whose last try got no verdict from the server. */
  stalled: StoreApi<Partial<Record<LaneName, boolean>>>;
  /** Sends now, in every lane. Resolves when the named one is empty or has to wait. */
  flush: (lane?: LaneName) => Promise<void>;
  close: () => void;
}

export function createQueue(options: QueueOptions): Queue {
  const { list, stuck, deliver, onRefused } = options;
  const stalled: Queue['stalled'] = createStore(() => ({}));
  let closed = false;

  const lanes = new Map(
    LANES.map((name) => [
      name,
      createLane({
        next: () => nextIn(name),
        run: (entry) => run(entry, name),
        onStalled: (isStalled) => stalled.setState({ [name]: isStalled }),
      }),
    ])
  );

  function nextIn(lane: LaneName): Entry | undefined {
    if (lane === 'stuck') return stuck.entries()[0];
    return list.entries
      .getState()
      .find(
        ({ edit, refusal, isUndoable }) =>
          !refusal &&
          !isUndoable &&
          laneOf(edit) === lane &&
          !stuck.holdsUp(edit)
      );
  }

  /** Rejects when the lane must wait. */
  async function run(entry: Entry, lane: LaneName): Promise<void> {
    try {
      await settle(entry);
      stuck.release(entry.name);
      // The edits that it held up can go now.
      if (lane === 'stuck') void flush();
    } catch (error) {
      reportError(error, 'sending an edit');
      if (!closed && isFault(error)) await stuck.noteFault(entry);
      const hasLeftLane = lane !== 'stuck' && stuck.holdsUp(entry.edit);
      if (!hasLeftLane) throw error;
      void flush();
    }
  }

  /** Rejects when the server gave no verdict. */
  async function settle(entry: Entry): Promise<void> {
    await list.stored();
    if (closed) return;
    try {
      const next = await deliver(entry.edit);
      if (closed) return;
      if (!next) return await finish(entry);
      list.replace(entry.name, next);
      void flush();
    } catch (error) {
      if (closed) throw error;
      const hasFailed = isFinal(error) || isFault(error);
      if (hasFailed && awaitsDeletion(entry)) return list.remove(entry.name);
      if (!isFinal(error)) throw error;
      refuse(entry, error.code);
    }
  }

  async function finish(entry: Entry): Promise<void> {
    const ended = isDeletion(entry.edit) ? list.aboutSame(entry.edit) : [entry];
    await Promise.all(ended.map(({ name }) => list.remove(name)));
  }

  function awaitsDeletion({ edit }: Entry): boolean {
    if (isDeletion(edit)) return false;
    return list
      .aboutSame(edit)
      .some(
        (other) => isDeletion(other.edit) && !other.refusal && !other.isUndoable
      );
  }

  /** The edits that would be refused after it go with it, so that they make one row with one reason. */
  function refuse(entry: Entry, code: RefusalCode): void {
    // A newer edit has superseded it, and gets a verdict of its own.
    if (list.named(entry.name) !== entry) return;
    const refused = meansDeleted(code)
      ? list
          .aboutSame(entry.edit)
          .filter(({ edit, refusal }) => !refusal && !isDeletion(edit))
      : list.withDependents(entry);
    for (const { name } of refused) list.setRefusal(name, code);
    onRefused(code);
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
