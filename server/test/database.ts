import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { migrate } from '../src/database/migrate';
import { connect, openPool, withDefaultUser } from '../src/database/pool';

export interface TestDatabase {
  name: string;
  url: string;
  pool: Pool;
  drop: () => Promise<void>;
}

/** A migrated database with no poses, on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  // Copying one is quicker. See templateDatabase.ts.
  if (process.env.TEST_TEMPLATE) return copyDatabase(process.env.TEST_TEMPLATE);

  const database = await createBlankDatabase();
  await migrate(database.url).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  return database;
}

/** The same, before any migration. */
export function createBlankDatabase(): Promise<TestDatabase> {
  return copyDatabase('template0');
}

async function copyDatabase(template: string): Promise<TestDatabase> {
  const name = `lyrid_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`
  );

  const url = urlOf(name);
  const pool = openPool(url, 3);
  return {
    name,
    url,
    pool,
    drop: async () => {
      await pool.end();
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

function urlOf(database: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = `/${database}`;
  return withDefaultUser(url.href);
}

async function administer(statement: string): Promise<void> {
  const client = await connect(urlOf('postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
