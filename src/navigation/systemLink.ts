import { clearInitialURL, getLinkingURL } from 'expo-linking';

interface SystemLink {
  path: string;
  /** The app is starting. */
  initial: boolean;
}

/**
 * Android restarts an app that it had killed with the link of its first start, and
 * React Native drops the one that was just tapped. expo-linking keeps the newest.
 */
export function redirectSystemPath({ path, initial }: SystemLink): string {
  const newest = initial ? getLinkingURL() : null;
  // It keeps it as long as the process lives, so the next start would follow it again.
  clearInitialURL();
  return newest ?? path;
}
