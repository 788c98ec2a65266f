import * as z from 'zod';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';

const FORMAT = format(z.number());

/** A slower answer says little about when the server read its clock. */
const TRUSTED_ROUND_TRIP_MS = 5000;
/** A smaller difference between two readings is noise. */
const JITTER_MS = 1000;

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
  let last = { time: phoneTime() + offset, at: performance.now() };

  function setTime(time: number): void {
    last = { time, at: performance.now() };
    offset = time - phoneTime();
    if (Math.abs(offset - (stored ?? 0)) < JITTER_MS) return;
    stored = offset;
    shelf.write('clock-offset', offset, FORMAT).catch(onStorageFault);
  }

  function now(): number {
    const time = phoneTime() + offset;
    // Nobody can set this clock, but it stops while the phone sleeps.
    const atLeast = Math.round(last.time + performance.now() - last.at);
    const wasSetBack = time < atLeast - JITTER_MS;
    if (wasSetBack) setTime(atLeast);
    else last = { time, at: performance.now() };
    return last.time;
  }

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
      setTime(serverTime);
    },
  };
}
