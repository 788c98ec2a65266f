// Hermes has no Intl.PluralRules, and i18next would quietly use one/other.
import 'intl-pluralrules';
import dayjs from 'dayjs';
import { createInstance } from 'i18next';
import type { Language } from '@/rules/languages';
import { LOAD_LANGUAGE } from './strings';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: LOAD_LANGUAGE.en().strings } },
  initAsync: false,
  // React Native draws text, not HTML: escaping would garble apostrophes.
  interpolation: { escapeValue: false },
});

/** Switches every string and date to the language, loading it on first use. */
export function speak(language: Language): void {
  if (i18n.language === language) return;
  const { strings, dates } = LOAD_LANGUAGE[language]();
  i18n.addResourceBundle(language, 'translation', strings);
  dayjs.locale(dates);
  void i18n.changeLanguage(language);
}
