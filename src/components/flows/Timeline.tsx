import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '@/rules/flows/times';
import { totalSeconds } from '@/rules/flows/timing';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Announcement } from '../Announcement';
import { Text } from '../Text';

/** With more holds than this, the gaps between them would be all there is to see. */
const MOST_SEGMENTS = 40;

interface TimelineProps {
  heading: string;
  items: readonly FlowItem[];
  musicSeconds: number | null;
}

/** Heads a flow's steps. With holds, it shows their total against the music's length. */
export function Timeline({
  heading,
  items,
  musicSeconds,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const holds = items.flatMap(({ seconds }) => seconds || []);
  const total = totalSeconds(items);
  const spare = musicSeconds ? musicSeconds - total : 0;
  const withoutHold = items.length - holds.length;
  const isTimed = total > 0;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text role="heading" variant="label" tone="muted" className="shrink">
          {heading}
        </Text>
        {isTimed && (
          <Text variant="label" tone={spare < 0 ? 'danger' : 'ink'}>
            {musicSeconds
              ? t('steps.ofMusic', {
                  total: formatTime(total),
                  length: formatTime(musicSeconds),
                })
              : formatTime(total)}
          </Text>
        )}
      </View>
      {isTimed && (
        <Bar
          holds={holds.length > MOST_SEGMENTS ? [total] : holds}
          total={total}
          spare={spare}
        />
      )}
      {spare < 0 && (
        <Announcement variant="small" tone="danger">
          {t('steps.overMusic', { time: formatTime(-spare) })}
        </Announcement>
      )}
      {isTimed && withoutHold > 0 && (
        <Text variant="small" tone="muted">
          {t('steps.withoutHold', { number: withoutHold })}
        </Text>
      )}
    </View>
  );
}

interface BarProps {
  holds: number[];
  total: number;
  /** Seconds of music left over. Negative when the steps outlast it. */
  spare: number;
}

function Bar({ holds, total, spare }: BarProps): ReactElement {
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5">
      {holds.map((flexGrow, index) => (
        <View key={index} style={{ flexGrow }} className="bg-fill" />
      ))}
      {spare > 0 && <View style={{ flexGrow: spare }} className="bg-line" />}
      {spare < 0 && (
        <View
          style={{ width: `${(100 * -spare) / total}%` }}
          className="absolute bottom-0 right-0 top-0 bg-danger"
        />
      )}
    </View>
  );
}
