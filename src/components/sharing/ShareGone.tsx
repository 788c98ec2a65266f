import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplyDraft } from '@/hooks/sharing/useReplyDraft';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Users } from '../icons';
import { Section } from '../Section';
import { Text } from '../Text';

/** A share that has ended. A half-written reply can still be copied. */
export function ShareGone({ shareId }: { shareId: string }): ReactElement {
  const { t } = useTranslation();
  const { text } = useReplyDraft(shareId).form;

  return (
    <>
      <EmptyState
        icon={Users}
        title={t('shared.gone')}
        body={t('shared.goneBody')}
      />
      {text.trim() !== '' && (
        <Section title={t('replies.unsent')}>
          <Card className="p-3">
            <Text selectable>{text}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}
