import { createTransport } from 'nodemailer';
import type { Language } from '@/rules/languages';
import type { Config } from '../config';
import { signInMail } from '../pages/signIn';

// Well inside the app's own wait, so that it hears why no mail is coming.
const SMTP_TIMEOUT_MS = 8000;

// RFC 3463's bad mailbox, domain and syntax. Other refusals, such as a denied
// relay, are our fault and not the address's.
const UNKNOWN_MAILBOX = /\b5\d\d[ -]5\.1\.[123]\b/;

type SendCode = (
  email: string,
  code: string,
  language: Language
) => Promise<void>;

export function createMailer(config: Config): SendCode {
  const smtp = createTransport({
    url: config.smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (email, code, language) => {
    await smtp.sendMail({
      from: config.mailFrom,
      to: { name: '', address: email },
      ...signInMail(config.publicUrl, code, language),
    });
  };
}

/** Whether sending failed because the mail server knows no such address. */
export function isUnknownMailbox(error: unknown): boolean {
  return error instanceof Error && UNKNOWN_MAILBOX.test(error.message);
}
