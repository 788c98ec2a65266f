import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { PushList } from '@/rules/schemas/answers';
import { deviceTokenSchema } from '@/rules/schemas/device';
import type { Context } from '../context';
import { listen } from '../database/listen';
import { sendNothing } from '../http/answers';
import { inTime } from '../http/deadline';
import { pathId } from '../http/pathId';
import { SERVER_LIMITS } from '../limits';
import { isNews, lookForNews, NEWS_CHANNEL } from './news';
import { acknowledgePush, registerDevice } from './queries';
import { createWaitingRoom } from './waitingRoom';

const pushesQuerySchema = z.object({
  wait: z.stringbool().default(true),
  /** Empty from a phone that has no cursor yet. */
  inbox: z.hex().max(32).optional(),
});

export async function pushRoutes(
  app: FastifyInstance,
  { config, pool }: Context
): Promise<void> {
  const room = createWaitingRoom(SERVER_LIMITS.pushHoldSeconds * 1000);
  const stopListening = listen(config.databaseUrl, NEWS_CHANNEL, {
    onMessage: room.wake,
    onConnected: room.wakeAll,
    onError: (err) => app.log.warn({ err }, 'Push listener is reconnecting'),
  });
  app.addHook('preClose', async () => room.close());
  app.addHook('onClose', stopListening);

  app.post('/device-token', async ({ caller, body }, reply) => {
    await registerDevice(pool, caller, deviceTokenSchema.parse(body));
    return sendNothing(reply);
  });

  app.get('/pushes', async ({ caller, query }, reply): Promise<PushList> => {
    const { wait, inbox } = pushesQuerySchema.parse(query);
    const look = (): Promise<PushList> => lookForNews(pool, caller, inbox);
    if (!wait) return inTime(reply, look());
    return room.hold({
      userId: caller.userId,
      phone: reply.raw,
      look,
      isNews: (answer) => isNews(answer, inbox),
    });
  });

  app.delete('/pushes/:id', async (request, reply) => {
    await acknowledgePush(pool, request.caller.sessionId, pathId(request));
    return sendNothing(reply);
  });
}
