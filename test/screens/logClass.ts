import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, within } from '@testing-library/react-native';
import { addDays, dayOf } from '@/rules/training/days';
import { addFlow, api, poseRoute, poses } from './support/data';
import { layoutFaults } from './support/layoutFaults';
import { saveToLog } from './support/log';
import { openAs, quit, setDisplay, synced } from './support/phone';
import { phoneWith, photoOf, seePicture, staysOpen } from './support/photos';
import { field, find, see, tap, type, visit } from './support/user';

const DAY_MS = 24 * 60 * 60_000;

async function tapStatus(pose: string, name: string) {
  const chips = within(await field(`Your status: ${pose}`));
  await act(async () => fireEvent.press(chips.getByRole('radio', { name })));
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
    expect(await saveToLog(user)).toMatchObject([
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
    expect(await saveToLog(user)).toMatchObject([
      { day, pose_id: poses.gazelle.id, note: 'Slips', side: 'left' },
    ]);
  });

  test('starts from a search that finds nothing', async () => {
    const user = await openAs('premium', '/catalog');
    await type('Search poses', 'zzyzx');
    await tap('Log “zzyzx”');
    await tap('Yesterday', 'radio');
    expect(await saveToLog(user)).toMatchObject([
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

    expect(await saveToLog(user)).toMatchObject(
      flow.items.map(({ pose_id }) => ({ pose_id }))
    );
    await see('Last practiced');
  });

  test('names a note that is too long, and keeps it unsaved', async () => {
    const user = await openAs('premium', poseRoute('gazelle'));
    await tap('Log it');
    const note = await type('Note: Gazelle', 'ab '.repeat(167));
    await see('A note can have up to 500 characters.');
    await tap('Save');

    expect(note).toHaveDisplayValue('ab '.repeat(167));
    expect(await world.entriesOf(user)).toEqual([]);
  });

  test('fits a small phone at 200% text', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await openAs('premium', poseRoute('gazelle'));
    await tap('Log it');
    await tap('Type a line');
    await type('Note: Gazelle', 'ab '.repeat(167));
    expect(layoutFaults()).toEqual([]);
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
    expect(await saveToLog(user)).toMatchObject([
      { photo_key: expect.any(String) },
    ]);
  });
});
