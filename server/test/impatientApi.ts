import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import { readConfig } from '../src/config';
import { TIME_LIMITS, type TimeLimits } from '../src/limits';
import { releaseServices } from '../src/services';
import type { TestDatabase } from './database';
import { createHttpClient, type HttpClient } from './http';
import { startMailbox, type Mailbox } from './mailbox';
import { LOOPBACK_SETTINGS } from './process';
import { startProxy, type Proxy } from './proxy';
import { signInDirectly } from './users';

/** Longer than any test may run, for a limit that must not be the one that acts. */
export const NEVER_MS = 600_000;

interface ImpatientApi {
  url: string;
  token: string;
  user: HttpClient;
  guest: HttpClient;
  mailbox: Mailbox;
  databaseProxy: Proxy;
  mailProxy: Proxy;
  logs: string[];
  /** How many phones are connected. */
  connections: () => Promise<number>;
  stop: () => Promise<void>;
}

/** An API for one test, with short time limits and a proxy before its database and mailbox. */
export async function startImpatientApi(
  database: TestDatabase,
  limits: Partial<TimeLimits> = {}
): Promise<ImpatientApi> {
  const mailbox = await startMailbox();
  const databaseProxy = await startProxy(database.url);
  const mailProxy = await startProxy(mailbox.url);
  const logs: string[] = [];
  const config = readConfig({
    ...LOOPBACK_SETTINGS,
    DATABASE_URL: databaseProxy.url,
    DATABASE_POOL_SIZE: '3',
    SMTP_URL: mailProxy.url,
  });
  const app = await buildApp({
    config,
    services: releaseServices(config),
    logStream: { write: (line) => logs.push(line) },
    timeLimits: { ...TIME_LIMITS, ...limits },
  });
  onTestFinished(async () => {
    await app.close();
    await Promise.all([
      databaseProxy.close(),
      mailProxy.close(),
      mailbox.close(),
    ]);
  });

  const url = await app.listen({ host: config.host, port: config.port });
  const { token } = await signInDirectly(database.pool, 'premium');
  return {
    url,
    token,
    user: createHttpClient(url, token),
    guest: createHttpClient(url),
    mailbox,
    databaseProxy,
    mailProxy,
    logs,
    connections: promisify(app.server.getConnections.bind(app.server)),
    stop: () => app.close(),
  };
}
