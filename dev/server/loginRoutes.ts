import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import * as z from 'zod';
import { issueCode } from '../../server/src/auth/codes';
import { button, htmlDocument } from '../../server/src/pages/layout';
import { TEST_LOGIN_IDS, testEmail } from '../testLogins';

const loginSchema = z.object({ login: z.enum(TEST_LOGIN_IDS) });

interface AppAddresses {
  previewUrl: string;
  /** Absent when Expo is not running, so that only the preview can be opened. */
  expoGoUrl: string | undefined;
}

/** Test logins, and the hop from a sign-in link to wherever the app is running. */
export function addLoginRoutes(
  app: FastifyInstance,
  pool: Pool,
  { previewUrl, expoGoUrl }: AppAddresses
): void {
  const codeFor = ({ params }: FastifyRequest): Promise<string> =>
    issueCode(pool, testEmail(loginSchema.parse(params).login));

  app.post('/dev/login/:login', async (request) => ({
    code: await codeFor(request),
  }));

  // Each visit gets a new code, so the link never wears out.
  app.get('/dev/login/:login', async (request, reply) =>
    reply.redirect(`/dev/open/sign-in?code=${await codeFor(request)}`)
  );

  app.get('/dev/open/*', ({ url, headers }, reply) => {
    const route = url.replace('/dev/open/', '');
    const onPhone = /Android|iPhone|iPad/.test(headers['user-agent'] ?? '');
    if (!onPhone || !expoGoUrl) return reply.redirect(`${previewUrl}/${route}`);

    const page = htmlDocument('en', 'Where is Lyrid running?', [
      button('In Expo Go', `${expoGoUrl}/--/${route}`),
      button('In a debug build', `lyrid://${route}`),
    ]);
    return reply.type('text/html').send(page);
  });
}
