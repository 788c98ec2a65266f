import cors from '@fastify/cors';
import type { Pool } from 'pg';
import { ACCOUNT_HEADER, SERVER_TIME_HEADER } from '@/rules/schemas/fields';
import { buildApp } from '../../server/src/app';
import { loadCatalog } from '../../server/src/catalog/loadCatalog';
import { readConfig } from '../../server/src/config';
import { migrate } from '../../server/src/database/migrate';
import { openPool } from '../../server/src/database/pool';
import { storedPushSender } from '../../server/src/push/sender';
import { startMailbox, type Mailbox } from '../../server/test/mailbox';
import type { TestLogin } from '../testLogins';
import { claimDatabase } from './database';
import { addLoginRoutes } from './loginRoutes';
import { addMailRoutes } from './mailRoutes';
import { freePort, LOOPBACK } from './ports';
import { servePreview } from './preview';
import { loadSamples } from './samples/load';
import { fakeIdentityVerifier, fakeReceiptVerifier } from './verifiers';
import { addVideoRoute } from './videoRoute';

const THIS_COMPUTER = /^http:\/\/((\w+\.)?localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevBackendOptions {
  databaseUrl: string;
  /** Free ones by default. `app` is where Expo or the exported preview listens. */
  ports?: { api?: number; app?: number };
  /** Where to listen, and the address that phones use. Loopback by default. */
  network?: { host: string; address: string };
  /** Serves this web export of the dev entry in place of Expo. */
  preview?: { directory: string; overlay: boolean };
}

export interface DevBackend {
  apiUrl: string;
  previewUrl: string;
  expoGoUrl: string;
  mailboxUrl: string;
  /** Opens the app as the test login, any number of times. */
  loginUrl: (login: TestLogin) => string;
  mailbox: Mailbox;
  /** For what staff would do in a console. */
  pool: Pool;
  close: () => Promise<void>;
}

/** The dev entry of the server: the real API, on sample data, with stand-ins handed in. */
export async function startDevBackend({
  ports = {},
  network = { host: LOOPBACK, address: LOOPBACK },
  preview,
  databaseUrl,
}: DevBackendOptions): Promise<DevBackend> {
  await claimDatabase(databaseUrl);
  await migrate(databaseUrl);
  const pool = openPool(databaseUrl, 2);
  await loadCatalog(pool, 'catalog');
  await loadSamples(pool);
  const mailbox = await startMailbox();

  const apiPort = ports.api ?? (await freePort());
  const appPort = ports.app ?? (await freePort());
  const apiUrl = `http://${network.address}:${apiPort}`;
  const previewUrl = `http://localhost:${appPort}`;
  const expoGoUrl = `exp://${network.address}:${appPort}`;

  const api = await buildApp({
    config: readConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Lyrid <hello@lyrid.test>',
      PUBLIC_URL: apiUrl,
      APP_LINK: `${apiUrl}/dev/open/`,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    }),
    services: {
      receipts: fakeReceiptVerifier,
      identities: {
        apple: fakeIdentityVerifier('apple'),
        google: fakeIdentityVerifier('google'),
      },
      push: storedPushSender,
    },
  });
  await api.register(cors, {
    origin: THIS_COMPUTER,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, ACCOUNT_HEADER, 'etag'],
    // Spares the preview a preflight before every request.
    maxAge: 7200,
  });
  addMailRoutes(api, mailbox);
  addVideoRoute(api);
  addLoginRoutes(api, pool, {
    previewUrl,
    expoGoUrl: preview ? undefined : expoGoUrl,
  });
  await api.listen({ host: network.host, port: apiPort });

  const closePreview =
    preview &&
    (await servePreview(preview.directory, appPort, {
      apiUrl,
      overlay: preview.overlay,
    }));

  return {
    apiUrl,
    previewUrl,
    expoGoUrl,
    mailboxUrl: `${apiUrl}/dev/mail`,
    loginUrl: (login) => `${apiUrl}/dev/login/${login}`,
    mailbox,
    pool,
    async close() {
      await Promise.all([closePreview?.(), api.close()]);
      await Promise.all([mailbox.close(), pool.end()]);
    },
  };
}
