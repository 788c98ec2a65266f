import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFlow, useIsEditable } from '@/hooks/flows/useFlows';
import { useRecording } from '@/hooks/practice/useRecording';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Timer } from '../icons';
import { Notice } from '../Notice';
import { Row, Rows } from '../Rows';
import { Text } from '../Text';

interface SetTimingProps {
  flowId: string;
  onReview: () => void;
  /** The buttons that start a recording. */
  children: ReactNode;
}

/** The way to record a flow's holds, or to the recording that still waits to be saved. */
export function SetTiming({
  flowId,
  onReview,
  children,
}: SetTimingProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useFlow(flowId) !== undefined;
  const isEditable = useIsEditable(flowId);
  const { holds } = useRecording(flowId);
  const [isOpen, setIsOpen] = useState(false);

  if (holds.size > 0)
    return (
      <Notice icon={Timer} title={t('timing.unsaved')} body={t('drafts.note')}>
        <Button
          compact
          variant="secondary"
          label={t('common.open')}
          onPress={onReview}
        />
      </Notice>
    );
  if (!isOwn || !isEditable) return null;

  return (
    <>
      <Rows>
        <Row
          icon={Timer}
          label={t('timing.action')}
          onPress={() => setIsOpen(true)}
        />
      </Rows>
      {isOpen && (
        <BottomSheet
          title={t('timing.action')}
          footer={children}
          onClose={() => setIsOpen(false)}
        >
          <Text>{t('timing.how')}</Text>
        </BottomSheet>
      )}
    </>
  );
}
