import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { speak } from '@/i18n';
import { addDays, dayOf } from '@/rules/training/days';
import type { PhotoPick } from '@/services/types';
import {
  addFlow,
  api,
  poseRoute,
  poses,
  progressOf,
  setProgress,
} from './support/data';
import { layoutFaults } from './support/layoutFaults';
import {
  answerWith,
  launch,
  openAs,
  quit,
  remember,
  setDisplay,
  setSystem,
  synced,
} from './support/phone';
import { phoneWith, photoOf, seePicture } from './support/photos';
import {
  doubleTap,
  field,
  find,
  gone,
  see,
  tap,
  type,
  until,
  visit,
} from './support/user';

const DAY_MS = 24 * 60 * 60_000;

async function tapStatus(pose: string, name: string) {
  const chips = within(await field(`Your status: ${pose}`));
  await act(async () => fireEvent.press(chips.getByRole('radio', { name })));
}

async function save(user) {
  await doubleTap('Save');
  await see('Saved to your log');
  await synced();
  return world.entriesOf(user);
}

async function openEntry() {
  const user = await api.signIn('premium');
  const entry = await world.createEntry(user, { label: 'Roll', note: 'Dizzy' });
  await openAs(user, '/log');
  await tap('Roll, Dizzy');
  return { user, entry };
}

describe('logging a class', () => {
  const realNow = Date.now;
  afterEach(() => void (Date.now = realNow));

  test('keeps a pose whose name is entered twice', async () => {
    const user = await openAs('premium');
    await tap('Log a class');
    for (const name of ['Knee Hang', 'Hocks']) {
      const search = await type('Search poses', name);
      await act(async () => fireEvent(search, 'submitEditing'));
    }
    await tap('Done');
    expect(await save(user)).toMatchObject([
      { pose_id: poses['knee-hang'].id },
    ]);
  });

  test('takes at most 12 taps for four poses with their statuses', async () => {
    const names = ['Knee Hang', 'Delilah', 'Mermaid', 'Gazelle'];
    const user = await openAs('premium');
    const presses = jest.spyOn(fireEvent, 'press');
    await tap('Log a class');
    for (const name of names) await tap(new RegExp(`^${name}, `));
    await tap('Done');
    for (const name of names) await tapStatus(name, 'Competent');
    await tap('Save');
    await see('1 day this month');
    await synced();

    expect(presses).toHaveBeenCalledTimes(11);
    presses.mockRestore();
    expect(await world.entriesOf(user)).toHaveLength(4);
    expect((await user.get('/progress')).body).toMatchObject({
      progress: names.map(() => ({ status: 'competent' })),
    });
  });

  test('keeps its text and its day across a restart and midnight', async () => {
    let daysPassed = 0;
    Date.now = () => realNow() + daysPassed * DAY_MS;
    const day = dayOf(Date.now());
    const user = await openAs('premium', poseRoute('gazelle'));
    await tap('Log it');
    await type('Note: Gazelle', 'Slips');
    await tap('Left', 'checkbox');
    await quit();

    daysPassed = 1;
    await openAs(user);
    await tap('Finish logging');
    await see('This is your draft from earlier. It is not saved yet.');
    expect(await find('Yesterday', 'radio')).toBeChecked();
    expect(await save(user)).toMatchObject([
      { day, pose_id: poses.gazelle.id, note: 'Slips', side: 'left' },
    ]);
  });

  test('starts from a search that finds nothing', async () => {
    const user = await openAs('premium', '/catalog');
    await type('Search poses', 'zzyzx');
    await tap('Log “zzyzx”');
    await tap('Yesterday', 'radio');
    expect(await save(user)).toMatchObject([
      { label: 'zzyzx', day: addDays(dayOf(Date.now()), -1) },
    ]);
  });

  test('starts from the end of Practice, whose flow Home then offers', async () => {
    const user = await api.signIn('premium');
    const flow = await addFlow(user, ['delilah', 'gazelle']);
    await openAs(user, `/flow/${flow.id}/practice`);
    await tap('Start');
    for (let step = 0; step < 3; step++) await tap('Next step');
    await tap('Log this practice');

    expect(await save(user)).toMatchObject(
      flow.items.map(({ pose_id }) => ({ pose_id }))
    );
    await see('Last practiced');
  });

  test('names a note that is too long, keeps it, and fits a small phone at 200% text', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    const user = await openAs('premium', poseRoute('gazelle'));
    await tap('Log it');
    await tap('Type a line');
    const note = await type('Note: Gazelle', 'ab '.repeat(167));
    await see('A note can have up to 500 characters.');
    expect(layoutFaults()).toEqual([]);
    await tap('Save');

    expect(note).toHaveDisplayValue('ab '.repeat(167));
    expect(await world.entriesOf(user)).toEqual([]);
    await tap('Another day', 'radio');
    expect(layoutFaults()).toEqual([]);
  });

  test('can still be read when Premium ends half way', async () => {
    const { email } = await openAs('premium', poseRoute('mermaid'));
    await tap('Log it');
    await type('Note: Mermaid', 'Easier today');
    await quit();

    await openAs(await api.signIn('lapsed', { email }));
    await see('Your Premium has ended');
    await visit('/log');
    await tap('Finish logging');

    expect(await field('Note: Mermaid')).toHaveDisplayValue('Easier today');
  });

  test('gets the photo that was taken while the system killed the app', async () => {
    const photo = await photoOf();
    const staysOpen = () => new Promise<PhotoPick>(() => {});
    const user = await openAs(
      'premium',
      poseRoute('gazelle'),
      phoneWith(staysOpen)
    );
    await tap('Log it');
    await tap('Add a photo: Gazelle');
    await tap('Take a photo');
    await quit();

    await openAs(user, undefined, phoneWith(staysOpen, photo));
    await tap('Open');
    await seePicture(photo.uri);
    expect(await save(user)).toMatchObject([{ photo_key: expect.any(String) }]);
  });
});

