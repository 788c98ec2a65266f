import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { addFlow, api, poseRoute } from './support/data';
import { answerWith, openAs, setSystem } from './support/phone';
import { field, hear, see, tap, type, visit } from './support/user';

const ADDRESSES = 'One or more email addresses';
const OFFLINE = 'You are offline. This needs a connection.';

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
    await see(OFFLINE);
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

  test('takes its offline toast away once the connection is back', async () => {
    await typeInShareSheet('student@example.com');
    await setSystem({ online: false });
    await tap('Share');
    await see(OFFLINE);
    await setSystem({ online: true });
    expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
  });

  test('shares no old version of a flow whose edit cannot be sent', async () => {
    const coach = await api.signIn('premium');
    const { id } = await addFlow(coach, []);
    answerWith(`PUT /flows/${id}`, () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await openAs(coach, `${poseRoute('mermaid')}/add`);
    await tap(/Week 3/);

    await visit(`/flow/${id}/share`);
    await type(ADDRESSES, 'student@example.com');
    await tap('Share');
    await hear('This flow is not synced yet');
    expect((await coach.get(`/flows/${id}/shares`)).body.shares).toEqual([]);
  });
});
