import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReminder } from '@/hooks/log/useReminder';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useNow } from '@/hooks/useNow';
import { useOpenPose, usePoseName, usePoses } from '@/hooks/poses/usePoses';
import { useShown, useTier } from '@/hooks/useShown';
import { useTextScale } from '@/hooks/useTextScale';
import {
  firstUntried,
  isNewcomer,
  practiceNext,
  type Suggestion,
} from '@/rules/training/practiceNext';
import type { Pose } from '@/rules/schemas/pose';
import { Card } from '../Card';
import { Reminder } from '../log/Reminder';
import { NotLoaded } from '../NotLoaded';
import { Picture } from '../Picture';
import { Section } from '../Section';
import { Text } from '../Text';

const CARD_WIDTH = 160;
const PICTURE_HEIGHT = 176;

/** Where the rule gives nothing, the first untried poses stand in. */
export function PracticeNext(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const poses = usePoses();
  const tier = useTier();
  const progress = useShown((data) => data.progress);
  const flows = useShown((data) => data.flows);
  const missing = useMissingTopic(['flows']);
  if (missing)
    return (
      <Section title={t('home.practiceNext')}>
        <NotLoaded query={missing} skeleton="rows" />
      </Section>
    );

  const next = practiceNext({ poses, progress, flows, tier });
  const suggestions =
    next.length > 0 ? next : firstUntried({ poses, progress, tier });
  if (suggestions.length === 0) return null;
  const untried = isNewcomer(progress) ? 'home.startHere' : 'home.tryNext';

  return (
    <Section title={t(next.length > 0 ? 'home.practiceNext' : untried)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4"
      >
        {suggestions.map((suggestion) => (
          <SuggestionCard
            key={suggestion.pose.id}
            pose={suggestion.pose}
            reason={reasonFor(suggestion, now, t)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const SuggestionCard = memo(function SuggestionCard({
  pose,
  reason,
}: {
  pose: Pose;
  reason: string;
}): ReactElement {
  const name = usePoseName(pose);
  const openPose = useOpenPose();
  const { side, note } = useReminder(pose.id);
  const width = CARD_WIDTH * useTextScale();

  return (
    <View style={{ width }}>
      <Card
        label={[name, reason, side, note].filter(Boolean).join(', ')}
        onPress={() => openPose(pose)}
        className="grow"
      >
        {/* Beside a card with more words, the picture takes the spare height. */}
        <View style={{ minHeight: PICTURE_HEIGHT }} className="grow bg-stage">
          <View className="absolute inset-0">
            <Picture mediaKey={pose.thumb_key} />
          </View>
        </View>
        <View className="p-2.5">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {reason}
          </Text>
          <Reminder poseId={pose.id} />
        </View>
      </Card>
    </View>
  );
});

function reasonFor(suggestion: Suggestion, now: number, t: TFunction): string {
  switch (suggestion.reason) {
    case 'learning': {
      const count = dayjs(now)
        .startOf('day')
        .diff(dayjs(suggestion.since).startOf('day'), 'day');
      return count > 0
        ? t('home.learningFor', { count })
        : t('home.startedToday');
    }
    case 'inFlows':
      return t('home.inFlows', { count: suggestion.flowCount });
    case 'nextAtLevel':
      return t('home.nextAtLevel');
    case 'untried':
      return t('home.notTried');
  }
}
