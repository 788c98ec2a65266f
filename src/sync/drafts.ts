import { createStore, type StoreApi } from 'zustand/vanilla';
import { readFolder } from '@/storage/readFolder';
import type { Shelf } from '@/storage/shelf';

/** Writing that only this phone has: it was refused, or has not been saved yet. */
export interface Drafts<Draft> {
  /** By the id of the pose or flow. */
  state: StoreApi<Record<string, Draft>>;
  keep: (id: string, draft: Draft) => Promise<void>;
  /** Keeps refused writing, unless there is a draft: that was written since. */
  rescue: (id: string, draft: Draft) => Promise<void>;
  discard: (id: string) => void;
}

export async function openDrafts<Draft>(
  shelf: Shelf,
  folder: string,
  onStorageFault: (error: unknown) => void
): Promise<Drafts<Draft>> {
  const stored = await readFolder<Draft>(shelf, folder, onStorageFault);
  const state = createStore<Record<string, Draft>>(() =>
    Object.fromEntries(
      [...stored].map(([name, draft]) => [name.slice(folder.length), draft])
    )
  );

  async function keep(id: string, draft: Draft): Promise<void> {
    state.setState({ [id]: draft });
    await shelf.write(folder + id, draft).catch(onStorageFault);
  }

  return {
    state,
    keep,
    async rescue(id, draft) {
      if (state.getState()[id] === undefined) await keep(id, draft);
    },
    discard(id) {
      const { [id]: discarded, ...others } = state.getState();
      if (discarded === undefined) return;
      state.setState(others, true);
      shelf.remove(folder + id).catch(onStorageFault);
    },
  };
}
