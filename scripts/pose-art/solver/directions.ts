/** Directions are sums of words, as the audience sees them. */
import { Vector3 } from 'three';
import { clockDirection } from '../figure/hoop';

export interface LimbGoal {
  straight: boolean;
  upper?: Vector3;
  lower?: Vector3;
}

const WORDS = new Map([
  ['up', new Vector3(0, 1, 0)],
  ['down', new Vector3(0, -1, 0)],
  ['near', new Vector3(0, 0, 1)],
  ['far', new Vector3(0, 0, -1)],
]);
const SHORTEST_SUM = 0.1;

const isHour = (word: string) => Number(word) > 0 && Number(word) < 13;

export function parseHour(word: string): number {
  if (!isHour(word)) throw new Error(`"${word}" is not a clock hour`);
  return Number(word);
}

export function parseDirection(
  text: string,
  words: Map<string, Vector3> = WORDS
): Vector3 {
  const sum = new Vector3();
  for (const word of text.trim().split(/\s+/)) {
    const step = isHour(word) ? clockDirection(Number(word)) : words.get(word);
    if (!step) {
      const known = [...words.keys()].join(', ');
      throw new Error(`"${word}" is not ${known} or a clock hour`);
    }
    sum.add(step);
  }
  if (sum.length() < SHORTEST_SUM) {
    throw new Error(`the words in "${text}" cancel out`);
  }
  return sum.normalize();
}

/** `out` points to the limb's own side of the body. */
export function parseLimb(text: string | undefined, out: Vector3): LimbGoal {
  if (!text || text === 'straight') return { straight: text === 'straight' };
  const parts = text.split('>');
  if (parts.length > 2) throw new Error(`"${text}" has more than two parts`);
  const words = new Map([...WORDS, ['out', out], ['in', out.clone().negate()]]);
  const [upper, lower] = parts.map((part) => parseDirection(part, words));
  return { straight: !lower, upper, lower: lower ?? upper };
}
