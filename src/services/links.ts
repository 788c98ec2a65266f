import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Links } from './types';

export const links: Links = {
  async openInApp(url) {
    await Linking.openURL(url);
  },
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
