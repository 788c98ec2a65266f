/** Soft shadows and ambient occlusion for each vertex, from depth maps. */
import { Vector3, type Sphere } from 'three';
import type { Model } from '../figure/model';
import { Raster } from './raster';

/** A small map is what makes the shadows soft. */
const MAP_SIZE = 192;
const SKY_SAMPLES = 32;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** In metres. Without these a surface would shadow itself in stripes. */
const NORMAL_OFFSET = 0.024;
const DEPTH_BIAS = 0.022;

const map = new Raster(MAP_SIZE, MAP_SIZE);

function seenFromLight(
  { positions, normals }: Model,
  light: Vector3,
  { center, radius }: Sphere,
  offset: number
): Float32Array {
  // Slightly off the vertical, so that a light overhead still has a right.
  const right = new Vector3(0.01, 1, 0)
    .cross(light)
    .setLength(MAP_SIZE / (2 * radius));
  const down = right.clone().cross(light);
  const points = new Float32Array(positions.length);
  for (let i = 0; i < points.length; i += 3) {
    const x = positions[i] + offset * normals[i] - center.x;
    const y = positions[i + 1] + offset * normals[i + 1] - center.y;
    const z = positions[i + 2] + offset * normals[i + 2] - center.z;
    points[i] = MAP_SIZE / 2 + x * right.x + y * right.y + z * right.z;
    points[i + 1] = MAP_SIZE / 2 + x * down.x + y * down.y + z * down.z;
    points[i + 2] = -(x * light.x + y * light.y + z * light.z);
  }
  return points;
}

/** The lit share of a tent-weighted 4x4 patch of the depth map. */
function litShare(x: number, y: number, depth: number): number {
  if (x < 1 || y < 1 || x >= MAP_SIZE - 2 || y >= MAP_SIZE - 2) return 1;
  const nearest = map.depth;
  const left = (x | 0) - 1;
  const top = (y | 0) - 1;
  let lit = 0;
  for (let row = top; row < top + 4; row++) {
    const rowWeight = 2 - Math.abs(row - y);
    for (let column = left; column < left + 4; column++) {
      if (nearest[row * MAP_SIZE + column] > depth - DEPTH_BIAS) {
        lit += rowWeight * (2 - Math.abs(column - x));
      }
    }
  }
  return lit / 16;
}

function castShadows(models: Model[], light: Vector3, bounds: Sphere): void {
  map.clear();
  for (const model of models) {
    map.draw(seenFromLight(model, light, bounds, 0), model.triangles);
  }
}

/** For each model and vertex, how much of a distant light arrives, 0 to 1. */
export function lightReach(
  models: Model[],
  light: Vector3,
  bounds: Sphere
): Float32Array[] {
  castShadows(models, light, bounds);
  return models.map((model) => {
    const points = seenFromLight(model, light, bounds, NORMAL_OFFSET);
    const reach = new Float32Array(points.length / 3);
    for (let v = 0; v < reach.length; v++) {
      reach[v] = litShare(points[3 * v], points[3 * v + 1], points[3 * v + 2]);
    }
    return reach;
  });
}

/** Spread evenly over the sphere. */
const SKY = Array.from({ length: SKY_SAMPLES }, (_, i) =>
  new Vector3().setFromSphericalCoords(
    1,
    Math.acos(1 - (2 * i + 1) / SKY_SAMPLES),
    i * GOLDEN_ANGLE
  )
);
/** Over a sphere, the cosine to a surface's front half averages a quarter. */
const SKY_WEIGHT = 4 / SKY_SAMPLES;

/** For each model and vertex, how much of the sky around it sees, 0 to 1. */
export function skyReach(models: Model[], bounds: Sphere): Float32Array[] {
  const reaches = models.map(({ positions }) =>
    new Float32Array(positions.length / 3).fill(1)
  );
  for (const sky of SKY) {
    castShadows(models, sky, bounds);
    models.forEach((model, m) => {
      const { normals } = model;
      const reach = reaches[m];
      const points = seenFromLight(model, sky, bounds, NORMAL_OFFSET);
      for (let v = 0, i = 0; v < reach.length; v++, i += 3) {
        const facing =
          normals[i] * sky.x + normals[i + 1] * sky.y + normals[i + 2] * sky.z;
        if (facing <= 0) continue;
        const hidden = 1 - litShare(points[i], points[i + 1], points[i + 2]);
        reach[v] = Math.max(0, reach[v] - SKY_WEIGHT * facing * hidden);
      }
    });
  }
  return reaches;
}
