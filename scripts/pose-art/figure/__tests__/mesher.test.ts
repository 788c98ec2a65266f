import { Box3, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { meshField } from '../mesher';
import { ellipsoid } from '../shapes';

const { positions, triangles } = meshField(
  ellipsoid([0, 0, 0], [0.5, 0.5, 0.5]),
  new Box3(new Vector3(-1, -1, -1), new Vector3(1, 1, 1)),
  0.07
);

test('every vertex of a meshed ball lies on its surface', () => {
  for (let i = 0; i < positions.length; i += 3) {
    expect(new Vector3().fromArray(positions, i).length()).toBeCloseTo(0.5, 2);
  }
});

test('a meshed ball has no holes', () => {
  // Euler's formula for a closed surface of triangles.
  expect(triangles.length / 3).toBe(2 * (positions.length / 3) - 4);
});
