import * as z from 'zod';

/** In seconds. */
export const COUNT_INS = [5, 10, 20] as const;

/** What a phone remembers from one practice to the next. */
export const practiceChoicesSchema = z.object({
  countIn: z.number(),
  isMuted: z.boolean(),
});

export type PracticeChoices = z.output<typeof practiceChoicesSchema>;

export const FIRST_CHOICES: PracticeChoices = { countIn: 10, isMuted: false };
