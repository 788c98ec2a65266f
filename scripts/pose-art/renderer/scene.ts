/** Assembles the figure, the hoop, its straps and any mat for one solved pose. */
import {
  CylinderGeometry,
  Quaternion,
  RingGeometry,
  TorusGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';
import { bodyModels } from '../figure/bodyModel';
import { handSurface, type HandShapeName } from '../figure/hand';
import { headModel } from '../figure/headModel';
import {
  BAR_RADIUS,
  HOUR,
  nearestHour,
  STRAP_RADIUS,
  type Hoop,
  type Strap,
} from '../figure/hoop';
import {
  attach,
  material,
  PALETTE,
  type Material,
  type Model,
} from '../figure/model';
import type { Performer } from '../figure/performer';
import {
  SIDES,
  type Frame,
  type Side,
  type Skeleton,
} from '../figure/skeleton';

/** What the renderer needs of a contact: which hand closes, and on what. */
interface Contact {
  kind: string;
  hand?: Side;
}

/** A solved rig with the contacts that it was solved for. */
export interface ScenePose {
  body: Skeleton;
  hoop: Hoop;
  straps: Strap[];
  contacts: Contact[];
  /** Its height in the world; a mat is drawn there. */
  floor?: number;
}

/** The camera frames the `subject`; the `rigging` runs out of the picture. */
export interface Scene {
  subject: Model[];
  rigging: Model[];
}

/** A strap wraps the bar, gathers above it and passes through a gold collar. */
const WRAP = { radius: 0.02, length: 0.044 };
const GATHER = { radius: 0.019, length: 0.06 };
const COLLAR = { radius: 0.015, length: 0.022 };
/** Light is worked out at vertices, so even a straight strap needs many. */
const SEGMENTS = {
  around: 16,
  alongHoop: 160,
  alongStrap: 60,
  aroundMat: 64,
  acrossMat: 5,
};
const MAT = { radius: 0.7, paint: material('#2C2A52', 'matte') };

function solid(geometry: BufferGeometry, frame: Frame, paint: Material): Model {
  const surface = {
    positions: new Float32Array(geometry.attributes.position.array),
    normals: new Float32Array(geometry.attributes.normal.array),
    triangles: new Uint32Array(geometry.index?.array ?? []),
  };
  return attach(surface, frame, () => paint);
}

function rod(
  { radius, length }: typeof WRAP,
  topRadius = radius,
  segments = 1
): BufferGeometry {
  return new CylinderGeometry(
    topRadius,
    radius,
    length,
    SEGMENTS.around,
    segments
  );
}

function footOf(strap: Strap): Frame {
  return { position: strap.from, rotation: new Quaternion() };
}

function hoopModels({ hoop, straps }: ScenePose): Model[] {
  const ring = new TorusGeometry(
    hoop.radius,
    BAR_RADIUS,
    SEGMENTS.around,
    SEGMENTS.alongHoop
  );
  const collar = rod(COLLAR).translate(0, GATHER.length, 0);
  return [
    solid(ring, hoop, PALETTE.gold),
    ...straps.map((strap) => solid(collar, footOf(strap), PALETTE.gold)),
  ];
}

function strapModels(strap: Strap, hoop: Hoop): Model[] {
  const wrap = rod(WRAP)
    .rotateZ(Math.PI / 2)
    .translate(0, hoop.radius, 0)
    .rotateZ(-nearestHour(hoop, strap.from) * HOUR);
  const gather = rod(GATHER, STRAP_RADIUS).translate(0, GATHER.length / 2, 0);
  const length = strap.from.distanceTo(strap.to);
  const line = rod(
    { radius: STRAP_RADIUS, length },
    STRAP_RADIUS,
    SEGMENTS.alongStrap
  ).translate(0, length / 2, 0);
  return [
    solid(wrap, hoop, PALETTE.strap),
    solid(gather, footOf(strap), PALETTE.strap),
    solid(line, footOf(strap), PALETTE.strap),
  ];
}

export function matModels(floor: number | undefined): Model[] {
  if (floor === undefined) return [];
  const { aroundMat, acrossMat } = SEGMENTS;
  const disc = new RingGeometry(0, MAT.radius, aroundMat, acrossMat);
  const position = new Vector3(0, floor, 0);
  const level = { position, rotation: new Quaternion() };
  return [solid(disc.rotateX(-Math.PI / 2), level, MAT.paint)];
}

function handShape(contacts: Contact[], side: Side): HandShapeName {
  const contact = contacts.find(({ hand }) => hand === side);
  if (!contact) return 'free';
  return contact.kind === 'hold' ? 'clasp' : 'grip';
}

/** `cell` is the body's mesh spacing in metres; the head and hands are finer. */
export function buildScene(
  pose: ScenePose,
  performer: Performer,
  cell: number
): Scene {
  const { body, hoop, straps, contacts, floor } = pose;
  const skin = material(performer.skin, 'skin');
  const hands = SIDES.map((side) => {
    const surface = handSurface(side, handShape(contacts, side), cell / 2);
    return attach(surface, body[side].hand, () => skin);
  });
  return {
    subject: [
      ...bodyModels(body, performer, cell),
      headModel(body.head, performer, cell / 2),
      ...hands,
      ...hoopModels(pose),
      ...matModels(floor),
    ],
    rigging: straps.flatMap((strap) => strapModels(strap, hoop)),
  };
}
