import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '@/hooks/shell/useExport';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Download } from '../icons';
import { Row } from '../Rows';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { start, busy, unsynced, exportAnyway, cancel } = useExport();

  return (
    <>
      <Row
        icon={Download}
        hint={null}
        label={t('export.action')}
        detail={t('export.hint')}
        value={busy ? t('export.busy') : undefined}
        onPress={start}
      />
      {unsynced > 0 && (
        <Dialog
          title={t('settings.unsentTitle', { count: unsynced })}
          body={t('export.unsent')}
          onClose={cancel}
        >
          <Button label={t('export.anyway')} onPress={exportAnyway} />
        </Dialog>
      )}
    </>
  );
}
