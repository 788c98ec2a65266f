import { randomUUID } from 'node:crypto';
import {
  afterEach,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { LIMITS } from '@/rules/limits';
import { holdForPushes, untilBlocked } from '../../test/activity';
import { loadFixtureCatalog, readFixturePoses } from '../../test/catalog';
import { createTestDatabase } from '../../test/database';
import {
  createFlow,
  flowsOf,
  itemsOf,
  minutesFromNow,
  newFlow,
  shareFlow,
} from '../../test/flows';
import { createHttpClient, refusal } from '../../test/http';
import { startMailbox } from '../../test/mailbox';
import { startServerProcess } from '../../test/process';
import { startProxy } from '../../test/proxy';
import { atOnce, PATIENCE } from '../../test/races';
import { signInDirectly } from '../../test/users';
import { connect } from '../database/pool';

let database, poses, mailbox, databaseProxy, server, guest;

const startServer = (PORT = '0') =>
  startServerProcess({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: mailbox.url,
    PORT,
  });

beforeAll(async () => {
  database = await createTestDatabase();
  await loadFixtureCatalog(database.pool);
  poses = await readFixturePoses(database.pool);
  mailbox = await startMailbox();
  databaseProxy = await startProxy(database.url);
  server = await startServer();
  guest = createHttpClient(server.url);
  return async () => {
    await server.stop();
    await databaseProxy.close();
    await mailbox.close();
    await database.drop();
  };
});

/** Nothing is done to the server: it must recover by itself. */
async function reconnectDatabase() {
  databaseProxy.mend();
  await vi.waitFor(
    async () => expect((await guest.get('/health')).status).toBe(204),
    PATIENCE
  );
}

afterEach(reconnectDatabase);

async function signIn() {
  const { token, profile } = await signInDirectly(database.pool, 'premium');
  return { email: profile.email, ...createHttpClient(server.url, token) };
}

const fullList = () =>
  itemsOf(...Array.from({ length: LIMITS.flowItems }, () => poses.mermaid));
const idsOf = (rows) => rows.map(({ id }) => id);
const rotated = (list, by) =>
  list.map((_, index) => list[(index + by) % list.length]);

/** Sends write 1, 2, 3 and so on, until one is not acknowledged. */
function keepWriting(write) {
  const writer = { acknowledged: 0 };
  const next = () => write(writer.acknowledged + 1).catch(() => null);
  writer.stopped = (async () => {
    while ((await next())?.status === 200) writer.acknowledged++;
  })();
  return writer;
}

describe.each([
  {
    fault: 'the server is killed',
    strike: () => server.stop(),
    recover: async () => (server = await startServer(new URL(server.url).port)),
  },
  {
    fault: 'its database connections are cut',
    strike: () => databaseProxy.cut(),
    recover: reconnectDatabase,
  },
])('when $fault', ({ strike, recover }) => {
  it('during writes, every acknowledged one is there', async () => {
    const [creator, noter, sorter] = await atOnce(3, signIn);
    const items = fullList();
    const flow = await createFlow(sorter, { items });
    const writers = [
      (count) => creator.post('/flows', newFlow({ title: `${count}` })),
      (count) =>
        noter.put('/progress', {
          pose_id: poses.mermaid.id,
          note: `${count}`,
          updated_at: minutesFromNow(0),
        }),
      (count) =>
        sorter.put(`/flows/${flow.id}`, {
          title: `${count}`,
          items: rotated(items, count),
          updated_at: minutesFromNow(0),
        }),
    ].map(keepWriting);

    await vi.waitUntil(
      () => writers.every(({ acknowledged }) => acknowledged >= 5),
      PATIENCE
    );
    await strike();
    await Promise.all(writers.map(({ stopped }) => stopped));
    await recover();

    const [created, noted, sorted] = writers.map(
      ({ acknowledged }) => acknowledged
    );
    const titles = (await flowsOf(creator)).map(({ title }) => Number(title));
    expect(titles.filter((count) => count <= created)).toHaveLength(created);
    const [{ note }] = (await noter.get('/progress')).body.progress;
    expect(Number(note)).toBeGreaterThanOrEqual(noted);
    const [stored] = await flowsOf(sorter);
    expect(Number(stored.title)).toBeGreaterThanOrEqual(sorted);
    expect(idsOf(stored.items)).toEqual(
      idsOf(rotated(items, Number(stored.title)))
    );
  });

  it('halfway through a reorder, the flow stays whole until the phone tries again', async () => {
    const user = await signIn();
    const flow = await createFlow(user, { items: fullList() });
    const items = flow.items.toReversed();
    const reorder = () =>
      user.put(`/flows/${flow.id}/items`, {
        items,
        updated_at: minutesFromNow(0),
      });

    // With the poses locked, a reorder stops between removing items and adding them.
    const staff = await connect(database.url);
    onTestFinished(() => staff.end());
    await staff.query('BEGIN; SELECT FROM poses FOR UPDATE');
    const interrupted = reorder().catch(() => null);
    await untilBlocked(database.pool);
    await strike();
    await staff.query('ROLLBACK');
    expect((await interrupted)?.status).not.toBe(200);
    await recover();

    expect(await flowsOf(user)).toEqual([flow]);
    expect(idsOf((await reorder()).body.items)).toEqual(idsOf(items));
  });
});

it('the server fails its health check while the database is read-only', async () => {
  const staff = await connect(database.url);
  const setReadOnly = (value) =>
    staff.query(
      `ALTER DATABASE ${staff.database} SET default_transaction_read_only = ${value}`
    );
  onTestFinished(() => staff.end());

  await setReadOnly(true);
  await server.stop();
  server = await startServer(new URL(server.url).port);
  const [read, health] = [
    await guest.get('/version?platform=ios'),
    await guest.get('/health'),
  ];
  await setReadOnly(false);

  expect(read.status).toBe(200);
  expect(health).toMatchObject(refusal('server_error'));
});

describe('with the database away', () => {
  it('the server fails its health check', async () => {
    databaseProxy.cut();
    expect(await guest.get('/health')).toMatchObject(refusal('server_error'));
  });

  it('a phone that waits through it hears of the next share', async () => {
    const [coach, student] = await atOnce(2, signIn);
    await student.post('/device-token', {
      token: randomUUID(),
      platform: 'ios',
    });
    const { pushes } = await holdForPushes(
      database.pool,
      coach,
      student,
      student.email
    );
    const flow = await createFlow(coach);

    databaseProxy.cut();
    await reconnectDatabase();
    const share = await shareFlow(coach, flow.id, student.email);
    expect(await pushes).toMatchObject([{ share_id: share.id }]);
  });
});
