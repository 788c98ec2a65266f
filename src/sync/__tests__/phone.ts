import { randomUUID } from 'node:crypto';
import { createApi } from '@/api/client';
import type { RefusalCode } from '@/rules/refusals';
import type { FlowContent } from '@/rules/schemas/flow';
import type { SignedIn } from '@/rules/schemas/signIn';
import type { Billing } from '@/services/types';
import { createMemoryDisk } from '@/storage/__tests__/memoryDisk';
import { phoneShelf, userShelf } from '@/storage/shelf';
import { openAccount, type Account } from '../account';
import type { Topic } from '../accountData';
import { openClock } from '../clock';
import { loseRequest, pass, startNetwork } from './network';

export interface PhoneOptions {
  /** How far the phone's own clock is ahead. */
  skewMs?: number;
  timeoutMs?: number;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** A signed-in phone that has synced once. Only its disk, clock and store are made up. */
export async function startPhone(
  apiUrl: string,
  { token, profile }: SignedIn,
  { skewMs = 0, timeoutMs }: PhoneOptions = {}
) {
  const network = await startNetwork(apiUrl);
  const disk = createMemoryDisk();
  const store: Pick<Billing, 'getEntitlement'> = {
    getEntitlement: async () => null,
  };
  const refusals: RefusalCode[] = [];
  const storageFaults: unknown[] = [];
  const onStorageFault = (error: unknown) => void storageFaults.push(error);

  async function launch() {
    const shelf = phoneShelf(disk);
    const clock = await openClock(
      shelf,
      onStorageFault,
      () => Date.now() + skewMs
    );
    const opened = await openAccount({
      api: createApi({
        apiUrl: network.url,
        token,
        timeoutMs,
        onServerTime: clock.hear,
      }),
      clock,
      shelf: userShelf(disk, profile.id),
      storeReceipt: () => store.getEntitlement(),
      onRefusal: ({ code }) => refusals.push(code),
      onStorageFault,
    });
    // Tests say when to fetch again.
    opened.cache.client.setQueryDefaults([], { retry: false });
    return opened;
  }

  let account = await launch();
  account.connect();
  await settled(account);
  await disk.idle();

  return {
    network,
    disk,
    store,
    refusals,
    storageFaults,
    get account() {
      return account;
    },
    get actions() {
      return account.actions;
    },
    get shown() {
      return account.shown.getState();
    },
    get waiting() {
      return waitingEdits(account);
    },
    get noteDrafts() {
      return account.noteDrafts.state.getState();
    },
    get flowDrafts() {
      return account.flowDrafts.state.getState();
    },
    setSkew(ms: number) {
      skewMs = ms;
    },
    /** Gives the new flow's id. */
    createFlow(fields?: Partial<FlowContent>) {
      const id = randomUUID();
      account.actions.createFlow(id, flowContent(fields));
      return id;
    },
    changeFlow(id: string, fields: Partial<FlowContent>) {
      const opened = account.shown
        .getState()
        .flows.find((flow) => flow.id === id)!;
      account.actions.changeFlow(opened, { ...opened, ...fields });
    },
    settled: () => settled(account),
    /** Waits for the queue to empty by itself. */
    allSent: () =>
      new Promise<void>((sent) => {
        account.queue.state.subscribe(
          ({ waiting }) => waiting.length === 0 && sent()
        );
      }),
    /** Fetches without sending first. */
    refetch: (topic: Topic) =>
      account.cache.client.refetchQueries({ queryKey: [topic] }),
    goOffline: () => network.always(loseRequest),
    /** Mends the network, sends all that waits and fetches everything. */
    async sync() {
      await settled(account);
      network.always(pass);
      await account.refresh();
      await settled(account);
    },
    /** Kills the app, whatever it has in flight, and opens it from the disk. */
    async restart() {
      account.close();
      await disk.idle();
      account = await launch();
      account.connect();
    },
    close() {
      account.close();
      network.close();
    },
  };
}

/** Resolves once the account has nothing in flight. */
export async function settled({ queue, cache: { client } }: Account) {
  await queue.flush();
  while (client.isFetching() > 0) {
    await new Promise<void>((changed) => {
      const stop = client.getQueryCache().subscribe(() => {
        stop();
        changed();
      });
    });
  }
}

export function waitingEdits({ queue }: Account) {
  return queue.state.getState().waiting.map(({ edit }) => edit);
}

export function flowContent(fields?: Partial<FlowContent>): FlowContent {
  return {
    title: 'Warm-up',
    type: 'warmup',
    description: '',
    cover_key: null,
    music_url: null,
    items: [],
    ...fields,
  };
}
