/** Finds authored poses. */
import { selectEntries } from './groupFiles';
import { SHAPES_FOLDER } from './paths';
import { parsePose, type Pose } from './solver/format';

/** The poses with the given slugs or groups; all of them when given none. */
export function selectPoses(
  names: string[],
  folder: string = SHAPES_FOLDER
): { poses: Pose[]; problems: string[] } {
  const { selected, problems } = selectEntries(
    names,
    [folder],
    ({ slug, authored }) => parsePose(slug, authored)
  );
  return { poses: selected, problems };
}
