import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { readSignInCode } from '@/rules/signInCode';

interface Mail {
  to: string;
  receivedAt: Date;
  /** Each as it was sent, unfolded, by its name in lower case. */
  headers: Record<string, string>;
  subject: string;
  text: string;
  html: string;
}

export interface Mailbox {
  url: string;
  /** Oldest first. */
  mails: readonly Mail[];
  /** A sign-in mail is here by the time the API has answered. */
  mailsTo: (address: string) => Mail[];
  /** The sign-in code in the newest sign-in mail to the address. */
  codeFor: (address: string) => string;
  /** Answers mail for the address with 550 and this reason from now on. */
  refuse: (address: string, reason: string) => void;
  close: () => Promise<void>;
}

/** A real SMTP server on a loopback port, which keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const refusals = new Map<string, Error>();
  const mailsTo = (address: string): Mail[] =>
    mails.filter(({ to }) => to === address);

  const smtp = new SMTPServer({
    // Its built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(refusals.get(address)),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(
        ({ subject = '', text = '', html, headerLines }) => {
          const headers = Object.fromEntries(
            headerLines.map(({ key, line }) => [
              key,
              line
                .slice(key.length + 1)
                .replace(/\s+/g, ' ')
                .trim(),
            ])
          );
          const mail = {
            receivedAt: new Date(),
            headers,
            subject,
            text,
            html: html || '',
          };
          for (const { address } of envelope.rcptTo)
            mails.push({ ...mail, to: address });
          done();
        },
        done
      );
    },
  });
  // A sender that is killed mid-mail is no fault of the mailbox.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    mailsTo,
    codeFor: (address) => {
      const mail = mailsTo(address).findLast(({ text }) =>
        text.includes('/sign-in?')
      );
      const code = readSignInCode(mail?.text ?? '');
      if (!code) throw new Error(`No sign-in code was mailed to ${address}`);
      return code;
    },
    refuse: (address, reason) => refusals.set(address, new Error(reason)),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
