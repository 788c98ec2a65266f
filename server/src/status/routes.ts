import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { Refusal } from '@/rules/refusals';
import { platformSchema, type AppVersion } from '@/rules/schemas/device';
import type { Context } from '../context';
import { query } from '../database/query';
import { sendNothing } from '../http/answers';

const versionQuerySchema = z.object({ platform: platformSchema });

export async function statusRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  app.get('/health', async (_request, reply) => {
    // A write that changes nothing, which a read-only database still refuses.
    await query(pool, 'DELETE FROM rate_limits WHERE false');
    return sendNothing(reply);
  });

  app.get('/version', async (request) => {
    const { platform } = versionQuerySchema.parse(request.query);
    const [version] = await query<AppVersion>(
      pool,
      'SELECT latest, min_supported, store_url FROM app_versions WHERE platform = $1',
      [platform]
    );
    if (!version) throw new Refusal('not_found');
    return version;
  });
}
