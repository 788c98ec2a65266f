import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import { useLogDraft } from '@/hooks/log/useLog';
import { useShown } from '@/hooks/useShown';
import type { LogEntry } from '@/rules/schemas/log';
import { hasChanges } from '@/rules/training/entryDraft';
import { statusReached } from '@/rules/training/improvement';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Camera } from '../icons';
import { StatusTag } from '../poses/PoseTags';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { EntryThumb } from './EntryThumb';

interface EntryRowProps {
  entry: LogEntry;
  /** In place of its picture and name, where the screen is about its pose. */
  title?: string;
  /** It is on the entry's own screen: it shows the whole note, and opens nothing. */
  isOpen?: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  title,
  isOpen,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, pose_id, note, photo_key } = entry;
  const name = useStepName(entry);
  const history = useShown(({ progress }) => progress[pose_id ?? '']?.history);
  const status = statusReached(entry, history ?? []);
  const side = entry.side && t(`steps.side.${entry.side}`);
  const unsaved = hasChanges(useLogDraft(id)) && t('log.hasDraft');
  const spoken = [
    title ?? name,
    side,
    status && t(`status.${status}`),
    photo_key && t('log.photo.title'),
    note,
    unsaved,
  ];

  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      onPress={isOpen ? undefined : () => router.navigate(`/log/${id}`)}
      className="mb-2 min-h-11 flex-row"
    >
      {title === undefined && (
        <EntryThumb
          poseId={pose_id}
          className={pose_id ? 'min-h-20 w-16' : 'min-h-14 w-16'}
        />
      )}
      <View className="flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 px-3 py-2">
        <TextColumn width={110}>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="strong" className="max-w-full">
              {title ?? name}
            </Text>
            {side !== null && <Tag label={side} tone="learning" />}
            {photo_key !== null && <Icon of={Camera} tone="muted" size={16} />}
          </View>
          {note !== '' && (
            <Text
              variant="small"
              tone="muted"
              numberOfLines={isOpen ? undefined : 2}
            >
              {note}
            </Text>
          )}
          {unsaved !== false && (
            <Text variant="small" tone="accent">
              {unsaved}
            </Text>
          )}
        </TextColumn>
        {status && <StatusTag status={status} />}
      </View>
    </Card>
  );
});
