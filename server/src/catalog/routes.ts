import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { queryOne } from '../database/query';
import { gzipLargeAnswers, sendJson } from '../http/answers';

const posesQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,18}$/)
    .optional(),
});

// A cursor past the newest revision dates from before a backup was restored,
// so that phone gets the whole catalog again.
const POSES_SINCE = asJson(`
  SELECT ${jsonList(`
    SELECT id, slug, names, alt_names, difficulty, description, photo_keys,
      video_key, thumb_key, sort_order, iso(added_at) AS added_at, published
    FROM poses
    WHERE revision > CASE WHEN $1 <= newest THEN $1 ELSE 0 END
    ORDER BY difficulty, sort_order, slug`)} AS poses,
    newest::text AS cursor
  FROM (SELECT coalesce(max(revision), 0) AS newest FROM poses) catalog`);

export async function catalogRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  await gzipLargeAnswers(app);

  app.get('/poses', async (request, reply) => {
    const { since } = posesQuerySchema.parse(request.query);
    return sendJson(
      reply,
      await queryOne<JsonRow>(pool, POSES_SINCE, [since || 0])
    );
  });
}
