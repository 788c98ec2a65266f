import type { Language } from '@/rules/languages';
import { formatSignInCode } from '@/rules/signInCode';
import { aside, button, codeBox, htmlDocument, paragraph } from './layout';
import { signInStrings } from './signInStrings';

interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** Links to our page and not to the app, because mail readers remove app links. */
export function signInMail(
  publicUrl: string,
  code: string,
  language: Language
): Mail {
  const words = signInStrings(language);
  const link = `${publicUrl}/sign-in?code=${code}&lang=${language}`;
  const typed = formatSignInCode(code);
  return {
    subject: words.subject,
    text: [
      words.intro,
      link,
      words.orCode,
      typed,
      words.validity,
      words.ignore,
    ].join('\n\n'),
    html: htmlDocument(language, words.subject, [
      paragraph(words.intro),
      button(words.button, link),
      paragraph(words.orCode),
      codeBox(typed),
      aside(words.validity),
      aside(words.ignore),
    ]),
  };
}

/** Only hands the code on. Mail scanners open links, so the page must not spend it. */
export function signInPage(
  appLink: string,
  code: string | null,
  language: Language
): string {
  const words = signInStrings(language);
  if (!code)
    return htmlDocument(language, words.subject, [paragraph(words.broken)]);

  return htmlDocument(language, words.title, [
    button(words.open, `${appLink}sign-in?code=${code}`),
    paragraph(words.orCode),
    codeBox(formatSignInCode(code)),
    aside(words.validity),
  ]);
}
