import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { useLinks } from '@/hooks/useLinks';
import { usePushSetting } from '@/hooks/sharing/usePushSetting';
import { Icon } from '../Icon';
import { Bell } from '../icons';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const { fill, line, white } = usePalette();
  const { openSystemSettings } = useLinks();
  const { permission, on, turn } = usePushSetting();

  return (
    <View>
      <View className="min-h-[52px] flex-row items-center gap-3 py-2">
        <Icon of={Bell} />
        <Text aria-hidden className="flex-1">
          {t('settings.notifications')}
        </Text>
        <Switch
          // The native switch ignores aria-label.
          accessibilityLabel={t('settings.notifications')}
          value={on}
          onValueChange={turn}
          hitSlop={12}
          trackColor={{ true: fill, false: line }}
          thumbColor={white}
        />
      </View>
      {permission === 'denied' && (
        <View className="items-start pl-8">
          <Text variant="small" tone="muted">
            {t('settings.notificationsDenied')}
          </Text>
          <TextButton
            label={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        </View>
      )}
    </View>
  );
}
