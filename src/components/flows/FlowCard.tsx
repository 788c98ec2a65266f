import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FlowContent } from '@/rules/schemas/flow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Music, type Glyph } from '../icons';
import { Text } from '../Text';
import { FlowCover } from './FlowCover';
import { FlowFacts } from './FlowFacts';

interface FlowCardProps {
  flow: FlowContent;
  /** One more fact, such as who sent it, with its icon. */
  remark?: { text: string; icon?: Glyph };
  onPress: () => void;
}

export function FlowCard({
  flow,
  remark,
  onPress,
}: FlowCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="mb-3">
      <FlowCover flow={flow} />
      <View className="flex-row items-center gap-2 p-3">
        <View className="flex-1">
          <Text variant="heading">{flow.title}</Text>
          <FlowFacts flow={flow} remark={remark?.text} />
        </View>
        {flow.music_url !== null && <Icon of={Music} tone="muted" size={18} />}
        {remark?.icon && <Icon of={remark.icon} tone="muted" size={18} />}
      </View>
    </Card>
  );
}
