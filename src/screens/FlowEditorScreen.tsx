import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DangerDialog } from '@/components/DangerDialog';
import { CoverField } from '@/components/editor/CoverField';
import { FlowFields } from '@/components/editor/FlowFields';
import { ItemList } from '@/components/editor/ItemList';
import { Header } from '@/components/Header';
import { Check, Plus } from '@/components/icons';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { showFailure } from '@/session/toast';
import { afterPickingPoses } from '@/navigation/routes';
import { useCoverPicker } from '@/hooks/editor/useCoverPicker';
import { useFlowForm } from '@/hooks/editor/useFlowForm';
import { useFlowItems } from '@/hooks/editor/useFlowItems';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useIsCramped } from '@/hooks/useTextScale';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';

/** It waits for the flows: without them, an existing flow would open as a blank one. */
export default function FlowEditorScreen(): ReactElement {
  const missing = useMissingTopic(['flows']);
  if (!missing) return <Editor />;
  return (
    <Page>
      <NotLoaded query={missing} skeleton="rows" />
    </Page>
  );
}

/** Save is in the header, where the keyboard never covers it. */
function Editor(): ReactElement {
  const { t } = useTranslation();
  const { id, pose } = useLocalSearchParams<{ id: string; pose?: string }>();
  const {
    form,
    isNew,
    resumesDraft,
    hasUnsavedChanges,
    keepDraft,
    save,
    discard,
  } = useFlowForm(id, pose);
  const items = useFlowItems(form);
  const cover = useCoverPicker({
    beforePicking: keepDraft,
    resumesDraft,
    onUploaded: (key) => form.setValue('cover_key', key),
  });
  const cramped = useIsCramped();
  const [leaving, setLeaving] = useState(false);
  usePreventRemove(hasUnsavedChanges, () => setLeaving(true));

  function addPoses(): void {
    const room = LIMITS.flowItems - form.getValues('items').length;
    if (room === 0) return showFailure(new Refusal('too_many_items'));
    afterPickingPoses.expect(items.add);
    router.navigate(`/add-poses?room=${room}`);
  }

  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('editor.addPoses')}
          onPress={addPoses}
          className="flex-1"
        />
      }
    >
      <Header
        exit="close"
        title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      >
        <Button
          compact
          iconOnly={cramped}
          icon={cramped ? Check : undefined}
          label={t('common.save')}
          disabled={cover.busy}
          onPress={() => void form.handleSubmit(save)()}
        />
      </Header>
      <ItemList form={form} actions={items}>
        <CoverField form={form} picker={cover} />
        <FlowFields form={form} />
      </ItemList>
      {leaving && (
        <DangerDialog
          title={t('common.unsavedTitle')}
          body={t('common.unsavedBody')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={discard}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
