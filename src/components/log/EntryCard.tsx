import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { explainEntry } from '@/hooks/log/useSaveLog';
import { usePose, usePoseName, useStatus } from '@/hooks/poses/usePoses';
import { useIsCramped } from '@/hooks/useTextScale';
import { vibrateFor } from '@/motion/haptics';
import { LIMITS } from '@/rules/limits';
import { STATUSES, type Status } from '@/rules/schemas/progress';
import { isBlankLine, type DraftEntry } from '@/rules/training/logDraft';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { GROWING_FIELD } from '../editor/growingField';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { X } from '../icons';
import { STATUS_ICONS } from '../poses/statusIcons';
import { Text } from '../Text';
import { EntryThumb } from './EntryThumb';
import { PhotoField } from './PhotoField';
import { SideChips } from './SideChips';

interface EntryCardProps {
  entry: DraftEntry;
  onChange: (entryId: string, fields: Partial<DraftEntry>) => void;
  /** Absent for an entry that is in the log already. */
  onRemove?: (entryId: string) => void;
}

/** All that an entry can have, and none of it needed but its name. */
export const EntryCard = memo(function EntryCard({
  entry,
  onChange,
  onRemove,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const { id, pose_id } = entry;
  const poseName = usePoseName(usePose(pose_id));
  const name = pose_id ? poseName : entry.label?.trim() || t('log.entry');
  const problems = explainEntry(entry);
  const named = (what: string): string => t('log.named', { what, name });

  return (
    <Card className="gap-2 p-2">
      <View className="flex-row gap-2">
        <EntryThumb poseId={pose_id} className="w-[72px] rounded-sm" />
        <View className="flex-1 gap-1">
          <View className="min-h-11 flex-row items-center">
            {pose_id ? (
              <Text role="heading" variant="strong" className="flex-1">
                {name}
              </Text>
            ) : (
              <Field
                labelHidden
                label={t('log.pick')}
                placeholder={t(cramped ? 'editor.label' : 'log.pick')}
                value={entry.label ?? ''}
                onChangeText={(label) => onChange(id, { label })}
                autoFocus={entry.label === null}
                limit={LIMITS.stepLabel}
                error={isBlankLine(entry) ? undefined : problems.label}
                enterKeyHint="done"
                className="flex-1"
              />
            )}
            {onRemove && (
              <IconButton
                bare
                icon={X}
                label={named(t('common.remove'))}
                onPress={() => onRemove(id)}
              />
            )}
          </View>
          <SideChips
            label={named(t('editor.side'))}
            value={entry.side}
            onChange={(side) => onChange(id, { side })}
          />
        </View>
      </View>
      {pose_id !== null && !onRemove && (
        <Text variant="label" tone="muted">
          {t('log.statusNow')}
        </Text>
      )}
      {pose_id !== null && (
        <StatusChips
          label={named(t('pose.status'))}
          poseId={pose_id}
          chosen={entry.status}
          onChange={(status) => onChange(id, { status })}
        />
      )}
      <View className="flex-row items-start gap-1">
        <Field
          {...GROWING_FIELD}
          labelHidden
          label={named(t('log.note'))}
          placeholder={t('log.notePlaceholder')}
          value={entry.note}
          onChangeText={(note) => onChange(id, { note })}
          limit={LIMITS.entryNote}
          error={problems.note}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          className="flex-1"
        />
        <PhotoField
          entry={entry}
          name={name}
          onChange={(photo_key) => onChange(id, { photo_key })}
        />
      </View>
    </Card>
  );
});

interface StatusChipsProps {
  label: string;
  poseId: string;
  chosen: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

/** They start at the pose's status. A second tap on a choice takes it back. */
function StatusChips({
  label,
  poseId,
  chosen,
  onChange,
}: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const current = useStatus(poseId);
  const cramped = useIsCramped();

  function choose(status: Status): void {
    vibrateFor.statusChanged();
    onChange(status === chosen || status === current ? undefined : status);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1"
    >
      {STATUSES.map((status) => (
        <Chip
          key={status}
          role="radio"
          group={label}
          icon={cramped ? undefined : STATUS_ICONS[status]}
          tone={status}
          label={t(`status.${status}`)}
          checked={status === (chosen ?? current)}
          onPress={() => choose(status)}
        />
      ))}
    </View>
  );
}
