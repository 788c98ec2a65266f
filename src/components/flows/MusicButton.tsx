import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLinks } from '@/hooks/useLinks';
import { parseMusicLink } from '@/rules/music';
import { Card } from '../Card';
import { Emblem } from '../Emblem';
import { Icon } from '../Icon';
import { ExternalLink, Music } from '../icons';
import { Text } from '../Text';
import { describeMusic, MUSIC_SERVICES } from './describeMusic';

/** The link is checked again here, so nothing else opens, whatever the database holds. */
export function MusicButton({ url }: { url: string | null }): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const link = parseMusicLink(url ?? '');
  if (!link) return null;

  return (
    <Card
      onPress={() => openLink(link.url)}
      className="flex-row items-center gap-3 p-3"
    >
      <Emblem of={Music} />
      <View className="flex-1">
        <Text variant="strong">
          {t('music.play', { service: MUSIC_SERVICES[link.kind] })}
        </Text>
        <Text variant="small" tone="muted">
          {describeMusic(link, t)}
        </Text>
      </View>
      <Icon of={ExternalLink} tone="muted" />
    </Card>
  );
}
