import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DangerDialog } from '@/components/DangerDialog';
import { DraftNotice } from '@/components/flows/FlowDrafts';
import { FlowView } from '@/components/flows/FlowView';
import { GoneScreen } from '@/components/GoneScreen';
import {
  Copy,
  ListOrdered,
  Lock,
  Pencil,
  Send,
  Trash,
} from '@/components/icons';
import { MoreMenu } from '@/components/MoreMenu';
import { PracticeButton } from '@/components/practice/PracticeButton';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { showToast } from '@/session/toast';
import { goBack } from '@/navigation/routes';
import { usePaywall } from '@/navigation/paywall';
import {
  useFlow,
  useIsEditable,
  useWithRoomForFlow,
} from '@/hooks/flows/useFlows';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { whenOnline } from '@/hooks/useOnline';
import { useTier } from '@/hooks/useShown';
import { useIsCramped } from '@/hooks/useTextScale';
import { titleOfCopy } from '@/rules/flows/edits';
import { canShare } from '@/rules/plans';
import type { Flow } from '@/rules/schemas/flow';

export default function FlowScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useFlow(useLocalSearchParams<{ id: string }>().id);
  useFreshTopic('flows');
  if (!flow)
    return (
      <GoneScreen
        topics={['flows']}
        icon={ListOrdered}
        title={t('flows.gone')}
        body={t('flows.goneBody')}
      />
    );
  return <OwnFlow flow={flow} />;
}

function OwnFlow({ flow }: { flow: Flow }): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const { actions } = useAccount();
  const editable = useIsEditable(flow.id);
  const withRoomForFlow = useWithRoomForFlow();
  const [deleting, setDeleting] = useState(false);
  const count = flow.share_count;
  // A lapsed member still opens the sheet, to revoke earlier shares.
  const opensSharing = canShare(useTier()) || count > 0;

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
            icon={opensSharing ? Send : Lock}
            label={t('share.action')}
            onPress={share}
            className="max-w-full grow"
          />
          <PracticeButton flowId={flow.id} />
        </>
      }
    >
      <FlowView
        flow={flow}
        remark={count > 0 ? t('flows.sharedWith', { count }) : undefined}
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
      </FlowView>
      {deleting && (
        <DangerDialog
          title={t('flows.deleteTitle')}
          body={t(count > 0 ? 'flows.deleteSharedBody' : 'flows.deleteBody', {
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
  const pencil = cramped ? Pencil : undefined;
  return (
    <Button
      compact
      variant="secondary"
      iconOnly={cramped}
      icon={editable ? pencil : Lock}
      label={t('flows.edit')}
      onPress={onPress}
    />
  );
}
