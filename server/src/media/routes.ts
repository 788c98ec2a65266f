import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Uploaded } from '@/rules/schemas/answers';
import { storableText } from '@/rules/schemas/fields';
import type { Context } from '../context';
import { inTime } from '../http/deadline';
import { createRateLimit } from '../http/rateLimit';
import { findVisibleMedia } from './access';
import { storeCover } from './covers';
import { sendMedia } from './sendMedia';
import { cleanPhoto, readUpload } from './upload';

const paramsSchema = z.object({ key: storableText });

export async function mediaRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  const uploadsPerUser = createRateLimit(pool, 'uploadsPerUser');
  await app.register(multipart);

  app.post('/media', async (request, reply): Promise<Uploaded> => {
    const { userId } = request.caller;
    await inTime(reply, uploadsPerUser.spend(userId));
    const jpeg = await cleanPhoto(await readUpload(request));
    return { key: await inTime(reply, storeCover(pool, userId, jpeg)) };
  });

  app.get('/media/:key', async ({ caller, params }, reply) => {
    const { key } = paramsSchema.parse(params);
    return sendMedia(reply, pool, await findVisibleMedia(pool, caller, key));
  });
}
