/**
 * The dressed trunk and limbs. Each is meshed alone, because two that shared a
 * cell would grow a web. They use one grid, so their meshes agree at the joins.
 */
import { Box3 } from 'three';
import { bodyFields } from './bodyFields';
import { costumePaint, seamMarker } from './costume';
import { meshField } from './mesher';
import type { Model } from './model';
import type { Performer } from './performer';
import type { Skeleton } from './skeleton';

/** Nothing reaches further from a joint than the toes do from the ankle. */
const REACH_PAST_JOINTS = 0.23;

export function bodyModels(
  body: Skeleton,
  performer: Performer,
  cell: number
): Model[] {
  const joints = [
    body.head,
    ...body.spine,
    ...Object.values(body.left),
    ...Object.values(body.right),
  ];
  const bounds = new Box3()
    .setFromPoints(joints.map((joint) => joint.position))
    .expandByScalar(REACH_PAST_JOINTS);
  const fields = bodyFields(body);
  const markAt = seamMarker(body, fields, performer.outfit);
  const paint = costumePaint(performer);

  return fields.parts.map(({ shape, region }) => {
    const { positions, normals, triangles } = meshField(
      shape,
      bounds,
      cell,
      region
    );
    const marks = new Float32Array(positions.length);
    for (let i = 0; i < marks.length; i += 3) {
      marks.set(markAt(positions[i], positions[i + 1], positions[i + 2]), i);
    }
    return { positions, normals, triangles, marks, paint };
  });
}
