import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import {
  linkRequestSchema,
  linkTokenSchema,
  linkUrl,
  type FlowLink,
} from '@/rules/schemas/link';
import type { Context } from '../context';
import { sendJson, sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { joinFlow, previewLink } from './joining';
import { readLink, turnLinkOff, turnLinkOn } from './links';

const paramsSchema = z.object({ token: linkTokenSchema });

export async function linkRoutes(
  app: FastifyInstance,
  { config, pool }: Context
): Promise<void> {
  const linkOf = (token: string | null): FlowLink => ({
    url: token && linkUrl(config.publicUrl, token),
  });

  app.get('/flows/:id/link', async (request) =>
    linkOf(await readLink(pool, request.caller.userId, pathId(request)))
  );

  app.put('/flows/:id/link', async (request) => {
    const { revoke } = linkRequestSchema.parse(request.body ?? {});
    return linkOf(
      await turnLinkOn(pool, request.caller, pathId(request), revoke)
    );
  });

  app.delete('/flows/:id/link', async (request, reply) => {
    await turnLinkOff(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });

  app.get('/links/:token', ({ caller, params }) =>
    previewLink(pool, caller.userId, paramsSchema.parse(params).token)
  );

  app.post('/links/:token/join', async ({ caller, params }, reply) => {
    const { token } = paramsSchema.parse(params);
    return sendJson(reply, await joinFlow(pool, caller.userId, token));
  });
}
