/** How much the solver cares about each thing. Only the ratios matter. */

/** Per radian off an authored direction. The torso carries the picture. */
export const AIM = {
  torsoPoints: 4,
  torsoFaces: 3,
  leg: 2,
  arm: 1.2,
  thumb: 1.2,
  gaze: 0.9,
  flatFoot: 8,
};

/** Per radian off a wished angle. */
export const WISH = {
  spine: 3,
  /** The neck continues the spine's curve, unless a gaze is given. */
  neck: 1,
  neckWithGaze: 0.3,
  shrug: 12,
  straightElbow: 3,
  /** A soft knee spoils a line more than a soft elbow does. */
  straightKnee: 10,
  ankle: 3,
  uprightHoop: 1.5,
  /** An untouched hoop hangs plumb instead of being her counterweight. */
  untouchedHoop: 30,
  /** With her weight on the floor, only a push of the hands tilts the hoop. */
  unloadedHoop: 6,
  gripAlongBar: 1.5,
};

/** Per hour that a contact slides along the bar. */
export const SLIDE = 1.2;
/** Per radian beyond a joint's range, which outweighs any wish. */
export const RANGE = 25;

/** Per metre. */
export interface Firmness {
  grip: number;
  contact: number;
  overlap: number;
  balance: number;
}

/** The body takes its shape, then threads a ghost hoop that turns solid. */
export const FIRMNESS = {
  free: { grip: 0, contact: 0, overlap: 0, balance: 0 },
  ghost: { grip: 12, contact: 12, overlap: 0, balance: 3 },
  soft: { grip: 25, contact: 25, overlap: 20, balance: 15 },
  solid: { grip: 120, contact: 60, overlap: 140, balance: 60 },
  /** For a fit that fails: the wishes give way further to the physics. */
  strict: { grip: 360, contact: 180, overlap: 420, balance: 180 },
} satisfies Record<string, Firmness>;
