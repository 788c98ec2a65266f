import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { links } from '@/services/links';
import { addFlow, api } from './support/data';
import { leaveAndReturn, openAs, synced } from './support/phone';
import { takeNextReport } from './support/reports';
import { openRoutine, SONG } from './support/routine';
import { field, find, gone, see, tap, type, until } from './support/user';

const LINK = SONG.music_url;
const TRACK = 'https://open.spotify.com/track/1aB2cD3eF4gH5iJ6kL7mN8';
const REFUSAL = 'Only Spotify or YouTube links';

const openEditor = () => openAs('free', '/flow/new/edit');

async function openMusicSheet() {
  const { user, flow } = await openRoutine('/edit');
  await tap('Edit the music');

  async function save() {
    await tap('Save');
    await find('Practice');
    await synced();
    return (await world.flowsOf(user))[0];
  }
  return { user, flow, save };
}

describe('the music field', () => {
  test('finds fault only once the typing is over', async () => {
    await openEditor();
    const input = await type('Music link', 'vimeo.');
    expect(screen.queryByText(REFUSAL)).not.toBeOnTheScreen();
    fireEvent(input, 'blur');
    await see(REFUSAL);
  });

  test('takes a link key by key, and only then becomes a card', async () => {
    await openEditor();
    const input = await field('Music link');
    for (const key of 'youtu.be/abcdefghijk?t=42')
      await act(async () =>
        fireEvent.changeText(input, input.props.value + key)
      );
    expect(input).toHaveDisplayValue('youtu.be/abcdefghijk?t=42');

    fireEvent(input, 'blur');
    await find('Test the link');
  });

  test('says what a pasted link leads to', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(`Listen: ${LINK}&si=track\n`);
    await openEditor();
    await tap('Paste');
    await see('YouTube video, starts at 0:42');
  });

  test('says that a link leads to no song', async () => {
    await openEditor();
    await type('Music link', 'open.spotify.com/track/');
    await see('This link leads to no song.');
  });

  test('says that two links are one too many', async () => {
    await openEditor();
    await type('Music link', `${LINK}Here’s a song for you… ${TRACK}`);
    await see(/^That is more than one link/);
  });

  test('reports a clipboard that cannot be read', async () => {
    const report = takeNextReport();
    jest.mocked(getStringAsync).mockRejectedValue(new Error('Not allowed'));
    await openEditor();
    await tap('Paste');

    await see(/^Lyrid could not read the clipboard/);
    expect(report()).toMatchObject({ during: 'reading the clipboard' });
  });

  test('says when there is nothing to paste', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('');
    await openEditor();
    await tap('Paste');
    await see(/^Nothing to paste/);
  });
});

describe('the music card', () => {
  test('saves a name, a length and a start whose fields were never left', async () => {
    const { save } = await openMusicSheet();
    await type('Name', 'Slow tango ');
    await type('Length', '3.30');
    await type('Start time', '1m05');
    await tap('Close');

    expect(await save()).toMatchObject({
      music_url: LINK.replace('42', '65'),
      music_title: 'Slow tango',
      music_seconds: 210,
    });
  });

  test('keeps a half-typed start, and says that it does not count', async () => {
    await openMusicSheet();
    await type('Start time', '1');
    await type('Start time', '1:');
    await tap('Close');
    await see(/^The start time was not changed/);
    await see('YouTube video, starts at 0:42');

    await tap('Edit the music');
    expect(await field('Start time')).toHaveDisplayValue('1:');
  });

  test('leaves nothing of the old song with a new one', async () => {
    const { save } = await openMusicSheet();
    await tap('Replace the link');
    await type('Music link', `Here’s a song for you… ${TRACK}`);

    expect(await save()).toMatchObject({
      music_url: TRACK,
      music_title: null,
      music_seconds: null,
    });
  });

  test('keeps the old song when replacing is given up', async () => {
    const { save } = await openMusicSheet();
    await tap('Replace the link');
    await type('Music link', 'you');
    await tap('Keep the old link');

    expect(await save()).toMatchObject(SONG);
  });

  test('offers no Undo for a removal that is saved', async () => {
    const { save } = await openMusicSheet();
    await tap('Remove the music');
    await save();

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('removes the name and the length with the link', async () => {
    const { save } = await openMusicSheet();
    await tap('Remove the music');

    expect(await save()).toMatchObject({
      music_url: null,
      music_title: null,
      music_seconds: null,
    });
  });
});

describe('Play from here', () => {
  test("adds the step's start to the link's own", async () => {
    const { opened } = await openRoutine('');
    await tap('Play from here: Delilah, 0:25');
    expect(opened).toEqual([LINK.replace('42', '67')]);
  });

  test('is not offered where the service takes no start', async () => {
    await openRoutine('', { music_url: TRACK });
    await see('Delilah');
    expect(screen.queryAllByLabelText(/^Play from here/)).toEqual([]);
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
  takeNextReport();
  await tap('Play on YouTube');
  await see('That link could not be opened on this phone.');
});

test('a length that is being typed goes with the song that another phone replaces', async () => {
  const { user, flow } = await openMusicSheet();
  await type('Length', '2:10');
  await user.put(`/flows/${flow.id}`, {
    music_url: 'https://youtu.be/bbbbbbbbbbb',
    updated_at: world.minutesFromNow(0),
  });
  await leaveAndReturn();
  await gone('Length');
  await tap('Edit the music');
  expect(await field('Length')).toHaveDisplayValue('');
});
