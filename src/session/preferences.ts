import { createStore, type StoreApi } from 'zustand/vanilla';
import { speak } from '@/i18n';
import { languageFor } from '@/i18n/phoneLanguage';
import type { PracticeChoices } from '@/rules/practice/choices';
import {
  APPEARANCE,
  DISMISSED,
  PRACTICE,
  type Appearance,
  type StoredPreference,
} from '@/storage/preferences';
import type { Shelf } from '@/storage/shelf';
import type { Account } from '@/sync/account';
import type { AccountData } from '@/sync/topics';
import { showStorageFault } from './toast';

interface PreferencesState extends Appearance {
  /** Names of the cards and banners that were closed for good. */
  dismissed: string[];
  practice: PracticeChoices;
}

/** What this phone remembers of its look. It is read before the first screen, so nothing flashes. */
export interface Preferences {
  state: StoreApi<PreferencesState>;
  /** Takes the language and theme from this account alone, now and as they change. */
  follow: (account: Account) => void;
  dismiss: (name: string) => void;
  choosePractice: (change: Partial<PracticeChoices>) => void;
  /** Leaves nothing of the last user's for the next. */
  reset: () => void;
}

export async function openPreferences(shelf: Shelf): Promise<Preferences> {
  async function read<Value>(stored: StoredPreference<Value>): Promise<Value> {
    return (await stored.read(shelf).catch(showStorageFault)) ?? stored.initial;
  }

  const appearance = await read(APPEARANCE);
  const dismissed = await read(DISMISSED);
  const practice = await read(PRACTICE);
  const state = createStore<PreferencesState>(() => ({
    ...appearance,
    dismissed,
    practice,
  }));
  speak(languageFor(appearance.language));

  function show({ language, theme }: Appearance): void {
    const before = state.getState();
    if (language === before.language && theme === before.theme) return;

    speak(languageFor(language));
    state.setState({ language, theme });
    APPEARANCE.write(shelf, { language, theme }).catch(showStorageFault);
  }

  function adopt({ me }: AccountData): void {
    // Until it has loaded, the profile is a stand-in with no id.
    if (me.profile.id) show(me.profile);
  }

  function setDismissed(names: string[]): void {
    state.setState({ dismissed: names });
    DISMISSED.write(shelf, names).catch(showStorageFault);
  }

  function choosePractice(change: Partial<PracticeChoices>): void {
    const choices = { ...state.getState().practice, ...change };
    state.setState({ practice: choices });
    PRACTICE.write(shelf, choices).catch(showStorageFault);
  }

  let unfollow: (() => void) | undefined;

  return {
    state,
    follow(account) {
      adopt(account.shown.getState());
      unfollow = account.shown.subscribe(adopt);
    },
    dismiss: (name) => setDismissed([...state.getState().dismissed, name]),
    choosePractice,
    reset() {
      unfollow?.();
      show(APPEARANCE.initial);
      if (state.getState().dismissed.length > 0) setDismissed([]);
      if (state.getState().practice !== PRACTICE.initial)
        choosePractice(PRACTICE.initial);
    },
  };
}
