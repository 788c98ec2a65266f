/** What every pose must stay within. Only `tilt` can be raised, per pose. */
export const LIMITS = {
  gap: { most: 5, unit: 'mm', reason: 'more air than this shows at a contact' },
  miss: {
    most: 30,
    unit: 'mm',
    reason: 'further off, the contact is on another part of the body',
  },
  overlap: {
    most: 5,
    unit: 'mm',
    reason: 'deeper than flesh gives, one thing passes through another',
  },
  range: {
    most: 2,
    unit: 'deg',
    reason: 'the joint ranges are already those of a flexible performer',
  },
  balance: {
    most: 10,
    unit: 'mm',
    reason: 'at rest, the centre of mass hangs under the rigging',
  },
  drop: {
    most: 22,
    unit: 'mm',
    reason: 'what bears weight must grip, wrap or stop part of a 30 mm fall',
  },
  tilt: {
    most: 35,
    unit: 'deg',
    reason: 'a steeper hoop is a mistake unless the pose declares its tilt',
  },
  slide: {
    most: 1,
    unit: 'h',
    reason: 'further along the bar, it is not the contact that was written',
  },
  drift: {
    most: 35,
    unit: 'deg',
    reason: 'further off its direction, it is not the shape that was written',
  },
};

export type Measure = keyof typeof LIMITS;
