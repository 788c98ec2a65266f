import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { CalendarDays, Plus, Trash } from '@/components/icons';
import { KeyboardScroll } from '@/components/KeyboardScroll';
import { Loaded } from '@/components/Loaded';
import { DayField } from '@/components/log/DayField';
import { describeDay } from '@/components/log/describeDay';
import { EntryCard } from '@/components/log/EntryCard';
import { OtherSources } from '@/components/log/OtherSources';
import { SaveButton } from '@/components/log/SaveButton';
import { MoreMenu } from '@/components/MoreMenu';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { discardWithUndo } from '@/hooks/discardWithUndo';
import {
  changeClass,
  classDraft,
  removeFromClass,
} from '@/hooks/log/logDrafts';
import { useLogDraft } from '@/hooks/log/useLog';
import { useToday } from '@/hooks/useNow';
import {
  NEW_CLASS,
  withChange,
  type DraftEntry,
} from '@/rules/training/logDraft';

/** Every change is in the draft at once, so leaving asks nothing and loses nothing. */
export default function LogClassScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const drafts = account.drafts.log;
  const draft = useLogDraft(NEW_CLASS) ?? classDraft(account);
  const today = useToday();
  // What is added today to a class that was left half done gets that class's day.
  const [leftOverDay] = useState(draft.day === today ? undefined : draft.day);

  const change = useCallback(
    (id: string, fields: Partial<DraftEntry>) =>
      changeClass(account, (entries) => withChange(entries, id, fields)),
    [account]
  );
  const remove = useCallback(
    (id: string) => removeFromClass(account, id),
    [account]
  );
  const discard = (): void => discardWithUndo(drafts, NEW_CLASS, draft);

  return (
    <Screen footer={<SaveButton draft={draft} />}>
      <Header title={t('log.logClass')}>
        {draft.entries.length > 0 && (
          <MoreMenu
            title={t('log.logClass')}
            actions={[
              {
                icon: Trash,
                tone: 'danger',
                label: t('common.discard'),
                run: discard,
              },
            ]}
          />
        )}
      </Header>
      <Loaded topics={['catalog', 'progress']} skeleton="rows">
        <FlatList
          data={draft.entries}
          renderItem={({ item }) => (
            <View className="pb-2">
              <EntryCard entry={item} onChange={change} onRemove={remove} />
            </View>
          )}
          renderScrollComponent={(props) => <KeyboardScroll {...props} />}
          // On Android, a field that is clipped loses its focus.
          removeClippedSubviews={false}
          contentContainerClassName="px-4 pb-6"
          ListHeaderComponent={
            <View className="gap-4 pb-4">
              {draft.day === leftOverDay && (
                <Notice
                  icon={CalendarDays}
                  title={describeDay(draft.day, today, i18n)}
                  body={t('editor.resumed')}
                />
              )}
              <DayField
                day={draft.day}
                onChange={(day) =>
                  void drafts.keep(NEW_CLASS, { ...draft, day })
                }
              />
            </View>
          }
          ListFooterComponent={
            <OtherSources>
              <Button
                compact
                variant="secondary"
                icon={Plus}
                label={t('editor.addPoses')}
                onPress={() => router.navigate('/log/poses')}
                className="w-full"
              />
            </OtherSources>
          }
        />
      </Loaded>
    </Screen>
  );
}
