import { expect, it } from 'vitest';
import { createFlow, minutesFromNow, shareFlow } from '../../../test/flows';
import { runWaitingJobs } from '../../../test/jobs';
import { everythingStored } from '../../../test/stored';
import { beforeEachInStudio } from '../../../test/studio';
import { newAddress } from '../../../test/users';

const AS_FORM = { 'content-type': 'application/x-www-form-urlencoded' };

let api, email, path;
beforeEachInStudio(async (studio) => {
  ({ api } = studio);
  email = newAddress();
  await isMailedAboutShare();
  const [{ headers }] = api.mailbox.mailsTo(email);
  [, path] = /^<https:\/\/api\.lyrid\.test(\S+)>$/.exec(
    headers['list-unsubscribe']
  );
});

async function isMailedAboutShare() {
  const before = api.mailbox.mailsTo(email).length;
  const sender = await api.signIn('premium');
  await shareFlow(sender, (await createFlow(sender)).id, email);
  await runWaitingJobs(api.pool);
  return api.mailbox.mailsTo(email).length > before;
}

const unsubscribe = () =>
  api.guest.post(path, 'List-Unsubscribe=One-Click', AS_FORM);
const signUp = () => api.signIn('free', { email });

it('is offered in one click, and in the mail’s text', () => {
  const [{ headers, text, html }] = api.mailbox.mailsTo(email);
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect(text).toContain(path);
  expect(html).toContain(path);
});

it('changes nothing when its page is loaded', async () => {
  expect((await api.guest.get(path)).body).toContain('<form method="post">');
  expect(await isMailedAboutShare()).toBe(true);
});

it('stops every sender’s mail', async () => {
  await unsubscribe();
  expect(await isMailedAboutShare()).toBe(false);
});

it('can be repeated', async () => {
  await unsubscribe();
  expect((await unsubscribe()).status).toBe(200);
});

it('takes a multipart form too', async () => {
  const form = new FormData();
  form.append('List-Unsubscribe', 'One-Click');
  await api.guest.post(path, form);
  expect(await isMailedAboutShare()).toBe(false);
});

it('needs a token that we made', async () => {
  const forged = path.replace(/.{8}\?/, '00000000?');
  expect((await api.guest.post(forged)).status).toBe(404);
  expect(await isMailedAboutShare()).toBe(true);
});

it('never stops sign-in mail', async () => {
  await unsubscribe();
  await api.guest.post('/auth/magic-link', { email });
  expect(api.mailbox.mailsTo(email).at(-1).subject).toBe('Sign in to Lyrid');
});

it('shows in the switch of a later account', async () => {
  await unsubscribe();
  expect((await signUp()).profile.mail_enabled).toBe(false);
});

it('is undone by that switch', async () => {
  await unsubscribe();
  const user = await signUp();
  await user.put('/me', { mail_enabled: true });
  expect(await isMailedAboutShare()).toBe(true);
});

it('outranks an older edit of the switch', async () => {
  const user = await signUp();
  await unsubscribe();
  await user.put('/me', { mail_enabled: true, updated_at: minutesFromNow(-5) });
  expect(await isMailedAboutShare()).toBe(false);
});

it('outlasts the account, without the address', async () => {
  await unsubscribe();
  await (await signUp()).delete('/account');
  expect(await everythingStored(api.pool)).not.toContain(email);
  expect(await isMailedAboutShare()).toBe(false);
});
