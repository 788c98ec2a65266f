import { afterEach, beforeEach } from '@jest/globals';
import type { NewFlow } from '@/rules/schemas/flow';
import { links } from '@/services/links';
import { addFlow, api, poses } from './data';
import { openAs } from './phone';

export const SONG = {
  music_url: 'https://www.youtube.com/watch?v=abcdefghijk&t=42',
  music_title: 'Moonrise',
  music_seconds: 150,
};

/** Opens a page of a free user's timed flow. `opened` has the links that the app then opens. */
export async function openRoutine(page: string, fields?: Partial<NewFlow>) {
  const user = await api.signIn('free');
  const [mount, sit] = world.itemsOf(poses.delilah, poses['basic-sit']);
  const flow = await addFlow(user, [], {
    items: [
      { ...world.textStep('Floor intro'), seconds: 25 },
      { ...mount, side: 'right', seconds: 10, cue: 'Spin first' },
      { ...sit, seconds: 30 },
    ],
    ...SONG,
    ...fields,
  });
  const opened: string[] = [];
  await openAs(user, `/flow/${flow.id}${page}`, {
    links: { ...links, openInApp: async (url) => void opened.push(url) },
  });
  return { user, flow, opened };
}

/** Stops the phone's clock for the tests of one `describe`. Gives the way to move it on. */
export function stopTheClock() {
  const realNow = Date.now;
  let now = 0;
  // Not a spy: once restored, that gives undefined to a closing app that still holds it.
  beforeEach(() => {
    now = realNow();
    Date.now = () => now;
  });
  afterEach(() => {
    Date.now = realNow;
  });
  return (seconds: number) => (now += seconds * 1000);
}
