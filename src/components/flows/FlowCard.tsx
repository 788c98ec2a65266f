import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { useIsCramped } from '@/hooks/useTextScale';
import type { SharedFlow } from '@/rules/schemas/flow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Music, type Glyph } from '../icons';
import { Text } from '../Text';
import { joinFacts } from './describeSteps';
import { FlowCover } from './FlowCover';
import { FlowFacts } from './FlowFacts';

const SHORT_DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

interface FlowCardProps {
  flow: SharedFlow;
  /** One more fact, such as who sent it, with its icon. */
  remark?: { text: string; icon?: Glyph };
  onPress: () => void;
}

export function FlowCard({
  flow,
  remark,
  onPress,
}: FlowCardProps): ReactElement {
  const cramped = useIsCramped();
  const date = new Date(flow.updated_at).toLocaleDateString(
    useLanguage(),
    cramped ? undefined : SHORT_DATE
  );

  return (
    <Card onPress={onPress} className="mb-2 flex-row">
      <View className={cramped ? 'w-16' : 'w-28'}>
        <FlowCover flow={flow} poses={cramped ? 1 : 2} />
      </View>
      <View className="flex-1 px-2.5 py-1.5">
        <Text variant="strong" numberOfLines={2}>
          {flow.title}
        </Text>
        <FlowFacts flow={flow} />
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="small"
            tone="muted"
            numberOfLines={2}
            className="flex-1"
          >
            {joinFacts(date, remark?.text)}
          </Text>
          {flow.music_url !== null && (
            <Icon of={Music} tone="muted" size={14} />
          )}
          {remark?.icon && <Icon of={remark.icon} tone="muted" size={14} />}
        </View>
      </View>
    </Card>
  );
}
