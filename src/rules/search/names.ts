import { otherNames, poseName } from '../catalog';
import type { Language } from '../languages';
import type { Pose } from '../schemas/pose';
import { bareWords, foldEveryWay, spokenWords } from './fold';
import { remember } from './remember';

/** What the user wrote, by pose id. */
export type TextByPose = Readonly<Record<string, string>>;

/** One way to type a name. The examples are for "Top Bird's Nest". */
export interface Spelling {
  /** "top", "birds" and "nest" */
  words: string[];
  /** The same, except that "d'oiseau" would be two. */
  spoken: string[];
  /** "topbirdsnest" */
  letters: string;
  /** The letters from each word on: " topbirdsnest birdsnest nest". */
  tails: string;
  /** Whether an umlaut is written as ae, oe or ue. */
  spellsOutUmlaut: boolean;
}

export interface PoseName extends Spelling {
  pose: Pose;
  /** As it is written. */
  text: string;
}

/**
 * Every name that finds a pose, in the order that settles equal fits: shown
 * names before the others, then the shorter, then the order of the poses.
 */
export interface Names {
  all: PoseName[];
  /** Those that have each of these runs of letters somewhere. */
  withLetters: (runs: readonly string[]) => readonly PoseName[];
}

export function listNames(
  poses: readonly Pose[],
  language: Language,
  ownNames: TextByPose
): Names {
  const shown = poses.map((pose) => ({ pose, text: poseName(pose, language) }));
  const others = poses.flatMap((pose) =>
    otherNames(pose, language)
      .concat(ownNames[pose.id] ?? [])
      .map((text) => ({ pose, text }))
  );
  const all: PoseName[] = [];
  for (const name of [...shown.sort(byLength), ...others.sort(byLength)])
    for (const spelling of nameSpellings(name.text))
      all.push(Object.assign(spelling, name));

  // The keystrokes of a first word share its start, and those of later words all of it.
  const holding = remember((run: string): PoseName[] => {
    const candidates = run.length > 2 ? holding(run.slice(0, 2)) : all;
    return candidates.filter((name) => name.letters.includes(run));
  });

  function withLetters([first = '', ...later]: readonly string[]): PoseName[] {
    let names = holding(first);
    for (const run of later)
      names = names.filter((name) => name.letters.includes(run));
    return names;
  }

  return { all, withLetters };
}

export function nameSpellings(name: string): Spelling[] {
  return foldEveryWay(name).map((folded, index) => {
    const words = bareWords(folded);
    const spoken = folded.includes("'") ? spokenWords(folded) : words;
    const letters = words.join('');
    return {
      words,
      spoken,
      letters,
      tails: tailsOf(spoken, letters),
      spellsOutUmlaut: index > 0,
    };
  });
}

function byLength(a: { text: string }, b: { text: string }): number {
  return a.text.length - b.text.length;
}

function tailsOf(words: readonly string[], letters: string): string {
  let rest = letters;
  let tails = '';
  for (const word of words) {
    tails += ` ${rest}`;
    rest = rest.slice(word.length);
  }
  return tails;
}
