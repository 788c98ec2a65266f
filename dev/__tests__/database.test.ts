import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../../server/src/database/migrate';
import { createBlankDatabase } from '../../server/test/database';
import { startDevBackend } from '../server/backend';
import { claimDatabase } from '../server/database';
import { testEmail } from '../testLogins';

async function blankDatabase() {
  const database = await createBlankDatabase();
  onTestFinished(database.drop);
  return database;
}

/** Oldest first. */
async function addAccounts({ url, pool }, ...emails) {
  await migrate(url);
  await pool.query(
    `INSERT INTO profiles (email, display_name, created_at)
     SELECT email, 'Trainee', to_timestamp(place)
     FROM unnest($1::text[]) WITH ORDINALITY AS account (email, place)`,
    [emails]
  );
}

test('a database with real accounts is refused, and left as it was', async () => {
  const database = await blankDatabase();
  await addAccounts(database, 'real@example.com');

  await expect(startDevBackend({ databaseUrl: database.url })).rejects.toThrow(
    /has accounts.*Unset DATABASE_URL/
  );
  const { rows } = await database.pool.query(
    'SELECT email FROM profiles UNION ALL SELECT slug FROM poses'
  );
  expect(rows).toEqual([{ email: 'real@example.com' }]);
});

test('so is one that got test logins after its real accounts', async () => {
  const database = await blankDatabase();
  await addAccounts(database, 'real@example.com', testEmail('coach'));
  await expect(claimDatabase(database.url)).rejects.toThrow('has accounts');
});

test('a dev database from 1.0.0 is taken, whoever has signed in since', async () => {
  const database = await blankDatabase();
  await addAccounts(database, testEmail('coach'), 'developer@example.com');
  await expect(claimDatabase(database.url)).resolves.toBeUndefined();
});

test('a database that it started is taken even with every test login deleted', async () => {
  const database = await blankDatabase();
  await claimDatabase(database.url);
  await addAccounts(database, 'developer@example.com');
  await expect(claimDatabase(database.url)).resolves.toBeUndefined();
});
