import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query, which the rest of the app asks, whether we are online and in front. */
export function watchConnectivity(): void {
  // Left on, NetInfo would poll a Google address from every iPhone.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // Null means not known yet, which must not block anything.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) =>
      setOnline(isConnected !== false)
    )
  );

  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => {
      // iOS reports no network change that happened in the background.
      if (state === 'active') void NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => listener.remove();
  });
}
