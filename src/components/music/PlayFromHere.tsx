import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import { useLinks } from '@/hooks/useLinks';
import { formatTime } from '@/rules/flows/times';
import { parseMusicLink } from '@/rules/music';
import { placeInSong, startingAt } from '@/rules/music/song';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Music } from '../icons';

interface PlayFromHereProps {
  musicUrl: string | null;
  item: FlowItem;
  /** The second at which the step starts. Undefined in a flow with no holds. */
  start: number | undefined;
  /** For the end of a row. Screen readers hear which step it is for. */
  iconOnly?: boolean;
}

/** Opens the song where a step begins. It shows nothing where the service would start from the top. */
export function PlayFromHere({
  musicUrl,
  item,
  start,
  iconOnly,
}: PlayFromHereProps): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const name = useStepName(item);
  const link = parseMusicLink(musicUrl ?? '');
  if (!link?.takesStart || start === undefined) return null;

  const play = (): void => openLink(startingAt(link, placeInSong(link, start)));
  return iconOnly ? (
    <View className="-ml-2.5">
      <IconButton
        bare
        icon={Music}
        label={t('music.fromStep', { name, time: formatTime(start) })}
        onPress={play}
      />
    </View>
  ) : (
    <Button
      compact
      variant="secondary"
      icon={Music}
      label={t('music.fromHere')}
      onPress={play}
    />
  );
}
