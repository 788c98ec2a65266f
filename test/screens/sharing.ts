import { describe, expect, test } from '@jest/globals';
import { addFlow, api } from './support/data';
import { openAs, setSystem } from './support/phone';
import { field, find, hear, see, tap, type } from './support/user';

const ADDRESSES = 'One or more email addresses';

async function typeInShareSheet(addresses: string) {
  const coach = await api.signIn('premium');
  const flow = await addFlow(coach, []);
  await openAs(coach, `/flow/${flow.id}`);
  await tap('Share');
  await type(ADDRESSES, addresses);
}

describe('the Share sheet', () => {
  test('offline, says so and keeps the addresses', async () => {
    await typeInShareSheet('student@example.com');
    await setSystem({ online: false });
    await tap('Share');
    await see('You are offline. This needs a connection.');
    expect(await field(ADDRESSES)).toHaveDisplayValue('student@example.com');
  });

  test('still has the addresses after being closed', async () => {
    await typeInShareSheet('student@example.com');
    await tap('Close');
    await tap('Share');
    expect(await field(ADDRESSES)).toHaveDisplayValue('student@example.com');
  });

  test('reads all results out as one', async () => {
    await typeInShareSheet('student@example.com, duo@');
    await tap('Share');
    await hear('Shared with student@example.com\nduo@: Enter an address');
  });
});

test('signing out with unsent edits says so first', async () => {
  await openAs('free', '/settings');
  await setSystem({ online: false });
  await tap('Dark', 'radio');
  await see('Offline · 1 change waiting');
  await tap('Sign out');
  await see('1 change is not synced yet');
  await tap('Sign out');
  await find('Email me a sign-in link');
});
