import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useOnline } from '@/hooks/useOnline';
import { useOutbox } from '@/hooks/shell/useOutbox';
import { missingPictures } from '@/sync/keepPictures';
import { stalledCount } from '@/sync/outbox';
import { Announcement } from '../Announcement';
import { Icon } from '../Icon';
import { CloudUpload, ImageOff, WifiOff } from '../icons';

/** Shows only when edits cannot go or pictures cannot be kept, so an ordinary save never makes it flicker. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const count = useOutbox(stalledCount);
  const missing = useStore(missingPictures);

  if (!online) {
    const text =
      count === 0 ? t('sync.offline') : t('sync.offlineWaiting', { count });
    return <Line icon={WifiOff} text={text} />;
  }
  if (count > 0)
    return <Line icon={CloudUpload} text={t('sync.waiting', { count })} />;
  if (missing.isDiskAtFault && missing.count > 0) {
    const text = t('sync.missingPictures', { number: missing.count });
    return <Line icon={ImageOff} text={text} />;
  }
  return null;
}

interface LineProps {
  icon: ComponentProps<typeof Icon>['of'];
  text: string;
}

function Line({ icon, text }: LineProps): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-2 border-t border-line bg-ground px-4 py-1">
      <Icon of={icon} tone="muted" size={14} />
      <Announcement variant="small" tone="muted" className="shrink">
        {text}
      </Announcement>
    </View>
  );
}
