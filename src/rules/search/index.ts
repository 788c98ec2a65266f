import { inCatalogOrder, poseName } from '../catalog';
import type { Language } from '../languages';
import type { Pose } from '../schemas/pose';
import { findByName } from './byName';
import { createCloseSearch } from './close';
import { agreeingOnHands, handsIn } from './hands';
import type { PoseMatch } from './match';
import { listNames, type TextByPose } from './names';
import { readQuery } from './query';

export type { PoseMatch };

interface SearchOptions {
  /** The filters. No other pose is listed, not even as a near miss. */
  isWanted?: (pose: Pose) => boolean;
  notes?: TextByPose;
}

type PoseSearch = (query: string, options?: SearchOptions) => PoseMatch[];

/** Folds the names once, so that a keystroke only has its query to fold. */
export function createPoseSearch(
  poses: readonly Pose[],
  language: Language,
  ownNames: TextByPose = {}
): PoseSearch {
  const catalog = inCatalogOrder(poses);
  const everyPose = catalog.map((pose) => ({
    pose,
    matchedName: poseName(pose, language),
  }));
  const names = listNames(catalog, language, ownNames);
  const findClose = createCloseSearch(everyPose, names, language);

  return (text, { isWanted, notes = {} } = {}) => {
    const query = readQuery(text, language);
    const hands = handsIn(query.spoken, language);

    function keepWanted(matches: PoseMatch[]): PoseMatch[] {
      const agreeing = agreeingOnHands(matches, hands);
      return isWanted
        ? agreeing.filter(({ pose }) => isWanted(pose))
        : agreeing;
    }

    if (query.words.length === 0) return keepWanted([...everyPose]);

    const byName = keepWanted(findByName(names, query));
    return byName.length > 0 ? byName : findClose(query, notes, keepWanted);
  };
}
