import { randomInt } from 'node:crypto';
import type { ClientBase } from 'pg';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import { CODE_ALPHABET, CODE_LENGTH } from '@/rules/signInCode';
import { lockAddress } from '../database/locks';
import { query, type Database } from '../database/query';
import { hashSecret } from './sessions';

export async function issueCode(db: Database, email: string): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  ).join('');
  await query(
    db,
    `INSERT INTO sign_in_codes (code_hash, email, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))`,
    [hashSecret(code), email, LIMITS.signInCodeMinutes]
  );
  return code;
}

/** Uses the code up, and gives the address that it was mailed to. */
export async function spendCode(db: ClientBase, code: string): Promise<string> {
  const codeHash = hashSecret(code);
  const [issued] = await query<{ email: string }>(
    db,
    'SELECT email FROM sign_in_codes WHERE code_hash = $1 AND expires_at > now()',
    [codeHash]
  );
  if (!issued) throw new Refusal('invalid_code');

  await lockAddress(db, issued.email);
  const [spent] = await query(
    db,
    'DELETE FROM sign_in_codes WHERE code_hash = $1 RETURNING email',
    [codeHash]
  );
  if (!spent) throw new Refusal('invalid_code');
  return issued.email;
}
