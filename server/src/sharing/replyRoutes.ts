import type { FastifyInstance } from 'fastify';
import type { ReplyList } from '@/rules/schemas/answers';
import { newReplySchema } from '@/rules/schemas/reply';
import type { Context } from '../context';
import { sendNothing } from '../http/answers';
import { pathId } from '../http/pathId';
import { reportReply } from './blocks';
import { listReplies, sendReply } from './replies';

export async function replyRoutes(
  app: FastifyInstance,
  context: Context
): Promise<void> {
  const { pool } = context;

  app.post('/shares/:id/replies', (request) => {
    const sent = newReplySchema.parse(request.body);
    return sendReply(context, request.caller.userId, pathId(request), sent);
  });

  app.get('/flows/:id/replies', async (request): Promise<ReplyList> => ({
    replies: await listReplies(pool, request.caller.userId, pathId(request)),
  }));

  app.post('/replies/:id/report', async (request, reply) => {
    await reportReply(pool, request.caller.userId, pathId(request));
    return sendNothing(reply);
  });
}
