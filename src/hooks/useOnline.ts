import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { showToast } from '@/session/toast';
import { i18n } from '@/i18n';

const subscribe = (onChange: () => void): (() => void) =>
  onlineManager.subscribe(onChange);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

/** For what cannot be queued: does it now, or shows the offline toast. */
export function whenOnline(action: () => void): void {
  if (onlineManager.isOnline()) action();
  else
    showToast({ kind: 'offline', message: i18n.t('problems.needsConnection') });
}
