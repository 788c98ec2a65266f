import {
  DatabaseError,
  type ClientBase,
  type Pool,
  type QueryResultRow,
} from 'pg';
import { Refusal } from '@/rules/refusals';

/** The pool, or the connection of a transaction. */
export type Database = Pool | ClientBase;

const DEADLOCK = '40P01';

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

/** PostgreSQL ends a deadlock by undoing one side, whose `work` then runs once more. */
export async function transaction<Result>(
  pool: Pool,
  work: (db: ClientBase) => Promise<Result>
): Promise<Result> {
  try {
    return await attemptTransaction(pool, work);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === DEADLOCK)
      return attemptTransaction(pool, work);
    throw error;
  }
}

async function attemptTransaction<Result>(
  pool: Pool,
  work: (db: ClientBase) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  let discard = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // After a fault the connection may be silent or read-only. Closing it rolls back too.
    discard = !(error instanceof Refusal);
    if (!discard) await client.query('ROLLBACK').catch(() => (discard = true));
    throw error;
  } finally {
    client.release(discard);
  }
}
