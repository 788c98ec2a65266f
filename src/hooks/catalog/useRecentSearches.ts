import { useCallback } from 'react';
import { useAccount } from '@/context/AccountContext';
import { withSearch } from '@/rules/search/recent';
import { useFieldDraft } from '../useFieldDraft';

/** One search a line, among the texts that this phone keeps for the user. */
const RECENT_SEARCHES = 'recent-searches';

export function useRecentSearches(): { recent: string[]; clear: () => void } {
  const [text, setText] = useFieldDraft(RECENT_SEARCHES);
  return { recent: linesOf(text), clear: () => setText('') };
}

export function useRememberSearch(): (query: string) => void {
  const { fields } = useAccount().drafts;
  return useCallback(
    (query) => {
      const recent = linesOf(fields.state.getState()[RECENT_SEARCHES] ?? '');
      void fields.keep(RECENT_SEARCHES, withSearch(recent, query).join('\n'));
    },
    [fields]
  );
}

function linesOf(text: string): string[] {
  return text.split('\n').filter(Boolean);
}
