import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { GoneScreen } from '@/components/GoneScreen';
import { Header } from '@/components/Header';
import { LayoutGrid, Lock, PenLine, Trash } from '@/components/icons';
import { DayField } from '@/components/log/DayField';
import { describeDay } from '@/components/log/describeDay';
import { EntryCard } from '@/components/log/EntryCard';
import { EntryPhoto } from '@/components/log/EntryPhoto';
import { EntryRow } from '@/components/log/EntryRow';
import { SaveButton } from '@/components/log/SaveButton';
import { MoreMenu } from '@/components/MoreMenu';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/context/AccountContext';
import { discardWithUndo } from '@/hooks/discardWithUndo';
import { useCanLog, useEntry, useLogDraft } from '@/hooks/log/useLog';
import { deleteWithUndo } from '@/hooks/log/useSaveLog';
import { useOpenPose, usePose } from '@/hooks/poses/usePoses';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useToday } from '@/hooks/useNow';
import { usePaywall } from '@/navigation/paywall';
import { goBack } from '@/navigation/routes';
import type { LogEntry } from '@/rules/schemas/log';
import { draftOn, hasChanges } from '@/rules/training/entryDraft';
import { withChange, type LogDraft } from '@/rules/training/logDraft';
import { POSE_ASPECT } from '@/theme';

/** One entry, to edit. A lapsed member only reads it, unless they have a draft of it. */
export default function LogEntryScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { openPaywall } = usePaywall();
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const kept = useLogDraft(id);
  const entry = useEntry(id) ?? (hasChanges(kept) ? kept?.opened : undefined);
  const isEditable = useCanLog() || hasChanges(kept);
  useFreshTopic('log');
  if (!entry)
    return <GoneScreen topics={['log']} icon={PenLine} title={t('log.gone')} />;

  const draft = draftOn(entry, kept);
  const photoKey = draft.entries[0]?.photo_key;
  const action = isEditable ? (
    <SaveButton draft={draft} />
  ) : (
    <Button
      variant="secondary"
      icon={Lock}
      label={t('flows.edit')}
      onPress={() => openPaywall({ lock: 'log' })}
      className="flex-1"
    />
  );

  return (
    <Screen footer={action}>
      <Header title={t('log.entry')}>
        <EntryMenu entry={entry} />
      </Header>
      <ScrollBody>
        {isEditable ? (
          <EntryForm id={id} draft={draft} />
        ) : (
          <Section title={describeDay(entry.day, today, i18n)}>
            <EntryRow isOpen entry={entry} />
          </Section>
        )}
        {photoKey ? (
          <EntryPhoto
            photoKey={photoKey}
            description={t('log.photo.title')}
            aspectRatio={POSE_ASPECT}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}

interface EntryFormProps {
  id: string;
  draft: LogDraft;
}

function EntryForm({ id, draft }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const drafts = useAccount().drafts.log;
  const change = (fields: Partial<LogDraft>): void =>
    void drafts.keep(id, { ...draft, ...fields });

  return (
    <>
      <DayField day={draft.day} onChange={(day) => change({ day })} />
      {draft.entries.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          onChange={(entryId, fields) =>
            change({ entries: withChange(draft.entries, entryId, fields) })
          }
        />
      ))}
      {hasChanges(draft) && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-4">
          <Text variant="small" tone="muted">
            {t('drafts.note')}
          </Text>
          <TextButton
            tone="danger"
            label={t('common.discard')}
            onPress={() => discardWithUndo(drafts, id, draft)}
          />
        </View>
      )}
    </>
  );
}

function EntryMenu({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const pose = usePose(entry.pose_id);
  const openPose = useOpenPose();
  const canLog = useCanLog();

  function remove(): void {
    goBack();
    deleteWithUndo(account, entry);
  }

  const actions: ComponentProps<typeof MoreMenu>['actions'] = [];
  if (pose)
    actions.push({
      icon: LayoutGrid,
      label: t('log.openPose'),
      run: () => openPose(pose),
    });
  if (canLog)
    actions.push({
      icon: Trash,
      tone: 'danger',
      label: t('common.delete'),
      run: remove,
    });
  return (
    actions.length > 0 && <MoreMenu title={t('log.entry')} actions={actions} />
  );
}
