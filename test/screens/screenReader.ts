import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { offerUndo } from '@/session/toast';
import { device } from '../../dev/phone';
import { launch } from './support/phone';
import { openRoutine, stopTheClock } from './support/routine';
import { system } from './support/system';
import { find, gone, hear, see, tap, until } from './support/user';

/** VoiceOver's Back. It climbs the native views, and only one that cannot be collapsed is sure to be among them. */
async function scrubOn(name: string) {
  let view = await find(name);
  while (view.props.collapsable !== false || !view.props.onAccessibilityEscape)
    view = view.parent!;
  await act(async () => view.props.onAccessibilityEscape());
}

function focusedName() {
  const { calls } = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock;
  return Reflect.get(calls.at(-1)![0], 'props').accessibilityLabel;
}

describe('with a screen reader', () => {
  const pass = stopTheClock();
  beforeEach(() => device.screenReader.state.setState({ isOn: true }));
  afterEach(() => device.screenReader.state.setState({ isOn: false }));

  async function practice() {
    await openRoutine('/practice');
    await tap('Start');
  }

  test('Practice gives a step with its hold and cue, and the voice keeps quiet', async () => {
    await practice();
    pass(10 + 25);
    await hear('Delilah, Right side');
    await hear('10 s, Spin first');
    expect(system.getState().said).toEqual([]);
  });

  test('a timed run starts with the focus on Pause', async () => {
    await practice();
    await until(() => expect(focusedName()).toBe('Pause'));
  });

  test('the escape gesture closes a run, and its summary is announced', async () => {
    await practice();
    await tap('Next step');
    await scrubOn('Pause');
    await hear('Practice so far');
  });

  test("a step's handle opens its sheet, and the escape gesture closes that", async () => {
    await openRoutine('/edit');
    fireEvent(await find('Move or remove: Delilah'), 'accessibilityTap');
    await see('Step 2, at 0:25');
    await scrubOn('Longer hold');
    await gone('Step 2, at 0:25');
  });

  test('a toast says that it has an Undo', async () => {
    await launch();
    await act(async () => offerUndo('Entry deleted', () => {}));
    await hear('Entry deleted\nUndo');
  });
});
