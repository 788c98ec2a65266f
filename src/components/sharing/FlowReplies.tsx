import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Flow } from '@/rules/schemas/flow';
import type { Reply } from '@/rules/schemas/reply';
import { answered, unreadIds } from '@/rules/sharing/inbox';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ChevronRight, Reply as ReplyArrow } from '../icons';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { describeReply } from './describeReply';

const MOST_BESIDE_A_STEP = 2;

interface RepliesProps {
  flow: Flow;
  replies: Reply[];
}

/** "5 of 8 answered", which leads to the replies. */
export function Answered({ flow, replies }: RepliesProps): ReactNode {
  const { t } = useTranslation();
  if (replies.length === 0) return null;

  return (
    <Card
      onPress={() => openReplies(flow)}
      className="min-h-[52px] flex-row items-center gap-2 px-3 py-2"
    >
      <Icon of={ReplyArrow} tone="competent" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="max-w-full">
          {t('replies.answered', answered(flow, replies))}
        </Text>
        {unreadIds(replies).length > 0 && (
          <Tag label={t('inbox.new')} tone="accent" />
        )}
      </View>
      <Icon of={ChevronRight} tone="muted" size={18} />
    </Card>
  );
}

/** The latest replies on one step, under its row. */
export function StepReplies({ flow, replies }: RepliesProps): ReactNode {
  const { t } = useTranslation();
  const more = replies.length - MOST_BESIDE_A_STEP;
  if (replies.length === 0) return null;

  return (
    <Card
      onPress={() => openReplies(flow)}
      className="-mt-1 mb-3 ml-8 min-h-11 justify-center gap-1 px-3 py-2"
    >
      {replies.slice(0, MOST_BESIDE_A_STEP).map((reply) => (
        <Text key={reply.id} variant="small" tone="competent" numberOfLines={3}>
          <Text variant="small">{reply.sender_name}</Text>{' '}
          {describeReply(reply, t)}
        </Text>
      ))}
      {more > 0 && (
        <Text variant="small" tone="muted">
          {t('share.moreChips', { number: more })}
        </Text>
      )}
    </Card>
  );
}

function openReplies({ id }: Flow): void {
  router.navigate(`/flow/${id}/replies`);
}
