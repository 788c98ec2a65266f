import { createStore, type StoreApi } from 'zustand/vanilla';
import { speak } from '@/i18n';
import { languageFor } from '@/i18n/phoneLanguage';
import {
  readAppearance,
  SYSTEM_APPEARANCE,
  writeAppearance,
  type Appearance,
} from '@/storage/appearance';
import { readDismissed, writeDismissed } from '@/storage/dismissed';
import type { Shelf } from '@/storage/shelf';
import type { Account } from '@/sync/account';
import { NO_DATA, type AccountData } from '@/sync/accountData';
import { showStorageFault } from './toast';

interface PreferencesState extends Appearance {
  /** Names of the cards and banners that were closed for good. */
  dismissed: string[];
}

/** What this phone remembers of its look. It is read before the first screen, so nothing flashes. */
export interface Preferences {
  state: StoreApi<PreferencesState>;
  /** Takes the language and theme from this account alone, now and as they change. */
  follow: (account: Account) => void;
  dismiss: (name: string) => void;
}

export async function openPreferences(shelf: Shelf): Promise<Preferences> {
  const appearance =
    (await readAppearance(shelf).catch(showStorageFault)) ?? SYSTEM_APPEARANCE;
  const dismissed = (await readDismissed(shelf).catch(showStorageFault)) ?? [];
  const state = createStore<PreferencesState>(() => ({
    ...appearance,
    dismissed,
  }));
  speak(languageFor(appearance.language));

  function adopt({ me }: AccountData): void {
    const { language, theme } = me.profile;
    const before = state.getState();
    if (me.profile.id === NO_DATA.me.profile.id) return;
    if (language === before.language && theme === before.theme) return;

    speak(languageFor(language));
    state.setState({ language, theme });
    writeAppearance(shelf, { language, theme }).catch(showStorageFault);
  }

  let unfollow: (() => void) | undefined;

  return {
    state,
    follow(account) {
      unfollow?.();
      adopt(account.shown.getState());
      unfollow = account.shown.subscribe(adopt);
    },
    dismiss(name) {
      const names = [...state.getState().dismissed, name];
      state.setState({ dismissed: names });
      writeDismissed(shelf, names).catch(showStorageFault);
    },
  };
}
