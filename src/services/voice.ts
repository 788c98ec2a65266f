import * as Speech from 'expo-speech';
import { takeTurns } from '@/storage/turns';
import { reportError } from './reportError';
import type { Voice } from './types';

// Android takes a moment to list its voices, and a stop must not overtake that.
const inTurn = takeTurns();

function inOrder(step: () => Promise<void>): void {
  inTurn(step).catch((error: unknown) => reportError(error, 'speaking'));
}

async function speaks(language: string): Promise<boolean> {
  try {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some((each) => each.language.split('-')[0] === language);
  } catch (error) {
    reportError(error, 'listing the voices');
    return false;
  }
}

export const voice: Voice = {
  speaks,
  say: (text, language) =>
    inOrder(async () => {
      // Both systems would read it with another language's voice.
      if (!(await speaks(language))) return;
      Speech.speak(text, {
        language,
        // iOS then lowers the music while it speaks. Otherwise it stops it for good.
        useApplicationAudioSession: false,
        onError: (error) => reportError(error, 'speaking'),
      });
    }),
  stop: () => inOrder(Speech.stop),
};
