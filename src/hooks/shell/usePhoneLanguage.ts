import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useSession } from '@/context/SessionContext';
import { speak } from '@/i18n';
import { languageFor } from '@/i18n/phoneLanguage';

/** Keeps "System" in step with the phone. Android changes language without restarting the app. */
export function usePhoneLanguage(): void {
  const { preferences } = useSession();
  const locales = useLocales();
  useEffect(
    () => speak(languageFor(preferences.state.getState().language)),
    [preferences, locales]
  );
}
