import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { UserX } from '@/components/icons';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { PersonRow } from '@/components/PersonRow';
import { TextButton } from '@/components/TextButton';
import { useBlocks } from '@/hooks/sharing/useBlocks';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/i18n/format';

export default function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { blocks, unblock, ending } = useBlocks();

  return (
    <Page title={t('blocked.title')}>
      {!blocks.data && <NotLoaded query={blocks} skeleton="rows" />}
      {blocks.data?.length === 0 && (
        <EmptyState
          icon={UserX}
          title={t('blocked.empty')}
          body={t('blocked.emptyBody')}
        />
      )}
      {blocks.data?.map(({ id, sender_name: name, created_at }) => (
        <PersonRow
          key={id}
          name={name}
          detail={t('blocked.since', {
            date: formatDate(created_at, language),
          })}
        >
          <TextButton
            label={t('blocked.unblock')}
            spokenLabel={t('blocked.unblockName', { name })}
            busy={ending.includes(id)}
            onPress={() => unblock(id)}
          />
        </PersonRow>
      ))}
    </Page>
  );
}
