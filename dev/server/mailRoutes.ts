import type { FastifyInstance } from 'fastify';
import {
  aside,
  button,
  htmlDocument,
  paragraph,
} from '../../server/src/pages/layout';
import type { Mailbox } from '../../server/test/mailbox';

/** Shows what the SMTP mailbox has received, at /dev/mail. */
export function addMailRoutes(app: FastifyInstance, mailbox: Mailbox): void {
  const { mails } = mailbox;

  app.get('/dev/mail', (_request, reply) => {
    const entries = mails.map(
      ({ to, receivedAt, subject }, index) =>
        aside(`To ${to}, ${receivedAt.toLocaleString()}`) +
        button(subject, `/dev/mail/${index}`)
    );
    const intro = paragraph(
      mails.length > 0
        ? 'Newest first. Reload to see new mail.'
        : 'No mail yet. Ask the app for a sign-in link, or share a flow with a new address, then reload.'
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
