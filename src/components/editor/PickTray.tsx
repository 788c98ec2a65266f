import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStepName } from '@/hooks/flows/useStepName';
import { useIsCramped } from '@/hooks/useTextScale';
import { goBack } from '@/navigation/routes';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Button } from '../Button';
import { Card } from '../Card';
import { StepThumb } from '../flows/StepThumb';
import { Icon } from '../Icon';
import { Check, X } from '../icons';
import { Text } from '../Text';

type Picked = Pick<FlowItem, 'id' | 'pose_id' | 'label'>;

interface PickTrayProps {
  picks: Picked[];
  onDone?: () => void;
  onRemove: (itemId: string) => void;
}

/** The picks in order. It rides on the keyboard, where that leaves room for the poses. */
export function PickTray({
  picks,
  onRemove,
  onDone = goBack,
}: PickTrayProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const cramped = useIsCramped();
  const strip = useRef<ScrollView>(null);

  return (
    <KeyboardStickyView enabled={!cramped} offset={{ opened: bottom }}>
      <View className="min-h-[84px] flex-row items-center gap-3 border-t border-line bg-ground px-4 py-2">
        {picks.length === 0 ? (
          <Text variant="small" tone="muted" className="flex-1">
            {t('editor.pickPoses')}
          </Text>
        ) : (
          <ScrollView
            ref={strip}
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => strip.current?.scrollToEnd()}
            contentContainerClassName="gap-1"
            className="flex-1"
          >
            {picks.map((item, index) => (
              <Pick
                key={item.id}
                item={item}
                number={index + 1}
                onPress={() => onRemove(item.id)}
              />
            ))}
          </ScrollView>
        )}
        <Button
          icon={Check}
          iconOnly={cramped}
          label={t('common.done')}
          onPress={onDone}
        />
      </View>
    </KeyboardStickyView>
  );
}

interface PickProps {
  item: Picked;
  number: number;
  onPress: () => void;
}

function Pick({ item, number, onPress }: PickProps): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(item);
  return (
    <Card label={t('editor.unpick', { number, name })} onPress={onPress}>
      <StepThumb item={item} number={number} />
      <View className="absolute right-0 top-0 rounded-sm bg-panel p-px">
        <Icon of={X} size={13} />
      </View>
    </Card>
  );
}
