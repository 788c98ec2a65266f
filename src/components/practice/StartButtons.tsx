import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePracticeChoices } from '@/hooks/practice/usePracticeChoices';
import { useLinks } from '@/hooks/useLinks';
import { formatTime } from '@/rules/flows/times';
import { parseMusicLink } from '@/rules/music';
import { startWithMusic } from '@/rules/practice/withMusic';
import { Button } from '../Button';
import { Music, Play } from '../icons';
import { Text } from '../Text';

interface StartButtonsProps {
  musicUrl: string | null;
  /** Where the first step starts. Undefined if the steps do not follow the song. */
  flowSecond: number | undefined;
  onStart: (countIn: number) => void;
}

/** Start, and Start with music. It says beforehand when the song changes the count-in. */
export function StartButtons({
  musicUrl,
  flowSecond,
  onStart,
}: StartButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const [{ countIn }] = usePracticeChoices();
  const link = parseMusicLink(musicUrl ?? '');
  const music = link && startWithMusic(link, flowSecond, countIn);

  return (
    <View className="w-full gap-2">
      {music && music.countIn !== countIn && (
        <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
          {music.countIn === 0
            ? t('practice.noCountIn')
            : t('practice.songCountIn', { time: formatTime(music.countIn) })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {music && (
          <Button
            variant="secondary"
            icon={Music}
            label={t('practice.startWithMusic')}
            onPress={() => {
              onStart(music.countIn);
              openLink(music.url);
            }}
            className="max-w-full grow"
          />
        )}
        <Button
          icon={Play}
          label={t('practice.start')}
          onPress={() => onStart(countIn)}
          className="max-w-full grow-[4]"
        />
      </View>
    </View>
  );
}
