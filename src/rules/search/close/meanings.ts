import type { Language } from '../../languages';
import type { Pose } from '../../schemas/pose';
import { ABOUT_HANDS, handsRisk } from '../hands';
import { oncePerPose, type PoseMatch } from '../match';
import type { PoseName } from '../names';
import { remember } from '../remember';
import { isFiller, meaningOf, singularAndPlural } from '../words';
import { createSpeller } from './typos';
import { indexByWord, type IndexedName, type Readings } from './wordIndex';

interface Meaning extends IndexedName {
  /** "Hocks with Hands" means "knee" and "with-hands". */
  meant: string[];
  /** Its place in the list of names. */
  order: number;
}

/** Finds names by the words that they have, and by those that they mean. */
export interface Meanings {
  /** For each of these words, those of the names that resemble it. */
  resembling: (words: readonly string[]) => Readings;
  /** The name with the fewest other words first. */
  holdingAll: (readings: Readings) => PoseMatch[];
  holdingMost: (readings: Readings) => PoseMatch[];
}

/** A word of the name that was not typed costs half of what a typed one earns. */
const UNTYPED_WORD = 0.5;

export function indexMeanings(
  names: readonly PoseName[],
  language: Language
): Meanings {
  const index = indexByWord(
    names.map(({ pose, text, words, spoken }, order): Meaning => {
      const meant = meaningOf(spoken, language);
      const replaced = words.filter(
        (word) => !meant.includes(word) && !isFiller(word, language)
      );
      return { pose, text, meant, order, words: [...meant, ...replaced] };
    })
  );
  const spell = createSpeller(index.known);
  // Each keystroke asks again for the words before the last.
  const readingsOf = remember((word: string) => [
    ...singularAndPlural(word, language),
    ...spell(word),
  ]);
  const riskOf = remember(handsRisk);
  const safestFirst = (a: Meaning, b: Meaning): number =>
    riskOf(a.pose) - riskOf(b.pose) || a.order - b.order;

  function holdingAll(readings: Readings): PoseMatch[] {
    const found = index.holdingAll(readings);
    found.sort((a, b) => a.meant.length - b.meant.length || safestFirst(a, b));
    return byBestKnownName(found);
  }

  /** Two typed words and half of them at least, unless the whole name is among them. */
  function holdingMost(readings: Readings): PoseMatch[] {
    const enough = Math.max(2, readings.length / 2);
    const free = new Set([...readings.flat(), ...ABOUT_HANDS]);
    const isUntyped = (word: string): boolean => !free.has(word);
    const found: { name: Meaning; score: number }[] = [];
    index.countHeld(readings).forEach((held, name) => {
      if (held < enough && name.meant.some(isUntyped)) return;
      const untyped = name.meant.filter(isUntyped).length;
      found.push({ name, score: held - untyped * UNTYPED_WORD });
    });
    found.sort((a, b) => b.score - a.score || safestFirst(a.name, b.name));
    return oncePerPose(found.map(({ name }) => name));
  }

  return {
    resembling: (words) => words.map(readingsOf),
    holdingAll,
    holdingMost,
  };
}

/** "Hox" means "knee" too, but a card that says Knee Hang need not mention it. */
function byBestKnownName(found: readonly Meaning[]): PoseMatch[] {
  const best = new Map<Pose, Meaning>();
  for (const name of found)
    if (name.order < (best.get(name.pose)?.order ?? Infinity))
      best.set(name.pose, name);
  return oncePerPose([...best.values()]);
}
