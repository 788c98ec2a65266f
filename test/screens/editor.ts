import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { poses } from './support/data';
import { editFlow, openFlow, speakAction, stepsInEditor } from './support/flow';
import { leaveAndReturn, openAs } from './support/phone';
import { posesRenderedDuring } from './support/renders';
import {
  field,
  find,
  gone,
  hear,
  pressAndroidBack,
  see,
  tap,
  type,
  until,
} from './support/user';

describe("a flow's steps", () => {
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

  test('come back one by one with Undo, each to its place', async () => {
    await editFlow(['basic-sit', 'mermaid', 'delilah']);
    await speakAction('Mermaid', 'remove');
    await speakAction('Basic Sit', 'remove');

    await tap('Undo');
    await see('Removed: Mermaid');
    await tap('Undo');

    expect(stepsInEditor()).toEqual(['Basic Sit', 'Mermaid', 'Delilah']);
  });

  test('do not re-render for a key in the title, even those that the draft changed', async () => {
    await editFlow(['mermaid', 'delilah']);
    await tap('Mermaid');
    await type('Hold', '20');
    await tap('Close');

    expect(await posesRenderedDuring(() => type('Title', 'W'))).toEqual([]);
  });

  test('do not re-render for a key in the hold of a step before them', async () => {
    await editFlow(['mermaid', 'delilah']);
    await tap('Mermaid');

    // The sheet names its own pose.
    expect(await posesRenderedDuring(() => type('Hold', '5'))).toEqual([
      'mermaid',
    ]);
  });
});

describe("a step's sheet", () => {
  test('sets the side, the hold and the cue, however it is closed', async () => {
    const { save } = await editFlow(['mermaid']);
    await tap('Mermaid');
    await tap('Right', 'radio');
    await type('Hold', '1’30');
    await type('Cue', 'Hold for');
    await pressAndroidBack();

    expect((await save()).items).toMatchObject([
      { side: 'right', seconds: 90, cue: 'Hold for' },
    ]);
  });

  test('repeats the step on the other side', async () => {
    const { save } = await editFlow(['mermaid']);
    await tap('Mermaid');
    await tap('Repeat on the other side');

    expect((await save()).items).toMatchObject([
      { side: 'left' },
      { side: 'right' },
    ]);
  });

  test('says how to type a hold that it cannot read', async () => {
    await editFlow(['mermaid']);
    await tap('Mermaid');

    fireEvent(await type('Hold', '1:3'), 'blur');

    await see('Type a time like 45 or 1:30.');
  });

  test('opens on Save if its hold is too long, and the first digits are not saved instead', async () => {
    await editFlow(['mermaid']);
    await tap('Mermaid');
    await type('Hold', '70');
    await type('Hold', '700');
    await tap('Close');

    await tap('Save');

    await field('Hold');
    await find('A hold lasts from 1 second to 10 minutes.', 'alert');
  });

  test('keeps a hold that it cannot read, and its row says why', async () => {
    await editFlow(['mermaid']);
    await tap('Mermaid');
    await type('Hold', '1.5');
    await tap('Close');

    await tap(/Type a time like 45 or 1:30/);

    expect(await field('Hold')).toHaveDisplayValue('1.5');
    await find('Type a time like 45 or 1:30.', 'alert');
  });

  test("gives way to today's steps when another phone removes its step", async () => {
    const { flow, changeElsewhere } = await editFlow(['mermaid', 'delilah']);
    await tap('Mermaid');
    await changeElsewhere({ items: flow.items.slice(1) });
    await leaveAndReturn();

    await until(() => expect(stepsInEditor()).toEqual(['Delilah']));
  });
});

describe('a text step', () => {
  test('is named with one tap on a usual one', async () => {
    const { save } = await editFlow([]);
    await tap('Text step');
    await tap('Floor intro');
    await tap('Close');

    expect((await save()).items).toMatchObject([
      { pose_id: null, label: 'Floor intro' },
    ]);
  });

  test('that is left blank is not added', async () => {
    await editFlow(['mermaid']);
    await tap('Text step');
    await tap('Close');

    expect(stepsInEditor()).toEqual(['Mermaid']);
  });
});

test('the editor says by how much the holds outlast the music', async () => {
  const { changeElsewhere } = await openFlow(['mermaid']);
  await changeElsewhere({
    music_url: 'https://youtu.be/abcdefghijk',
    music_seconds: 60,
  });
  await tap('Edit');
  await tap('Mermaid');
  await type('Hold', '1:15');
  await tap('Close');

  await see('1:15 of 1:00');
  await see('Runs 0:15 over the music');
});

test('a missing title is asked for on Save, until one is typed', async () => {
  await openAs('free', '/flow/new/edit');
  await tap('Save');
  await see('Give your flow a title.');

  await type('Title', 'W');

  await gone('Give your flow a title.');
});
