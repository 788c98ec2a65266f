import type { Language } from '@/rules/languages';
import { aside, button, heading, htmlDocument, paragraph } from './layout';
import cs from './legal/cs.json';
import de from './legal/de.json';
import el from './legal/el.json';
import en from './legal/en.json';
import es from './legal/es.json';
import fr from './legal/fr.json';
import it from './legal/it.json';
import nl from './legal/nl.json';
import pl from './legal/pl.json';
import pt from './legal/pt.json';
import ru from './legal/ru.json';
import sk from './legal/sk.json';
import uk from './legal/uk.json';

const TEXTS: Record<Language, typeof en> = {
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

export function legalPage(
  name: keyof typeof en,
  language: Language,
  contactEmail: string
): string {
  const { title, sections, contact } = TEXTS[language][name];
  return htmlDocument(language, title, [
    ...sections.flatMap((section) => [
      heading(section.heading),
      paragraph(section.text),
    ]),
    aside(contact),
    button(contactEmail, `mailto:${contactEmail}`),
  ]);
}
