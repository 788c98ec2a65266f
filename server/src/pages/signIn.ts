import type { Language } from '@/rules/languages';
import { formatSignInCode } from '@/rules/signInCode';
import type { Mail } from '../mail/mailer';
import { aside, button, codeBox, htmlDocument, paragraph } from './layout';
import { wordsIn } from './words';

/** Links to our page and not to the app, because mail readers remove app links. */
export function signInMail(
  publicUrl: string,
  code: string,
  language: Language
): Mail {
  const t = wordsIn(language);
  const link = `${publicUrl}/sign-in?code=${code}&lang=${language}`;
  const typed = formatSignInCode(code);
  return {
    subject: t('mail.subject'),
    text: [
      t('mail.intro'),
      link,
      t('mail.orCode'),
      typed,
      t('mail.validity'),
      t('mail.ignore'),
    ].join('\n\n'),
    html: htmlDocument(language, t('mail.subject'), [
      paragraph(t('mail.intro')),
      button(t('mail.button'), link),
      paragraph(t('mail.orCode')),
      codeBox(typed),
      aside(t('mail.validity')),
      aside(t('mail.ignore')),
    ]),
  };
}

/** Only hands the code on. Mail scanners open links, so the page must not spend it. */
export function signInPage(
  appLink: string,
  code: string | null,
  language: Language
): string {
  const t = wordsIn(language);
  if (!code)
    return htmlDocument(language, t('mail.subject'), [
      paragraph(t('signInPage.broken')),
    ]);

  return htmlDocument(language, t('signInPage.title'), [
    button(t('signInPage.open'), `${appLink}sign-in?code=${code}`),
    paragraph(t('mail.orCode')),
    codeBox(formatSignInCode(code)),
    aside(t('mail.validity')),
  ]);
}
