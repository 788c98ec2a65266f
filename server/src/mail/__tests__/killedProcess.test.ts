import { expect, it } from 'vitest';
import { createFlow, shareFlow } from '../../../test/flows';
import { runScheduledJobs, runWaitingJobs } from '../../../test/jobs';
import { beforeEachInStudio } from '../../../test/studio';
import { queueShareMails } from '../queue';

let api, coach, student, share;
beforeEachInStudio(async (studio) => {
  ({ api, coach, student } = studio);
  share = await shareFlow(coach, studio.flow.id, student.email);
});

function haveJobTaken(timeAgo) {
  return api.pool.query(
    `UPDATE graphile_worker._private_jobs SET locked_by = $1, locked_at = now() - $2::interval
     WHERE payload ->> 'shareId' = $1`,
    [share.id, timeAgo]
  );
}

async function messageIds() {
  await runWaitingJobs(api.pool);
  return api.mailbox
    .mailsTo(student.email)
    .map(({ headers }) => headers['message-id']);
}

it('sends a mail that it has to repeat under the same Message-ID', async () => {
  const [id] = await messageIds();
  await api.pool.query('UPDATE share_mails SET is_sent = false');
  await queueShareMails(api.pool, [share.id]);
  expect(await messageIds()).toEqual([id, id]);
});

it('gives each share’s mail a Message-ID of its own', async () => {
  await shareFlow(coach, (await createFlow(coach)).id, student.email);
  expect(new Set(await messageIds()).size).toBe(2);
});

it('takes over a mail that another process began 6 minutes ago', async () => {
  await haveJobTaken('6 minutes');
  await runScheduledJobs(api.pool);
  expect(await messageIds()).toHaveLength(1);
});

it('leaves alone a mail that another process may still be sending', async () => {
  await haveJobTaken('4 minutes');
  await runScheduledJobs(api.pool);
  expect(await messageIds()).toEqual([]);
});
