import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/client';
import { Abandoned } from '@/rules/refusals';
import type { Me } from '@/rules/schemas/account';
import { unsentPhotosIn } from '@/rules/unsentPhotos';
import type { Billing, PhotoFolder, Pictures } from '@/services/types';
import type { Shelf } from '@/storage/shelf';
import { reportError } from '@/services/reportError';
import { openCache, type Load } from './cache';
import type { Clock } from './clock';
import { deliver, isServerWorking } from './deliver';
import { openAllDrafts, type AllDrafts } from './drafts';
import { openEditList, type StorageOptions } from './editList';
import { listLostWords } from './lostWords';
import { createOutbox, type Outbox } from './outbox';
import { createQueryClient, onResume } from './queryClient';
import { createQueue } from './queue';
import { createShown } from './shown';
import { watchStuckEdits } from './stuckEdits';
import type { Edit, LaneName, Undoable } from './topic';
import {
  byTopic,
  TOPIC_NAMES,
  topicNamed,
  type AccountData,
  type Actions,
  type TopicName,
} from './topics';
import { needsPremium, type Rejection } from './verdicts';

interface AccountOptions {
  api: Api;
  clock: Clock;
  /** The user's own. Another user of this phone sees and sends nothing on it. */
  shelf: Shelf;
  photos: PhotoFolder;
  pictures: Pick<Pictures, 'uriOf' | 'adopt'>;
  /** As a sign-in has just given it. */
  me?: Me;
  storeReceipt: Billing['getEntitlement'];
  onRefusal: (reason: Rejection) => void;
  onStorageFault: (error: unknown) => void;
  /** How often a fetch that got no answer is tried again at once. */
  retries?: number;
}

/** One signed-in user's data on this phone. It knows nothing of React. */
export interface Account {
  api: Api;
  clock: Clock;
  /** What screens show: the server's data, with the waiting edits applied on top. */
  shown: StoreApi<AccountData>;
  /** Until a topic is known, `shown` holds only a stand-in for it. */
  loads: StoreApi<Record<TopicName, Load>>;
  actions: Actions;
  outbox: Outbox;
  drafts: AllDrafts;
  /** Picked photos, until they are uploaded. */
  photos: PhotoFolder;
  /** For what screens ask only online, such as a flow's recipients. */
  queries: QueryClient;
  /** Starts talking to the server. Opening reads only the disk. */
  connect: () => void;
  /** Sends what waits. Resolves when the lane is empty or has to wait. */
  send: (lane?: LaneName) => Promise<void>;
  /** Sends what waits and fetches the topics anew. Rejects if a fetch fails. */
  refresh: (topics?: readonly TopicName[]) => Promise<void>;
  /** Fetches one topic anew, in the background. */
  refetch: (topic: TopicName) => void;
  /** Waits for a request that is no edit, and merges its answer into the topic. */
  keep: <Name extends TopicName, Answer>(
    topic: Name,
    request: Promise<Answer>,
    merge: (data: AccountData[Name], answer: Answer) => AccountData[Name]
  ) => Promise<void>;
  close: () => void;
  /** Takes the user's cached data off the disk. Edits and drafts stay. */
  forgetCache: () => Promise<void>;
  /** Takes all of the user's off the disk, and stores nothing more. */
  forgetAll: () => Promise<void>;
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { api, clock, shelf, photos, pictures, storeReceipt, onStorageFault } =
    options;
  const unreadable = new Set<string>();
  const storage: StorageOptions = {
    shelf,
    onStorageFault,
    onUnreadable(name, error) {
      unreadable.add(name);
      reportError(error, 'reading an edit or a draft');
    },
  };

