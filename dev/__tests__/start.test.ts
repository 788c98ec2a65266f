import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, LOOPBACK } from '../server/ports';

/** No run reaches a database, so none gets as far as starting Expo. */
async function failedStart(settings = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://lyrid:secret@${LOOPBACK}:${await freePort()}/lyrid`,
    API_PORT: '0',
    EXPO_PORT: '0',
    ...settings,
  };
  const { code, stdout, stderr } = await promisify(execFile)(
    'node_modules/.bin/tsx',
    ['dev/start.ts', '--localhost'],
    { env }
  ).catch((error) => error);

  expect(code).toBe(1);
  return (stdout + stderr).trimEnd();
}

test('an unreachable database gets one line, which keeps the password out', async () => {
  const output = await failedStart();

  expect(output).toMatch(
    /^Cannot connect to DATABASE_URL.*Start PostgreSQL.*$/
  );
  expect(output).not.toContain('secret');
});

test.each(['API_PORT', 'EXPO_PORT'])(
  'a taken %s gets one line',
  async (setting) => {
    const other = createServer().listen(0, LOOPBACK);
    onTestFinished(() => void other.close());
    await once(other, 'listening');
    const { port } = other.address();

    expect(await failedStart({ [setting]: String(port) })).toBe(
      `Port ${port} is taken. Set ${setting} to another.`
    );
  }
);

test.each([
  ['API_PORT', 'eighty'],
  ['DATABASE_URL', 'lyrid_dev'],
])('%s set to "%s" gets one line that names it', async (setting, value) => {
  expect(await failedStart({ [setting]: value })).toMatch(
    new RegExp(`^${setting} must .*$`)
  );
});
