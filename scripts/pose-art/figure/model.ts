/** Painted meshes and what they are made of. */
import { BufferAttribute, Color } from 'three';
import type { Surface } from './mesher';
import { matrixOf } from './shapes';
import type { Frame } from './skeleton';

export interface Material {
  colour: Color;
  /** The strength of the highlight. */
  gloss: number;
  /** Light scattered under the surface, which keeps skin warm in shadow. */
  warmth: number;
  metal: boolean;
}

const FINISHES = {
  skin: { gloss: 0.06, warmth: 1, metal: false },
  hair: { gloss: 0.09, warmth: 0.4, metal: false },
  cloth: { gloss: 0.08, warmth: 0, metal: false },
  matte: { gloss: 0.01, warmth: 0, metal: false },
  metal: { gloss: 0.5, warmth: 0, metal: true },
};

export function material(
  colour: string | Color,
  finish: keyof typeof FINISHES
): Material {
  const { gloss, warmth, metal } = FINISHES[finish];
  return { colour: new Color(colour), gloss, warmth, metal };
}

/** The materials that are the same for every performer. */
export const PALETTE = {
  gold: material('#F2BC50', 'metal'),
  strap: material('#8683AB', 'matte'),
  lashes: material('#1E1114', 'matte'),
};

export type Paint = (u: number, v: number, w: number) => Material;

export interface Model extends Surface {
  /** Three numbers a vertex, blended for each pixel and handed to `paint`. */
  marks: Float32Array;
  paint: Paint;
}

/** Moves a surface onto a bone. Its own coordinates become its marks. */
export function attach(surface: Surface, frame: Frame, paint: Paint): Model {
  const positions = surface.positions.slice();
  const normals = surface.normals.slice();
  new BufferAttribute(positions, 3).applyMatrix4(matrixOf(frame));
  new BufferAttribute(normals, 3).transformDirection(matrixOf(frame));
  return {
    positions,
    normals,
    triangles: surface.triangles,
    marks: surface.positions,
    paint,
  };
}
