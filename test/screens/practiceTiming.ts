import { describe, expect, test } from '@jest/globals';
import { act, fireEvent } from '@testing-library/react-native';
import type { TestUser } from '../../server/test/api';
import { openAs, quit, synced } from './support/phone';
import { openRoutine, stopTheClock } from './support/routine';
import { doubleTap, see, tap } from './support/user';

describe('Set the timing', () => {
  const pass = stopTheClock();

  async function record(...holds: number[]) {
    const routine = await openRoutine('/practice');
    await tap('Set the timing');
    await tap('Start');
    pass(10);
    for (const seconds of holds) {
      pass(seconds);
      await tap('Next step');
    }
    return routine;
  }

  async function save(user: TestUser) {
    await tap('Save');
    await see('Timing saved');
    await synced();
    return (await world.flowsOf(user))[0].items;
  }

  test('changes nothing until it is confirmed', async () => {
    const { user, flow } = await record(12, 8, 40);
    await see('Save this timing?');
    await tap('Discard');
    await synced();
    expect(await world.flowsOf(user)).toEqual([flow]);
  });

  test('changes only the holds of a flow that another phone edits meanwhile', async () => {
    const { user, flow } = await record(12, 8, 40);
    const [intro, middle, sit] = flow.items;
    const items = [
      { ...sit, cue: 'Breathe' },
      intro,
      middle,
      world.textStep('Bow'),
    ];
    await user.put(`/flows/${flow.id}`, {
      items,
      updated_at: world.minutesFromNow(-1),
    });

    expect(await save(user)).toMatchObject([
      { id: sit.id, cue: 'Breathe', seconds: 40 },
      { label: 'Floor intro', seconds: 12 },
      { id: middle.id, seconds: 8 },
      { label: 'Bow', seconds: null },
    ]);
  });

  test('takes a double tap on the step for one tap', async () => {
    await record();
    pass(12);
    const stage = await see('Tap anywhere when this step ends');
    await act(async () => {
      fireEvent.press(stage);
      fireEvent.press(stage);
    });
    expect(await see('2 of 3')).toBeOnTheScreen();
  });

  test('takes a double tap on Next step for one tap', async () => {
    await record();
    pass(12);
    await doubleTap('Next step');
    expect(await see('2 of 3')).toBeOnTheScreen();
  });

  test('keeps a half-made recording when the app is closed', async () => {
    const { user, flow } = await record(12);
    await quit();

    await openAs(user, `/flow/${flow.id}/practice`);
    await tap('Open');
    expect((await save(user)).map(({ seconds }) => seconds)).toEqual([
      12, 10, 30,
    ]);
  });

  test('can undo the tap that ended it', async () => {
    const { user } = await record(12, 8, 3);
    await see('Save this timing?');
    pass(2);
    await tap('Undo the last tap');
    pass(35);
    await tap('Next step');
    expect((await save(user)).map(({ seconds }) => seconds)).toEqual([
      12, 8, 40,
    ]);
  });
});
