import { afterEach, describe, expect, test } from '@jest/globals';
import { api, setProgress } from './support/data';
import { leaveAndReturn, openAs, setSystem } from './support/phone';
import { see } from './support/user';

const DAY_MS = 24 * 60 * 60_000;

describe('Home', () => {
  const realNow = Date.now;
  afterEach(() => void (Date.now = realNow));

  test('moves its times on while the app is in the background', async () => {
    let daysPassed = 0;
    Date.now = () => realNow() + daysPassed * DAY_MS;
    const user = await api.signIn('premium');
    await setProgress(user, 'mermaid', { status: 'learning' });
    await openAs(user);
    await see('Started today');
    await setSystem({ online: false });

    daysPassed = 2;
    await leaveAndReturn();
    expect(await see('Learning for 2 days')).toBeOnTheScreen();
    expect(await see('2 days ago')).toBeOnTheScreen();
  });
});
