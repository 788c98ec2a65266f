import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';
import { SIDES } from '@/rules/schemas/flowItem';
import { Chip } from '../Chip';
import { Lock } from '../icons';

type Side = (typeof SIDES)[number];

interface SideChipsProps {
  value: Side | null;
  /** A tap then opens the Paywall, on which a second tap must not land. */
  locked?: boolean;
  onChange: (side: Side | null) => void;
}

/** Left, right, or neither: a tap on the chosen side clears it. `label` is for screen readers. */
export function SideChips({
  label,
  ...chips
}: SideChipsProps & { label: string }): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-1">
      {SIDES.map((side) => (
        <SideChip key={side} side={side} group={label} {...chips} />
      ))}
    </View>
  );
}

function SideChip({
  side,
  group,
  value,
  locked,
  onChange,
}: SideChipsProps & { side: Side; group: string }): ReactElement {
  const { t } = useTranslation();
  const checked = side === value;
  const press = useOneTap(() => onChange(checked ? null : side), !locked);
  return (
    <View className="min-w-16 grow">
      <Chip
        role="checkbox"
        group={group}
        icon={locked ? Lock : undefined}
        label={t(`steps.side.${side}`)}
        checked={checked}
        onPress={press}
      />
    </View>
  );
}
