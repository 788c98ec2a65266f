import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Tier } from '@/rules/schemas/account';
import type { SignedIn } from '@/rules/schemas/signIn';
import { buildApp } from '../src/app';
import { readConfig } from '../src/config';
import { releaseServices, type Services } from '../src/services';
import {
  loadFixtureCatalog,
  readFixturePoses,
  type FixturePoses,
} from './catalog';
import { createTestDatabase, type TestDatabase } from './database';
import { createHttpClient, type HttpClient } from './http';
import { startMailbox, type Mailbox } from './mailbox';
import { setTier, signInDirectly, type Person } from './users';

interface TestApiOptions {
  /** In place of the release services. */
  services?: Partial<Services>;
  /** Settings, over those of the test. */
  env?: Record<string, string>;
  /** Another API's, to run two on one database. It is not dropped on closing. */
  database?: TestDatabase;
}

export interface TestUser extends SignedIn, HttpClient {
  id: string;
  email: string;
}

export interface TestApi {
  url: string;
  database: TestDatabase;
  /** For what staff would do in a console. */
  pool: Pool;
  mailbox: Mailbox;
  poses: FixturePoses;
  /** Every line that the server has logged. */
  logs: string[];
  /** Requests without a token. */
  guest: HttpClient;
  signIn: (tier: Tier, person?: Person) => Promise<TestUser>;
  setTier: (userId: string, tier: Tier) => Promise<void>;
  /** Closes the server and starts a new one on the same port and database. */
  restart: () => Promise<void>;
  close: () => Promise<void>;
}

/** The real API on a loopback port, with a database, catalog and mailbox of its own. */
export async function startTestApi(
  options: TestApiOptions = {}
): Promise<TestApi> {
  const database = options.database ?? (await createTestDatabase());
  const { pool } = database;
  await loadFixtureCatalog(pool);
  const mailbox = await startMailbox();
  const logs: string[] = [];

  const config = readConfig({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Lyrid <hello@lyrid.test>',
    PUBLIC_URL: 'https://api.lyrid.test',
    ...options.env,
  });
  const build = (): Promise<FastifyInstance> =>
    buildApp({
      config,
      services: { ...releaseServices(config), ...options.services },
      logStream: { write: (line) => logs.push(line) },
    });

  let app = await build();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    database,
    pool,
    mailbox,
    logs,
    poses: await readFixturePoses(pool),
    guest: createHttpClient(url),
    signIn: async (tier, person) => {
      const signedIn = await signInDirectly(pool, tier, person);
      const { id, email } = signedIn.profile;
      return {
        id,
        email,
        ...signedIn,
        ...createHttpClient(url, signedIn.token),
      };
    },
    setTier: (userId, tier) => setTier(pool, userId, tier),
    restart: async () => {
      await app.close();
      app = await build();
      await app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },
    close: async () => {
      await app.close();
      await mailbox.close();
      if (!options.database) await database.drop();
    },
  };
}
