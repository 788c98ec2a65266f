/** Stage make-up on a calm face, drawn as seen from the front. */
import { Color } from 'three';
import { material, PALETTE, type Material } from './model';
import type { Performer } from './performer';

/** A brush stroke with pointed ends on the left half of the face, in metres. */
interface Stroke {
  x: number;
  y: number;
  halfLength: number;
  halfWidth: number;
  /** How far both ends turn up. */
  curve: number;
  /** How far the outer end rises. */
  slant: number;
}

const STROKES = {
  brow: {
    x: 0.032,
    y: 0.0765,
    halfLength: 0.02,
    halfWidth: 0.0021,
    curve: -0.004,
    slant: 0.0004,
  },
  lashes: {
    x: 0.031,
    y: 0.0505,
    halfLength: 0.018,
    halfWidth: 0.0028,
    curve: 0.0052,
    slant: 0.0018,
  },
  lips: {
    x: 0,
    y: 0.003,
    halfLength: 0.022,
    halfWidth: 0.0068,
    curve: 0.0052,
    slant: 0,
  },
  smile: {
    x: 0,
    y: 0.004,
    halfLength: 0.024,
    halfWidth: 0.0008,
    curve: 0.005,
    slant: 0,
  },
} satisfies Record<string, Stroke>;

/** Soft patches of the lip colour, at this strength in the middle. */
const BLUSH = {
  x: 0.042,
  y: 0.027,
  halfLength: 0.024,
  halfWidth: 0.019,
  strength: 0.3,
};
const EYESHADOW = {
  x: 0.032,
  y: 0.057,
  halfLength: 0.022,
  halfWidth: 0.012,
  strength: 0.65,
};
const TINT_STEPS = 32;
/** Brows and the line of the smile are this much darker than hair and lips. */
const LINE_SHADE = 0.45;

function isOn(stroke: Stroke, x: number, y: number): boolean {
  const along = (x - stroke.x) / stroke.halfLength;
  const middle = stroke.y + (stroke.curve * along + stroke.slant) * along;
  return Math.abs(y - middle) < stroke.halfWidth * (1 - along * along);
}

function tintOf(patch: typeof BLUSH, x: number, y: number): number {
  const along = (x - patch.x) / patch.halfLength;
  const across = (y - patch.y) / patch.halfWidth;
  const inside = Math.max(0, 1 - along * along - across * across);
  return patch.strength * inside * inside;
}

export function facePaint(
  performer: Performer
): (x: number, y: number) => Material {
  const lineOf = (colour: string) =>
    material(new Color(colour).multiplyScalar(LINE_SHADE), 'matte');
  const brow = lineOf(performer.hair);
  const smile = lineOf(performer.lips);
  const lips = material(performer.lips, 'skin');
  const tints = Array.from({ length: TINT_STEPS + 1 }, (_, step) =>
    material(
      new Color(performer.skin).lerp(lips.colour, step / TINT_STEPS),
      'skin'
    )
  );
  return (sidedX, y) => {
    const x = Math.abs(sidedX);
    if (isOn(STROKES.lashes, x, y)) return PALETTE.lashes;
    if (isOn(STROKES.brow, x, y)) return brow;
    if (isOn(STROKES.smile, x, y)) return smile;
    if (isOn(STROKES.lips, x, y)) return lips;
    const tint = Math.max(tintOf(BLUSH, x, y), tintOf(EYESHADOW, x, y));
    return tints[Math.round(tint * TINT_STEPS)];
  };
}
