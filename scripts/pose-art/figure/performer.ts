/** Who performs a pose: her skin, hair and outfit. */
import { createHash } from 'node:crypto';

/** Black is lifted a little, or it would vanish into the stage. */
const HAIR = {
  black: '#352B31',
  espresso: '#472C22',
  chestnut: '#7A4029',
  copper: '#B5542A',
  blonde: '#B48D54',
  plum: '#7C2D4E',
};

/** Each tone lists the hair colours that stand apart from it. */
const COMPLEXIONS = [
  {
    skin: '#EBC4AF',
    lips: '#CE6470',
    hairColours: [HAIR.copper, HAIR.blonde, HAIR.espresso],
  },
  {
    skin: '#E0B094',
    lips: '#C45A62',
    hairColours: [HAIR.blonde, HAIR.chestnut, HAIR.copper, HAIR.black],
  },
  {
    skin: '#CF9F7E',
    lips: '#B65054',
    hairColours: [HAIR.black, HAIR.chestnut, HAIR.plum],
  },
  {
    skin: '#B78463',
    lips: '#A04346',
    hairColours: [HAIR.espresso, HAIR.black, HAIR.plum],
  },
  {
    skin: '#9C6B4D',
    lips: '#8A353D',
    hairColours: [HAIR.black, HAIR.espresso],
  },
  { skin: '#84573F', lips: '#782C38', hairColours: [HAIR.black] },
];

const HAIR_STYLES = ['bun', 'braidedCrown', 'puff'] as const;
export type HairStyle = (typeof HAIR_STYLES)[number];

export interface Outfit {
  cut: 'tank' | 'longSleeves' | 'unitard';
  top: string;
  leggings: string;
  trim: string;
}

/** No gold, navy or beige: they would read as hoop, stage or skin. */
const OUTFITS: Outfit[] = [
  { cut: 'tank', top: '#A5DEDA', leggings: '#20AEB4', trim: '#14858E' },
  { cut: 'tank', top: '#D5D6EE', leggings: '#DB3F72', trim: '#A82655' },
  { cut: 'tank', top: '#A9CDF5', leggings: '#3F82E6', trim: '#2A5CB8' },
  { cut: 'tank', top: '#E8508F', leggings: '#B9B4E6', trim: '#F4F0FA' },
  { cut: 'longSleeves', top: '#CDBDF4', leggings: '#9466E6', trim: '#6F45C2' },
  { cut: 'longSleeves', top: '#C6E3D2', leggings: '#2DAE7C', trim: '#1B825C' },
  { cut: 'longSleeves', top: '#2BA6D6', leggings: '#A9C6E0', trim: '#F2F7FB' },
  { cut: 'longSleeves', top: '#E9A2D6', leggings: '#B944A8', trim: '#8C2C82' },
  { cut: 'unitard', top: '#DC3550', leggings: '#DC3550', trim: '#FBE4E8' },
  { cut: 'unitard', top: '#22B59C', leggings: '#22B59C', trim: '#E2F8F1' },
  { cut: 'unitard', top: '#5C9AF2', leggings: '#5C9AF2', trim: '#EAF2FE' },
  { cut: 'unitard', top: '#EA66B4', leggings: '#EA66B4', trim: '#FDEAF5' },
];

export interface Performer {
  skin: string;
  lips: string;
  hair: string;
  hairStyle: HairStyle;
  outfit: Outfit;
}

/** Depends on the slug alone, so adding a pose recasts no other. */
export function performerFor(slug: string): Performer {
  const dice = createHash('sha256').update(slug).digest();
  const { skin, lips, hairColours } = pick(COMPLEXIONS, dice[0]);
  return {
    skin,
    lips,
    hair: pick(hairColours, dice[1]),
    hairStyle: pick(HAIR_STYLES, dice[2]),
    outfit: pick(OUTFITS, dice[3]),
  };
}

function pick<T>(choices: readonly T[], roll: number): T {
  return choices[roll % choices.length];
}
