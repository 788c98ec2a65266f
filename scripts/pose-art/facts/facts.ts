/** Derives catalog/facts.json: each entry's tags, and what holds it. */
import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { selectMoves } from '../moveFiles';
import { FACTS_FILE } from '../paths';
import { selectPoses } from '../shapeFiles';
import { readSolution, shapeHashOf } from '../solutions';
import type { Pose } from '../solver/format';
import { buildRig } from '../solver/rig';
import { markersOf, type Marker } from './markers';
import { tagsOf, type Position } from './tags';

interface Facts {
  tags: string[];
  contacts: Marker[];
}

function storedPosition({ slug, shape, goals }: Pose): Position | undefined {
  const solution = readSolution(slug);
  if (solution?.shapeHash !== shapeHashOf(shape)) return undefined;
  return { goals, rig: buildRig(goals, solution.values) };
}

/** By slug. An entry that has no passing solution yet is left out. */
export function deriveFacts(): Record<string, Facts> {
  const poses = selectPoses([]).poses.map((pose) => ({
    slug: pose.slug,
    kind: 'pose',
    frames: [pose],
    camera: pose.shape.camera ?? 0,
  }));
  const facts: Record<string, Facts> = {};
  for (const { slug, kind, frames, camera } of [
    ...poses,
    ...selectMoves([]).moves,
  ]) {
    const positions = frames.map(storedPosition);
    if (!positions.every((position) => position !== undefined)) continue;
    facts[slug] = {
      tags: tagsOf(kind, positions),
      contacts: markersOf(positions, camera),
    };
  }
  return facts;
}

export async function writeFacts(): Promise<void> {
  const json = JSON.stringify(deriveFacts());
  await writeFile(FACTS_FILE, await format(json, { filepath: FACTS_FILE }));
}
