import { useIsFocused, useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenDraft } from '@/hooks/editor/useFlowDraft';
import { useHasDraft } from '@/hooks/flows/useFlows';
import { Button } from '../Button';
import { DangerDialog } from '../DangerDialog';

/** However the editor is left, asks what should become of unsaved changes. */
export function LeaveGuard({ draft }: { draft: OpenDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  // Under another screen nobody could answer, so the draft is simply kept.
  const isInFront = useIsFocused();
  usePreventRemove(useHasDraft(draft.flowId) && isInFront, ({ data }) =>
    setWayOut(data.action)
  );
  if (!wayOut) return null;

  const close = (): void => setWayOut(undefined);
  // The navigator lets an action through that it has asked about before.
  const leave = (): void => navigation.dispatch(wayOut);

  return (
    <DangerDialog
      title={t('editor.leaveTitle')}
      body={t('editor.leaveBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        draft.end();
        leave();
      }}
      onClose={close}
    >
      <Button
        label={t('editor.keepDraft')}
        onPress={() => {
          close();
          leave();
        }}
      />
    </DangerDialog>
  );
}
