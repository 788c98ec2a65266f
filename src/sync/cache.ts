import { QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { reportError } from '@/services/reportError';
import type { Api } from '@/api/client';
import type { Shelf } from '@/storage/shelf';
import { keepIdentity } from './identity';
import { createQueryClient } from './queryClient';
import { byTopic, TOPIC_NAMES, topicNamed, type TopicName } from './topics';

const FOLDER = 'cache/';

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
  /** Fetches each topic now, and again on reconnecting or returning to the app. */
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
  const onDisk = new Map<
    TopicName,
    { data: unknown; written?: Promise<void> }
  >();
  const listeners = [(): void => TOPIC_NAMES.forEach(persist)];

  function get(topic: TopicName): unknown {
    return client.getQueryData([topic]) ?? topicNamed(topic).empty;
  }

  function loadOf(topic: TopicName): Load {
    const state = client.getQueryState([topic]);
    return {
      isKnown: state?.data !== undefined,
      isFresh: Boolean(state?.dataUpdatedAt),
      isFetching: state?.fetchStatus === 'fetching',
      error: state?.error ?? null,
    };
  }

  /** An unreadable topic counts as not loaded, and so is fetched whole. */
  async function restore(topic: TopicName): Promise<void> {
    const data = await shelf
      .read(FOLDER + topic, topicNamed(topic).format)
      .catch((error: unknown) => reportError(error, 'reading the cache'));
    client.setQueryData([topic], data, { updatedAt: 0 });
    onDisk.set(topic, { data });
  }

  // A refetch that changes nothing keeps the same object, and so writes nothing.
  function persist(topic: TopicName): void {
    const data = client.getQueryData([topic]);
    if (data === onDisk.get(topic)?.data) return;
    const written = shelf
      .write(FOLDER + topic, data, topicNamed(topic).format)
      .catch(onStorageFault);
    onDisk.set(topic, { data, written });
  }

  function fetch(topic: TopicName, throwOnError: boolean): Promise<void> {
    const filter = { queryKey: [topic], type: 'active' } as const;
    return client.refetchQueries(filter, { throwOnError });
  }

  async function put(topic: TopicName, data: unknown): Promise<void> {
    client.setQueryData([topic], data);
    await onDisk.get(topic)?.written;
  }

  await Promise.all(TOPIC_NAMES.map(restore));
  const loads = createStore(() => byTopic(loadOf));
  const stops = [
    client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      // The data goes first, so that no screen takes a topic's stand-in for loaded.
      if (event.action.type === 'success')
        for (const listener of listeners) listener();
      const topic: TopicName = event.query.queryKey[0];
      loads.setState({ [topic]: loadOf(topic) });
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
        const observer = new QueryObserver(client, {
          queryKey: [topic],
          queryFn: () => topicNamed(topic).fetch(api, get(topic)),
          refetchInterval: ({ state }) =>
            state.status === 'error' ? REFRESH_AFTER_FAILURE_MS : REFRESH_MS,
        });
        stops.push(observer.subscribe(() => {}));
      }
    },
    close() {
      for (const stop of stops.splice(0)) stop();
      void client.cancelQueries();
      loads.setState(
        byTopic((topic) => ({ ...loadOf(topic), isFetching: false }))
      );
    },
    forget: () => shelf.removeFolder(FOLDER),
  };
}
