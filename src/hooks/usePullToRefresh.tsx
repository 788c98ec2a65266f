import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { usePalette } from '@/context/SchemeContext';
import { showFailure } from '@/session/toast';
import { whenOnline } from './useOnline';

/** A list's `refreshControl`. It spins for a pull only, never for a background refresh. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const account = useAccount();
  const { accent, panel } = usePalette();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    account
      .refresh()
      .catch(showFailure)
      .finally(() => setRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => whenOnline(refresh)}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={panel}
    />
  );
}
