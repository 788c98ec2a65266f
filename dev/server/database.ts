import { DatabaseError, escapeIdentifier } from 'pg';
import { connect } from '../../server/src/database/pool';

const NO_SUCH_DATABASE = '3D000';

/** Creates the database that the URL names, unless it is there. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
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
