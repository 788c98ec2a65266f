import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import { minutesFromNow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { createClass } from '../../../test/sharing';
import { everythingStored } from '../../../test/stored';
import { newAddress, newAddresses } from '../../../test/users';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let coach: TestUser;
beforeEach(async () => {
  coach = await api.signIn('premium');
});

const classes = async () => (await coach.get('/classes')).body.classes;
const put = (id, fields, minutes = 0) =>
  coach.put(`/classes/${id}`, {
    ...fields,
    updated_at: minutesFromNow(minutes),
  });

it('lists classes oldest first', async () => {
  const made = [
    await createClass(coach),
    await createClass(coach, { name: 'Friday' }),
  ];
  expect(await classes()).toEqual(made);
});

it('keeps each address once, however it was typed', async () => {
  const { emails } = await createClass(coach, {
    emails: [
      ' Pia@Example.org ',
      'bo@xn--mller-kva.de',
      'pia@example.org',
      'bo@müller.de',
    ],
  });
  expect(emails).toEqual(['pia@example.org', 'bo@müller.de']);
});

it('counts a repeated address once towards the limit', async () => {
  const emails = newAddresses(LIMITS.classAddresses);
  const saved = await createClass(coach, { emails: [...emails, emails[0]] });
  expect(saved.emails).toEqual(emails);
});

it('keeps the newer edit of each field', async () => {
  const { id } = await createClass(coach);
  const emails = [newAddress()];
  await put(id, { name: 'Newer' }, -1);
  expect((await put(id, { name: 'Older', emails }, -2)).body).toMatchObject({
    name: 'Newer',
    emails,
  });
});

it('lets no stamp in the future outrank later edits', async () => {
  const { id } = await createClass(coach, { updated_at: minutesFromNow(600) });
  expect((await put(id, { name: 'Now' })).body.name).toBe('Now');
});

it('keeps a deleted class deleted', async () => {
  const { id } = await createClass(coach);
  await coach.delete(`/classes/${id}`);
  expect(await put(id, { name: 'Back', emails: [] })).toMatchObject(
    refusal('class_gone')
  );
  expect(await classes()).toEqual([]);
});

it('erases the addresses of a deleted class', async () => {
  const { id, emails } = await createClass(coach);
  await coach.delete(`/classes/${id}`);
  expect(await everythingStored(api.pool)).not.toContain(emails[0]);
});

it('deletes a class twice', async () => {
  const { id } = await createClass(coach);
  expect(
    countStatuses(await atOnce(2, () => coach.delete(`/classes/${id}`)))
  ).toEqual({ 204: 2 });
});

it.each([
  ['name_required', { name: undefined }],
  ['name_required', { name: ' \u200b' }],
  ['class_name_too_long', { name: 'a'.repeat(LIMITS.className + 1) }],
  ['invalid_email', { emails: ['dan@school'] }],
  ['class_too_large', { emails: newAddresses(LIMITS.classAddresses + 1) }],
])('refuses with %s', async (code, fields) => {
  expect(await put(randomUUID(), { name: 'Monday', ...fields })).toMatchObject(
    refusal(code)
  );
  expect(await classes()).toEqual([]);
});

it('stops at the limit of classes, until one is deleted', async () => {
  const answers = await atOnce(LIMITS.classes + 2, () =>
    put(randomUUID(), { name: 'Monday' })
  );
  expect(countStatuses(answers)).toEqual({ 200: LIMITS.classes, 409: 2 });

  const [{ id }] = await classes();
  expect((await put(id, { name: 'Renamed' })).status).toBe(200);
  await coach.delete(`/classes/${id}`);
  expect((await put(randomUUID(), { name: 'Friday' })).status).toBe(200);
});
