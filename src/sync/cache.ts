import { QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/client';
import type { Shelf } from '@/storage/shelf';
import { keepIdentity } from './identity';
import { createQueryClient } from './queryClient';
import { openStoredTopics } from './storedTopics';
import { byTopic, TOPIC_NAMES, topicNamed, type TopicName } from './topics';

const REFRESH_MS = 5 * 60_000;
const REFRESH_AFTER_FAILURE_MS = 20_000;

interface CacheOptions {
  api: Api;
  shelf: Shelf;
  onStorageFault: (error: unknown) => void;
  /** How often a fetch that got no answer is tried again at once. */
  retries?: number;
}

/** How far the phone is with one topic. */
export interface Load {
  /** The phone has the topic, however old. */
  isKnown: boolean;
  /** It has come from the server since the app was opened. */
  isFresh: boolean;
  isFetching: boolean;
  /** Why the last fetch failed, or null. */
  error: unknown;
}

/** The server's state as last heard, kept on disk with no expiry. */
export interface Cache {
  get: (topic: TopicName) => unknown;
  loads: StoreApi<Record<TopicName, Load>>;
  /** Puts in a whole topic. Resolves once it is on disk. */
  put: (topic: TopicName, data: unknown) => Promise<void>;
  /** Merges in the answer to a request just sent. Resolves once that is on disk. */
  update: <Answer>(
    topic: TopicName,
    request: Promise<Answer>,
    merge: (data: unknown, answer: Answer) => unknown
  ) => Promise<void>;
  /** Fetches the topic anew. Rejects if that fails. */
  fetch: (topic: TopicName) => Promise<void>;
  /** The same in the background, where a failure shows only in `loads`. */
  refetch: (topic: TopicName) => void;
  onChange: (listener: () => void) => void;
  /** Reads the large topics. Fetches each topic now, and again on reconnecting or returning to the app. */
  keepFresh: () => void;
  close: () => void;
  /** Takes it all off the disk, so that the next sign-in starts from the server's state. */
  forget: () => Promise<void>;
}

export async function openCache({
  api,
  shelf,
  onStorageFault,
  retries,
}: CacheOptions): Promise<Cache> {
  const client = createQueryClient(retries);
  client.setQueryDefaults([], { structuralSharing: keepIdentity });
  const stored = openStoredTopics(shelf, onStorageFault);
  const listeners = [
    (): void => TOPIC_NAMES.forEach((topic) => void persist(topic)),
  ];
  /** The large topics that are still being read from the disk. */
  const lateReads = new Map<TopicName, Promise<void>>();
  let closed = false;

  function get(topic: TopicName): unknown {
    return client.getQueryData([topic]) ?? topicNamed(topic).empty;
  }

  function loadOf(topic: TopicName): Load {
    const state = client.getQueryState([topic]);
    return {
      isKnown: state?.data !== undefined,
      isFresh: Boolean(state?.dataUpdatedAt),
      isFetching: state?.fetchStatus === 'fetching' || lateReads.has(topic),
      error: state?.error ?? null,
    };
  }

  async function restore(topic: TopicName): Promise<void> {
    client.setQueryData([topic], await stored.read(topic), { updatedAt: 0 });
  }

  async function restoreLate(topic: TopicName): Promise<void> {
    await restore(topic);
    lateReads.delete(topic);
    if (closed) return;
    watch(topic);
    showLoad(topic);
  }

  // A refetch that changes nothing keeps the same object, and so writes nothing.
  function persist(topic: TopicName): Promise<void> {
    return stored.write(topic, client.getQueryData([topic]));
  }

  function watch(topic: TopicName): void {
    const observer = new QueryObserver(client, {
      queryKey: [topic],
      queryFn: () => topicNamed(topic).fetch(api, get(topic)),
      refetchInterval: ({ state }) =>
        state.status === 'error' ? REFRESH_AFTER_FAILURE_MS : REFRESH_MS,
    });
    stops.push(observer.subscribe(() => {}));
  }

  async function fetch(topic: TopicName, throwOnError: boolean): Promise<void> {
    if (lateReads.has(topic)) await lateReads.get(topic);
    const filter = { queryKey: [topic], type: 'active' } as const;
    return client.refetchQueries(filter, { throwOnError });
  }

  async function put(topic: TopicName, data: unknown): Promise<void> {
    client.setQueryData([topic], data);
    // A late answer must not put back what signing out has removed.
    if (!closed) await persist(topic);
  }

  function showLoad(topic: TopicName): void {
    loads.setState({ [topic]: loadOf(topic) });
  }

  const smallTopics = TOPIC_NAMES.filter((name) => !topicNamed(name).isLarge);
  await Promise.all(smallTopics.map(restore));
  const loads = createStore(() => byTopic(loadOf));
  const stops = [
    client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      // The data goes first, so that no screen takes a topic's stand-in for loaded.
      if (event.action.type === 'success')
        for (const listener of listeners) listener();
      showLoad(event.query.queryKey[0]);
    }),
  ];

  return {
    get,
    loads,
    put,
    fetch: (topic) => fetch(topic, true),
    refetch: (topic) => void fetch(topic, false),
    onChange: (listener) => listeners.push(listener),
    async update(topic, request, merge) {
      const queryKey = [topic];
      const before = get(topic);
      const answer = await request;
      if (lateReads.has(topic)) await lateReads.get(topic);

      const state = client.getQueryState(queryKey);
      // What was fetched while the answer was on its way may be newer than it.
      const overtaken = get(topic) !== before;
      const owesFetch =
        state?.fetchStatus !== 'idle' || state.status !== 'success';

      // A fetch that began before the edit would bring the old row back.
      await client.cancelQueries({ queryKey });
      // One row must not pass for the whole of a topic that has yet to load.
      if (client.getQueryData(queryKey))
        await put(topic, merge(get(topic), answer));
      if (overtaken || owesFetch) void fetch(topic, false);
    },
    keepFresh() {
      client.mount();
      stops.push(() => client.unmount());
      for (const topic of TOPIC_NAMES) {
        if (smallTopics.includes(topic)) watch(topic);
        else lateReads.set(topic, restoreLate(topic));
        showLoad(topic);
      }
    },
    close() {
      closed = true;
      for (const stop of stops.splice(0)) stop();
      void client.cancelQueries();
      loads.setState(
        byTopic((topic) => ({ ...loadOf(topic), isFetching: false }))
      );
    },
    async forget() {
      // A read that is under way would take its removed parts for damage.
      await Promise.all(lateReads.values());
      await stored.forget();
    },
  };
}
