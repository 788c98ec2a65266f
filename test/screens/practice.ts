import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Picture } from '@/components/Picture';
import * as oneTap from '@/hooks/useOneTap';
import { addFlow, api, poses } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import {
  leaveAndReturn,
  openAs,
  quit,
  setDisplay,
  setSystem,
} from './support/phone';
import { posesRenderedDuring } from './support/renders';
import { openRoutine, SONG, stopTheClock } from './support/routine';
import { system } from './support/system';
import { find, gone, hear, see, tap, until } from './support/user';

const step = (name: string) => find(name, 'heading');
const countdown = (seconds: number) => find(String(seconds), 'timer');
const said = () => system.getState().said.map(({ text }) => text);

/** A free user opens a coach's flow of Delilah and Gazelle, which has no holds. */
async function openShared() {
  const [student, coach] = [
    await api.signIn('free'),
    await api.signIn('premium'),
  ];
  const flow = await addFlow(coach, ['delilah', 'gazelle']);
  const share = await world.shareFlow(coach, flow.id, student.email);
  await openAs(student, `/shared/${share.id}`);
  return { coach, flow, share };
}

describe('Practice', () => {
  const pass = stopTheClock();

  async function start() {
    const routine = await openRoutine('/practice');
    await tap('Start');
    return routine;
  }

  test('names a step shortly before it', async () => {
    await start();
    pass(10 + 22);
    await until(() =>
      expect(said()).toEqual(['Floor intro', 'Next: Delilah, Right side'])
    );
  });

  test('is on the beat after a trip to the music app', async () => {
    const { opened } = await openRoutine('/practice');
    await tap('Start with music');
    expect(opened).toEqual([SONG.music_url.replace('42', '32')]);

    await setSystem({ appState: 'background' });
    pass(10 + 25 + 3);
    await setSystem({ appState: 'active' });
    await step('Delilah');
    await countdown(7);
  });

  test('speaks no backlog after an absence', async () => {
    await start();
    await setSystem({ appState: 'background' });
    pass(10 + 25);
    await step('Delilah');
    pass(12);
    await setSystem({ appState: 'active' });
    await until(() => expect(said()).toEqual(['Floor intro', 'Basic Sit']));
  });

  test('re-renders no step and no control on a tick', async () => {
    await start();
    pass(10 + 25);
    await step('Delilah');
    const controls = jest.spyOn(oneTap, 'useOneTap');

    const steps = await posesRenderedDuring(() => {
      pass(1);
      return countdown(9);
    });
    expect([steps, controls.mock.calls]).toEqual([[], []]);
    controls.mockRestore();
  });

  test('keeps the screen on until the summary', async () => {
    await start();
    expect(system.getState().wakeLocks).toHaveLength(1);
    pass(3600);
    await see('Practice done');
    await until(() => expect(system.getState().wakeLocks).toEqual([]));
  });

  test('goes on where it was after a stray Back', async () => {
    await start();
    pass(10 + 20);
    await countdown(5);
    await act(async () => router.back());
    await see('Practice so far');

    pass(100);
    await tap('Resume');
    await countdown(5);
  });

  test('tells a screen reader the steps while the voice is muted', async () => {
    await openRoutine('/practice');
    await tap('Mute the voice');
    await tap('Start');
    await hear('Floor intro');
    expect(said()).toEqual([]);
  });

  test('remembers the count-in and the muted voice', async () => {
    const { user, flow } = await openRoutine('/practice');
    await tap('20 s', 'radio');
    await tap('Mute the voice');
    await quit();

    await openAs(user, `/flow/${flow.id}/practice`);
    expect(await find('20 s', 'radio')).toBeChecked();
    await find('Turn the voice on');
  });

  test('starts from a chosen step', async () => {
    await openRoutine('/practice');
    await tap(/Basic Sit/, 'radio');
    await tap('Start');
    await step('Basic Sit');
  });

  test('fits a small phone at 200% text', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await start();
    pass(10 + 25);
    await step('Delilah');
    expect(layoutFaults()).toEqual([]);
    pass(40);
    await see('Practice done');
    expect(layoutFaults()).toEqual([]);
  });

  test('keeps the place and the hold of a withdrawn pose', async () => {
    const publish = (published: boolean) =>
      api.pool.query(`UPDATE poses SET published = $1 WHERE slug = 'delilah'`, [
        published,
      ]);
    const { user, flow } = await openRoutine('/practice');
    await quit();
    await publish(false);
    try {
      await openAs(user, `/flow/${flow.id}/practice`);
      await tap('Start');
      pass(10 + 25 + 3);
      await step('Pose no longer available');
      await countdown(7);
    } finally {
      await publish(true);
    }
  });

  test('says so when the phone has no voice for the language', async () => {
    await setSystem({ voices: ['de-DE'] });
    await openRoutine('/practice');
    await see(/^This phone has no voice/);
  });

  test('says that an empty flow has no steps', async () => {
    await openRoutine('', { items: [] });
    await tap('Practice');
    await see('No steps to practice');
  });

  test('taps through a shared flow offline, to the thumbnail of a locked pose', async () => {
    await openShared();
    await setSystem({ online: false });
    await tap('Practice');
    await tap('Start');
    pass(11);
    fireEvent.press(await see('Tap anywhere to go on'));

    await step('Gazelle');
    const drawn = screen.UNSAFE_getAllByType(Picture.type);
    expect(drawn.at(-1)?.props.mediaKey).toBe(poses.gazelle.thumb_key);
  });

  test.each(['deleted', 'revoked'])(
    'finishes a run whose flow is %s meanwhile',
    async (fate) => {
      const { coach, flow, share } = await openShared();
      await tap('Practice');
      await tap('Start');
      await coach.delete(
        fate === 'deleted' ? `/flows/${flow.id}` : `/shares/${share.id}`
      );
      pass(3600);
      await leaveAndReturn();
      await until(() =>
        screen.getByText('No longer shared', { includeHiddenElements: true })
      );

      await tap('Next step');
      await tap('Next step');
      await tap('Practice again');
      await see('This flow is not here');
    }
  );

  test("does not offer to set the timing of someone else's flow", async () => {
    await openShared();
    await tap('Practice');
    await find('Start');
    await gone('Set the timing');
  });
});
