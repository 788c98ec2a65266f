import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLinks } from '@/hooks/useLinks';
import { parseMusicLink } from '@/rules/music';
import type { Music } from '@/rules/music/song';
import { Card } from '../Card';
import { Emblem } from '../Emblem';
import { Icon } from '../Icon';
import { ExternalLink, Music as Notes } from '../icons';
import { Text } from '../Text';
import { describeMusic, MUSIC_SERVICES } from './describeMusic';

/** The link is checked again here, so nothing else opens, whatever the database holds. */
export function MusicButton({ music }: { music: Music }): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const link = parseMusicLink(music.music_url ?? '');
  if (!link) return null;

  const play = t('music.play', { service: MUSIC_SERVICES[link.kind] });
  const description = describeMusic(link, t);

  return (
    <Card
      label={[play, music.music_title, description].filter(Boolean).join(', ')}
      onPress={() => openLink(link.url)}
      className="flex-row items-center gap-3 p-3"
    >
      <Emblem of={Notes} />
      <View className="flex-1">
        <Text variant="strong">{music.music_title ?? play}</Text>
        <Text variant="small" tone={link.fault ? 'accent' : 'muted'}>
          {description}
        </Text>
      </View>
      <Icon of={ExternalLink} tone="muted" />
    </Card>
  );
}
