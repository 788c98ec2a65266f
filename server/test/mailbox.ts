import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { readSignInCode } from '@/rules/signInCode';

interface Mail {
  subject: string;
  text: string;
  html: string;
}

export interface Mailbox {
  url: string;
  /** Oldest first. A mail is here by the time the API has answered. */
  mailsTo: (address: string) => Mail[];
  /** The sign-in code in the newest mail to the address. */
  codeFor: (address: string) => string;
  /** Answers mail for the address with 550 and this reason from now on. */
  refuse: (address: string, reason: string) => void;
  close: () => Promise<void>;
}

/** A real SMTP server on a loopback port, which keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const mails = new Map<string, Mail[]>();
  const refusals = new Map<string, Error>();
  const mailsTo = (address: string): Mail[] => mails.get(address) ?? [];

  const smtp = new SMTPServer({
    // Its built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(refusals.get(address)),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const mail = { subject, text, html: html || '' };
        for (const { address } of envelope.rcptTo)
          mails.set(address, [...mailsTo(address), mail]);
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no fault of the mailbox.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mailsTo,
    codeFor: (address) => {
      const code = readSignInCode(mailsTo(address).at(-1)?.text ?? '');
      if (!code) throw new Error(`No sign-in code was mailed to ${address}`);
      return code;
    },
    refuse: (address, reason) => refusals.set(address, new Error(reason)),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
