import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LIMITS } from '@/rules/limits';
import type { TestUser } from '../../server/test/api';
import { api, poseRoute, progressOf, setProgress } from './support/data';
import {
  leaveAndReturn,
  openAs,
  quit,
  setSystem,
  synced,
} from './support/phone';
import { posesRenderedDuring } from './support/renders';
import { field, find, hear, see, tap, type, until } from './support/user';

const MERMAID = poseRoute('mermaid');
const DRAFT = 'Not saved. Kept on this phone.';

const write = (text: string) => type('Your note', text);

function expectSaved(user: TestUser, note: string) {
  return until(async () =>
    expect(await progressOf(user, 'mermaid')).toMatchObject({ note })
  );
}

/** Types on a stopped clock, so that the autosave comes only if `then` moves it on. */
async function writeWithClockStopped(text: string, then?: () => void) {
  const input = await field('Your note');
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'performance', 'setImmediate', 'queueMicrotask'],
  });
  try {
    fireEvent.changeText(input, text);
    then?.();
  } finally {
    jest.useRealTimers();
  }
}

describe('a note', () => {
  test('saves a second after the last key', async () => {
    const user = await openAs('premium', MERMAID);
    await writeWithClockStopped('Left side', () => {
      act(() => jest.advanceTimersByTime(999));
      expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
      act(() => jest.advanceTimersByTime(1));
      expect(screen.queryByText('Saved')).toBeOnTheScreen();
    });
    await expectSaved(user, 'Left side');
  });

  test.each([
    ['leaving', () => tap('Back')],
    ['backgrounding', () => setSystem({ appState: 'background' })],
  ])('saves at once on %s', async (_, leave) => {
    const user = await openAs('premium', MERMAID);
    await writeWithClockStopped('Left side');
    await leave();
    await expectSaved(user, 'Left side');
  });

  test('re-renders the card of no other pose as it is typed and saved', async () => {
    await openAs('premium', MERMAID);
    await field('Your note');
    const rendered = await posesRenderedDuring(async () => {
      await write('Left side');
      await see('Saved');
      await synced();
    });
    // Its own suggestion on Home shows the note's first line.
    expect(rendered).toEqual(['mermaid']);
  });

  test('is counted near the limit only, an emoji as one', async () => {
    await openAs('premium', MERMAID);
    await write('Short');
    expect(screen.queryByText(/of 2,000$/)).not.toBeOnTheScreen();
    await write('🌙'.repeat(1990));
    await see('1,990 of 2,000');
  });

  test('over the limit is refused aloud, and kept whole across a restart', async () => {
    const tooLong = 'a'.repeat(LIMITS.note + 1);
    const user = await openAs('premium', MERMAID);
    await write(tooLong);
    await hear('A note can have up to 2,000 characters.');
    await see(DRAFT);
    await quit();

    await openAs(user, MERMAID);
    expect(await field('Your note')).toHaveDisplayValue(tooLong);
    expect(await progressOf(user, 'mermaid')).toBeUndefined();
  });

  test("that has the focus and is saved takes another phone's newer one", async () => {
    const user = await openAs('premium', MERMAID);
    const input = await write('Mine');
    await expectSaved(user, 'Mine');
    await setProgress(user, 'mermaid', { note: 'From the other phone' });
    await leaveAndReturn();
    await until(() => expect(input).toHaveDisplayValue('From the other phone'));
  });

  test("that was left as a draft does not hide another phone's newer one", async () => {
    const user = await openAs('premium', MERMAID);
    await write('a'.repeat(LIMITS.note + 1));
    await see(DRAFT);
    await setProgress(user, 'mermaid', { note: 'From the other phone' });
    await leaveAndReturn();
    await see('Saved note: From the other phone');
  });

  test('that the server refuses stays in view', async () => {
    const user = await openAs('premium', MERMAID);
    await field('Your note');
    await api.setTier(user.id, 'lapsed');
    await write('Left side');
    await see(DRAFT);
    await see('Left side');
  });

  test('is not changed by a sync while it is being typed', async () => {
    const user = await openAs('premium', MERMAID);
    await setSystem({ online: false });
    await writeWithClockStopped('Mine');
    await setProgress(user, 'mermaid', {
      note: 'From the other phone',
      status: 'competent',
    });
    await setSystem({ online: true });
    await until(async () =>
      expect(await find('Competent', 'radio')).toBeChecked()
    );
    expect(await field('Your note')).toHaveDisplayValue('Mine');
  });

  test('that is too long can be discarded, and that can be undone', async () => {
    const tooLong = 'a'.repeat(LIMITS.note + 1);
    await openAs('premium', MERMAID);
    const input = await write(tooLong);
    await tap('Discard');
    expect(input).toHaveDisplayValue('');
    await tap(/Undo/);
    expect(input).toHaveDisplayValue(tooLong);
  });
});
