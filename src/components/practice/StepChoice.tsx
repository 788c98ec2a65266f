import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';
import { shownStarts } from '@/rules/flows/timing';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { StepLine, type StepLineProps } from '../flows/StepLine';
import { Icon } from '../Icon';
import { Circle, CircleDot } from '../icons';
import { List } from '../List';

interface StepChoiceProps {
  steps: readonly FlowItem[];
  chosen: number;
  onChoose: (index: number) => void;
  /** Scrolls with the steps. Without it, the list opens on the chosen one. */
  header?: ReactElement;
}

/** A flow's steps, to pick one from. */
export function StepChoice({
  steps,
  chosen,
  onChoose,
  header,
}: StepChoiceProps): ReactElement {
  const starts = shownStarts(steps);
  return (
    <List
      data={steps}
      keyExtractor={({ id }) => id}
      initialScrollIndex={header ? undefined : Math.max(chosen - 1, 0)}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <Option
          item={item}
          index={index}
          start={starts[index]}
          isChosen={index === chosen}
          onPress={() => onChoose(index)}
        />
      )}
    />
  );
}

interface OptionProps extends StepLineProps {
  isChosen: boolean;
  onPress: () => void;
}

function Option({ isChosen, onPress, ...step }: OptionProps): ReactElement {
  const press = useOneTap(onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={press}
      className={clsx(
        'mb-2 flex-row overflow-hidden rounded border bg-panel pr-3 active:opacity-70',
        isChosen ? 'border-accent' : 'border-line'
      )}
    >
      <StepLine {...step} />
      <View className="justify-center pl-2">
        <Icon
          of={isChosen ? CircleDot : Circle}
          tone={isChosen ? 'accent' : 'muted'}
          size={18}
        />
      </View>
    </Pressable>
  );
}
