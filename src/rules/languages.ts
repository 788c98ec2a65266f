export const LANGUAGES = [
  'en',
  'cs',
  'de',
  'es',
  'fr',
  'it',
  'nl',
  'pl',
  'pt',
  'sk',
  'el',
  'ru',
  'uk',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language in its own name. Hermes has no Intl.DisplayNames. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  cs: 'Čeština',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  sk: 'Slovenčina',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
};

/** The first of the tags ("pt-BR", "de") that the app speaks, else English. */
export function firstSupportedLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const [code] = tag.trim().toLowerCase().split(/[-_]/);
    const language = LANGUAGES.find((supported) => supported === code);
    if (language) return language;
  }
  return 'en';
}
