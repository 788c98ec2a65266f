import type { Language } from '../languages';
import type { Pose } from '../schemas/pose';
import { fold, spokenWords } from './fold';
import type { PoseMatch } from './match';
import { meaningOf } from './words';

export const ABOUT_HANDS = ['with-hands', 'no-hands'] as const;

type Hands = (typeof ABOUT_HANDS)[number] | undefined;

/** What the words say about hands, if anything. */
export function handsIn(words: readonly string[], language: Language): Hands {
  const meant = meaningOf(words, language);
  return ABOUT_HANDS.find((hands) => meant.includes(hands));
}

/** Every word of "moon hands on" is in "No-Hands Man in the Moon", which is the opposite. */
export function agreeingOnHands(
  matches: PoseMatch[],
  asked: Hands
): PoseMatch[] {
  if (!asked) return matches;
  return matches.filter(({ pose, matchedName }) => {
    const hands = handsInName(matchedName) ?? handsInName(pose.names.en);
    return hands === undefined || hands === asked;
  });
}

/** A version with hands comes before the plain one, and that before one without. */
export function handsRisk({ names, tags }: Pose): number {
  const hands = handsInName(names.en);
  if (hands === 'with-hands') return 0;
  return hands === 'no-hands' || tags.includes('no-hands') ? 2 : 1;
}

function handsInName(name: string): Hands {
  return handsIn(spokenWords(fold(name)), 'en');
}
