import { setImmediate as settle } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { errorLog } from '../reportError';
import { voice } from '../voice';

const speech = vi.hoisted(() => ({
  getAvailableVoicesAsync: vi.fn(async () => [
    { language: 'en-US' },
    { language: 'de' },
  ]),
  speak: vi.fn(),
  stop: vi.fn(async () => {}),
}));
vi.mock('expo-speech', () => speech);

beforeEach(() => void vi.clearAllMocks());

test.each([
  ['en', true],
  ['de', true],
  ['uk', false],
] as const)('whether the phone speaks %s is %s', async (language, expected) => {
  expect(await voice.speaks(language)).toBe(expected);
});

test('speech keeps off the audio session that would stop the music', async () => {
  voice.say('Gazelle', 'de');
  await settle();
  expect(speech.speak).toHaveBeenCalledExactlyOnceWith(
    'Gazelle',
    expect.objectContaining({
      language: 'de',
      useApplicationAudioSession: false,
    })
  );
});

test('it stays quiet in a language that the phone lacks', async () => {
  voice.say('Газель', 'uk');
  await settle();
  expect(speech.speak).not.toHaveBeenCalled();
});

test('a stop right after a sentence reaches the phone after it', async () => {
  voice.say('Gazelle', 'en');
  voice.stop();
  await settle();
  expect(speech.stop).toHaveBeenCalledAfter(speech.speak);
});

test('a phone that cannot list its voices speaks nothing, and is reported', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('No engine'));
  expect(await voice.speaks('en')).toBe(false);
  expect(errorLog.getState()).toMatchObject([{ during: 'listing the voices' }]);
});