describe('the log', () => {
  test('moves an entry to a day in the calendar', async () => {
    const { user } = await openEntry();
    await tap('Mar 9, 2026', 'radio');
    await tap('Previous month');
    await tap('Friday, February 27', 'radio');
    expect(await save(user)).toMatchObject([{ day: '2026-02-27' }]);
  });

  test('names its days in a new language at once', async () => {
    await openEntry();
    await tap('Back');
    await act(async () => speak('de'));
    expect(await see('Montag, 9. März 2026')).toBeOnTheScreen();
  });

  test('marks an entry whose edit was left unsaved', async () => {
    await openEntry();
    await type('Note: Roll', 'Less dizzy');
    await tap('Back');
    await find('Roll, Dizzy, Has unsaved changes');
  });

  test('deletes an entry, with Undo', async () => {
    const { user } = await openEntry();
    await tap('More');
    await tap('Delete');
    await see('Nothing logged yet');
    await tap('Undo');
    await see('Dizzy');
    await synced();
    expect(await world.entriesOf(user)).toMatchObject([{ note: 'Dizzy' }]);
  });

  test('saves an entry that another phone deleted while it was being edited', async () => {
    const { user, entry } = await openEntry();
    await type('Note: Roll', 'Better');
    await quit();
    await user.delete(`/log/${entry.id}`);
    await openAs(user, '/log');
    await see('Nothing logged yet');
    await visit(`/log/${entry.id}`);
    expect(await save(user)).toMatchObject([{ label: 'Roll', note: 'Better' }]);
  });

  test('is not shown as empty when it did not load', async () => {
    answerWith('GET /log/digests', () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await remember(await api.signIn('premium'));
    await launch();
    await gone(/this month/);
    await tap('Training log');
    await see('This did not load');
    expect(screen.queryByText('Nothing logged yet')).not.toBeOnTheScreen();
  });

  test.each([
    ['/', /^Training log/],
    [poseRoute('delilah'), 'Log it'],
  ])('opens the Paywall for a free user, way %#', async (route, button) => {
    await openAs('free', route);
    await tap(button);
    expect(await see('The training log needs Premium.')).toBeOnTheScreen();
  });

  test('can be read, but not changed, by a lapsed member', async () => {
    const user = await api.signIn('premium');
    await world.createEntry(user, { label: 'Roll', note: 'Dizzy' });
    await api.setTier(user.id, 'lapsed');
    await openAs(user, '/log');
    await tap('Roll, Dizzy');
    await find('Edit');
    await see('Dizzy');
    expect(screen.queryAllByRole('button', { name: /^(Save|More)$/ })).toEqual(
      []
    );
  });
});

test('a weaker side shows in Practice next and the status list, with the note’s first line', async () => {
  const user = await api.signIn('premium');
  await setProgress(user, 'gazelle', {
    status: 'learning',
    note: '\nLong leg down\nThen let go',
  });
  await openAs(user, poseRoute('gazelle'));
  await tap('Left', 'checkbox');
  await tap('Back');
  await find('Gazelle, Started today, Weaker on the left, Long leg down');
  await visit('/status/learning');
  await see('Weaker on the left');
  await see('Long leg down');
  await synced();
  expect(await progressOf(user, 'gazelle')).toMatchObject({
    weak_side: 'left',
  });
});

describe('Export my data', () => {
  async function openSettings(tier: 'free' | 'premium') {
    const sendFile = jest.fn(async (_file: { text: string }) => {});
    const user = await api.signIn(tier);
    await addFlow(user, ['delilah']);
    await openAs(user, '/settings', {
      shareSheet: {
        sendFile,
        sendText: async () => {},
        forgetFiles: async () => {},
      },
    });
    const file = async () => {
      await until(() => expect(sendFile).toHaveBeenCalledTimes(1));
      return JSON.parse(sendFile.mock.calls[0][0].text);
    };
    return { sendFile, file };
  }

  test('says offline that it needs a connection, and then hands a free user their file', async () => {
    const { file } = await openSettings('free');
    await setSystem({ online: false });
    await tap('Export my data');
    await see('You are offline. This needs a connection.');
    await setSystem({ online: true });
    await doubleTap('Export my data');
    expect(await file()).toMatchObject({ flows: [{ title: 'Week 3' }] });
  });

  test('asks first when the file would lack an unsent edit', async () => {
    const { sendFile, file } = await openSettings('premium');
    answerWith('PUT /progress', () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await visit(poseRoute('gazelle'));
    await tap('Left', 'checkbox');
    await tap('Back');
    await tap('Export my data');
    await see('1 change is not synced yet');
    expect(sendFile).not.toHaveBeenCalled();
    await tap('Export anyway');
    expect(await file()).toMatchObject({ progress: [] });
  });
});
