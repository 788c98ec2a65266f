import type { ReactElement } from 'react';
import { useReminder } from '@/hooks/log/useReminder';
import { Text } from '../Text';

/** The lines under a pose's name that say what to work on. */
export function Reminder({ poseId }: { poseId: string }): ReactElement {
  const { side, note } = useReminder(poseId);
  return (
    <>
      {side !== undefined && (
        <Text variant="small" tone="accent">
          {side}
        </Text>
      )}
      {note !== undefined && (
        <Text variant="small" numberOfLines={2}>
          {note}
        </Text>
      )}
    </>
  );
}
