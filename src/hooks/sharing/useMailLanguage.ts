import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { firstSupportedLanguage } from '@/rules/languages';
import { takeTurns } from '@/storage/turns';
import { useShown } from '../useShown';

/** Tells the server what "System" stands for on this phone, so that mail is worded in it too. */
export function useMailLanguage(): void {
  const { api } = useAccount();
  const language = firstSupportedLanguage(
    useLocales().map(({ languageTag }) => languageTag)
  );
  // Until it has loaded, the profile is a stand-in with no id.
  const followsPhone = useShown(
    ({ me }) => me.profile.id !== '' && me.profile.language === 'system'
  );

  // Or an earlier language could arrive last.
  const [inTurn] = useState(takeTurns);

  useQuery({
    queryKey: ['phone-language', language],
    enabled: followsPhone,
    refetchOnWindowFocus: false,
    async queryFn() {
      await inTurn(() => api.reportLanguage(language));
      return language;
    },
  });
}
