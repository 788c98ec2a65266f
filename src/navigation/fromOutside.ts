import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '@/context/ServicesContext';

type Navigation = ReturnType<typeof useNavigationContainerRef>;

/** iOS shows whatever opens above a sheet as another sheet. */
function closeSheets(navigation: Navigation): void {
  const options: { presentation?: string } | undefined =
    navigation.getCurrentOptions();
  if ((options?.presentation ?? 'card') === 'card') return;

  const sheet = navigation.getCurrentRoute();
  navigation.goBack();
  // A sheet may refuse to close, to ask about unsaved work.
  if (navigation.getCurrentRoute() !== sheet) closeSheets(navigation);
}

/** Opens a share from wherever the user happens to be. */
export function useOpenShare(): (shareId: string) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (shareId) => {
      closeSheets(navigation);
      router.navigate(`/shared/${shareId}`);
    },
    [navigation]
  );
}

/** While signed in: follows taps on notifications, and makes way for the links that the router follows. */
export function useLinksFromOutside(): void {
  const { push } = useServices();
  const navigation = useNavigationContainerRef();
  const openShare = useOpenShare();

  // A tap made while signed out is heard here too, once the user has signed in.
  useEffect(() => push.onOpen(openShare), [push, openShare]);

  useEffect(() => {
    const links = Linking.addEventListener('url', () =>
      closeSheets(navigation)
    );
    return () => links.remove();
  }, [navigation]);
}
