import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import type { Sharing } from '@/hooks/sharing/useSharing';
import { formatAgo } from '@/i18n/format';
import { LIMITS } from '@/rules/limits';
import type { SentShare } from '@/rules/schemas/share';
import { DangerDialog } from '../DangerDialog';
import { NotLoaded } from '../NotLoaded';
import { PersonRow } from '../PersonRow';
import { Section } from '../Section';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

export function Recipients({
  sharing: { current, revoke },
}: {
  sharing: Sharing;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [revoking, setRevoking] = useState<SentShare>();
  if (!current.data) return <NotLoaded query={current} skeleton="rows" />;
  const { shares } = current.data;

  return (
    <Section
      title={t('share.recipients', {
        used: shares.length,
        limit: LIMITS.recipientsPerFlow,
      })}
    >
      {shares.length === 0 && (
        <Text tone="muted">{t('share.noRecipients')}</Text>
      )}
      {shares.map((share) => (
        <PersonRow
          key={share.id}
          name={share.recipient_email}
          detail={t('share.when', {
            ago: formatAgo(share.created_at, now),
          })}
        >
          <TextButton
            tone="danger"
            label={t('share.revoke')}
            spokenLabel={t('share.revokeFor', {
              address: share.recipient_email,
            })}
            onPress={() => setRevoking(share)}
          />
        </PersonRow>
      ))}
      {revoking && (
        <DangerDialog
          title={t('share.revokeTitle')}
          body={t('share.revokeBody', { address: revoking.recipient_email })}
          confirmLabel={t('share.revoke')}
          onConfirm={() => revoke(revoking.id)}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Section>
  );
}
