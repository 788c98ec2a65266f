import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import CrashScreen from '@/screens/CrashScreen';
import { reportUncaughtErrors } from '@/services/uncaughtErrors';
import { paletteVariables } from '@/theme';
import { api } from './support/data';
import {
  launch,
  network,
  openAs,
  quit,
  remember,
  setSystem,
  settled,
} from './support/phone';
import { takeNextReport } from './support/reports';
import { hermes } from './support/system';
import { find, see, tap, until } from './support/user';

describe('the release entry', () => {
  const handlerOfThePhone = ErrorUtils.getGlobalHandler();
  let Root: ComponentType;

  function launchRelease() {
    process.env.EXPO_PUBLIC_API_URL = api.url;
    jest
      .spyOn(AppRegistry, 'registerComponent')
      .mockImplementation((name, provide) => {
        Root = provide();
        return name;
      });
    require('../../index');
    render(<Root />);
    return settled();
  }

  test('offers no provider that the build was not given', async () => {
    await launchRelease();
    await find('Email me a sign-in link');
    expect(screen.queryByText(/^Continue with/)).not.toBeOnTheScreen();
  });

  test('listens for errors that nobody catches', async () => {
    await launchRelease();
    expect(ErrorUtils.getGlobalHandler()).not.toBe(handlerOfThePhone);
  });

  test('says on the Paywall that purchases are not available', async () => {
    await remember(await api.signIn('free'));
    await launchRelease();
    await tap('See Premium');
    await see('Purchases are not available');
    expect(screen.queryByText('Buy')).not.toBeOnTheScreen();
  });
});

describe('an error that nobody caught', () => {
  const crash = jest.fn();

  beforeEach(() => {
    ErrorUtils.setGlobalHandler(crash);
    reportUncaughtErrors();
  });

  test('is reported before it ends the app', async () => {
    const report = takeNextReport();
    const error = new RangeError();
    ErrorUtils.getGlobalHandler()(error, true);
    expect(report()).toMatchObject({ kind: 'RangeError' });
    expect(crash).not.toHaveBeenCalled();
    await until(() => expect(crash).toHaveBeenCalledWith(error, true));
  });

  test('is reported from a promise too', () => {
    const report = takeNextReport();
    const [{ onUnhandled }] =
      hermes.enablePromiseRejectionTracker.mock.lastCall!;
    onUnhandled(1, new TypeError());
    expect(report()).toMatchObject({ kind: 'TypeError' });
  });
});

describe('launching', () => {
  test('a warm start draws Home in the stored theme and language before any request', async () => {
    const user = await api.signIn('premium');
    await user.put('/me', {
      theme: 'dark',
      language: 'el',
      updated_at: new Date().toISOString(),
    });
    await openAs(user);
    await quit();

    const colourAtEachRequest: unknown[] = [];
    network.mockImplementation(() => {
      colourAtEachRequest.push(
        screen.queryByText('Γοργόνα')?.props.style.color
      );
      return Promise.reject(new AxiosError('No signal'));
    });
    await launch();

    const darkInk = paletteVariables('dark')['--ink'].replaceAll(' ', ', ');
    await until(() => expect(colourAtEachRequest).not.toHaveLength(0));
    expect(colourAtEachRequest[0]).toContain(darkInk);
  });

  test('the screen for a crash needs none of the providers', async () => {
    takeNextReport();
    const retry = jest.fn(async () => {});
    render(<CrashScreen error={new Error('Broken')} retry={retry} />);
    await tap('Try again');
    expect(retry).toHaveBeenCalledTimes(1);
  });

  test('"System" follows the phone when its language changes', async () => {
    await openAs('free', '/language');
    await tap('System', 'radio');
    await tap('Back');
    await setSystem({
      locales: [{ languageTag: 'el-GR', currencyCode: 'EUR' }],
    });
    expect(await see('Γοργόνα')).toBeOnTheScreen();
  });

  test('the server learns which language "System" stands for, though an earlier report is slow', async () => {
    const user = await openAs('free', '/language');
    const send = network.getMockImplementation()!;
    const arrived = jest.fn();
    network.mockImplementation(async (request) => {
      if (request.data !== '{"phone_language":"en"}') return send(request);
      await new Promise((resolve) => setTimeout(resolve, 500));
      return send(request).finally(arrived);
    });
    await tap('System', 'radio');
    await setSystem({
      locales: [{ languageTag: 'el-GR', currencyCode: 'EUR' }],
    });
    await until(() => expect(arrived).toHaveBeenCalled());
    await until(async () => {
      const { rows } = await api.pool.query(
        'SELECT phone_language FROM profiles WHERE id = $1',
        [user.id]
      );
      expect(rows[0].phone_language).toBe('el');
    });
  });
});
