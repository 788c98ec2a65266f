import * as z from 'zod';
import type { PushList } from '@/rules/schemas/answers';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';
import { takeTurns } from '@/storage/turns';
import type { AnyPush } from './message';

const SHOWN = 'shown-pushes';
const FORMAT = format(z.array(z.string()));
const REMEMBERED_PUSHES = 500;

export interface PushApi {
  pushes: (
    wait: boolean,
    signal: AbortSignal,
    inbox?: string
  ) => Promise<PushList>;
  acknowledgePush: (id: string) => Promise<void>;
}

export type ShowPush = (push: AnyPush) => void | Promise<void>;

interface Collection {
  /** Has the server hold the request until there is a push. */
  wait: boolean;
  /** The inbox's cursor as the phone has it. Any other ends the wait too. */
  inbox?: string;
  show: ShowPush;
  /** Once aborted, nothing more is shown, and the rest stays on the server. */
  signal: AbortSignal;
}

interface Collected {
  count: number;
  /** The inbox's cursor now. */
  inbox?: string;
}

export interface Collector {
  /** Shows and acknowledges the waiting pushes. */
  collect: (collection: Collection) => Promise<Collected>;
  /** Resolves once no push is midway through being shown. */
  settled: () => Promise<void>;
}

/**
 * The server offers a push until it is acknowledged, and the phone remembers
 * what it has shown, so neither a lost reply nor a restart shows one twice.
 * `connect` gives the API as the signed-in user, or null when there is none.
 */
export function createCollector(
  shelf: Shelf,
  connect: () => Promise<PushApi | null>
): Collector {
  // The background check and the open app can be handed the same push at once.
  const inTurn = takeTurns();

  /** Whether the push has been shown, now or before. */
  async function showOnce(
    push: AnyPush,
    { show, signal }: Collection
  ): Promise<boolean> {
    const earlier = (await shelf.read(SHOWN, FORMAT)) ?? [];
    if (earlier.includes(push.id)) return true;

    // Noted first, so that being killed just after showing cannot repeat it.
    await shelf.write(
      SHOWN,
      [...earlier, push.id].slice(-REMEMBERED_PUSHES),
      FORMAT
    );
    let shown = false;
    try {
      if (signal.aborted) return false;
      await show(push);
      shown = true;
      return true;
    } finally {
      if (!shown) await shelf.write(SHOWN, earlier, FORMAT);
    }
  }

  return {
    async collect(collection) {
      const api = await connect();
      if (!api) return { count: 0 };

      const { wait, signal, inbox } = collection;
      const answer = await api.pushes(wait, signal, inbox);
      const pushes = [...answer.pushes, ...(answer.replies ?? [])];
      for (const push of pushes) {
        if (!(await inTurn(() => showOnce(push, collection)))) break;
        await api.acknowledgePush(push.id);
      }
      return { count: pushes.length, inbox: answer.inbox };
    },
    settled: () => inTurn(async () => {}),
  };
}
