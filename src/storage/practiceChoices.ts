import {
  practiceChoicesSchema,
  type PracticeChoices,
} from '@/rules/practice/choices';
import { format } from './format';
import type { Shelf } from './shelf';

const FORMAT = format(practiceChoicesSchema);

export function readPracticeChoices(
  shelf: Shelf
): Promise<PracticeChoices | undefined> {
  return shelf.read('practice', FORMAT);
}

export function writePracticeChoices(
  shelf: Shelf,
  choices: PracticeChoices
): Promise<void> {
  return shelf.write('practice', choices, FORMAT);
}
