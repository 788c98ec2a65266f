import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStepName } from '@/hooks/flows/useStepName';
import { useNow } from '@/hooks/useNow';
import { formatAgo } from '@/i18n/format';
import { BLANK_ITEM, type FlowItem } from '@/rules/schemas/flowItem';
import type { Reply } from '@/rules/schemas/reply';
import { Card } from '../Card';
import { joinFacts } from '../flows/describeSteps';
import { Flag } from '../icons';
import { MoreMenu } from '../MoreMenu';
import { PersonLine } from '../PersonRow';
import { Text } from '../Text';

interface ReplyCardProps {
  reply: Reply;
  /** The flow's steps. */
  items: FlowItem[];
  onReport: () => void;
}

/** One reply in full. */
export function ReplyCard({
  reply,
  items,
  onReport,
}: ReplyCardProps): ReactElement {
  const { t } = useTranslation();
  const ago = formatAgo(reply.created_at, useNow());
  const index = items.findIndex(({ id }) => id === reply.item_id);
  const stepName = useStepName(items[index] ?? BLANK_ITEM);

  return (
    <Card className="mb-2 gap-2 p-3">
      <PersonLine
        name={reply.sender_name}
        detail={joinFacts(index >= 0 && `${index + 1}. ${stepName}`, ago)}
      >
        <MoreMenu
          title={reply.sender_name}
          actions={[
            { icon: Flag, label: t('shared.report.action'), run: onReport },
          ]}
        />
      </PersonLine>
      <Text selectable tone={reply.text ? 'ink' : 'competent'}>
        {reply.text || t('replies.gotIt')}
      </Text>
    </Card>
  );
}
