import { jest } from '@jest/globals';
import type { ErrorReport } from '@/services/reportError';

/** Keeps the next error report off the console, where it would fail the test. Gives a way to read it. */
export function takeNextReport() {
  const reports: ErrorReport[] = [];
  jest.spyOn(console, 'error').mockImplementationOnce((logged) => {
    reports.push(logged);
  });
  return () => reports.at(0);
}
