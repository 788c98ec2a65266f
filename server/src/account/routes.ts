import type { FastifyInstance } from 'fastify';
import { profileChangeSchema } from '@/rules/schemas/account';
import { endSession } from '../auth/sessions';
import type { Context } from '../context';
import { getWithEtag, sendNothing } from '../http/answers';
import { deleteAccount } from './deleteAccount';
import { changeProfile, readMe } from './profile';

export async function accountRoutes(
  app: FastifyInstance,
  { pool, services }: Context
): Promise<void> {
  await getWithEtag(app, '/me', ({ caller }) => readMe(pool, caller.userId));

  app.put('/me', async ({ caller, body }) => {
    await changeProfile(pool, caller.userId, profileChangeSchema.parse(body));
    return readMe(pool, caller.userId);
  });

  app.post('/auth/sign-out', async ({ caller }, reply) => {
    await endSession(pool, caller.sessionId);
    return sendNothing(reply);
  });

  app.delete('/account', async ({ caller, log }, reply) => {
    const tokens = await deleteAccount(pool, caller.userId);
    for (const { provider, refresh_token } of tokens) {
      try {
        await services.identities[provider]?.revoke?.(refresh_token);
      } catch (err) {
        log.error({ err }, 'Revoking the token of a deleted account failed');
      }
    }
    return sendNothing(reply);
  });
}
