import type { ClientBase, Pool, QueryResultRow } from 'pg';

/** The pool, or the connection of a transaction. */
export type Database = Pool | ClientBase;

const statementNames = new Map<string, string>();

/** Runs `text` as a named statement, so each connection parses and plans it once. */
export async function query<Row extends QueryResultRow>(
  db: Database,
  text: string,
  values: unknown[] = []
): Promise<Row[]> {
  let name = statementNames.get(text);
  if (!name) {
    name = `lyrid_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return (await db.query<Row>({ name, text, values })).rows;
}

/** For a statement that always gives a row. */
export async function queryOne<Row extends QueryResultRow>(
  db: Database,
  text: string,
  values: unknown[]
): Promise<Row> {
  const [row] = await query<Row>(db, text, values);
  if (!row) throw new Error(`No row from: ${text}`);
  return row;
}

export async function transaction<Result>(
  pool: Pool,
  work: (db: ClientBase) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
