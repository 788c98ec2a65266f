import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { firstSupportedLanguage, type Language } from '@/rules/languages';
import { readSignInCode } from '@/rules/signInCode';
import type { Context } from '../context';
import { legalPage } from './legalPage';
import { signInPage } from './signIn';

const HTML = 'text/html; charset=utf-8';

const LEGAL_PAGES = [
  ['/terms', 'terms'],
  ['/privacy', 'privacy'],
  ['/delete-account', 'deleteAccount'],
] as const;

// A person with a mangled link still gets a page, not a refusal in JSON.
const pageQuerySchema = z.object({
  code: z.string().catch(''),
  lang: z.string().catch(''),
});

export async function pageRoutes(
  app: FastifyInstance,
  { config }: Context
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  app.get('/sign-in', (request, reply) => {
    const code = readSignInCode(pageQuerySchema.parse(request.query).code);
    const page = signInPage(config.appLink, code, languageOf(request));
    return reply.type(HTML).send(page);
  });

  for (const [path, name] of LEGAL_PAGES) {
    app.get(path, (request, reply) => {
      const page = legalPage(name, languageOf(request), config.contactEmail);
      return reply.type(HTML).send(page);
    });
  }
}

/** `?lang=`, else the browser's languages, which it lists favorite first. */
function languageOf({ query, headers }: FastifyRequest): Language {
  const accepted = headers['accept-language']?.split(/[,;]/) ?? [];
  return firstSupportedLanguage([
    pageQuerySchema.parse(query).lang,
    ...accepted,
  ]);
}
