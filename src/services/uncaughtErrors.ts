import { reportError } from './reportError';

/** A fatal error ends the app, and its report must reach the disk first. */
const STORING_MS = 500;

interface Hermes {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
}

/** Sends what nobody caught to `reportError`. React Native then treats it as before. */
export function reportUncaughtErrors(): void {
  const passOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportError(error, 'an uncaught error');
    setTimeout(() => passOn(error, isFatal), STORING_MS);
  });

  // React Native tracks these only in development.
  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error, 'an unhandled rejection'),
  });
}
