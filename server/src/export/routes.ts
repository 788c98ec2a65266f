import type { FastifyInstance } from 'fastify';
import { readMe } from '../account/profile';
import type { Context } from '../context';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { queryOne } from '../database/query';
import { getWithEtag, sendJson } from '../http/answers';
import { createRateLimit } from '../http/rateLimit';
import { SECTIONS } from './sections';

const LISTS = Object.entries(SECTIONS).map(
  ([name, select]) => `${jsonList(select)} AS ${name}`
);

// One statement, so that the lists agree with each other.
const EXPORT = asJson(`
  SELECT iso(now()) AS exported_at, $2::json AS profile, $3::json AS entitlement, ${LISTS.join()}`);

export async function exportRoutes(
  app: FastifyInstance,
  { pool }: Context
): Promise<void> {
  const exportsPerUser = createRateLimit(pool, 'exportsPerUser');

  await getWithEtag(app, '/account/export', async ({ caller }, reply) => {
    await exportsPerUser.spend(caller.userId);
    const { profile, entitlement } = await readMe(pool, caller.userId);
    const values = [caller.userId, profile, entitlement];
    return sendJson(reply, await queryOne<JsonRow>(pool, EXPORT, values));
  });
}
