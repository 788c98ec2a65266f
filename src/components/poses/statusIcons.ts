import type { Status } from '@/rules/schemas/progress';
import { CircleCheck, CircleDashed, Minus, Star, type Glyph } from '../icons';

/** Each status has a shape, so that colour never has to tell them apart. */
export const STATUS_ICONS: Record<Status | 'none', Glyph> = {
  none: Minus,
  learning: CircleDashed,
  competent: CircleCheck,
  mastered: Star,
};
