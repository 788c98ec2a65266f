/** Triangulates a distance field with surface nets. */
import { Vector3, type Box3 } from 'three';
import type { Field } from './shapes';

export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
  triangles: Uint32Array;
}

/** Fields only estimate distance, so a skipped block is this many sides clear. */
const SKIP_MARGIN = 1.4;
const EVERYWHERE: Field = () => -Infinity;
/** Corner `c` of a cell has its x, y and z in the three bits of `c`. */
const CORNERS = Array.from({ length: 8 }, (_, c) => ({
  x: c & 1,
  y: (c >> 1) & 1,
  z: c >> 2,
}));
const EDGES = CORNERS.flatMap((_, from) =>
  [1, 2, 4]
    .filter((bit) => !(from & bit))
    .map((bit) => ({ from, to: from | bit }))
);

/** The mean of the points where the surface crosses a unit cell's edges. */
function crossingIn(distances: Float32Array): Vector3 {
  const sum = new Vector3();
  const crossing = new Vector3();
  let count = 0;
  for (const { from, to } of EDGES) {
    if (distances[from] < 0 === distances[to] < 0) continue;
    const share = distances[from] / (distances[from] - distances[to]);
    sum.add(crossing.lerpVectors(CORNERS[from], CORNERS[to], share));
    count++;
  }
  return sum.divideScalar(count);
}

function normalAt(field: Field, { x, y, z }: Vector3, step: number): Vector3 {
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step)
  ).normalize();
}

/** Joins the four cells around each grid edge that the surface crosses. */
function connect(
  vertexOfCell: Map<number, number>,
  samples: Float32Array,
  strides: number[]
): Uint32Array {
  const triangles: number[] = [];
  for (const [index, a] of vertexOfCell) {
    const inside = samples[index] < 0;
    for (let axis = 0; axis < 3; axis++) {
      if (inside === samples[index + strides[axis]] < 0) continue;
      const u = strides[(axis + 1) % 3];
      const v = strides[(axis + 2) % 3];
      const b = vertexOfCell.get(index - u);
      const c = vertexOfCell.get(index - u - v);
      const d = vertexOfCell.get(index - v);
      if (b === undefined || c === undefined || d === undefined) continue;
      if (inside) triangles.push(a, b, c, a, c, d);
      else triangles.push(a, c, b, a, d, c);
    }
  }
  return new Uint32Array(triangles);
}

/**
 * `cell` is the grid's spacing. Only cells near the surface are visited, and
 * the mesh is left open a few cells outside `region`.
 */
export function meshField(
  field: Field,
  bounds: Box3,
  cell: number,
  region: Field = EVERYWHERE
): Surface {
  const { min } = bounds;
  const size = bounds
    .getSize(new Vector3())
    .divideScalar(cell)
    .ceil()
    .addScalar(2);
  const strides = [1, size.x, size.x * size.y];
  const samples = new Float32Array(size.x * size.y * size.z);
  const vertexOfCell = new Map<number, number>();
  const positions: number[] = [];
  const normals: number[] = [];
  const distances = new Float32Array(CORNERS.length);

  const indexOf = (i: number, j: number, k: number) =>
    i + j * strides[1] + k * strides[2];
  const valueAt = (of: Field, i: number, j: number, k: number) =>
    of(min.x + i * cell, min.y + j * cell, min.z + k * cell);

  function addVertex(i: number, j: number, k: number): void {
    let inside = 0;
    for (let c = 0; c < CORNERS.length; c++) {
      const { x, y, z } = CORNERS[c];
      const index = indexOf(i + x, j + y, k + z);
      samples[index] ||= valueAt(field, i + x, j + y, k + z);
      distances[c] = samples[index];
      if (distances[c] < 0) inside++;
    }
    if (inside === 0 || inside === CORNERS.length) return;
    const point = crossingIn(distances)
      .add(new Vector3(i, j, k))
      .multiplyScalar(cell)
      .add(min);
    const normal = normalAt(field, point, cell / 2);
    vertexOfCell.set(indexOf(i, j, k), positions.length / 3);
    positions.push(point.x, point.y, point.z);
    normals.push(normal.x, normal.y, normal.z);
  }

  function visit(i: number, j: number, k: number, span: number): void {
    if (i >= size.x - 1 || j >= size.y - 1 || k >= size.z - 1) return;
    if (span === 1) return addVertex(i, j, k);
    const half = span / 2;
    const clear = SKIP_MARGIN * span * cell;
    if (valueAt(region, i + half, j + half, k + half) > clear) return;
    if (Math.abs(valueAt(field, i + half, j + half, k + half)) > clear) return;
    for (const { x, y, z } of CORNERS) {
      visit(i + x * half, j + y * half, k + z * half, half);
    }
  }

  visit(0, 0, 0, 2 ** Math.ceil(Math.log2(Math.max(size.x, size.y, size.z))));
  return {
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    triangles: connect(vertexOfCell, samples, strides),
  };
}
