import { expect, jest, test } from '@jest/globals';
import { api, setProgress } from './support/data';
import { leaveAndReturn, openAs, setSystem } from './support/phone';
import { see } from './support/user';

test("Home's times move on while the app is in the background", async () => {
  const user = await api.signIn('premium');
  await setProgress(user, 'mermaid', { status: 'learning' });
  await openAs(user);
  await see('Started today');
  await setSystem({ online: false });

  const realNow = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => realNow() + 48 * 60 * 60_000);
  try {
    await leaveAndReturn();
    expect(await see('Learning for 2 days')).toBeOnTheScreen();
    expect(await see('2 days ago')).toBeOnTheScreen();
  } finally {
    clock.mockRestore();
  }
});
