import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { format } from 'node:util';
import { AppState, Dimensions } from 'react-native';
import { App } from '@/App';
import { toastStore } from '@/session/toast';
import { speak } from '@/i18n';
import { secrets } from '@/services/secrets';
import type { Services } from '@/services/types';
import { createSessionStore } from '@/storage/sessionStore';
import { TOPIC_NAMES } from '@/sync/topics';
import { device } from '../../../dev/phone';
import { createDevServices } from '../../../dev/services';
import type { TestUser } from '../../../server/test/api';
import { tray } from './notifications';
import { system, watch } from './system';
import { until, visit } from './user';

export const { switches } = device;

const sendOverHttp = axios.getAdapter('http');

/** Every request that the app makes. */
export const network = jest.fn<typeof sendOverHttp>();
axios.defaults.adapter = network;

let complaints: string[] = [];
for (const level of ['log', 'warn', 'error'] as const)
  console[level] = (...parts) => void complaints.push(format(...parts));

configure({ asyncUtilTimeout: 20_000 });

AppState.addEventListener = (_event, listener) => ({
  remove: watch('appState', listener),
});

beforeEach(async () => {
  // The API's answers arrive when they will, not inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  complaints = [];
  system.setState(system.getInitialState());
  tray.setState(tray.getInitialState());
  switches.setState(switches.getInitialState());
  setDisplay({ width: 390, height: 844, fontScale: 1 });
  network.mockImplementation(async (request) => {
    if (!system.getState().online) throw new AxiosError('The phone is offline');
    return sendOverHttp(request);
  });
  await AsyncStorage.clear();
});

afterEach(async () => {
  await quit();
  expect(complaints).toEqual([]);
});

/** Keeps a route such as "GET /progress" from the API, and answers it this way instead. */
export function answerWith(route: string, answer: typeof sendOverHttp) {
  const usual = network.getMockImplementation()!;
  const stand = jest.fn(answer);
  network.mockImplementation((request) =>
    `${request.method?.toUpperCase()} ${request.url}` === route
      ? stand(request)
      : usual(request)
  );
  return stand;
}

export function setDisplay(display: {
  width: number;
  height: number;
  fontScale: number;
}) {
  const size = { ...display, scale: 3 };
  Dimensions.set({ window: size, screen: size });
}

/** Leaves the user's session on the phone, as an earlier sign-in would have. */
export function remember(user: TestUser) {
  return createSessionStore(secrets, AsyncStorage).write({
    userId: user.id,
    token: user.token,
  });
}

/** Starts the app as the dev entry does on a phone. */
export async function launch(services: Partial<Services> = {}) {
  render(
    <App
      services={{ ...createDevServices(world.api.url, device), ...services }}
    />
  );
  await settled();
}

/** Waits until a screen is up and no skeleton stands in for its data. */
export function settled() {
  return until(() => {
    // Asking whether a view is hidden is slow, so as few as possible are asked.
    const anywhere = { includeHiddenElements: true };
    expect(screen.queryAllByRole('heading', anywhere)).not.toHaveLength(0);
    const isLoading = screen
      .queryAllByLabelText('Loading', anywhere)
      .some((skeleton) => !isHiddenFromAccessibility(skeleton));
    expect({ isLoading }).toEqual({ isLoading: false });
  });
}

/** Only what is on disk survives. */
export async function quit() {
  await cleanupAsync();
  toastStore.setState({ toast: null });
  focusManager.setFocused(undefined);
  speak('en');
}

/** Opens the app as this user, or as a new one on this plan, and goes to the route. */
export async function openAs(
  who: 'free' | 'premium' | TestUser,
  route?: string,
  services?: Partial<Services>
) {
  const user = typeof who === 'string' ? await world.api.signIn(who) : who;
  await remember(user);
  await launch(services);
  await until(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => /\/cache\/\w+$/.test(key))).toHaveLength(
      TOPIC_NAMES.length
    );
  });
  if (route) await visit(route);
  return user;
}

export function setSystem(change: Partial<ReturnType<typeof system.getState>>) {
  return act(async () => system.setState(change));
}

/** Coming back to the app is one of the things that sync it. */
export async function leaveAndReturn() {
  await setSystem({ appState: 'background' });
  await setSystem({ appState: 'active' });
}

/** Waits until no edit is left on the phone. */
export function synced() {
  return until(async () =>
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('/edits/')
    )
  );
}
