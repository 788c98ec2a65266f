import type { FastifyInstance } from 'fastify';
import { magicLinkSchema } from '@/rules/schemas/signIn';
import {
  aside,
  button,
  htmlDocument,
  paragraph,
} from '../../server/src/pages/layout';
import type { Mailbox } from '../../server/test/mailbox';

interface ReceivedMail {
  to: string;
  time: string;
  subject: string;
  html: string;
}

/** Shows what the SMTP mailbox has received, at /dev/mail. */
export function addMailRoutes(app: FastifyInstance, mailbox: Mailbox): void {
  const mails: ReceivedMail[] = [];

  // The mailbox files mail by address, so the order of arrival is noted here.
  app.addHook('onSend', (request, reply, _payload, done) => {
    if (
      request.routeOptions.url === '/auth/magic-link' &&
      reply.statusCode === 204
    ) {
      const { email: to } = magicLinkSchema.parse(request.body);
      const mail = mailbox.mailsTo(to).at(-1);
      if (mail) mails.push({ ...mail, to, time: new Date().toLocaleString() });
    }
    done();
  });

  app.get('/dev/mail', (_request, reply) => {
    const entries = mails.map(
      ({ to, time, subject }, index) =>
        aside(`To ${to}, ${time}`) + button(subject, `/dev/mail/${index}`)
    );
    const intro = paragraph(
      mails.length > 0
        ? 'Newest first. Reload to see new mail.'
        : 'No mail yet. Ask the app for a sign-in link, then reload.'
    );
    return reply
      .type('text/html')
      .send(htmlDocument('en', 'Dev mailbox', [intro, ...entries.reverse()]));
  });

  app.get<{ Params: { index: string } }>(
    '/dev/mail/:index',
    ({ params }, reply) => {
      const mail = mails[Number(params.index)];
      return mail
        ? reply.type('text/html').send(mail.html)
        : reply.redirect('/dev/mail');
    }
  );
}
