import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort, LOOPBACK, portSetting } from '../server/ports';

test('an unreachable database gets one line, which keeps the password out', async () => {
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://lyrid:secret@${LOOPBACK}:${await freePort()}/lyrid`,
    API_PORT: '0',
    EXPO_PORT: '0',
  };
  const { code, stdout, stderr } = await promisify(execFile)(
    'node_modules/.bin/tsx',
    ['dev/start.ts', '--localhost'],
    { env }
  ).catch((error) => error);

  expect(code).toBe(1);
  expect(stdout + stderr).toMatch(
    /^Cannot connect to DATABASE_URL.*Start PostgreSQL.*\n$/
  );
  expect(stdout + stderr).not.toContain('secret');
});

function apiPortSetTo(value) {
  vi.stubEnv('API_PORT', String(value));
  return portSetting('API_PORT', 3000, LOOPBACK);
}

test('a taken port names the setting that moves it', async () => {
  const other = createServer().listen(0, LOOPBACK);
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const { port } = other.address();

  await expect(apiPortSetTo(port)).rejects.toThrow(
    `Port ${port} is taken. Set API_PORT to another.`
  );
});

test('a port that is no number names its setting', async () => {
  await expect(apiPortSetTo('eighty')).rejects.toThrow(/^API_PORT must /);
});
