import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListOrdered } from '@/components/icons';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { FlowGone } from '@/components/practice/FlowGone';
import { RunView, type StartedRun } from '@/components/practice/RunView';
import { Setup, type Course } from '@/components/practice/Setup';
import { TimingReview } from '@/components/practice/TimingReview';
import { Themed } from '@/components/Themed';
import { useOwnOrSharedFlow } from '@/hooks/flows/useFlows';
import { useMissingTopic } from '@/hooks/useMissingTopic';

/** Always dark, as the pose pictures are. */
export default function PracticeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Themed scheme="dark" className="flex-1">
      {useIsFocused() && <StatusBar style="light" />}
      <Practice key={id} flowId={id} />
    </Themed>
  );
}

function Practice({ flowId }: { flowId: string }): ReactElement {
  const { t } = useTranslation();
  const flow = useOwnOrSharedFlow(flowId);
  const missing = useMissingTopic(['catalog']);
  const [course, setCourse] = useState<Course>({ repeat: 'off' });
  const [run, setRun] = useState<StartedRun>();
  const [isReviewing, setIsReviewing] = useState(false);

  // Someone is on the hoop, so a run goes on whatever becomes of its flow.
  if (run) return <RunView {...run} onEnd={() => setRun(undefined)} />;
  if (!flow) return <FlowGone />;
  if (missing)
    return (
      <Page>
        <NotLoaded query={missing} skeleton="rows" />
      </Page>
    );
  if (flow.items.length === 0)
    return (
      <Page>
        <EmptyState
          icon={ListOrdered}
          title={t('practice.empty')}
          body={t('flows.noPoses')}
        />
      </Page>
    );
  if (isReviewing)
    return <TimingReview flowId={flowId} onEnd={() => setIsReviewing(false)} />;
  return (
    <Setup
      flow={flow}
      course={course}
      onCourse={setCourse}
      onStart={setRun}
      onReviewTiming={() => setIsReviewing(true)}
    />
  );
}
