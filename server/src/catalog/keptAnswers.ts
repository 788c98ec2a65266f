import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Pool } from 'pg';
import { LruMap } from 'toad-cache';
import type { Tier } from '@/rules/schemas/account';
import { newestRevision, planMark, readChanges, revisionHeld } from './changes';

// Phones hold only a few different cursors. The largest answer takes about 2 MB.
export const MOST_KEPT_ANSWERS = 16;

interface Answer {
  plain: Buffer;
  gzipped: Buffer;
}

type AnswerFor = (cursor: string, tier: Tier) => Promise<Answer>;

/** Builds each answer of GET /poses once, until the catalog changes. Phones that ask meanwhile share the work. */
export function keepAnswers(pool: Pool): AnswerFor {
  const kept = new LruMap<Promise<Answer>>(MOST_KEPT_ANSWERS);
  let keptRevision = 0;

  async function build(held: number, tier: Tier): Promise<Answer> {
    const plain = Buffer.from((await readChanges(pool, held, tier)).json);
    return { plain, gzipped: await promisify(gzip)(plain) };
  }

  return async (cursor, tier) => {
    const newest = await newestRevision(pool);
    if (newest !== keptRevision) kept.clear();
    keptRevision = newest;

    const held = revisionHeld(cursor, tier, newest);
    const key = held + planMark(tier);
    const answer = kept.get(key) ?? build(held, tier);
    kept.set(key, answer);
    return answer.catch((error: unknown) => {
      kept.delete(key);
      throw error;
    });
  };
}
