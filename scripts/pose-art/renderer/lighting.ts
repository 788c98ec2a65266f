/** The studio: a key, a fill and two rim lights, all fixed to the camera. */
import { MathUtils, Vector3 } from 'three';
import type { Model } from '../figure/model';

// Under tsx each use of an imported name is a getter call, too slow per vertex.
const { degToRad, lerp, smoothstep } = MathUtils;

/** How far the key light wraps past the side of a form. */
const KEY_WRAP = 0.25;
/** The share of the key light that a cast shadow takes away. */
const SHADOW_DEPTH = 0.55;
const FILL = { even: 0.5, directed: 0.6, inCreases: 0.15 };
/** The rim fades as a surface turns to face the eye, between these cosines. */
const RIM = { strength: 0.55, full: 0.2, gone: 0.75, wrap: 0.15 };
const SHININESS = 14;

type Studio = Record<
  'eye' | 'key' | 'halfway' | 'fill' | 'coolRim' | 'warmRim',
  Vector3
>;

/** How strongly each light falls on each vertex. */
export type VertexLight = Record<
  'key' | 'fill' | 'highlight' | 'coolRim' | 'warmRim',
  Float32Array
>;

/** The directions towards the lights, for a camera at `azimuth` degrees. */
export function studio(azimuth: number): Studio {
  const aim = (right: number, up: number, near: number) =>
    new Vector3(right, up, near)
      .normalize()
      .applyAxisAngle(new Vector3(0, 1, 0), degToRad(azimuth));
  const eye = aim(0, 0, 1);
  const key = aim(-0.55, 0.6, 0.75);
  return {
    eye,
    key,
    halfway: eye.clone().add(key).normalize(),
    fill: aim(0.7, -0.25, 0.6),
    coolRim: aim(0.85, 0.35, -0.4),
    warmRim: aim(-0.9, -0.1, -0.45),
  };
}

export function lightVertices(
  { normals }: Model,
  lights: Studio,
  keyReach: Float32Array,
  skyReach: Float32Array
): VertexLight {
  const count = keyReach.length;
  const key = new Float32Array(count);
  const fill = new Float32Array(count);
  const highlight = new Float32Array(count);
  const coolRim = new Float32Array(count);
  const warmRim = new Float32Array(count);
  const normal = new Vector3();
  for (let v = 0; v < count; v++) {
    normal.set(normals[3 * v], normals[3 * v + 1], normals[3 * v + 2]);
    const sky = skyReach[v];
    const unshadowed = lerp(sky, keyReach[v], SHADOW_DEPTH);

    const wrapped = facing(normal, lights.key, KEY_WRAP) / (1 + KEY_WRAP);
    key[v] = wrapped * Math.sqrt(wrapped) * unshadowed;
    fill[v] =
      (FILL.even + FILL.directed * facing(normal, lights.fill, 0)) *
      lerp(FILL.inCreases, 1, sky);

    // Schlick's cheap stand-in for raising the cosine to a power.
    const cosine = facing(normal, lights.halfway, 0);
    const glint = cosine / lerp(SHININESS, 1, cosine);
    highlight[v] = glint * glint * unshadowed;

    const edgeOn = 1 - smoothstep(normal.dot(lights.eye), RIM.full, RIM.gone);
    const rim = RIM.strength * edgeOn * sky * sky;
    coolRim[v] = rim * facing(normal, lights.coolRim, RIM.wrap);
    warmRim[v] = rim * facing(normal, lights.warmRim, RIM.wrap);
  }
  return { key, fill, highlight, coolRim, warmRim };
}

function facing(normal: Vector3, light: Vector3, wrap: number): number {
  return Math.max(0, normal.dot(light) + wrap);
}
