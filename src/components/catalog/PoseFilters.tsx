import clsx from 'clsx';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';
import { usePaywall } from '@/navigation/paywall';
import type { PoseFilter } from '@/hooks/catalog/usePoseFilter';
import { useTier } from '@/hooks/useShown';
import { canSeeProgress } from '@/rules/plans';
import { DIFFICULTIES } from '@/rules/schemas/pose';
import { Chip } from '../Chip';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Check, Heart, Search, X } from '../icons';

interface PoseFiltersProps {
  filter: PoseFilter;
  onChange: (change: Partial<PoseFilter>) => void;
  fieldRef: Ref<TextInput>;
  /** With it, the keyboard's Enter keeps the keyboard up. */
  onEnter?: () => void;
}

export function PoseFilters({
  filter: { query, levels, favoritesOnly },
  onChange,
  fieldRef,
  onEnter,
}: PoseFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const hasFavorites = canSeeProgress(useTier());

  return (
    <View className="gap-3 px-4 pb-1.5">
      <View className="flex-row gap-2">
        <Field
          labelHidden
          role="searchbox"
          label={t('catalog.search')}
          placeholder={t('catalog.search')}
          icon={Search}
          value={query}
          onChangeText={(text) => onChange({ query: text })}
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint="search"
          ref={fieldRef}
          onSubmitEditing={onEnter}
          submitBehavior={onEnter ? 'submit' : 'blurAndSubmit'}
          trailing={
            query !== '' && (
              <IconButton
                bare
                icon={X}
                label={t('common.clear')}
                onPress={() => onChange({ query: '' })}
              />
            )
          }
          className="flex-1"
        />
        <Pressable
          role="checkbox"
          aria-checked={favoritesOnly}
          aria-label={t('catalog.favoritesOnly')}
          accessibilityHint={
            hasFavorites ? undefined : t('paywall.needsPremium')
          }
          onPress={() =>
            whenAllowed(hasFavorites, { lock: 'progress' }, () =>
              onChange({ favoritesOnly: !favoritesOnly })
            )
          }
          className={clsx(
            'w-12 items-center justify-center rounded border-2 active:opacity-60',
            favoritesOnly ? 'border-advanced bg-advanced/10' : 'border-line'
          )}
        >
          <Icon
            of={Heart}
            tone={favoritesOnly ? 'advanced' : 'muted'}
            filled={favoritesOnly}
          />
        </Pressable>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {DIFFICULTIES.map((level) => {
          const checked = levels.includes(level);
          return (
            <Chip
              key={level}
              role="checkbox"
              label={t(`difficulty.${level}`)}
              tone={level}
              checked={checked}
              icon={checked ? Check : undefined}
              onPress={() =>
                onChange({
                  levels: checked
                    ? levels.filter((other) => other !== level)
                    : [...levels, level],
                })
              }
            />
          );
        })}
      </View>
    </View>
  );
}
