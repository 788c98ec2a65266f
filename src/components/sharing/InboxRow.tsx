import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { formatAgo } from '@/i18n/format';
import type { ReceivedShare } from '@/rules/schemas/share';
import { FlowRow } from '../flows/FlowRow';

export function InboxRow({ share }: { share: ReceivedShare }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const unread = share.seen_at === null;

  return (
    <FlowRow
      flow={share.flow}
      lead={t('push.title', { name: share.sender_name })}
      remark={formatAgo(share.created_at, now)}
      highlighted={unread}
      onPress={() => router.navigate(`/shared/${share.id}`)}
    >
      {unread && (
        <View
          role="img"
          aria-label={t('inbox.unread')}
          className="h-2 w-2 bg-accent"
        />
      )}
    </FlowRow>
  );
}
