import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { TestUser } from '../../server/test/api';
import { api } from './support/data';
import {
  answerWith,
  launch,
  leaveAndReturn,
  network,
  openAs,
  quit,
  remember,
  switches,
} from './support/phone';
import { find, see, tap, visit } from './support/user';

const WELCOME = 'Premium is on. Enjoy your training!';

const entitlementOf = async (user: TestUser) =>
  (await user.get('/me')).body.entitlement;
const approve = () =>
  act(async () => switches.setState({ purchase: 'succeeds' }));

/** Gives the way to end it. */
function startOutage() {
  const usual = network.getMockImplementation()!;
  answerWith('POST /entitlement', () =>
    Promise.reject(new AxiosError('No signal'))
  );
  return () => network.mockImplementation(usual);
}

async function expectEverywhere(state: string) {
  await see(state);
  expect(screen.queryByText('Buy')).not.toBeOnTheScreen();
  await tap('Close');
  await visit('/subscription');
  await see(state);
  expect(screen.queryByText('Free plan')).not.toBeOnTheScreen();
}

describe('a pending purchase', () => {
  async function askToBuy() {
    switches.setState({ purchase: 'pending' });
    const user = await openAs('free', '/paywall');
    await tap('Buy');
    await see('Purchase pending');
    return user;
  }

  test('says so, and unlocks when it is approved', async () => {
    await askToBuy();
    await expectEverywhere('Purchase pending');
    await approve();
    await see(/^Yearly plan. Renews on/);
  });

  test('approved while the app was closed unlocks at launch', async () => {
    const user = await askToBuy();
    await quit();
    await approve();
    await openAs(user, '/subscription');
    await see(/^Yearly plan. Renews on/);
  });

  test('approved while our server is away counts as paid', async () => {
    await askToBuy();
    startOutage();
    await approve();
    await expectEverywhere('Confirming your purchase');
  });

  test('that was declined can be asked for again', async () => {
    await askToBuy();
    await tap('Was it declined? Choose a plan');
    await tap('Buy');
    await see('Purchase pending');
  });
});

test('a paid purchase says so until our server confirms it', async () => {
  await openAs('free', '/paywall');
  const endOutage = startOutage();
  await tap('Buy');
  await expectEverywhere('Confirming your purchase');
  endOutage();
  await leaveAndReturn();
  await see(/^Yearly plan. Renews on/);
});

test('a subscription that was cancelled in the store no longer says that it renews', async () => {
  const user = await openAs('free', '/paywall');
  await tap('Buy');
  await see(WELCOME);
  await visit('/subscription');
  await see(/^Yearly plan. Renews on/);
  await api.pool.query(
    'UPDATE purchases SET renews = false, renewal_stated_at = now() WHERE user_id = $1',
    [user.id]
  );
  await leaveAndReturn();
  await see(/It will not renew.$/);
});

describe('on a buyer’s phone, a lapsed member', () => {
  async function borrowPhone() {
    const buyer = await openAs('free', '/paywall');
    await tap(/^Monthly/, 'radio');
    await tap('Buy');
    await see(WELCOME);
    await quit();
    const guest = await api.signIn('lapsed');
    await remember(guest);
    await launch();
    await visit('/paywall');
    return { buyer, guest };
  }

  test('takes nothing by signing in, buying or backing out of Restore', async () => {
    const { buyer } = await borrowPhone();
    await tap('Buy');
    await see(/Restore can move it here/);
    await tap('Restore');
    await tap('Cancel');
    await find('Buy');
    expect(await entitlementOf(buyer)).toMatchObject({
      tier: 'premium',
      plan: 'monthly',
    });
  });

  test('is told what Restore does, and gets the same plan', async () => {
    const { buyer, guest } = await borrowPhone();
    const bought = await entitlementOf(buyer);
    await tap('Restore');
    await see(/that account loses Premium/);
    await tap('Move it here');
    await see(WELCOME);
    expect(await entitlementOf(guest)).toEqual(bought);
    expect(await entitlementOf(buyer)).toMatchObject({ tier: 'lapsed' });
  });
});

test('the Paywall sells nothing to someone who has just bought on another phone', async () => {
  const { email } = await openAs('free');
  await api.signIn('premium', { email });
  await tap('See Premium');
  await see(WELCOME);
});
