import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { links } from '@/services/links';
import { addFlow, api } from './support/data';
import { openAs } from './support/phone';
import { field, see, tap, type, until } from './support/user';

const LINK = 'https://www.youtube.com/watch?v=abcdefghijk&t=42';
const REFUSAL = 'Only Spotify or YouTube links';

const openEditor = () => openAs('free', '/flow/new/edit');

describe('the music field', () => {
  test('finds fault only once the typing is over', async () => {
    await openEditor();
    const input = await type('Music link', 'vimeo.');
    expect(screen.queryByText(REFUSAL)).not.toBeOnTheScreen();
    fireEvent(input, 'blur');
    await see(REFUSAL);
  });

  test('pastes a clean link, says what it is, and clears it', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(`Listen: ${LINK}&si=track\n`);
    await openEditor();
    await tap('Paste');
    await see('YouTube video, starts at 0:42');
    expect(await field('Music link')).toHaveDisplayValue(LINK);

    await tap('Clear');
    expect(await field('Music link')).toHaveDisplayValue('');
  });

  test('finds nothing to paste in a clipboard that it may not read', async () => {
    jest.mocked(getStringAsync).mockRejectedValue(new Error('Not allowed'));
    await openEditor();

    await tap('Paste');

    await see(/^Nothing to paste/);
  });

  test('says when there is nothing to paste', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('');
    await openEditor();
    await tap('Paste');
    await see(/^Nothing to paste/);
  });
});

test('the music button tries the app, then the browser, then says that it could not', async () => {
  const user = await api.signIn('free');
  const flow = await addFlow(user, [], { music_url: LINK });
  const installed = new Set(['app', 'browser']);
  const opened: string[] = [];
  const openIn = (place: string) => async (url: string) => {
    if (!installed.has(place)) throw new Error(`There is no ${place}`);
    opened.push(`${place} ${url}`);
  };
  await openAs(user, `/flow/${flow.id}`, {
    links: {
      ...links,
      openInApp: openIn('app'),
      openInBrowser: openIn('browser'),
    },
  });

  for (const place of ['app', 'browser']) {
    await tap('Play on YouTube');
    await until(() => expect(opened.splice(0)).toEqual([`${place} ${LINK}`]));
    installed.delete(place);
  }
  await tap('Play on YouTube');
  await see('That link could not be opened on this phone.');
});
