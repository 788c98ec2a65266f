import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useNotSavedCount } from '@/hooks/shell/useOutbox';
import { useOneTap } from '@/hooks/useOneTap';
import { Icon } from '../Icon';
import { ChevronRight, CircleAlert } from '../icons';
import { Text } from '../Text';

/** Stays above the tabs for as long as anything is in the Not saved list. */
export function NotSavedBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useNotSavedCount();
  const open = useOneTap(() => router.navigate('/not-saved'));
  if (count === 0) return null;

  return (
    <Pressable
      role="button"
      onPress={open}
      className="min-h-11 flex-row items-center gap-2 border-t border-danger bg-panel px-4 py-1 active:opacity-60"
    >
      <Icon of={CircleAlert} tone="danger" size={18} />
      <Text variant="label" tone="danger" className="flex-1">
        {t('notSaved.count', { count })}
      </Text>
      <Icon of={ChevronRight} tone="danger" size={18} />
    </Pressable>
  );
}
