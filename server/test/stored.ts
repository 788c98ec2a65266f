import type { Pool } from 'pg';

/** Every row of every table as text, but for the counts of requests. */
export async function everythingStored(pool: Pool): Promise<string> {
  const { rows } = await pool.query<{ text: string }>(
    `SELECT query_to_xml(format('SELECT t::text FROM %I t ORDER BY 1', tablename), true, true, '') AS text
     FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits' ORDER BY tablename`
  );
  return rows.map(({ text }) => text).join('\n');
}
