import { otherNames, poseName } from '../catalog';
import type { Language } from '../languages';
import type { Pose } from '../schemas/pose';
import { bareWords, foldEveryWay } from './fold';

/** One way to type a name. The examples are for "Top Bird's Nest". */
export interface Spelling {
  /** As it is shown. */
  name: string;
  /** "top birds nest" */
  spaced: string;
  /** "topbirdsnest" */
  letters: string;
  /** Where in `letters` each word starts: 0, 3 and 8. */
  wordStarts: number[];
  /** The letters from each word on: " topbirdsnest birdsnest nest". */
  tails: string;
  /** Whether an umlaut is written as ae, oe or ue. */
  spellsOutUmlaut: boolean;
}

/** A word starts after the apostrophe of "d'oiseau", but not of "bird's". */
const ELISION = /'(?=\p{L}{2})/gu;

// Folding is slow on Hermes, which calls out to the system for it.
const known = new WeakMap<
  Pose,
  { language: Language; spellings: Spelling[] }
>();

/** Every way to type the names that find a pose, its shown name first. */
export function poseSpellings(pose: Pose, language: Language): Spelling[] {
  const last = known.get(pose);
  if (last?.language === language) return last.spellings;

  const names = [poseName(pose, language), ...otherNames(pose, language)];
  const spellings = names.flatMap(nameSpellings);
  known.set(pose, { language, spellings });
  return spellings;
}

export function nameSpellings(name: string): Spelling[] {
  return foldEveryWay(name).map((folded, index) => {
    const words = bareWords(folded);
    const letters = words.join('');
    const wordStarts = startsOf(bareWords(folded.replace(ELISION, ' ')));
    return {
      name,
      spaced: words.join(' '),
      letters,
      wordStarts,
      tails: wordStarts.map((start) => ` ${letters.slice(start)}`).join(''),
      spellsOutUmlaut: index > 0,
    };
  });
}

function startsOf(words: readonly string[]): number[] {
  const starts: number[] = [];
  let next = 0;
  for (const word of words) {
    starts.push(next);
    next += word.length;
  }
  return starts;
}
