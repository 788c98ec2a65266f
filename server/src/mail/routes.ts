import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { readStoreLinks } from '../pages/appLinks';
import {
  button,
  htmlDocument,
  paragraph,
  postButton,
  quietLink,
} from '../pages/layout';
import { languageOf, sendPage } from '../pages/serving';
import { wordsIn } from '../pages/words';
import { readUnsubscribeToken, unsubscribe } from './unsubscribe';

const paramsSchema = z.object({ token: z.string() });

/** The pages that mail about a share leads to. */
export async function mailPageRoutes(
  app: FastifyInstance,
  { config, pool }: Context
): Promise<void> {
  // A mail app posts a form, in either encoding. Only the address matters.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, _body, done) => done(null)
  );

  app.get('/open', async (request, reply) => {
    const language = languageOf(request);
    const t = wordsIn(language);
    const stores = await readStoreLinks(pool);
    const page = htmlDocument(language, t('shareMail.pageTitle'), [
      button(t('signInPage.open'), `${config.appLink}inbox`),
      paragraph(t('shareMail.pageBody')),
      ...stores.map(({ label, url }) => quietLink(label, url)),
    ]);
    return sendPage(reply, page);
  });

  app.route({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:token',
    handler: async (request, reply) => {
      const language = languageOf(request);
      const t = wordsIn(language);
      const show = (title: string, ...parts: string[]): unknown =>
        sendPage(reply, htmlDocument(language, title, parts));

      const { token } = paramsSchema.parse(request.params);
      const addressHash = await readUnsubscribeToken(pool, token);
      if (!addressHash) {
        reply.code(404);
        return show(
          t('shareMail.unsubscribe'),
          paragraph(t('unsubscribe.broken'))
        );
      }
      // Mail scanners open links, so loading the page must change nothing.
      if (request.method !== 'POST')
        return show(
          t('shareMail.unsubscribe'),
          paragraph(t('unsubscribe.body')),
          postButton(t('unsubscribe.confirm'))
        );

      await unsubscribe(pool, addressHash);
      return show(
        t('unsubscribe.doneTitle'),
        paragraph(t('unsubscribe.doneBody'))
      );
    },
  });
}
