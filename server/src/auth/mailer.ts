import { createTransport } from 'nodemailer';
import type { Language } from '@/rules/languages';
import type { Config } from '../config';
import { signInMail } from '../pages/signIn';

// Well inside the app's own wait, so that it hears why no mail is coming.
const SMTP_TIMEOUT_MS = 8000;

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
