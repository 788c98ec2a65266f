import type { Language } from '@/rules/languages';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Functions, so that launching evaluates only the languages in use. */
export const LOAD_LANGUAGE: Record<
  Language,
  () => { strings: object; dates: ILocale }
> = {
  en: () => ({
    strings: require('./locales/en.json'),
    dates: require('dayjs/locale/en'),
  }),
  cs: () => ({
    strings: require('./locales/cs.json'),
    dates: require('dayjs/locale/cs'),
  }),
  de: () => ({
    strings: require('./locales/de.json'),
    dates: require('dayjs/locale/de'),
  }),
  es: () => ({
    strings: require('./locales/es.json'),
    dates: require('dayjs/locale/es'),
  }),
  fr: () => ({
    strings: require('./locales/fr.json'),
    dates: require('dayjs/locale/fr'),
  }),
  it: () => ({
    strings: require('./locales/it.json'),
    dates: require('dayjs/locale/it'),
  }),
  nl: () => ({
    strings: require('./locales/nl.json'),
    dates: require('dayjs/locale/nl'),
  }),
  pl: () => ({
    strings: require('./locales/pl.json'),
    dates: require('dayjs/locale/pl'),
  }),
  pt: () => ({
    strings: require('./locales/pt.json'),
    dates: require('dayjs/locale/pt-br'),
  }),
  sk: () => ({
    strings: require('./locales/sk.json'),
    dates: require('dayjs/locale/sk'),
  }),
  el: () => ({
    strings: require('./locales/el.json'),
    dates: require('dayjs/locale/el'),
  }),
  ru: () => ({
    strings: require('./locales/ru.json'),
    dates: require('dayjs/locale/ru'),
  }),
  uk: () => ({
    strings: require('./locales/uk.json'),
    dates: require('dayjs/locale/uk'),
  }),
};
