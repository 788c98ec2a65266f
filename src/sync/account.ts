import {
  focusManager,
  onlineManager,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/client';
import type { FlowDraft } from '@/rules/flows/edits';
import type { Refusal } from '@/rules/refusals';
import type { Billing } from '@/services/types';
import type { Shelf } from '@/storage/shelf';
import { TOPICS, type AccountData, type Topic } from './accountData';
import { createActions, type Actions } from './actions';
import { applyEdits } from './applyEdits';
import { openCache, type Cache } from './cache';
import type { Clock } from './clock';
import { deliver } from './deliver';
import { openDrafts, type Drafts } from './drafts';
import { draftOf, type Edit } from './edit';
import { openQueue, type Queue } from './queue';

interface AccountOptions {
  api: Api;
  clock: Clock;
  /** The user's own. Another user of this phone sees and sends nothing on it. */
  shelf: Shelf;
  storeReceipt: Billing['getEntitlement'];
  onRefusal: (refusal: Refusal) => void;
  onStorageFault: (error: unknown) => void;
}

/** One signed-in user's data on this phone. It knows nothing of React. */
export interface Account {
  api: Api;
  clock: Clock;
  cache: Cache;
  queue: Queue;
  /** What screens show: the cache, with the waiting edits applied on top. */
  shown: StoreApi<AccountData>;
  actions: Actions;
  noteDrafts: Drafts<string>;
  flowDrafts: Drafts<FlowDraft>;
  /** Starts talking to the server. Opening reads only the disk. */
  connect: () => void;
  /** Sends what waits and fetches the topics anew. Rejects if a fetch fails. */
  refresh: (topics?: readonly Topic[]) => Promise<void>;
  close: () => void;
  /** Takes the user's cached data off the disk. Edits and drafts stay. */
  forgetCache: () => Promise<void>;
  /** Takes all of the user's off the disk, and stores nothing more. */
  forgetAll: () => Promise<void>;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { api, clock, shelf, onRefusal, onStorageFault } = options;

  const cache = await openCache({ api, shelf, onStorageFault });
  const noteDrafts = await openDrafts<string>(
    shelf,
    'note-drafts/',
    onStorageFault
  );
  const flowDrafts = await openDrafts<FlowDraft>(
    shelf,
    'flow-drafts/',
    onStorageFault
  );

  async function onRefused(edit: Edit, refusal: Refusal): Promise<void> {
    if (edit.kind === 'progress' && edit.change.note) {
      await noteDrafts.rescue(edit.change.pose_id, edit.change.note);
    }
    if (edit.kind === 'createFlow' || edit.kind === 'changeFlow') {
      const draft = draftOf(waitingEdits(), edit.flow.id);
      if (draft) await flowDrafts.rescue(edit.flow.id, draft);
    }
    onRefusal(refusal);
    // The phone allowed it, so what it knows of the plan or the flow is out of date.
    TOPICS.forEach(cache.refetch);
  }

  const queue = await openQueue({
    shelf,
    deliver: (edit) => deliver(edit, api, cache, options.storeReceipt),
    onRefused,
    onStorageFault,
  });

  function waitingEdits(): Edit[] {
    return queue.state.getState().waiting.map(({ edit }) => edit);
  }

  function current(): AccountData {
    return applyEdits(cache.data(), waitingEdits());
  }

  const shown = createStore(current);
  // Unchanged rows keep their identity, so a tap re-renders only what it changed.
  const show = (): void =>
    shown.setState(replaceEqualDeep(shown.getState(), current()), true);
  cache.onChange(show);
  queue.state.subscribe(show);

  // Being back online or in front cuts short a wait of up to a minute.
  function resume(isBack: boolean): void {
    if (isBack) void queue.flush();
  }
  const stops: (() => void)[] = [];
  let closed = false;

  return {
    api,
    clock,
    cache,
    queue,
    shown,
    noteDrafts,
    flowDrafts,
    actions: createActions(queue.add, shown.getState, clock),
    connect() {
      if (closed) return;
      stops.push(
        onlineManager.subscribe(resume),
        focusManager.subscribe(resume)
      );
      cache.keepFresh();
      void queue.flush();
    },
    async refresh(topics = TOPICS) {
      await queue.flush();
      await Promise.all(
        topics.map((topic) =>
          cache.client.refetchQueries(
            { queryKey: [topic], type: 'active' },
            { throwOnError: true }
          )
        )
      );
    },
    close() {
      closed = true;
      for (const stop of stops) stop();
      queue.close();
      cache.close();
    },
    forgetCache: cache.forget,
    forgetAll: shelf.destroy,
  };
}
