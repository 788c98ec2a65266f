/** Where the contacts that bear weight are on an entry's first picture. */
import type { ContactPart } from '../../../src/rules/schemas/pose';
import { frame, project } from '../renderer/camera';
import { matModels } from '../renderer/scene';
import { STILL } from '../renderer/sizes';
import { outlineOf } from './outline';
import { partOf } from './parts';
import type { Position } from './tags';

/** `x` and `y` are fractions of the picture, from its top left corner. */
export interface Marker {
  part: ContactPart;
  x: number;
  y: number;
}

const fraction = (pixels: number, whole: number) =>
  Number((pixels / whole).toFixed(3));

/** The body's supports come first and the hands last. */
export function markersOf(positions: Position[], camera: number): Marker[] {
  const outlines = positions.map((each) => ({
    positions: outlineOf(each, camera),
  }));
  const mats = positions.flatMap(({ rig }) => matModels(rig.floor));
  const framing = frame([...outlines, ...mats], [camera]);
  const [{ goals, rig }] = positions;
  const supports = goals.heldBy.filter(({ hand }) => !hand);
  const grips = goals.heldBy.filter(({ hand }) => hand);
  return [...supports, ...grips].map((contact) => {
    const point = new Float32Array(contact.site.locate(rig.body));
    const [x, y] = project(point, camera, framing, STILL);
    return {
      part: partOf(contact),
      x: fraction(x, STILL.width),
      y: fraction(y, STILL.height),
    };
  });
}
