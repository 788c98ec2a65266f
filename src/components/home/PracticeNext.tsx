import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useOpenPose, usePoseName, usePoses } from '@/hooks/usePoses';
import { useShown, useTier } from '@/hooks/useShown';
import { practiceNext, startHere, type Suggestion } from '@/rules/practiceNext';
import { POSE_ASPECT } from '@/theme';
import { Card } from '../Card';
import { Picture } from '../Picture';
import { Section } from '../Section';
import { MAX_TEXT_SCALE, Text } from '../Text';

const CARD_WIDTH = 160;

/** The rule gives a newcomer nothing, so she gets the first poses of the catalog instead. */
export function PracticeNext(): ReactNode {
  const { t } = useTranslation();
  const poses = usePoses();
  const tier = useTier();
  const progress = useShown((data) => data.progress);
  const flows = useShown((data) => data.flows);

  const next = practiceNext({ poses, progress, flows, tier });
  const suggestions =
    next.length > 0 ? next : startHere({ poses, progress, tier });
  if (suggestions.length === 0) return null;

  return (
    <Section
      title={t(next.length > 0 ? 'home.practiceNext' : 'home.startHere')}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4"
      >
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.pose.id} suggestion={suggestion} />
        ))}
      </ScrollView>
    </Section>
  );
}

function SuggestionCard({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactElement {
  const { pose } = suggestion;
  const name = usePoseName(pose);
  const reason = useReason(suggestion);
  const openPose = useOpenPose();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={{ width: CARD_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE) }}>
      <Card
        label={`${name}, ${reason}`}
        onPress={() => openPose(pose)}
        className="grow"
      >
        <View style={{ aspectRatio: POSE_ASPECT }} className="bg-stage">
          <Picture mediaKey={pose.thumb_key} />
        </View>
        <View className="p-2.5">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {reason}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function useReason(suggestion: Suggestion): string {
  const { t } = useTranslation();
  const { clock } = useAccount();

  switch (suggestion.reason) {
    case 'learning': {
      const count = dayjs(clock.now())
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
    case 'startHere':
      return t('home.notTried');
  }
}
