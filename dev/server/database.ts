import { DatabaseError, escapeIdentifier, type Client } from 'pg';
import { connect } from '../../server/src/database/pool';
import { TEST_LOGIN_IDS, testEmail } from '../testLogins';

const NO_SUCH_DATABASE = '3D000';

/** An empty table, by which the dev entry knows its own databases. */
const MARK = 'started_by_npm_run_dev';

/** Takes the database for development, unless it has accounts that may be real people's. */
export async function claimDatabase(databaseUrl: string): Promise<void> {
  await ensureDatabase(databaseUrl);
  const db = await connect(databaseUrl);
  try {
    if (await hasTable(db, MARK)) return;
    if (await beganWithRealAccount(db))
      throw new Error(
        `The database "${db.database}" has accounts, and npm run dev did not start it. Going on would add test logins and show its sign-in mail to the network. Unset DATABASE_URL, or name a new database in it.`
      );
    await db.query(`CREATE TABLE ${MARK} ()`);
  } finally {
    await db.end();
  }
}

/** A dev database from 1.0.0 has no mark, but its oldest account is a test login. */
async function beganWithRealAccount(db: Client): Promise<boolean> {
  if (!(await hasTable(db, 'profiles'))) return false;
  const { rows } = await db.query(
    `SELECT FROM (SELECT email FROM profiles ORDER BY created_at LIMIT 1) oldest
     WHERE email <> ALL ($1::text[])`,
    [TEST_LOGIN_IDS.map(testEmail)]
  );
  return rows.length > 0;
}

async function hasTable(db: Client, name: string): Promise<boolean> {
  const { rows } = await db.query('SELECT WHERE to_regclass($1) IS NOT NULL', [
    name,
  ]);
  return rows.length > 0;
}

/** Creates the database that the URL names, unless it is there. */
async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    if (!(await exists(databaseUrl))) await create(databaseUrl);
  } catch (cause) {
    throw new Error(
      `${(cause as Error).message}. Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host/database.`,
      { cause }
    );
  }
}

async function exists(databaseUrl: string): Promise<boolean> {
  try {
    await (await connect(databaseUrl)).end();
    return true;
  } catch (error) {
    const { cause } = error as Error;
    if (cause instanceof DatabaseError && cause.code === NO_SUCH_DATABASE)
      return false;
    throw error;
  }
}

async function create(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const name = escapeIdentifier(decodeURI(url.pathname.slice(1)));
  url.pathname = '/postgres';
  const server = await connect(url.href);
  try {
    await server.query(
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`
    );
  } finally {
    await server.end();
  }
}
