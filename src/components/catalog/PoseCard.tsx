import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useIsLocked, usePoseName, useStatus } from '@/hooks/poses/usePoses';
import { useLanguage } from '@/hooks/useLanguage';
import { useShown } from '@/hooks/useShown';
import { isNewPose } from '@/rules/catalog';
import type { Language } from '@/rules/languages';
import type { Pose } from '@/rules/schemas/pose';
import { highlightMatch, type NamePart } from '@/rules/search/highlight';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { FavoriteButton } from '../poses/FavoriteButton';
import { STATUS_ICONS } from '../poses/statusIcons';
import { Themed } from '../Themed';
import { CardPicture } from './CardPicture';
import { CardText } from './CardText';

/** The border and the padding on both sides. */
const EDGES = 14;

interface PoseCardProps {
  pose: Pose;
  /** What to mark. */
  query: string;
  /** The name that the query found it by. */
  matchedName: string;
  /** The part of the user's note that found it. */
  note?: string;
  width: number;
  onPress: (pose: Pose) => void;
  /** While picking poses: its places among the picked, such as "1, 4", or empty. */
  pickedAs?: string;
  /** A tap leaves the grid as it is, so the next may follow at once. */
  repeats: boolean;
}

export const PoseCard = memo(function PoseCard({
  pose,
  query,
  matchedName,
  note,
  width,
  onPress,
  pickedAs,
  repeats,
}: PoseCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = usePoseName(pose);
  const status = useStatus(pose.id);
  const locked = useIsLocked(pose);
  // A lapsed member still sees which locked poses are their favorites.
  const hasHeart = useShown(
    ({ progress }) => !locked || progress[pose.id]?.is_favorite === true
  );
  const isNew = isNewPose(pose, useAccount().clock.now());
  const isPicking = pickedAs !== undefined;
  const level = t(`difficulty.${pose.difficulty}`);
  const room = width - EDGES;

  const nameParts = highlightMatch(name, query, language);
  const isNameMarked = nameParts.some(({ matched }) => matched);
  const byOtherName = matchedName !== name && !isNameMarked;
  const foundBy = byOtherName ? t('catalog.also', { name: matchedName }) : note;

  const spoken = [
    name,
    foundBy,
    level,
    status && t(`status.${status}`),
    isNew && t('catalog.new'),
    locked && t('paywall.needsPremium'),
    pickedAs && t('catalog.pickedAs', { number: pickedAs }),
  ];

  return (
    <View style={{ width }}>
      <Card
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => onPress(pose)}
        repeats={repeats && !locked}
        highlighted={Boolean(pickedAs)}
        className="grow"
      >
        <CardPicture
          pose={pose}
          isNew={isNew}
          locked={locked}
          pickedAs={pickedAs}
        />
        <View className="grow justify-between gap-1 p-1.5">
          <View>
            <CardText
              text={nameParts}
              variant={isNameMarked ? 'body' : 'strong'}
              size={13}
              room={room}
            />
            {foundBy !== undefined && (
              <CardText
                text={highlightWithin(
                  foundBy,
                  note ?? matchedName,
                  query,
                  language
                )}
                tone="muted"
                size={12}
                room={room}
                numberOfLines={4}
              />
            )}
          </View>
          <View className="min-h-4 flex-row flex-wrap items-center justify-between">
            <CardText
              text={level}
              variant="tag"
              tone={pose.difficulty}
              size={11}
              room={room}
            />
            {status && (
              <Icon of={STATUS_ICONS[status]} tone={status} size={16} />
            )}
          </View>
        </View>
      </Card>
      {/* Beside the card and not in it, where screen readers could not reach it. */}
      {hasHeart && !isPicking && (
        <Themed scheme="dark" className="absolute right-0 top-0">
          <FavoriteButton pose={pose} />
        </Themed>
      )}
    </View>
  );
});

/** Marks only the name in "Also: Hocks". Each language puts it where it likes. */
function highlightWithin(
  sentence: string,
  name: string,
  query: string,
  language: Language
): NamePart[] {
  const start = sentence.lastIndexOf(name);
  return [
    { text: sentence.slice(0, start), matched: false },
    ...highlightMatch(name, query, language),
    { text: sentence.slice(start + name.length), matched: false },
  ];
}
