import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { useShown } from '@/hooks/useShown';
import { findEntry } from '@/rules/training/log';
import { draftedEntry } from '@/rules/training/entryDraft';
import { Text } from '../Text';
import { EntryRow } from './EntryRow';

/** Half-edited entries that another phone has deleted. Saving one makes it anew. */
export function StrandedDrafts(): ReactNode {
  const { t } = useTranslation();
  const log = useShown((data) => data.log);
  const entries = Object.values(useStore(useAccount().drafts.log.state))
    .flatMap((draft) => draftedEntry(draft) ?? [])
    .filter(({ id }) => !findEntry(log, id));
  if (entries.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="label" tone="muted" className="py-2">
        {t('notSaved.title')}
      </Text>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </>
  );
}
