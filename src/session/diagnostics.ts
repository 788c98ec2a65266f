import * as z from 'zod';
import {
  errorLog,
  errorReportSchema,
  KEPT_REPORTS,
  reportError,
} from '@/services/reportError';
import type { Services } from '@/services/types';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';

const NAME = 'error-log';
const FORMAT = format(z.array(errorReportSchema));

/** Keeps the error log across launches, since a crash is what people most want to report. Gives a way to stop. */
export async function storeErrorLog(shelf: Shelf): Promise<() => void> {
  try {
    const earlier = (await shelf.read(NAME, FORMAT)) ?? [];
    errorLog.setState((log) => {
      const beforeLaunch = earlier.filter(
        ({ at }) => !log[0] || at < log[0].at
      );
      return [...beforeLaunch, ...log].slice(-KEPT_REPORTS);
    }, true);
  } catch (error) {
    reportError(error, 'reading the error log');
  }
  return errorLog.subscribe((log) => {
    // Reporting this failure would write again. The log is still in memory.
    void Promise.allSettled([shelf.write(NAME, log, FORMAT)]);
  });
}

/** For a message to support. It is for developers, so it is not translated. */
export function diagnostics({
  platform,
  appVersion,
}: Pick<Services, 'platform' | 'appVersion'>): string {
  const reports = errorLog
    .getState()
    .map(({ at, during, kind, frames }) =>
      [`${at} ${during}: ${kind}`, ...frames].join('\n  ')
    );
  const heading = `Lyrid ${appVersion} on ${platform}, errors: ${reports.length}`;
  return [heading, ...reports].join('\n\n');
}
