import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { PhonePlatform } from '@/rules/schemas/device';

export const platform: PhonePlatform =
  Platform.OS === 'android' ? 'android' : 'ios';

export const appVersion: string | undefined = Constants.expoConfig?.version;
