import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { FlowContent } from '@/rules/schemas/flow';
import { Card } from '../Card';
import { List } from '../List';
import { Loaded } from '../Loaded';
import { PoseRow } from '../poses/PoseRow';
import { Text } from '../Text';
import { FlowCover } from './FlowCover';
import { FlowFacts } from './FlowFacts';
import { MusicButton } from './MusicButton';

/** A title longer than this takes the smaller size, and leaves room for the poses. */
const LONG_TITLE = 40;

interface FlowViewProps {
  flow: FlowContent;
  /** One more fact, after the type and the pose count. */
  remark?: string;
  /** Shown under the title. */
  children?: ReactNode;
}

/** A flow to read, the same for its owner and its recipients. */
export function FlowView({
  flow,
  remark,
  children,
}: FlowViewProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();

  return (
    <Loaded topics={['catalog']} skeleton="rows">
      <List
        data={flow.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PoseRow
            poseId={item.pose_id ?? ''}
            number={index + 1}
            detail={item.cue}
          />
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <View className="overflow-hidden rounded">
              <FlowCover flow={flow} />
            </View>
            <View>
              <Text
                role="heading"
                variant={flow.title.length > LONG_TITLE ? 'heading' : 'title'}
              >
                {flow.title}
              </Text>
              <FlowFacts flow={flow} remark={remark} />
            </View>
            {children}
            {flow.description.trim() !== '' && (
              <Text selectable>{flow.description.trim()}</Text>
            )}
            <MusicButton url={flow.music_url} />
          </View>
        }
        ListEmptyComponent={
          <Card className="p-3">
            <Text tone="muted">{t('flows.noPoses')}</Text>
          </Card>
        }
      />
    </Loaded>
  );
}
