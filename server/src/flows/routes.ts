import type { FastifyInstance } from 'fastify';
import {
  flowChangeSchema,
  flowItemsSchema,
  newFlowSchema,
} from '@/rules/schemas/flow';
import type { Context } from '../context';
import { getWithEtag, sendJson, sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { listFlows, readFlow } from './read';
import { changeFlow, createFlow, deleteFlow } from './write';

export async function flowRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  await getWithEtag(app, '/flows', async ({ caller }, reply) =>
    sendJson(reply, await listFlows(pool, caller.userId))
  );

  app.get('/flows/:id', async (request, reply) => {
    const flow = await readFlow(pool, request.caller.userId, pathId(request));
    return sendJson(reply, flow);
  });

  app.post('/flows', async ({ caller, body }, reply) =>
    sendJson(reply, await createFlow(pool, caller, newFlowSchema.parse(body)))
  );

  for (const [path, schema] of [
    ['/flows/:id', flowChangeSchema],
    ['/flows/:id/items', flowItemsSchema],
  ] as const) {
    app.put(path, async (request, reply) => {
      const change = schema.parse(request.body);
      const flow = await changeFlow(
        pool,
        request.caller,
        pathId(request),
        change
      );
      return sendJson(reply, flow);
    });
  }

  app.delete('/flows/:id', async (request, reply) => {
    await deleteFlow(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });
}
