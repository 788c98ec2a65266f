import type { Pool } from 'pg';
import { vi } from 'vitest';
import type { SharePush } from '@/rules/schemas/device';
import { createFlow, shareFlow } from './flows';
import type { HttpClient } from './http';
import { PATIENCE } from './races';

/** Resolves once a statement on this database is waiting for a lock. */
export function untilBlocked(pool: Pool): Promise<void> {
  return untilFound(
    pool,
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
  );
}

/** Has a registered phone ask for pushes, and returns once the server is holding the request. */
export async function holdForPushes(
  pool: Pool,
  sender: HttpClient,
  phone: HttpClient,
  email: string
): Promise<{ pushes: Promise<SharePush[]> }> {
  // The server drops a revoked share's push when it looks, which shows that it has looked.
  const decoy = await shareFlow(sender, (await createFlow(sender)).id, email);
  await sender.delete(`/shares/${decoy.id}`);

  const answer = phone.get<{ pushes: SharePush[] }>('/pushes');
  await untilFound(
    pool,
    'SELECT WHERE NOT EXISTS (SELECT FROM pushes WHERE share_id = $1)',
    [decoy.id]
  );
  return { pushes: answer.then(({ body }) => body.pushes) };
}

async function untilFound(
  pool: Pool,
  select: string,
  values: unknown[] = []
): Promise<void> {
  await vi.waitUntil(
    async () => (await pool.query(select, values)).rowCount,
    PATIENCE
  );
}
