import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { reportError } from './reportError';

function report(error: unknown): void {
  reportError(error, 'keeping the screen on');
}

export function keepAwake(): () => void {
  // The screen stays on until every tag is released.
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(report);
  return () => void deactivateKeepAwake(tag).catch(report);
}
