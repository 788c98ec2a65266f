import type { FastifyInstance } from 'fastify';
import { progressChangeSchema } from '@/rules/schemas/progress';
import { requirePremiumAt } from '../billing/entitlements';
import type { Context } from '../context';
import { getWithEtag, sendJson } from '../http/answers';
import { listProgress } from './read';
import { createProgressWriter } from './write';

export async function progressRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  const saveProgress = createProgressWriter(pool);

  await getWithEtag(app, '/progress', async ({ caller }, reply) =>
    sendJson(reply, await listProgress(pool, caller.userId))
  );

  app.put('/progress', async ({ caller, body }, reply) => {
    const change = progressChangeSchema.parse(body);
    await requirePremiumAt(pool, caller, change.updated_at);
    return sendJson(reply, await saveProgress(caller.userId, change));
  });
}
