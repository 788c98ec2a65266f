import { useEffect, useRef, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OpenDraft } from '@/hooks/editor/useFlowDraft';
import type { StepActions } from '@/hooks/editor/useSteps';
import type { Problem } from '@/rules/flows/drafts';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Announcement } from '../Announcement';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { FilePenLine } from '../icons';
import { MusicField } from '../music/MusicField';
import { FlowFields } from './FlowFields';
import { StepList } from './StepList';

interface EditorBodyProps {
  draft: OpenDraft;
  actions: StepActions;
  coveredItems: FlowItem[] | undefined;
  /** Opens with the keyboard on the title. */
  autoFocus: boolean;
  /** Something to know about the draft. */
  notice: string | undefined;
  /** What stopped each try at saving, oldest first. */
  problems: Problem[];
}

/** All of the editor that scrolls. A field that stops a save is brought into view. */
export function EditorBody({
  draft,
  actions,
  coveredItems,
  autoFocus,
  notice,
  problems,
}: EditorBodyProps): ReactElement {
  const list = useRef<FlatList<FlowItem>>(null);
  const musicTop = useRef(0);
  const problem = problems.at(-1);

  useEffect(() => {
    if (!problem || problem.field === 'items') return;
    const offset = problem.field.startsWith('music') ? musicTop.current : 0;
    list.current?.scrollToOffset({ offset });
  }, [problem]);

  return (
    <StepList
      draft={draft}
      actions={actions}
      coveredItems={coveredItems}
      list={list}
    >
      {notice !== undefined && (
        <Card highlighted className="flex-row items-center gap-2 px-3 py-2">
          <Icon of={FilePenLine} tone="accent" size={18} />
          <Announcement variant="small" className="flex-1">
            {notice}
          </Announcement>
        </Card>
      )}
      <FlowFields draft={draft} autoFocus={autoFocus} problem={problem} />
      <View
        onLayout={({ nativeEvent }) => {
          musicTop.current = nativeEvent.layout.y;
        }}
      >
        <DraftMusic draft={draft} triedToSave={problems.length} />
      </View>
    </StepList>
  );
}

interface DraftMusicProps {
  draft: OpenDraft;
  triedToSave: number;
}

/** A component of its own, so that typing a link re-renders nothing else. */
function DraftMusic({ draft, triedToSave }: DraftMusicProps): ReactElement {
  const music = useStore(
    draft.content,
    useShallow(({ music_url, music_title, music_seconds }) => ({
      music_url,
      music_title,
      music_seconds,
    }))
  );
  return (
    <MusicField
      music={music}
      onChange={draft.change}
      triedToSave={triedToSave}
    />
  );
}
