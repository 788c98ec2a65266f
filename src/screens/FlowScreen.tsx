import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DangerDialog } from '@/components/DangerDialog';
import { DraftNotice } from '@/components/flows/FlowDrafts';
import { FlowView } from '@/components/flows/FlowView';
import { OwnFlowGone } from '@/components/flows/OwnFlowGone';
import { Copy, Pencil, Printer, Send, Trash } from '@/components/icons';
import { MoreMenu } from '@/components/MoreMenu';
import { PracticeButton } from '@/components/practice/PracticeButton';
import { Screen } from '@/components/Screen';
import { Answered, StepReplies } from '@/components/sharing/FlowReplies';
import { PrintSheet } from '@/components/sharing/PrintSheet';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/session/toast';
import { goBack } from '@/navigation/routes';
import { usePaywall } from '@/navigation/paywall';
import {
  useFlow,
  useIsEditable,
  useWithRoomForFlow,
} from '@/hooks/flows/useFlows';
import { useReplies } from '@/hooks/sharing/useReplies';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { whenOnline } from '@/hooks/useOnline';
import { useProfile, useTier } from '@/hooks/useShown';
import { useIsCramped } from '@/hooks/useTextScale';
import { titleOfCopy } from '@/rules/flows/edits';
import { canShare } from '@/rules/plans';
import type { Flow } from '@/rules/schemas/flow';
import { linkUrl } from '@/rules/schemas/link';

export default function FlowScreen(): ReactElement {
  const flow = useFlow(useLocalSearchParams<{ id: string }>().id);
  useFreshTopic('flows');
  return flow ? <OwnFlow flow={flow} /> : <OwnFlowGone />;
}

function OwnFlow({ flow }: { flow: Flow }): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const { actions } = useAccount();
  const { apiUrl } = useServices();
  const ownerName = useProfile().display_name;
  const replies = useReplies(flow);
  const editable = useIsEditable(flow.id);
  const withRoomForFlow = useWithRoomForFlow();
  const cramped = useIsCramped();
  const [deleting, setDeleting] = useState(false);
  const [printing, setPrinting] = useState(false);
  const link = flow.link_token && linkUrl(apiUrl, flow.link_token);
  const count = flow.share_count;
  const isShared = count > 0 || Boolean(link);
  // A lapsed member still opens the sheet, to revoke or to turn the link off.
  const opensSharing = canShare(useTier()) || isShared;

  function edit(): void {
    whenAllowed(editable, { lock: 'editing' }, () =>
      router.navigate(`/flow/${flow.id}/edit`)
    );
  }

  function share(): void {
    whenAllowed(opensSharing, { lock: 'sharing' }, () =>
      whenOnline(() => router.navigate(`/flow/${flow.id}/share`))
    );
  }

  function duplicate(): void {
    const id = randomUUID();
    actions.flows.create(id, {
      ...flow,
      title: titleOfCopy(flow.title, (title) =>
        t('flows.copyTitle', { title })
      ),
    });
    showToast({ kind: 'done', message: t('flows.duplicated') });
    router.replace(`/flow/${id}`);
  }

  function remove(): void {
    goBack();
    actions.flows.remove(flow.id);
  }

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            icon={Send}
            locked={!opensSharing}
            iconOnly={cramped}
            label={t('share.action')}
            onPress={share}
            className={cramped ? undefined : 'grow'}
          />
          <PracticeButton flowId={flow.id} />
        </>
      }
    >
      <FlowView
        flow={flow}
        remark={count > 0 ? t('flows.sharedWith', { count }) : undefined}
        underStep={(itemId) => (
          <StepReplies
            flow={flow}
            replies={replies.filter(({ item_id }) => item_id === itemId)}
          />
        )}
        actions={
          <>
            <EditButton editable={editable} onPress={edit} />
            <MoreMenu
              title={flow.title}
              actions={[
                {
                  icon: Copy,
                  label: t('flows.duplicate'),
                  run: () => withRoomForFlow(duplicate),
                },
                {
                  icon: Printer,
                  label: t('print.title'),
                  run: () => setPrinting(true),
                },
                {
                  icon: Trash,
                  tone: 'danger',
                  label: t('common.delete'),
                  run: () => setDeleting(true),
                },
              ]}
            />
          </>
        }
      >
        <DraftNotice flowId={flow.id} />
        <Answered flow={flow} replies={replies} />
      </FlowView>
      {printing && (
        <PrintSheet
          flow={flow}
          ownerName={ownerName}
          qrUrl={link}
          onClose={() => setPrinting(false)}
        />
      )}
      {deleting && (
        <DangerDialog
          title={t('flows.deleteTitle')}
          body={t(isShared ? 'flows.deleteSharedBody' : 'flows.deleteBody', {
            title: flow.title,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

interface EditButtonProps {
  editable: boolean;
  onPress: () => void;
}

function EditButton({ editable, onPress }: EditButtonProps): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  return (
    <Button
      compact
      variant="secondary"
      iconOnly={cramped}
      icon={cramped ? Pencil : undefined}
      locked={!editable}
      label={t('flows.edit')}
      onPress={onPress}
    />
  );
}
