import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTier } from '@/hooks/useShown';
import { usePaywall } from '@/navigation/paywall';
import { canSeeProgress } from '@/rules/plans';
import { POSE_KINDS, TAG_GROUPS } from '@/rules/schemas/pose';
import { STATUSES } from '@/rules/schemas/progress';
import type { PoseFilter } from '@/rules/search/filter';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { TextButton } from '../TextButton';
import {
  chosenOptions,
  kindOption,
  statusOption,
  tagOption,
  type FilterOption,
} from './filterOptions';
import { PlaceTiles } from './PlaceTiles';

export interface ShapeFilterProps {
  filter: PoseFilter;
  /** How many poses are listed. Undefined while that is not known. */
  count: number | undefined;
  onChange: (filter: PoseFilter) => void;
}

/** Each tap filters at once, so every way of closing it keeps the choices. */
export function ShapeSheet({
  filter,
  count,
  onChange,
  onClose,
}: ShapeFilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const hasStatuses = canSeeProgress(useTier());

  function chooseStatus(next: PoseFilter): void {
    if (hasStatuses) return onChange(next);
    // iOS could not bring the sheet back while the Paywall is leaving.
    onClose();
    openPaywall({ lock: 'progress' }, () => onChange(next));
  }

  return (
    <BottomSheet
      title={t('shapes.title')}
      onClose={onClose}
      aside={
        chosenOptions(filter).length > 0 && (
          <TextButton
            label={t('common.clear')}
            onPress={() =>
              onChange({ ...filter, tags: [], kinds: [], statuses: [] })
            }
          />
        )
      }
      footer={<ShowButton count={count} onPress={onClose} />}
    >
      <Section title={t('shapes.place')}>
        <PlaceTiles filter={filter} onChange={onChange} />
      </Section>
      {(['shape', 'heldBy'] as const).map((group) => (
        <Section key={group} title={t(`shapes.${group}`)}>
          <Options
            options={TAG_GROUPS[group].map((tag) => tagOption(filter, tag))}
            onChange={onChange}
          />
        </Section>
      ))}
      <Section title={t('shapes.kind')}>
        <Options
          options={POSE_KINDS.map((kind) => kindOption(filter, kind))}
          onChange={onChange}
        />
      </Section>
      <Section title={t('pose.status')} locked={!hasStatuses}>
        <Options
          options={(['none', ...STATUSES] as const).map((status) =>
            statusOption(filter, status)
          )}
          onChange={chooseStatus}
        />
      </Section>
    </BottomSheet>
  );
}

function Options({
  options,
  onChange,
}: {
  options: FilterOption[];
  onChange: (filter: PoseFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ label, isChosen, next }) => (
        <View key={label} className="min-w-20 max-w-full">
          <Chip
            role="checkbox"
            label={t(label)}
            checked={isChosen}
            onPress={() => onChange(next)}
          />
        </View>
      ))}
    </View>
  );
}

function ShowButton({
  count,
  onPress,
}: {
  count: number | undefined;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const withoutPoses = count === 0 ? t('catalog.noMatches') : t('common.done');
  return (
    <Button
      variant={count ? 'primary' : 'secondary'}
      label={count ? t('shapes.show', { count }) : withoutPoses}
      onPress={onPress}
      className="flex-1"
    />
  );
}
