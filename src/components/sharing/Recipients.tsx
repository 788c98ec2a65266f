import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFlowLink } from '@/hooks/sharing/useFlowLink';
import type { FlowRecipients } from '@/hooks/sharing/useRecipients';
import { useReplies } from '@/hooks/sharing/useReplies';
import { useNow } from '@/hooks/useNow';
import { formatAgo } from '@/i18n/format';
import { LIMITS } from '@/rules/limits';
import type { Flow } from '@/rules/schemas/flow';
import type { Reply } from '@/rules/schemas/reply';
import type { SentShare } from '@/rules/schemas/share';
import { NotLoaded } from '../NotLoaded';
import { PersonLine } from '../PersonRow';
import { Rows } from '../Rows';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { describeReply } from './describeReply';
import { RevokeDialog } from './RevokeDialog';

/** Who has the flow, what each last answered, and the way to revoke. */
export function Recipients({
  flow,
  current,
  revoke,
  ending,
}: FlowRecipients & { flow: Flow }): ReactNode {
  const { t } = useTranslation();
  const replies = useReplies(flow);
  const link = useFlowLink(flow);
  const [revoking, setRevoking] = useState<SentShare>();
  if (!current.data)
    return current.isEnabled && <NotLoaded query={current} skeleton="rows" />;

  const { shares } = current.data;
  const lastReplyTo = ({ id }: SentShare): Reply | undefined =>
    replies.find(({ share_id }) => share_id === id);
  const answered = shares.filter(lastReplyTo).length;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          role="heading"
          variant="label"
          tone="muted"
          className="max-w-full"
        >
          {t('share.recipients', {
            used: shares.length,
            limit: LIMITS.recipientsPerFlow,
          })}
        </Text>
        {answered > 0 && (
          <Text variant="label" tone="muted" className="max-w-full">
            {t('replies.answered', { number: answered, total: shares.length })}
          </Text>
        )}
      </View>
      {shares.length > 0 ? (
        <Rows>
          {shares.map((share) => (
            <Recipient
              key={share.id}
              share={share}
              reply={lastReplyTo(share)}
              isEnding={ending.some(({ shareId }) => shareId === share.id)}
              onRevoke={setRevoking}
            />
          ))}
        </Rows>
      ) : (
        <Text tone="muted">
          {t(link.url ? 'link.audience' : 'share.noRecipients')}
        </Text>
      )}
      {revoking && (
        <RevokeDialog
          share={revoking}
          isLinkOn={link.url !== null}
          revoke={revoke}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </View>
  );
}

interface RecipientProps {
  share: SentShare;
  reply: Reply | undefined;
  isEnding: boolean;
  onRevoke: (share: SentShare) => void;
}

/** A key in the form above re-renders no row. */
const Recipient = memo(function Recipient({
  share,
  reply,
  isEnding,
  onRevoke,
}: RecipientProps): ReactElement {
  const { t } = useTranslation();
  const ago = formatAgo(share.created_at, useNow());
  const address = share.recipient_email;

  return (
    <View className="py-2">
      <PersonLine
        name={address}
        detail={reply ? describeReply(reply, t) : t('share.when', { ago })}
        tone={reply && 'competent'}
      >
        <TextButton
          tone="danger"
          label={t('share.revoke')}
          spokenLabel={t('share.revokeFor', { address })}
          busy={isEnding}
          onPress={() => onRevoke(share)}
        />
      </PersonLine>
    </View>
  );
});
