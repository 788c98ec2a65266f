import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Language } from '@/rules/languages';
import { Refusal } from '@/rules/refusals';
import { refuse, storableText } from '@/rules/schemas/fields';
import { linkTokenSchema, linkUrl } from '@/rules/schemas/link';
import { flowSheet } from '@/rules/sharing/sheet';
import colors from '@/theme/colors.json';
import type { Context } from '../context';
import { sendMedia } from '../media/sendMedia';
import { readStoreLinks } from './appLinks';
import { htmlDocument, paragraph } from './layout';
import {
  findLinkedPicture,
  readLinkedFlow,
  type LinkedFlow,
} from './linkedFlow';
import { languageOf, sendPage } from './serving';
import { wordsIn } from './words';

// Every command runs from the repository's root.
const packages = createRequire(path.resolve('server/package.json'));

const FONT_FILES = {
  'regular.ttf':
    '@expo-google-fonts/geologica/400Regular/Geologica_400Regular.ttf',
  'semibold.ttf':
    '@expo-google-fonts/geologica/600SemiBold/Geologica_600SemiBold.ttf',
  'display.ttf': '@expo-google-fonts/tektur/700Bold/Tektur_700Bold.ttf',
};

// A mangled link is answered like a dead one.
const pageParamsSchema = z.object({ token: linkTokenSchema.catch('') });
const pictureParamsSchema = pageParamsSchema.extend({ key: storableText });
const fontParamsSchema = z.object({
  name: z.enum(
    ['regular.ttf', 'semibold.ttf', 'display.ttf'],
    refuse('not_found')
  ),
});

export async function flowPageRoutes(
  app: FastifyInstance,
  context: Context
): Promise<void> {
  const { pool } = context;
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
  });

  app.get('/f/:token', async (request, reply) => {
    const { token } = pageParamsSchema.parse(request.params);
    const language = languageOf(request);
    const flow = await readLinkedFlow(pool, token, language);
    if (!flow) return sendPage(reply.code(404), deadLinkPage(language));
    return sendPage(reply, await flowPage(context, flow, token, language));
  });

  app.get('/f/:token/:key', async ({ params }, reply) => {
    const { token, key } = pictureParamsSchema.parse(params);
    const picture = await findLinkedPicture(pool, token, key);
    if (!picture) throw new Refusal('not_found');
    return sendMedia(reply, pool, picture);
  });

  app.get('/fonts/:name', async ({ params }, reply) => {
    const { name } = fontParamsSchema.parse(params);
    const font = await readFile(packages.resolve(FONT_FILES[name]));
    return reply
      .type('font/ttf')
      .header('cache-control', 'public, max-age=31536000')
      .send(font);
  });
}

async function flowPage(
  { config, pool }: Context,
  flow: LinkedFlow,
  token: string,
  language: Language
): Promise<string> {
  const t = wordsIn(language);
  const root = new URL(config.publicUrl).pathname.replace(/\/$/, '');
  const pictureUrl = (key: string): string => `${linkUrl(root, token)}/${key}`;
  return flowSheet({
    flow,
    ownerName: flow.owner_name,
    poses: Object.fromEntries(
      flow.poses.map(({ id, name, thumb_key }) => [
        id,
        { name, picture: pictureUrl(thumb_key) },
      ])
    ),
    cover: flow.shown_cover_key && pictureUrl(flow.shown_cover_key),
    language,
    t,
    colors,
    fonts: {
      regular: `${root}/fonts/regular.ttf`,
      semibold: `${root}/fonts/semibold.ttf`,
      display: `${root}/fonts/display.ttf`,
    },
    buttons: [
      { label: t('sheet.open'), url: `${config.appLink}f/${token}` },
      ...(await readStoreLinks(pool)),
    ],
  });
}

function deadLinkPage(language: Language): string {
  const t = wordsIn(language);
  return htmlDocument(language, t('sheet.goneTitle'), [
    paragraph(t('refusals.link_gone')),
  ]);
}
