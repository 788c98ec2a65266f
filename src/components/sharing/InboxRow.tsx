import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFlow } from '@/hooks/flows/useFlows';
import { useStepName } from '@/hooks/flows/useStepName';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/rules/flows/times';
import { totalSeconds } from '@/rules/flows/timing';
import { BLANK_ITEM, type FlowItem } from '@/rules/schemas/flowItem';
import type { Reply } from '@/rules/schemas/reply';
import type { ReceivedShare } from '@/rules/schemas/share';
import { isUpdated, type InboxEntry } from '@/rules/sharing/inbox';
import { Card } from '../Card';
import { describeCount, joinFacts } from '../flows/describeSteps';
import { StepThumb } from '../flows/StepThumb';
import { RowEnd } from '../RowEnd';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { describeReply } from './describeReply';

export function ShareRow({ share }: { share: ReceivedShare }): ReactElement {
  const { t } = useTranslation();
  const { flow, message } = share;
  const total = totalSeconds(flow.items);
  return (
    <InboxRow
      entry={share}
      sentence="inbox.shared"
      subject={flow.title}
      detail={
        message
          ? t('share.quote', { text: message })
          : joinFacts(
              describeCount(flow.items, t),
              total > 0 && formatTime(total)
            )
      }
      picture={firstPose(flow.items)}
      updated={isUpdated(share)}
      onPress={() => router.navigate(`/shared/${share.id}`)}
    />
  );
}

export function ReplyRow({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation();
  const items = useFlow(reply.flow_id)?.items ?? [];
  const step = items.find(({ id }) => id === reply.item_id);
  const stepName = useStepName(step ?? BLANK_ITEM);
  return (
    <InboxRow
      entry={reply}
      sentence="inbox.replied"
      subject={step ? stepName : reply.flow_title}
      detail={describeReply(reply, t)}
      picture={step ?? firstPose(items)}
      onPress={() => router.navigate(`/flow/${reply.flow_id}/replies`)}
    />
  );
}

interface InboxRowProps {
  entry: InboxEntry;
  sentence: 'inbox.shared' | 'inbox.replied';
  subject: string;
  detail: string;
  picture: FlowItem | undefined;
  updated?: boolean;
  onPress: () => void;
}

function InboxRow({
  entry,
  sentence,
  subject,
  detail,
  picture,
  updated,
  onPress,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const unread = entry.seen_at === null;
  const bold: Record<string, string> = { name: entry.sender_name, subject };
  // Split before the names go in, so that nothing in them is taken for a mark.
  const parts = t(sentence, { name: '|name|', subject: '|subject|' }).split(
    '|'
  );

  return (
    <Card onPress={onPress} highlighted={unread} className="flex-row">
      <StepThumb item={picture ?? BLANK_ITEM} className="min-h-20 w-16" />
      <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 px-2.5 py-2">
        <TextColumn width={120}>
          <Text>
            {parts.map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <Text key={part} variant="strong">
                  {bold[part]}
                </Text>
              )
            )}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        </TextColumn>
        <RowEnd>
          <Text variant="small" tone="muted">
            {describeAge(entry.created_at, now, t)}
          </Text>
          {unread && <Tag label={t('inbox.new')} tone="accent" />}
          {!unread && updated && (
            <Tag label={t('inbox.updated')} tone="learning" />
          )}
        </RowEnd>
      </View>
    </Card>
  );
}

function firstPose(items: readonly FlowItem[]): FlowItem | undefined {
  return items.find(({ pose_id }) => pose_id);
}

/** "5 min", "1 h", "Mon" or "2 Jan". */
function describeAge(time: string, now: number, t: TFunction): string {
  const since = (unit: 'minute' | 'hour' | 'day' | 'year'): number =>
    dayjs(now).diff(time, unit);
  if (since('minute') < 1) return t('inbox.now');
  if (since('hour') < 1) return t('inbox.minutes', { number: since('minute') });
  if (since('day') < 1) return t('inbox.hours', { number: since('hour') });
  if (since('day') < 6) return dayjs(time).format('ddd');
  return dayjs(time).format(since('year') < 1 ? 'D MMM' : 'MMM YYYY');
}
