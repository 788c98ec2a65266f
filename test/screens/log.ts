import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { speak } from '@/i18n';
import { api, poseRoute, progressOf, setProgress } from './support/data';
import { saveToLog } from './support/log';
import {
  answerWith,
  launch,
  openAs,
  quit,
  remember,
  setSystem,
  synced,
} from './support/phone';
import {
  field,
  find,
  gone,
  see,
  tap,
  type,
  until,
  visit,
} from './support/user';

async function openEntry() {
  const user = await api.signIn('premium');
  const entry = await world.createEntry(user, { label: 'Roll', note: 'Dizzy' });
  await openAs(user, '/log');
  await tap('Roll, Dizzy');
  return { user, entry };
}

describe('the log', () => {
  test('moves an entry to a day in the calendar', async () => {
    const { user } = await openEntry();
    await tap('Mar 9, 2026', 'radio');
    await tap('Previous month');
    await tap('Friday, February 27', 'radio');
    expect(await saveToLog(user)).toMatchObject([{ day: '2026-02-27' }]);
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

  async function deleteEntry() {
    await tap('More');
    await tap('Delete');
    await see('Nothing logged yet');
  }

  test('brings a deleted entry back with Undo, and its draft too', async () => {
    const { user, entry } = await openEntry();
    await type('Note: Roll', 'Less dizzy');
    await deleteEntry();
    await tap('Undo');
    await find('Roll, Dizzy, Has unsaved changes');
    await synced();
    expect(await world.entriesOf(user)).toEqual([entry]);
  });

  test('sends a deletion when the user leaves the app', async () => {
    const { user } = await openEntry();
    await deleteEntry();
    await setSystem({ appState: 'background' });
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
    await synced();
    expect(await world.entriesOf(user)).toEqual([]);
  });

  test("shows another phone's note in a half-edited entry", async () => {
    const { user, entry } = await openEntry();
    await tap('Today', 'radio');
    await tap('Back');
    await user.put(`/log/${entry.id}`, {
      note: 'Better',
      updated_at: new Date().toISOString(),
    });
    await tap(/^Roll, /);
    const note = await field('Note: Roll');
    await until(() => expect(note).toHaveDisplayValue('Better'));
  });

  test('saves an entry that another phone deleted while it was being edited', async () => {
    const { user, entry } = await openEntry();
    await type('Note: Roll', 'Better');
    await quit();
    await user.delete(`/log/${entry.id}`);
    await openAs(user, '/log');
    await see('Not saved');
    await tap('Roll, Better, Has unsaved changes');
    await find('Discard');
    expect(await saveToLog(user)).toMatchObject([
      { label: 'Roll', note: 'Better' },
    ]);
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
