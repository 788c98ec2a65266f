import { createTransport } from 'nodemailer';
import type { Config } from '../config';

const CONNECTIONS = 5;

// Soon enough that no firewall has silently dropped the connection.
const CLOSE_IDLE_MS = 10_000;

// RFC 3463's bad mailbox, domain and syntax. Other refusals, such as a denied
// relay, are our fault and not the address's.
const UNKNOWN_MAILBOX = /\b5\d\d[ -]5\.1\.[123]\b/;

export interface Mail {
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  /** Random by default. */
  messageId?: string;
}

export interface Mailer {
  send: (email: string, mail: Mail) => Promise<void>;
  close: () => void;
}

/** A mail that is not handed over within `mailMs` fails, and is not sent later. */
export function createMailer(config: Config, mailMs: number): Mailer {
  const smtp = createTransport({
    url: config.smtpUrl,
    pool: true,
    maxConnections: CONNECTIONS,
    idleTimeout: CLOSE_IDLE_MS,
  });

  return {
    async send(email, mail) {
      await smtp.sendMail({
        from: config.mailFrom,
        to: { name: '', address: email },
        ...mail,
        signal: AbortSignal.timeout(mailMs),
      });
    },
    close: () => smtp.close(),
  };
}

/** Whether sending failed because the mail server knows no such address. */
export function isUnknownMailbox(error: unknown): boolean {
  return error instanceof Error && UNKNOWN_MAILBOX.test(error.message);
}
