/** A depth-buffer triangle rasteriser. */
export class Raster {
  /** In metres; Infinity where nothing is drawn. */
  readonly depth: Float32Array;
  /** For each sample: the visible mesh, and its visible triangle's offset. */
  readonly meshAt: Uint8Array;
  readonly triangleAt: Int32Array;

  constructor(
    readonly width: number,
    readonly height: number
  ) {
    this.depth = new Float32Array(width * height);
    this.meshAt = new Uint8Array(width * height);
    this.triangleAt = new Int32Array(width * height);
  }

  clear(): void {
    this.depth.fill(Infinity);
  }

  /** `points` holds each vertex's sample x, sample y (downwards) and depth. */
  draw(points: Float32Array, triangles: Uint32Array, mesh = 0): void {
    const { width, height, depth, meshAt, triangleAt } = this;
    for (let triangle = 0; triangle < triangles.length; triangle += 3) {
      const a = 3 * triangles[triangle];
      const b = 3 * triangles[triangle + 1];
      const c = 3 * triangles[triangle + 2];
      const ax = points[a];
      const ay = points[a + 1];
      const bx = points[b] - ax;
      const by = points[b + 1] - ay;
      const cx = points[c] - ax;
      const cy = points[c + 1] - ay;
      const area = bx * cy - by * cx;
      const facesAway = area >= 0;
      if (facesAway) continue;

      const perArea = 1 / area;
      const az = points[a + 2];
      const bz = points[b + 2] - az;
      const cz = points[c + 2] - az;
      const left = firstSample(ax + Math.min(0, bx, cx));
      const right = lastSample(ax + Math.max(0, bx, cx), width);
      const top = firstSample(ay + Math.min(0, by, cy));
      const bottom = lastSample(ay + Math.max(0, by, cy), height);
      for (let y = top; y <= bottom; y++) {
        for (let x = left; x <= right; x++) {
          const towardsB = ((x - ax) * cy - (y - ay) * cx) * perArea;
          const towardsC = ((y - ay) * bx - (x - ax) * by) * perArea;
          if (towardsB < 0 || towardsC < 0 || towardsB + towardsC > 1) continue;
          const z = az + towardsB * bz + towardsC * cz;
          const sample = y * width + x;
          if (z >= depth[sample]) continue;
          depth[sample] = z;
          meshAt[sample] = mesh;
          triangleAt[sample] = triangle;
        }
      }
    }
  }
}

// `| 0` keeps the loop counters integers, which V8 runs much faster.
function firstSample(from: number): number {
  return Math.max(0, Math.ceil(from) | 0);
}

function lastSample(to: number, count: number): number {
  return Math.min(count - 1, Math.floor(to) | 0);
}
