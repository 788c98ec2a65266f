import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EditorBody } from '@/components/editor/EditorBody';
import { LeaveGuard } from '@/components/editor/LeaveGuard';
import { StepSheet } from '@/components/editor/StepSheet';
import { UndoBar } from '@/components/editor/UndoBar';
import { Header } from '@/components/Header';
import { Check, Plus, Type } from '@/components/icons';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useIsPickingPhoto } from '@/hooks/usePhotoPicker';
import { useDraftNotice } from '@/hooks/editor/useDraftNotice';
import { useFlowDraft } from '@/hooks/editor/useFlowDraft';
import { useSaveFlow } from '@/hooks/editor/useSaveFlow';
import { useSteps } from '@/hooks/editor/useSteps';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useIsCramped } from '@/hooks/useTextScale';
import type { Problem } from '@/rules/flows/drafts';
import { Refusal } from '@/rules/refusals';
import { showFailure } from '@/session/toast';

/** It waits for the flows: without them, an existing flow would open as a blank one. */
export default function FlowEditorScreen(): ReactElement {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const missing = useMissingTopic(['flows', 'catalog']);
  useFreshTopic('flows');

  if (!missing) return <Editor key={id} flowId={id} isFresh={Boolean(fresh)} />;
  return (
    <Page>
      <NotLoaded query={missing} skeleton="rows" />
    </Page>
  );
}

interface EditorProps {
  flowId: string;
  /** The flow was started just now. */
  isFresh: boolean;
}

/** Save is in the header, where the keyboard never covers it. */
function Editor({ flowId, isFresh }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const draft = useFlowDraft(flowId);
  const { isNew, notice } = useDraftNotice(flowId, isFresh);
  const { actions, sheet, lastRemoved, undoRemoval } = useSteps(draft);
  const isPickingCover = useIsPickingPhoto();
  const [problems, setProblems] = useState<Problem[]>([]);

  const save = useSaveFlow(draft, (problem) => {
    setProblems((earlier) => [...earlier, problem]);
    if (problem.itemId) actions.openSheet(problem.itemId);
    else if (problem.field === 'items') showFailure(new Refusal(problem.code));
  });

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('editor.addPoses')}
            onPress={() => actions.openPicker({})}
            className={cramped ? 'flex-1' : 'grow'}
          />
          <Button
            variant="secondary"
            icon={Type}
            iconOnly={cramped}
            label={t('steps.textStep')}
            onPress={actions.addTextStep}
            className={cramped ? undefined : 'grow'}
          />
        </>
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
          disabled={isPickingCover}
          onPress={save}
        />
      </Header>
      <EditorBody
        draft={draft}
        actions={actions}
        coveredItems={sheet?.coveredItems}
        autoFocus={isFresh}
        notice={notice}
        problems={problems}
      />
      {lastRemoved && <UndoBar removed={lastRemoved} onUndo={undoRemoval} />}
      {sheet && (
        <StepSheet
          key={sheet.itemId}
          draft={draft}
          itemId={sheet.itemId}
          actions={actions}
        />
      )}
      <LeaveGuard draft={draft} />
    </Screen>
  );
}
