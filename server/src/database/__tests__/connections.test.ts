import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createBlankDatabase, type TestDatabase } from '../../../test/database';
import { PATIENCE } from '../../../test/races';
import { connect } from '../pool';
import { transaction } from '../query';

let database: TestDatabase;
beforeAll(async () => {
  database = await createBlankDatabase();
  return database.drop;
});

it('sends no startup parameter that PgBouncer refuses', async () => {
  const single = await connect(database.url);
  onTestFinished(() => single.end());

  for (const db of [database.pool, single]) {
    const { rows } = await db.query(
      `SELECT name FROM pg_settings
       WHERE source = 'client' AND name NOT IN ('client_encoding', 'application_name')`
    );
    expect(rows).toEqual([]);
  }
});

it('runs a transaction again after it lost a deadlock', async () => {
  const lock = (db, key) => db.query('SELECT pg_advisory_xact_lock($1)', [key]);
  let attempts = 0;
  const lockBoth = (first, second) =>
    transaction(database.pool, async (db) => {
      await lock(db, first);
      attempts++;
      await vi.waitUntil(() => attempts >= 2, PATIENCE);
      await lock(db, second);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);

  expect(attempts).toBe(3);
});

it('does not use a connection again after a fault', async () => {
  const backendOf = async (db) =>
    (await db.query('SELECT pg_backend_pid() AS pid')).rows[0].pid;
  let failedOn;
  const failing = transaction(database.pool, async (db) => {
    failedOn = await backendOf(db);
    await db.query('SET TRANSACTION READ ONLY; CREATE TABLE refused ()');
  });

  await expect(failing).rejects.toThrow('read-only');
  expect(await transaction(database.pool, backendOf)).not.toBe(failedOn);
});
