import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createBlankDatabase } from '../../test/database';
import { createHttpClient } from '../../test/http';
import { startMailbox } from '../../test/mailbox';

function run(entry, env) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `server/src/${entry}.ts`],
    {
      env: { ...process.env, DATABASE_URL: '', USER: '', ...env },
    }
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

it('names a missing setting and exits', async () => {
  const { child, exitCode } = run('main', {});
  expect(await text(child.stderr)).toMatch(/^DATABASE_URL is not set$/m);
  expect(await exitCode).toBe(1);
});

it('serves a newly migrated database, and exits cleanly when told to', async () => {
  const [database, mailbox] = [
    await createBlankDatabase(),
    await startMailbox(),
  ];
  onTestFinished(database.drop);
  onTestFinished(mailbox.close);
  expect(await run('migrate', { DATABASE_URL: database.url }).exitCode).toBe(0);

  const { child, exitCode } = run('main', {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@lyrid.test',
    PUBLIC_URL: 'https://api.lyrid.test',
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const [url] = /http:[^"]+/.exec(String(await once(child.stdout, 'data')));
  expect((await createHttpClient(url).get('/health')).status).toBe(204);

  child.kill('SIGTERM');
  expect(await exitCode).toBe(0);
});
