import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { PushTarget } from '@/services/push/message';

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

export function routeOf(
  target: PushTarget
): `/shared/${string}` | `/flow/${string}/replies` {
  return 'shareId' in target
    ? `/shared/${target.shareId}`
    : `/flow/${target.repliesTo}/replies`;
}

/** Opens what a push is about, from wherever the user happens to be. */
export function useOpenPush(): (target: PushTarget) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (target) => {
      closeSheets(navigation);
      router.navigate(routeOf(target));
    },
    [navigation]
  );
}

/** While signed in: follows taps on notifications, and makes way for the links that the router follows. */
export function useLinksFromOutside(): void {
  const { push } = useServices();
  const navigation = useNavigationContainerRef();
  const open = useOpenPush();

  // A tap made while signed out is heard here too, once the user has signed in.
  useEffect(() => push.onOpen(open), [push, open]);

  useEffect(() => {
    const links = Linking.addEventListener('url', () =>
      closeSheets(navigation)
    );
    return () => links.remove();
  }, [navigation]);
}
