import type { FastifyInstance } from 'fastify';
import { Refusal } from '@/rules/refusals';
import type { BlockList } from '@/rules/schemas/answers';
import {
  newShareSchema,
  openedShareSchema,
  seenSharesSchema,
  shareBatchSchema,
  shareCopySchema,
  type ShareVerdicts,
} from '@/rules/schemas/share';
import { mailboxAddress } from '../auth/address';
import type { Context } from '../context';
import { getWithEtag, sendJson, sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { listBlocks, reportShare, unblock } from './blocks';
import { copyShare } from './copies';
import { markOpened, markSeen, readInbox } from './received';
import { endShare, listShares, shareFlow } from './sent';

const shareRequestSchema = newShareSchema.extend({
  recipient_email: mailboxAddress,
});

export async function sharingRoutes(
  app: FastifyInstance,
  context: Context
): Promise<void> {
  const { pool } = context;

  app.post('/flows/:id/shares', async (request) => {
    const { recipient_email, message } = shareRequestSchema.parse(request.body);
    const [verdict] = await shareFlow(context, request.caller, {
      flowId: pathId(request),
      addresses: [recipient_email],
      message,
    });
    if (verdict && 'code' in verdict) throw new Refusal(verdict.code);
    return verdict?.share;
  });

  app.post(
    '/flows/:id/shares/batch',
    async (request): Promise<ShareVerdicts> => {
      const { recipient_emails, message } = shareBatchSchema.parse(
        request.body
      );
      const verdicts = await shareFlow(context, request.caller, {
        flowId: pathId(request),
        addresses: recipient_emails,
        message,
      });
      return { verdicts };
    }
  );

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
    const { ids, reply_ids = [] } = seenSharesSchema.parse(body);
    await markSeen(pool, caller.userId, ids, reply_ids);
    return sendNothing(reply);
  });

  app.post('/shares/:id/opened', async (request, reply) => {
    const { revision } = openedShareSchema.parse(request.body);
    await markOpened(pool, request.caller.userId, pathId(request), revision);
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
