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

type Strings = Pick<typeof en, 'mail' | 'signInPage'>;
type Translation = { [Group in keyof Strings]?: Partial<Strings[Group]> };

const TRANSLATIONS: Record<Language, Translation> = {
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

/** The words of the sign-in mail and its page, with English for any that are missing. */
export function signInStrings(
  language: Language
): Strings['mail'] & Strings['signInPage'] {
  const { mail, signInPage } = TRANSLATIONS[language];
  return { ...en.mail, ...en.signInPage, ...mail, ...signInPage };
}
