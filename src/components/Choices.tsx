import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Glyph } from './icons';

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few, as a row of chips. */
export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1"
    >
      {options.map(({ value: choice, ...look }) => (
        <Chip
          key={choice}
          role="radio"
          group={label}
          checked={choice === value}
          onPress={() => onChange(choice)}
          {...look}
        />
      ))}
    </View>
  );
}
