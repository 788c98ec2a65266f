import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useIsSent } from '@/hooks/shell/useOutbox';
import { useNow } from '@/hooks/useNow';
import { formatAgo } from '@/i18n/format';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { ReceivedShare } from '@/rules/schemas/share';
import { showFailure } from '@/session/toast';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Card } from '../Card';
import { Emblem } from '../Emblem';
import { Check, Reply } from '../icons';
import { Text } from '../Text';
import { ReplySheet } from './ReplySheet';
import { useWithName } from './useWithName';

/** Who shared the flow and what they wrote, with the two ways to answer. */
export function SenderCard({ share }: { share: ReceivedShare }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { withName, nameDialog } = useWithName();
  const now = useNow();
  const allSent = useIsSent(share.id);
  const [writing, setWriting] = useState(false);
  const count = share.reply_count;

  function send(text: string, item_id?: string): void {
    actions.inbox.reply(share, { id: randomUUID(), text, item_id });
  }

  function write(): void {
    if (count < LIMITS.repliesPerShare) withName(() => setWriting(true));
    else showFailure(new Refusal('too_many_replies'));
  }

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row gap-3">
        <Emblem of={share.sender_name} />
        <View className="flex-1 justify-center">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="max-w-full">
              {share.sender_name}
            </Text>
            <Text variant="small" tone="muted" className="max-w-full">
              {formatAgo(share.created_at, now)}
            </Text>
          </View>
          {share.message ? <Text selectable>{share.message}</Text> : null}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {count === 0 ? (
          <Button
            compact
            variant="secondary"
            icon={Check}
            label={t('replies.gotIt')}
            onPress={() => withName(() => send(''))}
            className="max-w-full grow"
          />
        ) : (
          <Announcement
            variant="small"
            tone={allSent ? 'competent' : 'muted'}
            className="max-w-full grow"
          >
            {allSent ? t('replies.sent', { count }) : t('replies.waiting')}
          </Announcement>
        )}
        <Button
          compact
          variant="secondary"
          icon={Reply}
          label={t('replies.reply')}
          onPress={write}
          className="max-w-full grow"
        />
      </View>
      {writing && (
        <ReplySheet
          share={share}
          onSend={send}
          onClose={() => setWriting(false)}
        />
      )}
      {nameDialog}
    </Card>
  );
}
