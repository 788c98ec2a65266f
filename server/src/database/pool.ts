import { userInfo } from 'node:os';
import { Client, Pool, type ClientConfig } from 'pg';
import { TIME_LIMITS, type TimeLimits } from '../limits';

const CONNECT_TIMEOUT_MS = 10_000;

/** Like psql, falls back on the system's user. pg reads only $USER, which may be unset. */
export function withDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user')) return databaseUrl;
  url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  return url.href;
}

/** Replaces lost connections by itself. */
export function openPool(
  databaseUrl: string,
  size?: number,
  { connectionMs, statementMs, silenceMs }: TimeLimits = TIME_LIMITS
): Pool {
  return new Pool({
    ...connectionOptions(databaseUrl),
    max: size,
    connectionTimeoutMillis: connectionMs,
    query_timeout: silenceMs,
    // pg's options of these names are startup parameters, which PgBouncer refuses.
    onConnect: (client) =>
      client.query(`
        SET statement_timeout = ${statementMs};
        SET idle_in_transaction_session_timeout = ${silenceMs}`),
  })
    .on('error', surviveLostConnection)
    .on('connect', (client) => client.on('error', surviveLostConnection));
}

/** A connection outside the pool, which the caller ends. */
export async function connect(databaseUrl: string): Promise<Client> {
  const client = new Client(connectionOptions(databaseUrl));
  client.on('error', surviveLostConnection);
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to DATABASE_URL: ${reason}`, { cause });
  });
  return client;
}

function connectionOptions(databaseUrl: string): ClientConfig {
  return {
    connectionString: withDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  };
}

// An error event with no listener ends the process. Any query that the loss
// affects rejects by itself, and is reported there.
function surviveLostConnection(): void {}
