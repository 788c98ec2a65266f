import { randomUUID } from 'node:crypto';
import { createApi } from '@/api/client';
import { BLANK_FLOW } from '@/rules/flows/edits';
import type { FlowContent } from '@/rules/schemas/flow';
import type { SignedIn } from '@/rules/schemas/signIn';
import type { Billing } from '@/services/types';
import { createMemoryDisk } from '@/storage/__tests__/memoryDisk';
import { phoneShelf, userShelf } from '@/storage/shelf';
import { openAccount, type Account } from '../account';
import { openClock } from '../clock';
import { LANES } from '../topic';
import type { TopicName } from '../topics';
import type { Rejection } from '../verdicts';
import { createMemoryPhotos } from './memoryPhotos';
import { loseRequest, pass, startNetwork } from './network';

export interface PhoneOptions {
  /** How far the phone's own clock is ahead. */
  skewMs?: number;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** A signed-in phone that has synced once. Only its disk, clock and store are made up. */
export async function startPhone(
  apiUrl: string,
  { token, profile }: SignedIn,
  { skewMs = 0 }: PhoneOptions = {}
) {
  const network = await startNetwork(apiUrl);
  const disk = createMemoryDisk();
  const photos = createMemoryPhotos();
  /** The address of each kept picture, by its key. */
  const pictures = new Map<string, string>();
  const store: Pick<Billing, 'getEntitlement'> = {
    getEntitlement: async () => null,
  };
  const refusals: Rejection[] = [];
  const storageFaults: unknown[] = [];
  const onStorageFault = (error: unknown) => void storageFaults.push(error);

  async function launch() {
    const shelf = phoneShelf(disk);
    const clock = await openClock(
      shelf,
      onStorageFault,
      () => Date.now() + skewMs
    );
    return openAccount({
      api: createApi({
        apiUrl: network.url,
        token,
        onServerTime: clock.hear,
      }),
      clock,
      shelf: userShelf(disk, profile.id),
      storeReceipt: () => store.getEntitlement(),
      onRefusal: (code) => refusals.push(code),
      onStorageFault,
      photos,
      pictures: {
        uriOf: (key) => pictures.get(key),
        adopt: (key, uri) => void pictures.set(key, uri),
      },
      // Tests say when to fetch again.
      retries: 0,
    });
  }

  let account = await launch();
  account.connect();
  await settled(account);
  await disk.idle();

  return {
    network,
    disk,
    photos,
    pictures,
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
    get notSaved() {
      return account.outbox.state.getState().notSaved;
    },
    get flowDrafts() {
      return account.drafts.flows.state.getState();
    },
    setSkew(ms: number) {
      skewMs = ms;
    },
    /** Gives the new flow's id. */
    createFlow(fields?: Partial<FlowContent>) {
      const id = randomUUID();
      account.actions.flows.create(id, flowContent(fields));
      return id;
    },
    changeFlow(id: string, fields: Partial<FlowContent>) {
      const opened = account.shown
        .getState()
        .flows.find((flow) => flow.id === id)!;
      account.actions.flows.change(opened, { ...opened, ...fields });
    },
    settled: () => settled(account),
    /** Waits for the queue to empty by itself. */
    allSent: () =>
      new Promise<void>((sent) => {
        account.outbox.state.subscribe(
          ({ waiting }) => waiting.length === 0 && sent()
        );
      }),
    /** Fetches without sending first. */
    async refetch(topic: TopicName) {
      account.refetch(topic);
      await fetched(account);
    },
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
export async function settled(account: Account) {
  do {
    await Promise.all(LANES.map(account.send));
    await fetched(account);
  } while (isSending(account));
}

function isSending({ outbox }: Account) {
  const { waiting, stalled } = outbox.state.getState();
  return waiting.length > stalled.length;
}

async function fetched({ loads }: Account) {
  while (Object.values(loads.getState()).some((load) => load.isFetching)) {
    await new Promise<void>((changed) => {
      const stop = loads.subscribe(() => {
        stop();
        changed();
      });
    });
  }
}

export function waitingEdits({ outbox }: Account) {
  return outbox.state.getState().waiting;
}

export function flowContent(fields?: Partial<FlowContent>): FlowContent {
  return { ...BLANK_FLOW, title: 'Warm-up', type: 'warmup', ...fields };
}
