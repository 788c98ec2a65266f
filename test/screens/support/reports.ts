import { jest } from '@jest/globals';
import type { ErrorReport } from '@/services/reportError';

/** Keeps the next error report off the console, where it would fail the test. Gives a way to read it. */
export function takeNextReport() {
  let report: ErrorReport | undefined;
  jest.spyOn(console, 'error').mockImplementationOnce((logged) => {
    report = logged;
  });
  return () => report;
}
