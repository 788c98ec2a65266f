import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePose } from '@/hooks/poses/usePoses';
import type { FlowContent } from '@/rules/schemas/flow';
import { Card } from '../Card';
import { ListOrdered } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Text } from '../Text';
import { FlowFacts } from './FlowFacts';

interface FlowRowProps {
  flow: FlowContent;
  /** A line above the title. */
  lead?: string;
  /** One more fact, after the type, the count and the length. */
  remark?: string;
  highlighted?: boolean;
  onPress: () => void;
  /** A mark at the far end. */
  children?: ReactNode;
}

/** A flow in a list where covers would take too much room. */
export function FlowRow({
  flow,
  lead,
  remark,
  highlighted,
  onPress,
  children,
}: FlowRowProps): ReactElement {
  const firstPose = usePose(flow.items.find(({ pose_id }) => pose_id)?.pose_id);
  return (
    <Card
      onPress={onPress}
      highlighted={highlighted}
      className="mb-2 flex-row items-center gap-3 p-2 pr-3"
    >
      <PoseThumb pose={firstPose} fallback={ListOrdered} />
      <View className="flex-1">
        {lead !== undefined && (
          <Text variant="small" tone="muted">
            {lead}
          </Text>
        )}
        <Text variant="strong">{flow.title}</Text>
        <FlowFacts flow={flow} remark={remark} />
      </View>
      {children}
    </Card>
  );
}
