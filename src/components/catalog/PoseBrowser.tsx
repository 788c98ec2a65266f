import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { usePoseSearch } from '@/hooks/catalog/usePoseSearch';
import { useRememberSearch } from '@/hooks/catalog/useRecentSearches';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useHasLargeText } from '@/hooks/useTextScale';
import type { Pose } from '@/rules/schemas/pose';
import type { PoseMatch } from '@/rules/search';
import {
  needsProgress,
  NO_FILTER,
  type PoseFilter,
} from '@/rules/search/filter';
import { NotLoaded } from '../NotLoaded';
import { SearchField } from '../SearchField';
import { LevelChips } from './LevelChips';
import { NoMatches } from './NoMatches';
import { PoseGrid } from './PoseGrid';
import { RecentSearches } from './RecentSearches';
import { ResultsHeader } from './ResultsHeader';
import { ShapeButton } from './ShapeButton';

export interface PoseBrowserHandle {
  /** Empties the field and keeps it focused. Without a query it does nothing. */
  readyForNextName: () => void;
  /** Drops the query and the filters. */
  showAll: () => void;
}

interface PoseBrowserProps {
  /** Keep its identity stable, or every card re-renders with the screen. */
  onPress: (pose: Pose) => void;
  /** Turns on picking: the ids picked so far, in order, with any repeats. */
  picked?: readonly string[];
  /** What the Enter key does with the first match while picking, if not what a tap does. */
  onEnter?: (pose: Pose) => void;
  /** Leads the grid while nothing is typed. */
  suggestions?: ReactElement;
  /** A further way on when no name matches what was typed. */
  noMatchAction?: (query: string) => ReactNode;
  ref?: Ref<PoseBrowserHandle>;
}

/** Search, filters and the grid. The Catalog and "Add poses" are both this. */
export function PoseBrowser({
  onPress,
  picked,
  onEnter = onPress,
  suggestions,
  noMatchAction,
  ref,
}: PoseBrowserProps): ReactElement {
  const { t } = useTranslation();
  // Never deferred: FlashList drops layouts as it renders, and throws if that render is paused.
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  // It outlasts the field's focus, or the grid would jump as a drag hides the keyboard.
  const [offersRecent, setOffersRecent] = useState(false);
  const query = text.trim();
  const results = usePoseSearch(query, filter);
  const missing = useMissingTopic(
    needsProgress(filter) ? ['catalog', 'progress'] : ['catalog']
  );
  const matches = missing ? [] : results.matches;
  const rememberSearch = useRememberSearch();
  const hasLargeText = useHasLargeText();
  const field = useRef<TextInput>(null);
  const grid = useRef<FlashListRef<PoseMatch[]>>(null);

  const scrollToTop = useCallback(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  useEffect(scrollToTop, [scrollToTop, query, filter]);

  const choose = useCallback(
    (pose: Pose) => {
      if (query) rememberSearch(query);
      setOffersRecent(false);
      onPress(pose);
    },
    [query, rememberSearch, onPress]
  );

  function submit(): void {
    if (!query || !matches[0]) return;
    rememberSearch(query);
    if (!picked) return;
    setOffersRecent(false);
    onEnter(matches[0].pose);
  }

  function emptyField(): void {
    if (text === '') return;
    setText('');
    field.current?.focus();
  }

  function browse(by: PoseFilter): void {
    setText('');
    setFilter(by);
    setOffersRecent(false);
    Keyboard.dismiss();
  }

  useImperativeHandle(ref, () => ({
    readyForNextName: emptyField,
    showAll: () => browse(NO_FILTER),
  }));

  const wayOn = query !== '' && noMatchAction?.(query);

  return (
    <>
      <View className="gap-2 px-4 pb-1">
        <View className="flex-row gap-2">
          <SearchField
            ref={field}
            label={t('catalog.search')}
            placeholder={t(
              hasLargeText ? 'catalog.search' : 'catalog.searchHint'
            )}
            value={text}
            onChangeText={setText}
            onClear={emptyField}
            onFocus={() => {
              setOffersRecent(!picked?.length);
              if (!query) scrollToTop();
            }}
            onSubmitEditing={submit}
            submitBehavior={picked ? 'submit' : 'blurAndSubmit'}
            className="flex-1"
          />
          <ShapeButton
            filter={filter}
            count={missing ? undefined : matches.length}
            onChange={setFilter}
          />
        </View>
        <LevelChips filter={filter} onChange={setFilter} />
      </View>
      <PoseGrid
        ref={grid}
        matches={matches}
        query={query}
        picked={picked}
        onPress={choose}
        header={
          <>
            {!query && offersRecent && <RecentSearches onChoose={setText} />}
            {!query && suggestions}
            <ResultsHeader
              query={query}
              filter={filter}
              results={missing ? undefined : results}
              onFilter={setFilter}
              onBrowse={browse}
            />
          </>
        }
        footer={matches[0]?.close && wayOn}
        empty={
          missing ? (
            <NotLoaded query={missing} skeleton="grid" />
          ) : (
            <NoMatches
              favoritesOnly={filter.favoritesOnly && !query}
              hidden={results.hidden}
              onFilter={setFilter}
              onClear={() => browse(NO_FILTER)}
            >
              {wayOn}
            </NoMatches>
          )
        }
      />
    </>
  );
}
