import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EditList, Entry } from './editList';
import { laneOf, subjectOf } from './edits';
import type { Edit } from './topic';

const FAULTS_UNTIL_STUCK = 3;

/** The edits that keep failing on a server that otherwise works. They still wait, but out of their lane's way. */
export interface StuckEdits {
  /** The one that was tried longest ago comes first. */
  names: StoreApi<string[]>;
  entries: () => Entry[];
  /** Whether the edit is stuck, or has to wait for one that is. */
  holdsUp: (edit: Edit) => boolean;
  noteFault: (entry: Entry) => Promise<void>;
  release: (name: string) => void;
}

export function watchStuckEdits(
  list: EditList,
  isServerWorking: (edit: Edit) => Promise<boolean>
): StuckEdits {
  const names = createStore<string[]>(() => []);
  const faultsInARow = new Map<string, number>();

  function entries(): Entry[] {
    return names.getState().flatMap((name) => {
      const entry = list.named(name);
      return entry && !entry.refusal ? entry : [];
    });
  }

  function allBut(name: string): string[] {
    return names.getState().filter((other) => other !== name);
  }

  return {
    names,
    entries,
    holdsUp: (edit) =>
      entries().some(
        (stuck) =>
          laneOf(stuck.edit) === laneOf(edit) &&
          subjectOf(stuck.edit) === subjectOf(edit)
      ),
    async noteFault({ name, edit }) {
      if (!names.getState().includes(name)) {
        const before = faultsInARow.get(name) ?? 0;
        const faults = (await isServerWorking(edit)) ? before + 1 : 0;
        faultsInARow.set(name, faults);
        if (faults < FAULTS_UNTIL_STUCK) return;
      }
      names.setState([...allBut(name), name], true);
    },
    release(name) {
      if (faultsInARow.delete(name)) names.setState(allBut(name), true);
    },
  };
}
