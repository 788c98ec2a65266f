import { Quaternion, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { bodyModels } from '../bodyModel';
import { performerFor } from '../performer';
import { JOINTS, poseSkeleton } from '../skeleton';

const CELL = 0.02;

function verticesBelowKnees(shinsApart: number) {
  const body = poseSkeleton(
    { position: new Vector3(), rotation: new Quaternion() },
    JOINTS.map(() => 0)
  );
  const knee = body.left.shin.position;
  body.right.shin.position.x = knee.x - shinsApart;
  body.right.foot.position.x = knee.x - shinsApart;
  return bodyModels(body, performerFor('amazon'), CELL).flatMap(
    ({ positions }) =>
      Array.from(positions).filter((y, i) => i % 3 === 1 && y < knee.y - 0.1)
  ).length;
}

test('legs that press together keep as much skin as legs held apart', () => {
  const apart = verticesBelowKnees(9 * CELL);
  expect(apart).toBeGreaterThan(0);
  expect(verticesBelowKnees(4 * CELL)).toBe(apart);
});
