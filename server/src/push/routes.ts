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
import { acknowledgePush, collectPushes, registerDevice } from './queries';
import { PUSH_CHANNEL } from './sender';
import { createWaitingRoom } from './waitingRoom';

const pushesQuerySchema = z.object({ wait: z.stringbool().default(true) });

export async function pushRoutes(
  app: FastifyInstance,
  { config, pool }: Context
): Promise<void> {
  const room = createWaitingRoom(
    (sessionId) => collectPushes(pool, sessionId),
    SERVER_LIMITS.pushHoldSeconds * 1000
  );
  const stopListening = listen(config.databaseUrl, PUSH_CHANNEL, {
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
    const { wait } = pushesQuerySchema.parse(query);
    const pushes = wait
      ? await room.hold(caller.sessionId, reply.raw)
      : await inTime(reply, collectPushes(pool, caller.sessionId));
    return { pushes };
  });

  app.delete('/pushes/:id', async (request, reply) => {
    await acknowledgePush(pool, request.caller.sessionId, pathId(request));
    return sendNothing(reply);
  });
}
