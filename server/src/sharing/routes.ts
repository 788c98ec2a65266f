import type { FastifyInstance } from 'fastify';
import type { BlockList } from '@/rules/schemas/answers';
import {
  newShareSchema,
  seenSharesSchema,
  shareCopySchema,
} from '@/rules/schemas/share';
import { mailboxAddress } from '../auth/address';
import type { Context } from '../context';
import { getWithEtag, sendJson, sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { listBlocks, reportShare, unblock } from './blocks';
import { copyShare } from './copies';
import { markSeen, readInbox } from './received';
import { endShare, listShares, shareFlow } from './sent';

const shareRequestSchema = newShareSchema.extend({
  recipient_email: mailboxAddress,
});

export async function sharingRoutes(
  app: FastifyInstance,
  context: Context
): Promise<void> {
  const { pool } = context;

  app.post('/flows/:id/shares', (request) => {
    const { recipient_email } = shareRequestSchema.parse(request.body);
    return shareFlow(context, request.caller, pathId(request), recipient_email);
  });

  app.get('/flows/:id/shares', (request) =>
    listShares(pool, request.caller.userId, pathId(request))
  );

  app.delete('/shares/:id', async (request, reply) => {
    await endShare(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });

  await getWithEtag(app, '/inbox', async ({ caller }, reply) =>
    sendJson(reply, await readInbox(pool, caller.userId))
  );

  app.post('/inbox/seen', async ({ caller, body }, reply) => {
    await markSeen(pool, caller.userId, seenSharesSchema.parse(body).ids);
    return sendNothing(reply);
  });

  app.post('/shares/:id/copy', async (request, reply) => {
    const sent = shareCopySchema.parse(request.body);
    const copy = await copyShare(pool, request.caller, pathId(request), sent);
    return sendJson(reply, copy);
  });

  app.post('/shares/:id/report', async (request, reply) => {
    await reportShare(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });

  app.get('/blocks', async ({ caller }): Promise<BlockList> => ({
    blocks: await listBlocks(pool, caller.userId),
  }));

  app.delete('/blocks/:id', async (request, reply) => {
    await unblock(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });
}
