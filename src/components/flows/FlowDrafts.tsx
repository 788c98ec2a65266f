import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/context/AccountContext';
import { discardWithUndo } from '@/hooks/discardWithUndo';
import { Button } from '../Button';
import { FilePenLine } from '../icons';
import { Notice } from '../Notice';

/** Flows that only this phone holds: their editor was left without saving. */
export function FlowDrafts(): ReactNode {
  const { state } = useAccount().drafts.flows;
  const flowIds = useStore(state, useShallow(Object.keys));

  return flowIds.map((id) => (
    <View key={id} className="mb-2">
      <DraftNotice flowId={id} />
    </View>
  ));
}

/** Shows nothing for a flow that has no draft. */
export function DraftNotice({ flowId }: { flowId: string }): ReactNode {
  const { t } = useTranslation();
  const drafts = useAccount().drafts.flows;
  const draft = useStore(drafts.state, (all) => all[flowId]);
  if (!draft) return null;

  return (
    <Notice
      icon={FilePenLine}
      title={draft.title.trim() || t('editor.newTitle')}
      body={t('drafts.flow')}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          label={t('common.discard')}
          onPress={() => discardWithUndo(drafts, flowId, draft)}
          className="grow"
        />
        <Button
          compact
          label={t('drafts.resume')}
          onPress={() => router.navigate(`/flow/${flowId}/edit`)}
          className="grow"
        />
      </View>
    </Notice>
  );
}
