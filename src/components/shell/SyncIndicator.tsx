import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { useOutbox } from '@/hooks/shell/useOutbox';
import { Announcement } from '../Announcement';
import { Icon } from '../Icon';
import { CloudUpload, WifiOff } from '../icons';

/** Shows only when edits cannot go, so an ordinary save never makes it flicker. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const count = useOutbox(({ stalled }) => stalled.length);
  if (online && count === 0) return null;

  const offlineText =
    count === 0 ? t('sync.offline') : t('sync.offlineWaiting', { count });
  return (
    <View className="flex-row items-center justify-center gap-2 border-t border-line bg-ground px-4 py-1">
      <Icon of={online ? CloudUpload : WifiOff} tone="muted" size={14} />
      <Announcement variant="small" tone="muted" className="shrink">
        {online ? t('sync.waiting', { count }) : offlineText}
      </Announcement>
    </View>
  );
}
