import colors from './colors.json';

export type Scheme = keyof typeof colors;

/** A colour token. Each level and each status has one of its own name. */
export type Tone = keyof typeof colors.dark;

export type Palette = Record<Tone, string>;

export const PALETTES: Record<Scheme, Palette> = colors;

/** In the light theme these are brown, to be readable, and a tint of them turns muddy. */
export function isGold(tone: Tone): boolean {
  return tone === 'accent' || tone === 'mastered';
}

/** Text follows the system size up to this multiple. */
export const MAX_TEXT_SCALE = 2;

/** Width over height. */
export const POSE_ASPECT = 4 / 5;
export const COVER_SIDES: [width: number, height: number] = [16, 9];
export const COVER_ASPECT = COVER_SIDES[0] / COVER_SIDES[1];

/** The palette as the CSS variables that Tailwind's classes read: `--ink: 27 26 51`. */
export function paletteVariables(scheme: Scheme): Record<string, string> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([tone, hex]) => [
      `--${tone}`,
      channels(hex),
    ])
  );
}
