import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useTier } from '@/hooks/useShown';
import { usePaywall } from '@/navigation/paywall';
import { canSeeProgress } from '@/rules/plans';
import { DIFFICULTIES } from '@/rules/schemas/pose';
import { toggled, type PoseFilter } from '@/rules/search/filter';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Check, Heart } from '../icons';

interface LevelChipsProps {
  filter: PoseFilter;
  onChange: (filter: PoseFilter) => void;
}

/** The filters that are always on show: favorites, and the three levels. */
export function LevelChips({
  filter,
  onChange,
}: LevelChipsProps): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const hasFavorites = canSeeProgress(useTier());
  const { levels, favoritesOnly } = filter;

  return (
    <View className="flex-row flex-wrap gap-1">
      <Pressable
        role="checkbox"
        aria-checked={favoritesOnly}
        aria-label={t('catalog.favoritesOnly')}
        accessibilityHint={hasFavorites ? undefined : t('paywall.needsPremium')}
        onPress={() =>
          whenAllowed(hasFavorites, { lock: 'progress' }, () =>
            onChange({ ...filter, favoritesOnly: !favoritesOnly })
          )
        }
        className={clsx(
          'min-h-11 w-11 items-center justify-center rounded border-2 active:opacity-60',
          favoritesOnly ? 'border-advanced bg-advanced/10' : 'border-line'
        )}
      >
        <Icon
          of={Heart}
          tone={favoritesOnly ? 'advanced' : 'muted'}
          filled={favoritesOnly}
        />
      </Pressable>
      {DIFFICULTIES.map((level) => (
        <Chip
          key={level}
          role="checkbox"
          label={t(`difficulty.${level}`)}
          tone={level}
          checked={levels.includes(level)}
          icon={levels.includes(level) ? Check : undefined}
          onPress={() =>
            onChange({ ...filter, levels: toggled(levels, level) })
          }
        />
      ))}
    </View>
  );
}
