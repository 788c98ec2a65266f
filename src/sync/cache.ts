import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { Api } from '@/api/client';
import type { Shelf } from '@/storage/shelf';
import { NO_DATA, TOPICS, type AccountData, type Topic } from './accountData';
import { createQueryClient } from './queryClient';

const CACHE_FOLDER = 'cache/';

const REFRESH_MS = 5 * 60_000;
const REFRESH_AFTER_FAILURE_MS = 20_000;

interface CacheOptions {
  api: Api;
  shelf: Shelf;
  onStorageFault: (error: unknown) => void;
}

interface TopicQuery {
  queryKey: [Topic];
  queryFn: () => Promise<unknown>;
}

/** The server's state as last heard, kept on disk with no expiry. */
export interface Cache {
  client: QueryClient;
  queryOf: (topic: Topic) => TopicQuery;
  data: () => AccountData;
  /** Puts in a whole topic. Resolves once it is on disk. */
  put: <T extends Topic>(topic: T, data: AccountData[T]) => Promise<void>;
  /** Merges in the answer to a request just sent. Resolves once that is on disk. */
  update: <T extends Topic, Answer>(
    topic: T,
    request: Promise<Answer>,
    merge: (data: AccountData[T], answer: Answer) => AccountData[T]
  ) => Promise<void>;
  /** Fetches the topic anew, in the background. */
  refetch: (topic: Topic) => void;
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
}: CacheOptions): Promise<Cache> {
  const client = createQueryClient();
  const stops: (() => void)[] = [];

  function get<T extends Topic>(topic: T): AccountData[T] {
    return client.getQueryData<AccountData[T]>([topic]) ?? NO_DATA[topic];
  }

  const fetchers: { [T in Topic]: () => Promise<AccountData[T]> } = {
    me: () => api.me(),
    flows: async () => (await api.flows()).flows,
    inbox: async () => (await api.inbox()).shares,
    async progress() {
      const { progress } = await api.progress();
      return Object.fromEntries(progress.map((row) => [row.pose_id, row]));
    },
    async catalog() {
      const known = get('catalog');
      const { poses, cursor } = await api.poses(known.cursor);
      const changed = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
      return { poses: { ...known.poses, ...changed }, cursor };
    },
  };

  function queryOf(topic: Topic): TopicQuery {
    return { queryKey: [topic], queryFn: fetchers[topic] };
  }

  const onDisk = new Map<Topic, { data: unknown; written?: Promise<void> }>();

  async function restore(topic: Topic): Promise<void> {
    const data = await shelf.read(CACHE_FOLDER + topic).catch(onStorageFault);
    client.setQueryData([topic], data);
    onDisk.set(topic, { data });
  }

  // A refetch that changes nothing keeps the same object, and so writes nothing.
  function persist(topic: Topic): void {
    const data = client.getQueryData([topic]);
    if (data === onDisk.get(topic)?.data) return;
    const written = shelf
      .write(CACHE_FOLDER + topic, data)
      .catch(onStorageFault);
    onDisk.set(topic, { data, written });
  }

  function onChange(listener: () => void): void {
    const stop = client.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success')
        listener();
    });
    stops.push(stop);
  }

  function refetch(topic: Topic): void {
    void client.refetchQueries({ queryKey: [topic], type: 'active' });
  }

  async function put<T extends Topic>(
    topic: T,
    data: AccountData[T]
  ): Promise<void> {
    client.setQueryData([topic], data);
    await onDisk.get(topic)?.written;
  }

  await Promise.all(TOPICS.map(restore));
  onChange(() => TOPICS.forEach(persist));

  return {
    client,
    queryOf,
    refetch,
    onChange,
    put,
    data: () => ({
      me: get('me'),
      catalog: get('catalog'),
      progress: get('progress'),
      flows: get('flows'),
      inbox: get('inbox'),
    }),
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
      if (overtaken || owesFetch) refetch(topic);
    },
    keepFresh() {
      for (const topic of TOPICS) {
        const observer = new QueryObserver(client, {
          ...queryOf(topic),
          refetchInterval: ({ state }) =>
            state.status === 'error' ? REFRESH_AFTER_FAILURE_MS : REFRESH_MS,
        });
        stops.push(observer.subscribe(() => {}));
      }
    },
    close() {
      for (const stop of stops) stop();
      void client.cancelQueries();
    },
    async forget() {
      for (const topic of TOPICS) await shelf.remove(CACHE_FOLDER + topic);
    },
  };
}
