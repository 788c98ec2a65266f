import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsCramped } from '@/hooks/useTextScale';
import { shownStarts } from '@/rules/flows/timing';
import type { FlowContent } from '@/rules/schemas/flow';
import { COVER_ASPECT, POSE_ASPECT } from '@/theme';
import { Card } from '../Card';
import { Header } from '../Header';
import { List } from '../List';
import { Loaded } from '../Loaded';
import { MusicButton } from '../music/MusicButton';
import { Text } from '../Text';
import { describeCount, joinFacts } from './describeSteps';
import { FlowCover } from './FlowCover';
import { StepRow } from './StepRow';
import { Timeline } from './Timeline';

const POSES_ON_COVER = 4;
/** The letters that fit beside the header's buttons: on its two lines, and on one. */
const TITLE_ROOM = { usual: 26, cramped: 18, word: 12 };

interface FlowViewProps {
  flow: FlowContent;
  /** One more fact, after the type and the count. */
  remark?: string;
  /** The header's buttons. */
  actions: ReactNode;
  /** What follows a step's row. */
  underStep?: (itemId: string) => ReactNode;
  /** Shown first. */
  children?: ReactNode;
}

/** A flow to read, under its header. It is the same for its owner and its recipients. */
export function FlowView({
  flow,
  remark,
  actions,
  underStep,
  children,
}: FlowViewProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const starts = shownStarts(flow.items);
  const type = t(`flowType.${flow.type}`);
  const description = flow.description.trim();
  // A longer title would fill the screen from there, so it scrolls with the rest.
  const titleFitsHeader =
    flow.title.length <= TITLE_ROOM[useIsCramped() ? 'cramped' : 'usual'] &&
    flow.title.split(' ').every((word) => word.length <= TITLE_ROOM.word);
  const aspectRatio = flow.cover_key
    ? COVER_ASPECT
    : POSE_ASPECT * POSES_ON_COVER;

  const top = (
    <View className="gap-3 pb-3">
      {!titleFitsHeader && (
        <Text role="heading" variant="heading">
          {flow.title}
        </Text>
      )}
      {children}
      <Card>
        <View style={{ aspectRatio }}>
          <FlowCover flow={flow} poses={POSES_ON_COVER} />
        </View>
      </Card>
      {description !== '' && <Text selectable>{description}</Text>}
      <MusicButton music={flow} />
      <Timeline
        heading={joinFacts(
          titleFitsHeader && type,
          describeCount(flow.items, t),
          remark
        )}
        items={flow.items}
        musicSeconds={flow.music_seconds}
      />
    </View>
  );

  return (
    <>
      <Header title={titleFitsHeader ? flow.title : type}>{actions}</Header>
      <Loaded topics={['catalog']} skeleton="rows">
        <List
          data={flow.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <>
              <StepRow
                item={item}
                index={index}
                start={starts[index]}
                musicUrl={flow.music_url}
              />
              {underStep?.(item.id)}
            </>
          )}
          refreshControl={refreshControl}
          ListHeaderComponent={top}
          ListEmptyComponent={
            <Card className="p-3">
              <Text tone="muted">{t('flows.noPoses')}</Text>
            </Card>
          }
        />
      </Loaded>
    </>
  );
}
