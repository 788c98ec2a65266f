import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { discardWithUndo } from '@/hooks/discardWithUndo';
import { Button } from '../Button';
import { FilePenLine } from '../icons';
import { Notice } from '../Notice';

/** Flows that only this phone holds: their editor was left without saving. */
export function FlowDrafts(): ReactNode {
  const { t } = useTranslation();
  const flowDrafts = useAccount().drafts.flows;
  const drafts = useStore(flowDrafts.state);

  return Object.entries(drafts).map(([id, draft]) => (
    <View key={id} className="mb-3">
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
            onPress={() => discardWithUndo(flowDrafts, id, draft)}
            className="grow"
          />
          <Button
            compact
            label={t('drafts.resume')}
            onPress={() => router.navigate(`/flow/${id}/edit`)}
            className="grow"
          />
        </View>
      </Notice>
    </View>
  ));
}
