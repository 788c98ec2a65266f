import { expect, jest } from '@jest/globals';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { router } from 'expo-router';
import assert from 'node:assert';
import { AccessibilityInfo, DeviceEventEmitter, Modal } from 'react-native';

type Name = string | RegExp;

export function until<Result>(check: () => Result) {
  return waitFor(check, { interval: 50 });
}

/** Cheaper to wait on than `getBy`, which prints the whole screen at each miss. */
function appears<Found>(name: Name, query: () => Found | null) {
  return until(() => query() ?? assert.fail(`${name} is not on screen`));
}

export function see(text: Name) {
  return appears(text, () => screen.queryByText(text));
}

export function gone(text: Name) {
  return until(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

function openDialog() {
  return screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
}

/** An open dialog covers everything else. */
function inReach() {
  const dialog = openDialog();
  return dialog ? within(dialog) : screen;
}

export function pressAndroidBack() {
  return act(async () => {
    const dialog = openDialog();
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

export function find(name: Name, role = 'button') {
  return appears(name, () => inReach().queryByRole(role, { name }));
}

export async function tap(name: Name, role?: string) {
  const control = await find(name, role);
  await until(() => expect(control).toBeEnabled());
  await act(async () => fireEvent.press(control));
  await new Promise(requestAnimationFrame);
}

/** Two taps made while JavaScript was busy, which arrive with no render between them. */
export async function doubleTap(name: Name) {
  const control = await find(name);
  await until(() => expect(control).toBeEnabled());
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function field(label: string) {
  return appears(label, () => inReach().queryByLabelText(label));
}

export async function type(label: string, text: string) {
  const input = await field(label);
  await act(async () => fireEvent(input, 'focus'));
  await act(async () => fireEvent.changeText(input, text));
  return input;
}

export function visit(route: string) {
  return act(async () => router.navigate(route));
}

export function hear(words: string) {
  const { calls } =
    jest.mocked(AccessibilityInfo).announceForAccessibilityWithOptions.mock;
  return until(() =>
    expect(calls).toContainEqual([
      expect.stringContaining(words),
      { queue: true },
    ])
  );
}
