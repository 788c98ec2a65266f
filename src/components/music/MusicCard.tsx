import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMusicFields } from '@/hooks/music/useMusicFields';
import { useLinks } from '@/hooks/useLinks';
import type { MusicLink } from '@/rules/music';
import type { Music } from '@/rules/music/song';
import { Announcement } from '../Announcement';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Music as Notes, Pencil, Play } from '../icons';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { LinkVerdict } from './LinkVerdict';
import { MusicSheet } from './MusicSheet';

interface MusicCardProps {
  music: Music;
  link: MusicLink;
  onChange: (change: Partial<Music>) => void;
  onReplace: () => void;
  onRemove: () => void;
}

/** An accepted link. It holds its sheet's fields, so closing the sheet loses nothing. */
export function MusicCard({
  music,
  link,
  onChange,
  onReplace,
  onRemove,
}: MusicCardProps): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const [isOpen, setIsOpen] = useState(false);
  const fields = useMusicFields(music, link, onChange);
  const error = fields.name.error ?? fields.length.error ?? fields.start.error;
  const test = (): void => openLink(link.url);

  function close(): void {
    fields.endTyping();
    setIsOpen(false);
  }

  return (
    <Card className="gap-2 p-2">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <TextColumn width={130} className="pl-1">
          <View className="flex-row items-center gap-1.5">
            <Icon of={Notes} tone="accent" size={16} />
            <Text variant="strong" numberOfLines={2} className="shrink">
              {music.music_title?.trim() || t('music.title')}
            </Text>
          </View>
          <LinkVerdict link={link} />
        </TextColumn>
        <View className="flex-row gap-2">
          <IconButton icon={Play} label={t('music.test')} onPress={test} />
          <IconButton
            icon={Pencil}
            label={t('music.edit')}
            onPress={() => setIsOpen(true)}
          />
        </View>
      </View>
      {!isOpen && error !== undefined && (
        <Announcement role="alert" variant="small" tone="danger">
          {error}
        </Announcement>
      )}
      {isOpen && (
        <MusicSheet
          link={link}
          fields={fields}
          onTest={test}
          onReplace={onReplace}
          onRemove={onRemove}
          onClose={close}
        />
      )}
    </Card>
  );
}
