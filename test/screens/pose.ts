import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Haptics from 'expo-haptics';
import { VideoView } from 'expo-video';
import { LONGEST_LOAD_MS } from '@/hooks/poses/usePlayback';
import { api, poseRoute, progressOf, setProgress } from './support/data';
import {
  answerWith,
  leaveAndReturn,
  launch,
  network,
  openAs,
  remember,
  setSystem,
  synced,
} from './support/phone';
import { field, find, gone, see, tap, type, visit } from './support/user';

/** Makes a route fail, and gives the way to mend it. */
function breakRoute(route: string) {
  const usual = network.getMockImplementation()!;
  const stand = answerWith(route, () =>
    Promise.reject(new AxiosError('No answer'))
  );
  return () => stand.mockImplementation(usual);
}

describe('a pose', () => {
  test('a new status is felt once, and Mastered differently', async () => {
    await openAs('premium', poseRoute('mermaid'));
    await tap('Learning', 'radio');
    await tap('Learning', 'radio');
    await tap('Mastered', 'radio');
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('with one photo and nothing optional, it offers just the photo', async () => {
    await api.pool.query(
      `UPDATE poses SET photo_keys = photo_keys[1:1], video_key = NULL WHERE slug = 'basic-sit'`
    );
    await openAs('free', poseRoute('basic-sit'));
    await find('Basic Sit, picture 1 of 1');
    expect(
      screen.queryByText(/Video|Held by|Learn first|Leads to|key positions/)
    ).not.toBeOnTheScreen();
  });

  test('just after a purchase, it says that its description has not arrived', async () => {
    await openAs('free', poseRoute('gazelle'));
    const mend = breakRoute('GET /poses');
    await tap('Unlock with Premium');
    await tap('Buy');
    await see('This did not load');
    mend();
    await tap('Try again');
    await see('How to hold Gazelle.');
  });
});

describe('a move with contacts, needs and links', () => {
  beforeAll(() =>
    api.pool.query(`
      UPDATE poses SET kind = 'mount', tags = '{under, spotter}',
        contacts = '[{"part": "foot", "x": 0.5, "y": 0.5},
          {"part": "hand", "x": 0.3, "y": 0.4}, {"part": "hand", "x": 0.7, "y": 0.4}]',
        learn_first = ARRAY[pose_id('knee-hang')], leads_to = ARRAY[pose_id('gazelle')]
      WHERE slug = 'heel-hang'`)
  );

  test('names them', async () => {
    await openAs('premium', poseRoute('heel-hang'));
    for (const words of [
      'Mount',
      /key positions/,
      'Needs a spotter',
      '1 One foot',
      '2 Both hands',
    ])
      expect(await see(words)).toBeOnTheScreen();
  });

  test('opens what to learn first, by a card with its status, and comes back', async () => {
    const user = await api.signIn('premium');
    await setProgress(user, 'knee-hang', { status: 'competent' });
    await openAs(user, poseRoute('heel-hang'));
    await tap('Knee Hang, Competent');
    await see('How to hold Knee Hang.');
    await tap('Back');
    await find('Gazelle, None');
  });
});

describe('the video', () => {
  const player = () => screen.UNSAFE_getByType(VideoView).props.player;

  async function play() {
    const user = await openAs('free', poseRoute('mermaid'));
    await tap('Video');
    await field('Mermaid, video');
    return user;
  }

  test("loops without stopping the user's music", async () => {
    const user = await play();
    expect(player()).toMatchObject({
      playing: true,
      loop: true,
      audioMixingMode: 'mixWithOthers',
      source: { headers: { Authorization: `Bearer ${user.token}` } },
    });
  });

  test('stays paused after a visit to another app', async () => {
    await play();
    await tap('Pause');
    await leaveAndReturn();
    expect(player().playing).toBe(false);
  });

  test('holds the frame that it is scrubbed to', async () => {
    await play();
    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 0.25)
    );
    expect(player()).toMatchObject({ playing: false, currentTime: 2 });
  });

  test('that fails says so, and can be tried again', async () => {
    await play();
    await act(async () => player().report('error'));
    await see('The video did not load');
    await tap('Try again');
    expect(player()).toMatchObject({ status: 'readyToPlay', playing: true });
  });

  test('that hangs counts as failed', async () => {
    await play();
    const timers = jest.spyOn(globalThis, 'setTimeout');
    await act(async () => player().report('loading'));
    const [giveUp] = timers.mock.calls.find(
      ([, ms]) => ms === LONGEST_LOAD_MS
    )!;
    timers.mockRestore();
    await act(async () => giveUp());
    await see('The video did not load');
  });

  test('needs a connection only while there is none', async () => {
    await play();
    await setSystem({ online: false });
    await see('Video needs a connection');
    await setSystem({ online: true });
    expect(player().playing).toBe(true);
  });
});

describe("the user's own name for a pose", () => {
  async function namedMermaid() {
    const user = await api.signIn('premium');
    await setProgress(user, 'mermaid', { own_name: 'Ariel' });
    return user;
  }

  test.each([
    ['  The fish ', 'The fish'],
    [' ', null],
  ])('typed as %j is synced as %j', async (typed, own_name) => {
    const user = await openAs(await namedMermaid(), poseRoute('mermaid'));
    await tap(/Your name for it/);
    await type('Your name for it', typed);
    await tap('Done');
    await gone('Ariel');
    await synced();
    expect(await progressOf(user, 'mermaid')).toMatchObject({ own_name });
  });

  test('is readable but locked once the plan has lapsed', async () => {
    const user = await namedMermaid();
    await api.setTier(user.id, 'lapsed');
    await openAs(user, poseRoute('mermaid'));
    await tap(/Ariel/);
    await see('Lyrid Premium');
  });
});

describe('data that fails to load after a sign-in', () => {
  async function launchWithout(route: string) {
    const user = await api.signIn('premium');
    await setProgress(user, 'mermaid', { status: 'mastered', note: 'Hips up' });
    await remember(user);
    const mend = breakRoute(route);
    await launch();
    await see('This did not load');
    return mend;
  }

  test('does not show as no status, heart, note or name', async () => {
    const mend = await launchWithout('GET /progress');
    await visit(poseRoute('mermaid'));
    await see('How to hold Mermaid.');
    expect(screen.queryAllByText(/^None|Your name for it/)).toEqual([]);
    expect(screen.queryAllByLabelText(/Favorite|Your note/)).toEqual([]);

    mend();
    await tap('Try again');
    expect(await field('Your note')).toHaveDisplayValue('Hips up');
  });

  test('does not make Home suggest poses as if there were no flows', async () => {
    await launchWithout('GET /flows');
    expect(screen.queryAllByText('Not tried yet')).toEqual([]);
  });
});

test('someone who has mastered a pose is not told "Start here"', async () => {
  const user = await api.signIn('premium');
  await setProgress(user, 'mermaid', { status: 'mastered' });
  await openAs(user);
  await see('Try next');
  expect(screen.queryByText('Start here')).not.toBeOnTheScreen();
});
