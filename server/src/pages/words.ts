import { createInstance, type TFunction } from 'i18next';
import type { Language } from '@/rules/languages';
import cs from '@/i18n/locales/cs.json';
import de from '@/i18n/locales/de.json';
import el from '@/i18n/locales/el.json';
import en from '@/i18n/locales/en.json';
import es from '@/i18n/locales/es.json';
import fr from '@/i18n/locales/fr.json';
import it from '@/i18n/locales/it.json';
import nl from '@/i18n/locales/nl.json';
import pl from '@/i18n/locales/pl.json';
import pt from '@/i18n/locales/pt.json';
import ru from '@/i18n/locales/ru.json';
import sk from '@/i18n/locales/sk.json';
import uk from '@/i18n/locales/uk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STRINGS: Record<Language, object> = {
  cs,
  de,
  el,
  en,
  es,
  fr,
  it,
  nl,
  pl,
  pt,
  ru,
  sk,
  uk,
};

const i18n = createInstance();

void i18n.init({
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(STRINGS).map(([language, translation]) => [
      language,
      { translation },
    ])
  ),
  initAsync: false,
  // Whatever writes HTML escapes the whole sentence.
  interpolation: { escapeValue: false },
});

/** The app's own strings, for pages and mail. English stands in for any that is missing. */
export function wordsIn(language: Language): TFunction {
  return i18n.getFixedT(language);
}
