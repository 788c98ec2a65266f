import { describe, expect, jest, test } from '@jest/globals';
import { Linking } from 'react-native';
import { api } from './support/data';
import { launch, quit, setSystem } from './support/phone';
import { find } from './support/user';

async function tapLinkWhileKilled() {
  const { email } = await api.signIn('free', { name: 'Trainee' });
  await api.guest.post('/auth/magic-link', { email });
  const code = api.mailbox.codeFor(email);
  await setSystem({ newestLink: `lyrid://sign-in?code=${code}` });
  await launch();
}

describe('a link tapped after Android had killed the app', () => {
  test('signs in', async () => {
    await tapLinkWhileKilled();
    expect(await find('Hello, Trainee', 'heading')).toBeOnTheScreen();
  });

  test('wins over the link that first started the app', async () => {
    jest
      .mocked(Linking)
      .getInitialURL.mockResolvedValueOnce('lyrid://sign-in?code=AAAABBBBCCCC');
    await tapLinkWhileKilled();
    expect(await find('Hello, Trainee', 'heading')).toBeOnTheScreen();
  });

  test('is not followed again at the next start', async () => {
    await tapLinkWhileKilled();
    await find('Hello, Trainee', 'heading');
    await quit();
    await launch();
    expect(await find('Hello, Trainee', 'heading')).toBeOnTheScreen();
  });
});
