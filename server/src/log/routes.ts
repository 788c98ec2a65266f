import type { FastifyInstance } from 'fastify';
import { entryChangeSchema, monthRangeSchema } from '@/rules/schemas/log';
import { requirePremiumAt } from '../billing/entitlements';
import type { Context } from '../context';
import { editStamp } from '../database/lastWriteWins';
import { getWithEtag, sendJson, sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { listDigests, listEntries, listMonths } from './read';
import { deleteEntry, saveEntry } from './write';

const deletionSchema = entryChangeSchema.pick({ updated_at: true }).partial();

export async function logRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  await getWithEtag(app, '/log', async ({ caller }, reply) =>
    sendJson(reply, await listEntries(pool, caller.userId))
  );

  await getWithEtag(app, '/log/digests', async ({ caller }, reply) =>
    sendJson(reply, await listDigests(pool, caller.userId))
  );

  await getWithEtag(app, '/log/months', async ({ caller, query }, reply) => {
    const range = monthRangeSchema.parse(query);
    return sendJson(reply, await listMonths(pool, caller.userId, range));
  });

  app.put('/log/:id', async (request) => {
    const { caller } = request;
    const change = entryChangeSchema.parse(request.body);
    await requirePremiumAt(pool, caller, change.updated_at);
    return saveEntry(pool, caller.userId, pathId(request), change);
  });

  app.delete('/log/:id', async (request, reply) => {
    const { caller } = request;
    const { updated_at } = deletionSchema.parse(request.query);
    await requirePremiumAt(pool, caller, editStamp(updated_at));
    await deleteEntry(pool, caller.userId, pathId(request));
    return sendNothing(reply);
  });
}
