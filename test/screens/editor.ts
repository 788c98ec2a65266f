import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { LIMITS } from '@/rules/limits';
import { poseRoute, poses } from './support/data';
import { editFlow, openFlow } from './support/flow';
import { layOut } from './support/layout';
import { openAs, synced } from './support/phone';
import {
  doubleTap,
  field,
  find,
  hear,
  pressAndroidBack,
  see,
  tap,
  type,
  until,
  visit,
} from './support/user';

const FULL = 'A flow holds up to 200 poses.';
const QUESTION = 'Discard your changes?';

async function speakAction(name: string, actionName: string) {
  fireEvent(await find(`Move or remove: ${name}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe("a flow's poses", () => {
  test('are moved and removed with a screen reader, which hears each result', async () => {
    const { save } = await editFlow(['basic-sit', 'mermaid', 'delilah']);
    await speakAction('Delilah', 'moveUp');
    await hear('Delilah, 2 of 3');
    await speakAction('Basic Sit', 'moveUp');
    await hear('Basic Sit, 1 of 3');
    await speakAction('Basic Sit', 'moveDown');
    await speakAction('Mermaid', 'remove');
    await hear('Removed: Mermaid');
    expect((await save()).items).toMatchObject([
      { pose_id: poses.delilah.id },
      { pose_id: poses['basic-sit'].id },
    ]);
  });

  test('give a haptic when one is dropped', async () => {
    await editFlow(['mermaid', 'delilah']);
    await act(async () =>
      screen
        .UNSAFE_getByType(ReorderableList)
        .props.onReorder({ from: 1, to: 0 })
    );
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('are lifted by a finger that is on the handle, not by one that has left', async () => {
    const holdScrolling = jest.spyOn(FlatList.prototype, 'setNativeProps');
    await editFlow(['mermaid', 'delilah']);
    const handle = await find('Move or remove: Mermaid');
    fireEvent(handle, 'pressIn');
    fireEvent(handle, 'touchEnd');
    await tap('Routine', 'radio');
    expect(holdScrolling).not.toHaveBeenCalled();

    fireEvent(handle, 'pressIn');
    await until(() =>
      expect(holdScrolling).toHaveBeenCalledWith({ scrollEnabled: false })
    );
  });

  test('stop at 200, wherever the next is added', async () => {
    const { save } = await editFlow(
      Array(LIMITS.flowItems - 1).fill('basic-sit')
    );
    await tap('Add poses');
    await tap('Mermaid, Beginner');
    await tap('Delilah, Beginner');
    await tap(`Dismiss: ${FULL}`);
    await tap('Add 1 pose');
    await tap('Add poses');
    await tap(`Dismiss: ${FULL}`);
    expect((await save()).items).toHaveLength(LIMITS.flowItems);

    await visit(`${poseRoute('delilah')}/add`);
    await tap('Week 3');
    await see(FULL);
  });

  test('take a cue, which the flow then shows', async () => {
    const { save } = await editFlow(['mermaid']);
    await tap('Add a cue');
    await type('Cue', 'Hold for 4');
    await tap('Done');
    expect((await save()).items).toMatchObject([{ cue: 'Hold for 4' }]);
    await see('Hold for 4');
  });
});

describe('leaving', () => {
  test('a typed cue asks first, and keeps the text', async () => {
    await editFlow(['mermaid']);
    await tap('Add a cue');
    await type('Cue', 'Hold for 4');
    await pressAndroidBack();
    await tap('Keep editing');
    expect(await field('Cue')).toHaveDisplayValue('Hold for 4');
  });

  test('a changed flow asks first, by Close and by Android back', async () => {
    await editFlow([]);
    await type('Title', 'Week 4');
    await pressAndroidBack();
    await see(QUESTION);
    await tap('Keep editing');
    expect(await field('Title')).toHaveDisplayValue('Week 4');

    await tap('Close');
    await tap('Discard');
    await tap('Edit');
    expect(await field('Title')).toHaveDisplayValue('Week 3');
  });

  test('an untouched flow with a double tap goes back one screen, unasked', async () => {
    await editFlow([]);
    await doubleTap('Close');
    await find('Edit');
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });
});

describe('a flow', () => {
  test('has Edit and Share side by side', async () => {
    await openFlow([]);
    const keys = layOut(world.yoga.Errata.All).filter(
      ({ role, name }) => role === 'button' && /^(Edit|Share)$/.test(name)
    );
    expect(keys.map(({ width }) => width < 390 / 2)).toEqual([true, true]);
  });

  test('is made once by double taps on "+" and on Save', async () => {
    const user = await openAs('premium', '/flows');
    await doubleTap('New flow');
    await type('Title', 'Week 4');
    await doubleTap('Save');
    await tap('Back');
    await see('My flows');
    await synced();
    expect(await world.flowsOf(user)).toHaveLength(1);
  });

  test('opens one editor when a second tap lands on the screen being left', async () => {
    await openAs('premium', '/flows');
    const plus = await find('New flow');
    await tap('New flow');
    await act(async () => fireEvent.press(plus));
    await tap('Close');
    await see('My flows');
  });

  test('is duplicated once by a double tap', async () => {
    const { user } = await openFlow(['mermaid']);
    await doubleTap('Duplicate');
    await see('Week 3 (copy)');
    await synced();
    expect(await world.flowsOf(user)).toHaveLength(2);
  });
});
