import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useFlowLink } from '@/hooks/sharing/useFlowLink';
import { useIsSent } from '@/hooks/shell/useOutbox';
import { useProfile, useTier } from '@/hooks/useShown';
import { usePaywall } from '@/navigation/paywall';
import { canShare } from '@/rules/plans';
import type { Flow } from '@/rules/schemas/flow';
import { showFailure, showToast } from '@/session/toast';
import { Button } from '../Button';
import { Card } from '../Card';
import { DangerDialog } from '../DangerDialog';
import { EmptyState } from '../EmptyState';
import { Copy, Link, Lock, Printer, QrCode, Share, Unlink } from '../icons';
import { Notice } from '../Notice';
import { Row, Rows } from '../Rows';
import { Text } from '../Text';
import { LinkCode } from './LinkCode';
import { PrintSheet } from './PrintSheet';
import { ShareTab } from './ShareTab';
import { useWithName } from './useWithName';

export function LinkTab({ flow }: { flow: Flow }): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { whenAllowed } = usePaywall();
  const { withName, nameDialog } = useWithName();
  const { url, change, busy } = useFlowLink(flow);
  const ownerName = useProfile().display_name;
  const allowed = canShare(useTier());
  const isSynced = useIsSent(flow.id);
  const [open, setOpen] = useState<'print' | 'turnOff'>();
  const close = (): void => setOpen(undefined);

  function turnOn(): void {
    whenAllowed(allowed, { lock: 'sharing' }, () =>
      withName(() => change('on'))
    );
  }

  function copy(text: string): void {
    setStringAsync(text).then(
      () => showToast({ kind: 'done', message: t('link.copied') }),
      showFailure
    );
  }

  const action = url ? (
    <Button
      icon={Share}
      label={t('link.send')}
      disabled={!isSynced}
      busy={busy}
      onPress={() =>
        void shareSheet.sendText(`${flow.title}\n${url}`).catch(showFailure)
      }
    />
  ) : (
    <Button
      icon={allowed ? Link : Lock}
      label={t('link.turnOn')}
      busy={busy}
      onPress={turnOn}
    />
  );

  return (
    <ShareTab flowId={flow.id} action={action}>
      {url !== null && !allowed && (
        <Notice
          icon={Lock}
          title={t('upgrade.lapsed.title')}
          body={t('link.paused')}
        />
      )}
      {url === null && (
        <Card>
          <EmptyState
            icon={QrCode}
            title={t('link.offTitle')}
            body={t('link.audience')}
          />
        </Card>
      )}
      {url ? (
        <Card className="items-center gap-2 p-3">
          <LinkCode url={url} />
          <Text className="text-center">{t('link.audience')}</Text>
        </Card>
      ) : null}
      <Rows>
        {url ? (
          <Row
            icon={Copy}
            hint={null}
            label={t('link.copy')}
            onPress={() => copy(url)}
          />
        ) : null}
        <Row
          icon={Printer}
          hint={null}
          label={t('print.title')}
          onPress={() => setOpen('print')}
        />
        {url ? (
          <Row
            icon={Unlink}
            hint={null}
            tone="danger"
            label={t('link.turnOff')}
            onPress={() => setOpen('turnOff')}
          />
        ) : null}
      </Rows>
      {open === 'print' && (
        <PrintSheet
          flow={flow}
          ownerName={ownerName}
          qrUrl={url}
          onClose={close}
        />
      )}
      {open === 'turnOff' && (
        <DangerDialog
          title={t('share.revokeTitle')}
          body={t('link.turnOffBody')}
          confirmLabel={t('link.turnOff')}
          onConfirm={() => change('off')}
          onClose={close}
        />
      )}
      {nameDialog}
    </ShareTab>
  );
}
