import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { readSignInCode } from '@/rules/signInCode';
import type { Context } from '../context';
import { mailPageRoutes } from '../mail/routes';
import { appLinkRoutes } from './appLinks';
import { flowPageRoutes } from './flowPage';
import { legalPage } from './legalPage';
import { languageOf, sendPage } from './serving';
import { signInPage } from './signIn';

const LEGAL_PAGES = [
  ['/terms', 'terms'],
  ['/privacy', 'privacy'],
  ['/delete-account', 'deleteAccount'],
] as const;

// A person with a mangled link still gets a page, not a refusal in JSON.
const signInQuerySchema = z.object({ code: z.string().catch('') });

export async function pageRoutes(
  app: FastifyInstance,
  context: Context
): Promise<void> {
  const { config } = context;
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        imgSrc: ["'self'"],
        fontSrc: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  await app.register(appLinkRoutes, context);
  await app.register(flowPageRoutes, context);
  await app.register(mailPageRoutes, context);

  app.get('/sign-in', (request, reply) => {
    const code = readSignInCode(signInQuerySchema.parse(request.query).code);
    const page = signInPage(config.appLink, code, languageOf(request));
    return sendPage(reply, page);
  });

  for (const [path, name] of LEGAL_PAGES) {
    app.get(path, (request, reply) => {
      const page = legalPage(name, languageOf(request), config.contactEmail);
      return sendPage(reply, page);
    });
  }
}
