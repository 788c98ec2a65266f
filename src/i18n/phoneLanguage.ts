import { getLocales } from 'expo-localization';
import { firstSupportedLanguage, type Language } from '@/rules/languages';

/** The language that a profile's setting stands for on this phone. */
export function languageFor(setting: Language | 'system'): Language {
  if (setting !== 'system') return setting;
  return firstSupportedLanguage(
    getLocales().map(({ languageTag }) => languageTag)
  );
}
