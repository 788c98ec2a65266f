import { firstCharacters, toSingleLine } from '../text';
import type { Paper } from './sheet/styles';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** A file's name has room for 255 bytes, and a character takes up to four. */
const LONGEST_NAME = 60;

export function usualPaper(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'A4';
}

/** The title's letters and digits, which every file system and messenger takes. */
export function fileNameOf(title: string): string {
  const words = firstCharacters(title, LONGEST_NAME).replace(
    /[^\p{L}\p{M}\p{N}-]/gu,
    ' '
  );
  return toSingleLine(words) || 'Lyrid';
}
