import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MusicLink } from '@/rules/music';
import { Announcement } from '../Announcement';
import { Icon } from '../Icon';
import { Check, TriangleAlert } from '../icons';
import { describeMusic } from './describeMusic';

/** A tick and what the link leads to, or why it is unlikely to play. */
export function LinkVerdict({ link }: { link: MusicLink }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      {link.fault ? (
        <Icon of={TriangleAlert} tone="accent" size={16} />
      ) : (
        <Icon of={Check} tone="competent" size={16} />
      )}
      <Announcement
        variant="small"
        tone={link.fault ? 'accent' : 'muted'}
        className="shrink"
      >
        {describeMusic(link, t)}
      </Announcement>
    </View>
  );
}
