import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from './ListCell';

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 12 };

// FlashList would otherwise hold the visible row in place, and hide a new first one.
const NO_ANCHOR = { disabled: true };

/** A recycling list with the app's gutters. Each row brings its own bottom margin. */
export function List<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={GUTTERS}
      // So that keys can scroll rows that hold only text.
      tabIndex={0}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
