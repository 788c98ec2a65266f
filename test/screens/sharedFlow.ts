import { describe, expect, test } from '@jest/globals';
import { api, receiveShare } from './support/data';
import { openAs, synced } from './support/phone';
import { find, see, tap, until, visit } from './support/user';

async function openSharedFlow() {
  const student = await api.signIn('free');
  const share = await receiveShare(student);
  return openAs(student, `/shared/${share.id}`);
}

async function report() {
  await tap('More');
  await tap('Report and block');
  await see('Report this flow?');
  await tap('Report and block');
  await see('Reported. The sender is blocked.');
}

const blocksOf = async (user) => (await user.get('/blocks')).body.blocks;

describe('a shared flow', () => {
  test('is copied with its premium poses, which stay locked', async () => {
    const student = await openSharedFlow();
    await tap('Save a copy');
    await find('Edit');
    expect(await find('Premium')).toHaveTextContent(/Gazelle/);

    await synced();
    expect(await world.flowsOf(student)).toMatchObject([{ items: [{}, {}] }]);
  });

  test('that is reported has its sender blocked', async () => {
    const student = await openSharedFlow();
    await report();
    expect(await blocksOf(student)).toHaveLength(1);
  });

  test('has its sender unblocked from Settings', async () => {
    const student = await openSharedFlow();
    await report();
    await visit('/settings');
    await tap('Blocked senders');
    await tap('Unblock: Coach');
    await until(async () => expect(await blocksOf(student)).toEqual([]));
  });
});
