import type { Voice } from '@/services/types';

/** expo-speech waits for ever for the voices of a browser that has none. */
export const browserVoice: Voice = {
  speaks: async () => true,
  say(text, language) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    speechSynthesis.speak(utterance);
  },
  stop: () => speechSynthesis.cancel(),
};
