import * as z from 'zod';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';

const FORMAT = format(z.number());

/** A slower answer says little about when the server read its clock. */
const TRUSTED_ROUND_TRIP_MS = 5000;
const WORTH_STORING_MS = 1000;

/** The server's time as best this phone knows it. Phones' own clocks are often wrong. */
export interface Clock {
  now: () => number;
  /** The stamp for an edit made now, always later than the version it edits. */
  stampAfter: (version: string | undefined) => string;
  hear: (serverTime: number, roundTripMs: number) => void;
}

export async function openClock(
  shelf: Shelf,
  onStorageFault: (error: unknown) => void,
  phoneTime: () => number = Date.now
): Promise<Clock> {
  let stored = await shelf.read('clock-offset', FORMAT).catch(onStorageFault);
  let offset = stored ?? 0;
  const now = (): number => phoneTime() + offset;

  return {
    now,
    stampAfter(version) {
      const earliest = version ? Date.parse(version) + 1 : 0;
      return new Date(Math.max(now(), earliest)).toISOString();
    },
    hear(serverTime, roundTripMs) {
      const heard = serverTime - phoneTime();
      const explainedByDelay = Math.abs(heard - offset) <= roundTripMs;
      if (roundTripMs > TRUSTED_ROUND_TRIP_MS && explainedByDelay) return;

      offset = heard;
      if (Math.abs(offset - (stored ?? 0)) < WORTH_STORING_MS) return;
      stored = offset;
      shelf.write('clock-offset', offset, FORMAT).catch(onStorageFault);
    },
  };
}
