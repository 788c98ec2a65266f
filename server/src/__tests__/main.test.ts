import { expect, it, onTestFinished } from 'vitest';
import { createBlankDatabase } from '../../test/database';
import { createHttpClient } from '../../test/http';
import { startMailbox } from '../../test/mailbox';
import { runEntry, startServerProcess } from '../../test/process';

it('names a missing setting and exits', async () => {
  expect(await runEntry('main', { DATABASE_URL: '' }).ended).toEqual({
    exitCode: 1,
    errors: expect.stringMatching(/^DATABASE_URL is not set$/m),
  });
});

it('serves a newly migrated database until it is told to stop', async () => {
  const database = await createBlankDatabase();
  onTestFinished(database.drop);
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const settings = { DATABASE_URL: database.url, SMTP_URL: mailbox.url };
  expect(await runEntry('migrate', settings).ended).toMatchObject({
    exitCode: 0,
  });

  const server = await startServerProcess(settings);
  onTestFinished(() => server.stop());
  expect((await createHttpClient(server.url).get('/health')).status).toBe(204);
  expect(await server.stop('SIGTERM')).toBe(0);
});
