import type { Language } from '@/rules/languages';
import { withoutInvisibles } from '@/rules/text';
import {
  aside,
  button,
  heading,
  htmlDocument,
  paragraph,
  quietLink,
} from '../pages/layout';
import { wordsIn } from '../pages/words';
import type { Mail } from './mailer';

/** All that a mail may say of a share. The sender's message is not among it. */
export interface MailedShare {
  sender_name: string;
  flow_title: string;
  language: Language;
  /** The address has no account. */
  is_invitation: boolean;
}

/** What mail apps turn into links, which would lend our name to a stranger's. */
const LINK_PATTERNS = {
  domain: /[^\s.][.。]\p{L}[\p{L}\p{M}]/u,
  scheme: /:\/\/|\p{L}:\S|\\\\/u,
  mailbox: /\S@\S/,
  ipAddress: /\d(\.\d+){3}/,
  phoneNumber: /\d([\s()./-]{0,3}\d){6}/,
  // In a subject, this would be decoded into any of the above.
  encodedWord: /=\?/,
};

export function shareMail(
  {
    sender_name: name,
    flow_title: title,
    language,
    is_invitation,
  }: MailedShare,
  publicUrl: string,
  unsubscribeToken: string
): Mail {
  const t = wordsIn(language);
  const subject = looksLikeLink(name)
    ? t('shareMail.subjectUnnamed')
    : t('shareMail.subject', { name });
  const titles = looksLikeLink(title) ? [] : [t('shareMail.title', { title })];
  const advice = t(
    is_invitation ? 'shareMail.invitation' : 'shareMail.reminder'
  );
  const openUrl = `${publicUrl}/open?lang=${language}`;
  const unsubscribeUrl = `${publicUrl}/unsubscribe/${unsubscribeToken}?lang=${language}`;

  return {
    subject,
    text: [
      subject,
      ...titles,
      advice,
      openUrl,
      t('shareMail.why'),
      `${t('shareMail.unsubscribe')}\n${unsubscribeUrl}`,
    ].join('\n\n'),
    html: htmlDocument(language, subject, [
      ...titles.map(heading),
      paragraph(advice),
      button(t('signInPage.open'), openUrl),
      aside(t('shareMail.why')),
      quietLink(t('shareMail.unsubscribe'), unsubscribeUrl),
    ]),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

function looksLikeLink(text: string): boolean {
  const plain = withoutInvisibles(text).normalize('NFKC');
  return Object.values(LINK_PATTERNS).some((pattern) => pattern.test(plain));
}
