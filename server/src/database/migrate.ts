import { readdir } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { connect, withDefaultUser } from './pool';

// Every command runs from the repository's root.
const DIRECTORY = 'server/migrations';

/** Applies the migrations that the database lacks, and gives their names. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const dbClient = await connect(databaseUrl);
  try {
    // First, so that a database with all of our migrations has the job queue too.
    await runMigrations({ connectionString: withDefaultUser(databaseUrl) });
    const applied = await runner({
      dbClient,
      dir: DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return applied.map(({ name }) => name);
  } finally {
    await dbClient.end();
  }
}

/** Throws unless the database can be reached and has every migration. */
export async function requireMigrated(databaseUrl: string): Promise<void> {
  const files = await readdir(DIRECTORY);
  const expected = files.filter((file) => file.endsWith('.sql')).length;
  const db = await connect(databaseUrl);
  try {
    const table = await db.query(
      `SELECT WHERE to_regclass('migrations') IS NOT NULL`
    );
    const applied = table.rowCount
      ? (await db.query('SELECT FROM migrations')).rows.length
      : 0;
    if (applied < expected)
      throw new Error('The database is out of date: run npm run db:migrate');
  } finally {
    await db.end();
  }
}
