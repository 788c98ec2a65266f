import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadFixtureCatalog } from '../../test/catalog';
import { createTestDatabase, type TestDatabase } from '../../test/database';
import { uploadCover } from '../../test/flows';
import { refusal } from '../../test/http';
import { NEVER_MS, startImpatientApi } from '../../test/impatientApi';
import { atOnce, countStatuses, PATIENCE } from '../../test/races';
import { connect } from '../database/pool';
import { SERVER_LIMITS, TIME_LIMITS } from '../limits';

// More than the buffers of a socket's two ends hold.
const VIDEO_BYTES = 24 * 2 ** 20;

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
  await loadFixtureCatalog(database.pool);
  await database.pool.query(`
    INSERT INTO media VALUES ('long.mp4', 'video/mp4', repeat('x', ${VIDEO_BYTES})::bytea);
    UPDATE poses SET video_key = 'long.mp4'`);
  return database.drop;
});

/** Gives the function that unlocks it. */
async function lockAsStaff(table) {
  const staff = await connect(database.url);
  onTestFinished(() => staff.end());
  await staff.query(`BEGIN; LOCK ${table}`);
  return () => staff.query('ROLLBACK');
}

describe('by default', () => {
  const { statementMs, silenceMs, mailMs, answerMs, stalledPhoneMs } =
    TIME_LIMITS;
  const pushMs = SERVER_LIMITS.pushHoldSeconds * 1000 + answerMs;

  it.each([
    ['PostgreSQL ends a statement before we hang up', statementMs, silenceMs],
    ['a mail fails before its request does', mailMs, answerMs],
    ['a request fails within 15 seconds', answerMs, 15_000],
    ['a wait for pushes is not taken for a stall', pushMs, stalledPhoneMs],
  ])('%s', (_rule, shorter, longer) => {
    expect(shorter).toBeLessThan(longer);
  });
});

describe('while staff hold a table lock', () => {
  const ONLY_THE_DEADLINE = { statementMs: NEVER_MS, silenceMs: NEVER_MS };

  it('no statement is left waiting behind a failed request', async () => {
    const { user } = await startImpatientApi(database, { statementMs: 200 });
    await lockAsStaff('pose_progress');
    const answers = await atOnce(6, () => user.get('/progress'));

    expect(countStatuses(answers)).toEqual({ 500: 6 });
    const waiting = await database.pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    expect(waiting.rows).toEqual([]);
  });

  it.each([
    ['sessions', '/progress'],
    ['pose_progress', '/progress'],
    ['app_versions', '/version?platform=ios'],
  ])('on %s, GET %s is answered in time', async (table, path) => {
    const { user } = await startImpatientApi(database, {
      ...ONLY_THE_DEADLINE,
      answerMs: 200,
    });
    await lockAsStaff(table);
    expect(await user.get(path)).toMatchObject(refusal('server_error'));
  });

  it('an upload is answered in time', async () => {
    const { user } = await startImpatientApi(database, {
      ...ONLY_THE_DEADLINE,
      answerMs: 200,
    });
    await lockAsStaff('media');
    await expect(uploadCover(user)).rejects.toThrow('server_error');
  });

  it('work that ends after its request is logged without the path', async () => {
    const { user, logs } = await startImpatientApi(database, {
      ...ONLY_THE_DEADLINE,
      answerMs: 1000,
    });
    const path = `/pushes/${randomUUID()}`;
    const unlock = await lockAsStaff('pushes');
    await user.delete(path);
    await unlock();

    await vi.waitUntil(
      () => logs.join().includes('already answered'),
      PATIENCE
    );
    expect(logs.join()).not.toContain(path);
  });
});

it('a connection on which the database went silent is replaced', async () => {
  const { guest, databaseProxy } = await startImpatientApi(database, {
    connectionMs: 300,
    silenceMs: 300,
    answerMs: NEVER_MS,
  });
  const isHealthy = async () => (await guest.get('/health')).status === 204;
  await vi.waitUntil(isHealthy, PATIENCE);

  databaseProxy.stall();
  expect(await guest.get('/health')).toMatchObject(refusal('server_error'));
  databaseProxy.mend();
  await vi.waitUntil(isHealthy, PATIENCE);
});

describe('a phone', () => {
  const open = ({ url, token }, method, path) =>
    request(url + path, {
      method,
      headers: { authorization: `Bearer ${token}` },
    });

  async function startVideo(api) {
    const asking = open(api, 'GET', '/media/long.mp4').end();
    const [video] = await once(asking, 'response');
    return video;
  }

  it('that stops reading is cut off', async () => {
    const api = await startImpatientApi(database, { stalledPhoneMs: 700 });
    const video = await startVideo(api);
    await vi.waitUntil(async () => (await api.connections()) === 0, PATIENCE);
    await expect(buffer(video)).rejects.toThrow('aborted');
  });

  it('that stops reading does not keep the server from stopping', async () => {
    const api = await startImpatientApi(database, {
      answerMs: 1000,
      stalledPhoneMs: NEVER_MS,
    });
    const video = await startVideo(api);
    await api.stop();
    await expect(buffer(video)).rejects.toThrow('aborted');
  });

  it('may take longer to read than the server may to answer', async () => {
    const api = await startImpatientApi(database, { answerMs: 1000 });
    const video = await startVideo(api);
    await sleep(1100);
    expect((await buffer(video)).length).toBe(VIDEO_BYTES);
  });

  it('may take longer to send than the server may to answer', async () => {
    const api = await startImpatientApi(database, { answerMs: 1000 });
    const sending = open(api, 'PUT', '/me');
    const answered = once(sending, 'response');
    sending.write('{"theme":');
    await sleep(1100);
    sending.end('"dark"}');

    const [answer] = await answered;
    expect(answer.resume().statusCode).toBe(200);
  });
});
