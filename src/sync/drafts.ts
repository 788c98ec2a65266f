import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { flowDraftSchema, type FlowDraft } from '@/rules/flows/edits';
import { logDraftSchema, type LogDraft } from '@/rules/training/logDraft';
import { format, type Format } from '@/storage/format';
import { EDITS_FOLDER, type StorageOptions } from './editList';
import { FLOW_DRAFT_UPGRADES } from './flowUpgrades';

/** Ends the stored name of a draft whose usual name is taken. */
const BESIDE = '+';

/** Half-done work of one kind. Only this phone has it. */
export interface Drafts<Draft> {
  /** By the id of what each is for. */
  state: StoreApi<Record<string, Draft>>;
  /** Resolves once it is on disk. */
  keep: (id: string, draft: Draft) => Promise<void>;
  discard: (id: string) => void;
}

export interface AllDrafts {
  flows: Drafts<FlowDraft>;
  /** A class that is being logged, and entries that are being edited. */
  log: Drafts<LogDraft>;
  /** Notes that cannot be saved as they are, by pose. */
  notes: Drafts<string>;
  /** What was typed in a sheet, which a stray swipe closes. */
  fields: Drafts<string>;
}

export async function openAllDrafts(
  storage: StorageOptions
): Promise<AllDrafts> {
  const text = format(z.string());
  const flow = format(flowDraftSchema, FLOW_DRAFT_UPGRADES);
  return {
    flows: await openDrafts('flow-drafts/', flow, storage),
    log: await openDrafts('log-drafts/', format(logDraftSchema), storage),
    notes: await openDrafts('note-drafts/', text, storage),
    fields: await openDrafts('field-drafts/', text, storage),
  };
}

async function openDrafts<Draft>(
  folder: string,
  draftFormat: Format<Draft>,
  { shelf, onStorageFault, onUnreadable }: StorageOptions
): Promise<Drafts<Draft>> {
  const unreadable = new Set<string>();
  const stored = await shelf.readFolder(folder, draftFormat, (name, error) => {
    unreadable.add(name);
    onUnreadable(name, error);
  });
  const idOf = (name: string): string =>
    name.slice(folder.length).replaceAll(BESIDE, '');
  const state = createStore<Record<string, Draft>>(() =>
    Object.fromEntries([...stored].map(([name, draft]) => [idOf(name), draft]))
  );

  /** A new draft goes beside an unreadable one, and not over it. */
  function nameOf(id: string): string {
    let name =
      [...stored.keys()].findLast((each) => idOf(each) === id) ?? folder + id;
    while (unreadable.has(name)) name += BESIDE;
    return name;
  }

  /** Saving turns a draft into an edit. Until a full disk takes that, the draft is the only copy. */
  async function removeFromDisk(id: string): Promise<void> {
    await shelf.whenWritten(EDITS_FOLDER);
    const hasNewDraft = id in state.getState();
    if (!hasNewDraft) await shelf.remove(nameOf(id));
  }

  return {
    state,
    async keep(id, draft) {
      state.setState({ [id]: draft });
      await shelf.write(nameOf(id), draft, draftFormat).catch(onStorageFault);
    },
    discard(id) {
      const { [id]: discarded, ...others } = state.getState();
      if (discarded === undefined) return;
      state.setState(others, true);
      removeFromDisk(id).catch(onStorageFault);
    },
  };
}
