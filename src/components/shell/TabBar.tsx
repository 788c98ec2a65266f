import clsx from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text as NativeText, View } from 'react-native';
import { useUnreadCount } from '@/hooks/sharing/useInbox';
import { useIsCramped } from '@/hooks/useTextScale';
import { Icon } from '../Icon';
import { Bell, House, LayoutGrid, ListOrdered, Settings } from '../icons';
import { TapShield } from '../TapShield';
import { Text } from '../Text';
import { NotSavedBanner } from './NotSavedBanner';
import { SyncIndicator } from './SyncIndicator';

export const TABS = [
  { route: 'index', label: 'home', icon: House },
  { route: 'catalog', label: 'catalog', icon: LayoutGrid },
  { route: 'flows', label: 'flows', icon: ListOrdered },
  { route: 'inbox', label: 'inbox', icon: Bell },
  { route: 'settings', label: 'settings', icon: Settings },
] as const;

// iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const unread = useUnreadCount();
  const current = state.routes[state.index]?.name;

  return (
    <View>
      <NotSavedBanner />
      <SyncIndicator />
      <View
        role="tablist"
        className="flex-row border-t border-line bg-panel"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ route, label, icon }) => {
          const tone = route === current ? 'accent' : 'muted';
          const count = route === 'inbox' ? unread : 0;
          return (
            <Pressable
              key={route}
              role={TAB_ROLE}
              aria-selected={route === current}
              aria-label={
                count > 0
                  ? t('tabs.inboxUnread', { count })
                  : t(`tabs.${label}`)
              }
              onPress={() => navigation.navigate(route)}
              className={clsx(
                'min-h-14 items-center gap-1 pb-1.5 pt-2.5 active:opacity-60',
                cramped ? 'min-w-11 shrink grow' : 'flex-1'
              )}
            >
              <Icon of={icon} tone={tone} size={24} />
              {/* Five labels share the width, so each shrinks to fit, as in the system's tab bars. */}
              <NativeText
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                className={clsx(
                  `font-strong text-${tone}`,
                  cramped ? 'text-[10px]' : 'text-[11px]'
                )}
              >
                {t(`tabs.${label}`)}
              </NativeText>
              {count > 0 && (
                <View className="absolute left-1/2 top-1 ml-1.5 min-w-4 items-center rounded-sm bg-fill px-1">
                  <Text variant="tag" tone="night" maxFontSizeMultiplier={1.3}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
      <TapShield />
    </View>
  );
}
