import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DangerDialog } from '@/components/DangerDialog';
import { FlowView } from '@/components/flows/FlowView';
import { Copy, Flag, Printer, Trash } from '@/components/icons';
import { MoreMenu } from '@/components/MoreMenu';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { PracticeButton } from '@/components/practice/PracticeButton';
import { Screen } from '@/components/Screen';
import { PrintSheet } from '@/components/sharing/PrintSheet';
import { SenderCard } from '@/components/sharing/SenderCard';
import { ShareGone } from '@/components/sharing/ShareGone';
import { useAccount } from '@/context/AccountContext';
import { showToast } from '@/session/toast';
import { goBack } from '@/navigation/routes';
import { useReport } from '@/hooks/sharing/useReport';
import { useWithRoomForFlow } from '@/hooks/flows/useFlows';
import { whenOnline } from '@/hooks/useOnline';
import { useReceivedShare } from '@/hooks/sharing/useReceivedShare';
import type { ReceivedShare } from '@/rules/schemas/share';

export default function SharedFlowScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { share, check } = useReceivedShare(id);
  if (share) return <SharedFlow share={share} />;

  return (
    <Page>
      {check.isSuccess ? (
        <ShareGone shareId={id} />
      ) : (
        <NotLoaded query={check} skeleton="covers" />
      )}
    </Page>
  );
}

function SharedFlow({ share }: { share: ReceivedShare }): ReactElement {
  const { t } = useTranslation();
  const { actions, api } = useAccount();
  const withRoomForFlow = useWithRoomForFlow();
  const report = useReport(api.reportShare);
  const [asking, setAsking] = useState<'remove' | 'report'>();
  const [printing, setPrinting] = useState(false);
  const name = share.sender_name;

  function saveCopy(): void {
    const id = randomUUID();
    actions.flows.copyShare(share, id);
    showToast({ kind: 'done', message: t('shared.copied') });
    router.replace(`/flow/${id}`);
  }

  function confirm(): void {
    goBack();
    if (asking === 'report') report(share.id);
    else actions.inbox.leave(share.id);
  }

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            icon={Copy}
            label={t('shared.saveCopy')}
            onPress={() => withRoomForFlow(saveCopy)}
            className="max-w-full grow"
          />
          <PracticeButton flowId={share.flow.id} />
        </>
      }
    >
      <FlowView
        flow={share.flow}
        actions={
          <MoreMenu
            title={share.flow.title}
            actions={[
              {
                icon: Printer,
                label: t('print.title'),
                run: () => setPrinting(true),
              },
              {
                icon: Flag,
                label: t('shared.report.action'),
                run: () => whenOnline(() => setAsking('report')),
              },
              {
                icon: Trash,
                tone: 'danger',
                label: t('shared.remove.action'),
                run: () => setAsking('remove'),
              },
            ]}
          />
        }
      >
        <SenderCard share={share} />
      </FlowView>
      {printing && (
        <PrintSheet
          flow={share.flow}
          ownerName={name}
          onClose={() => setPrinting(false)}
        />
      )}
      {asking && (
        <DangerDialog
          title={t(`shared.${asking}.title`)}
          body={t(`shared.${asking}.body`, { name })}
          confirmLabel={t(`shared.${asking}.action`)}
          onConfirm={confirm}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Screen>
  );
}
