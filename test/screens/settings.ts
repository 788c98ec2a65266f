import { describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { billingWithoutStore } from '@/services/billing';
import { answerWith, openAs, setSystem, synced } from './support/phone';
import { field, find, see, tap, until } from './support/user';

const noAnswer = () => Promise.reject(new AxiosError('No signal'));

describe('Settings', () => {
  test('warns of unsent edits before signing out', async () => {
    await openAs('free', '/settings');
    await setSystem({ online: false });
    await tap('Dark', 'radio');
    await tap('Sign out');
    expect(await see('1 change is not synced yet')).toBeOnTheScreen();
  });

  test("does not count the launch's receipt report as a change", async () => {
    const report = answerWith('POST /entitlement', noAnswer);
    const getEntitlement = async () => ({ receipt: 'renewal' });
    await openAs('premium', '/settings', {
      billing: { ...billingWithoutStore, getEntitlement },
    });
    await until(() => expect(report).toHaveBeenCalled());
    expect(await see(/All changes synced/)).toBeOnTheScreen();
  });

  test('copies the diagnostics', async () => {
    await openAs('free', '/settings', { appVersion: '1.1.0' });
    await tap('Copy diagnostics');
    await see('Diagnostics copied');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^Lyrid 1.1.0 on android/)
    );
  });
});

describe('deleting the account', () => {
  async function startDeleting(answer: () => Promise<never>) {
    answerWith('DELETE /account', answer);
    await openAs('free', '/settings');
    await tap('Delete account');
    await tap('Delete account');
  }

  test('leaves nothing of it on the phone', async () => {
    const { id } = await openAs('premium', '/settings');
    await tap('Delete account');
    await see(/does not cancel a subscription/);
    await tap('Delete account');

    await see('Your account has been deleted.');
    expect(String(await AsyncStorage.getAllKeys())).not.toContain(id);
  });

  test('cannot be cancelled once it is under way', async () => {
    let loseSignal = () => {};
    const underWay = new Promise<void>((resolve) => (loseSignal = resolve));
    await startDeleting(() => underWay.then(noAnswer));
    await until(async () => expect(await find('Cancel')).toBeDisabled());
    loseSignal();
  });

  test('is not called a failure when no answer came', async () => {
    await startDeleting(noAnswer);
    expect(
      await see(/we cannot tell whether your account was deleted/)
    ).toBeOnTheScreen();
  });
});

test("Settings' mail switch reaches the server", async () => {
  const user = await openAs('free', '/settings');
  const mail = await field('Email about flows I miss');
  await act(async () => fireEvent(mail, 'valueChange', false));
  await synced();
  expect((await user.get('/me')).body.profile.mail_enabled).toBe(false);
});
