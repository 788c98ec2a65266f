import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { NoAnswer, Refusal } from '@/rules/refusals';

export const KEPT_REPORTS = 20;
const KEPT_FRAMES = 8;

/** It never holds the error's message, which may quote a note, an address or a token. */
export const errorReportSchema = z.object({
  at: z.string(),
  during: z.string(),
  kind: z.string(),
  frames: z.array(z.string()),
});

export type ErrorReport = z.output<typeof errorReportSchema>;

/** The latest unexpected errors, oldest first. */
export const errorLog = createStore<ErrorReport[]>(() => []);

const reported = new WeakSet<Error>();

/**
 * Where every caught error goes, unless its catcher expects it. Having no signal
 * and being refused are ordinary, and are passed over. `during` is a few fixed words.
 */
export function reportError(error: unknown, during: string): void {
  if (error instanceof NoAnswer || error instanceof Refusal) return;
  // An action's failure is heard by its query client, and again by its toast.
  if (error instanceof Error) {
    if (reported.has(error)) return;
    reported.add(error);
  }
  const report = { at: new Date().toISOString(), during, ...describe(error) };
  console.error(report);
  errorLog.setState((log) => [...log, report].slice(-KEPT_REPORTS), true);
}

function describe(error: unknown): Pick<ErrorReport, 'kind' | 'frames'> {
  if (!(error instanceof Error)) return { kind: typeof error, frames: [] };
  // Native modules name their faults with a code, such as ERR_FILE_NOT_FOUND.
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
  return { kind: error.name + code, frames: frames.slice(0, KEPT_FRAMES) };
}