  const cache = await openCache(options);
  if (options.me) await cache.put('me', options.me);
  const drafts = await openAllDrafts(storage);
  const list = await openEditList(storage);
  const shown = createShown(cache, list);
  const lostWords = listLostWords(list, () => options.onRefusal('step_gone'));
  const stuck = watchStuckEdits(list, (edit) =>
    isServerWorking(edit, api, cache)
  );
  const queue = createQueue({
    list,
    stuck,
    deliver: (edit) =>
      deliver(edit, {
        api,
        cache,
        storeReceipt,
        upload,
        waiting: list.waiting,
        add: (next) => onDisk(() => add(next)),
        keepLostWords: (words) => onDisk(() => lostWords.keep(words)),
        dropLostWords: lostWords.drop,
      }),
    onRefused(code) {
      options.onRefusal(code);
      // The phone allowed it, so what it knows of the plan or the flow is out of date.
      TOPIC_NAMES.forEach(cache.refetch);
    },
  });
  const outbox = createOutbox({ ...storage, list, queue, stuck, unreadable });

  async function upload(unsentKey: string): Promise<string> {
    const { key } = await api.uploadPhoto(await photos.formOf(unsentKey));
    if (!closed) pictures.adopt(key, photos.uriOf(unsentKey));
    return key;
  }

  function copyPicture(key: string): string | undefined {
    const uri = pictures.uriOf(key);
    try {
      return uri && photos.addCopy(uri);
    } catch (error) {
      onStorageFault(error);
      return undefined;
    }
  }

  async function onDisk(changeList: () => void): Promise<void> {
    // The disk may be the next sign-in's by now, which sends the edit anew.
    if (closed) throw new Abandoned();
    changeList();
    await list.stored();
  }

  async function send(lane?: LaneName): Promise<void> {
    await Promise.all([queue.flush(lane), shelf.retryWrites()]);
  }

  function add(...edits: Edit[]): void {
    list.add(edits);
    void send();
  }

  function addUndoable(deletion: Edit): Undoable {
    const { name } = list.addUndoable(deletion);
    return {
      undo: () => void list.remove(name),
      confirm() {
        if (closed || !list.named(name)) return;
        add(deletion);
        void list.remove(name);
      },
    };
  }

  function retryWhatNeededPremium(): void {
    if (!shown.getState().me.entitlement.premium) return;
    for (const row of outbox.state.getState().notSaved)
      if (needsPremium(row.reason)) outbox.retry(row);
  }

  // Only at launch, when no Undo can bring a photo's draft back.
  if (unreadable.size === 0) {
    const kept = Object.values(drafts).map(({ state }) => state.getState());
    const inUse = unsentPhotosIn([list.entries.getState(), kept]);
    await photos.keepOnly(inUse).catch(onStorageFault);
  }

  const queries = createQueryClient();
  const stops: (() => void)[] = [];
  let closed = false;

  return {
    api,
    clock,
    shown,
    loads: cache.loads,
    outbox,
    drafts,
    photos,
    queries,
    actions: byTopic((name) =>
      topicNamed(name).actions({
        add,
        addUndoable,
        keepLostWords: lostWords.keep,
        copyPicture,
        clock,
        drafts,
        shown: () => shown.getState()[name],
      })
    ) as Actions,
    send,
    refetch: cache.refetch,
    keep: cache.update as Account['keep'],
    connect() {
      if (closed) return;
      stops.push(
        // It cuts short a wait of up to a minute.
        onResume(() => void send()),
        shown.subscribe(({ me }, before) => {
          // What the server sends depends on the plan.
          const wasKnown = before.me.profile.id !== '';
          if (wasKnown && me.entitlement.tier !== before.me.entitlement.tier)
            TOPIC_NAMES.forEach(cache.refetch);
          if (me.entitlement !== before.me.entitlement)
            retryWhatNeededPremium();
        })
      );
      cache.keepFresh();
      retryWhatNeededPremium();
      void send();
    },
    async refresh(topics = TOPIC_NAMES) {
      await send();
      await Promise.all(topics.map(cache.fetch));
    },
    close() {
      closed = true;
      for (const stop of stops) stop();
      api.close();
      queue.close();
      cache.close();
      void queries.cancelQueries();
    },
    forgetCache: cache.forget,
    async forgetAll() {
      await Promise.all([shelf.destroy(), photos.keepOnly([])]);
    },
  };
}
