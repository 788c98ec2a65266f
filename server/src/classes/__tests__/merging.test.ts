import { expect, it } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { minutesFromNow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce } from '../../../test/races';
import { createClass } from '../../../test/sharing';
import { everythingStored } from '../../../test/stored';
import { beforeEachInStudio } from '../../../test/studio';
import { newAddresses } from '../../../test/users';

let api, coach, monday, pia, bo, cleo;
beforeEachInStudio(async (studio) => {
  ({ api, coach } = studio);
  [pia, bo, cleo] = newAddresses(3);
  monday = await createClass(coach, { emails: [pia, bo] });
});

const edit = (base_emails, emails, minutes = 0) =>
  coach.put(`/classes/${monday.id}`, {
    base_emails,
    emails,
    updated_at: minutesFromNow(minutes),
  });
const members = async () =>
  (await coach.get('/classes')).body.classes[0].emails;

it('keeps what each of several phones adds at once', async () => {
  const added = newAddresses(5);
  await atOnce(5, (phone) => edit([pia, bo], [pia, bo, added[phone]], -phone));
  expect(new Set(await members())).toEqual(new Set([pia, bo, ...added]));
});

it('lets no later edit of an old list bring a removed address back', async () => {
  await edit([pia, bo], [pia], -2);
  await edit([pia, bo], [pia, bo, cleo], -1);
  expect(await members()).toEqual([pia, cleo]);
});

it('lets no repeated addition undo a later removal', async () => {
  const addCleo = () => edit([pia, bo], [pia, bo, cleo], -2);
  await addCleo();
  await edit([pia, bo, cleo], [pia, bo], -1);
  await addCleo();
  expect(await members()).toEqual([pia, bo]);
});

it('lets no repeated addition undo a later removal that names no base, as from 1.1.0', async () => {
  const addCleo = () => edit([pia, bo], [pia, bo, cleo], -2);
  await addCleo();
  await edit(undefined, [pia, bo]);
  await addCleo();
  expect(await members()).toEqual([pia, bo]);
});

it('does not keep a removed address', async () => {
  await edit([pia, bo], [pia]);
  expect(await everythingStored(api.pool)).not.toContain(bo);
});

it('refuses a result that is too large', async () => {
  await edit([], newAddresses(LIMITS.classAddresses - 2));
  expect(await edit([], [cleo])).toMatchObject(refusal('class_too_large'));
});
