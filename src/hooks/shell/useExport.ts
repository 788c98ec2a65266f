import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/i18n';
import { dayOf } from '@/rules/training/days';
import { clearToast, showFailureUnder } from '@/session/toast';
import { unsyncedCount } from '@/sync/outbox';
import { whenOnline } from '../useOnline';

interface Export {
  /** Sends what waits. If the server then has everything, the file goes to the share sheet. */
  start: () => void;
  busy: boolean;
  /** How many changes the file would lack. While there are any, the export waits for an answer. */
  unsynced: number;
  exportAnyway: () => void;
  cancel: () => void;
}

export function useExport(): Export {
  const { shareSheet } = useServices();
  const { api, send, outbox } = useAccount();

  const exporting = useMutation({
    async mutationFn({ mustBeWhole }: { mustBeWhole: boolean }) {
      // That lets go of a deletion that waits for its Undo.
      clearToast();
      if (mustBeWhole) await send();
      const unsynced = unsyncedCount(outbox.state.getState());
      if (mustBeWhole && unsynced > 0) return unsynced;

      await shareSheet.sendFile({
        name: `lyrid-${dayOf(Date.now())}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(await api.exportData(), null, 2),
      });
      return 0;
    },
    onError: (error) => showFailureUnder(i18n.t('export.failed'), error),
  });

  function run(mustBeWhole: boolean): void {
    if (!exporting.isPending)
      whenOnline(() => exporting.mutate({ mustBeWhole }));
  }

  return {
    start: () => run(true),
    busy: exporting.isPending,
    unsynced: exporting.data ?? 0,
    exportAnyway: () => run(false),
    cancel: exporting.reset,
  };
}
