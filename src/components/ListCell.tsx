import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A list's frame around one row. A layout can be reported after its row has gone, as
 * while typing a search, and FlashList then throws: Shopify/flash-list#2291.
 * So a layout goes to the row that the cell holds now, or to none.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const onRowLayout = useRef(onLayout);

  useLayoutEffect(() => {
    onRowLayout.current = onLayout;
    return () => {
      onRowLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...view} onLayout={(event) => onRowLayout.current?.(event)} />;
}
