import { inCatalogOrder, poseName } from '../catalog';
import type { Language } from '../languages';
import { poseSpellings, type Spelling } from './names';
import { FIT, fitOf, readQuery, type Query } from './query';
import { createShortlist } from './shortlist';
import type { Difficulty, Pose } from '../schemas/pose';

export interface PoseMatch {
  pose: Pose;
  /** The name that fits best. For an empty query, the shown name. */
  matchedName: string;
}

/** No difficulties means all of them. */
type PoseSearch = (
  query: string,
  difficulties?: readonly Difficulty[]
) => PoseMatch[];

interface Entry {
  pose: Pose;
  shownName: string;
  spellings: Spelling[];
  /** The letters of every spelling, to rule most poses out in one step. */
  text: string;
}

/** Folds the names once, so that a keystroke only has its query to fold. */
export function createPoseSearch(
  poses: readonly Pose[],
  language: Language
): PoseSearch {
  const shortlist = createShortlist(
    inCatalogOrder(poses).map((pose) => toEntry(pose, language))
  );

  return (text, difficulties) => {
    const query = readQuery(text);
    const atAnyLevel = shortlist(query.words);
    const entries = difficulties?.length
      ? atAnyLevel.filter(({ pose }) => difficulties.includes(pose.difficulty))
      : atAnyLevel;
    return query.words.length > 0
      ? rankedMatches(entries, query)
      : entries.map(({ pose, shownName }) => ({
          pose,
          matchedName: shownName,
        }));
  };
}

function toEntry(pose: Pose, language: Language): Entry {
  const spellings = poseSpellings(pose, language);
  return {
    pose,
    shownName: poseName(pose, language),
    spellings,
    text: spellings.map(({ letters }) => letters).join(' '),
  };
}

/** By fit, then shown names before other names, then in catalog order. */
function rankedMatches(entries: readonly Entry[], query: Query): PoseMatch[] {
  const byRank: PoseMatch[][] = [];
  for (const { pose, shownName, spellings } of entries) {
    const { fit, name } = bestFit(spellings, query);
    if (fit === FIT.none) continue;
    const rank = 2 * fit + (name === shownName ? 0 : 1);
    (byRank[rank] ??= []).push({ pose, matchedName: name });
  }
  return byRank.flat();
}

function bestFit(
  spellings: readonly Spelling[],
  query: Query
): { fit: number; name: string } {
  let best: number = FIT.none;
  let name = '';
  for (const spelling of spellings) {
    const fit = fitOf(spelling, query);
    if (fit < best) {
      best = fit;
      name = spelling.name;
    }
  }
  return { fit: best, name };
}
