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

/** Refuses a code that is unknown, spent or expired. */
export async function addressOfCode(
  db: Database,
  code: string
): Promise<string> {
  const [issued] = await query<{ email: string }>(
    db,
    'SELECT email FROM sign_in_codes WHERE code_hash = $1 AND expires_at > now()',
    [hashSecret(code)]
  );
  if (!issued) throw new Refusal('invalid_code');
  return issued.email;
}

/** Uses up the code and all earlier ones for its address, and gives that address. */
export async function spendCode(db: ClientBase, code: string): Promise<string> {
  const email = await addressOfCode(db, code);
  await lockAddress(db, email);
  const [spent] = await query(
    db,
    `DELETE FROM sign_in_codes WHERE email = $1
       AND expires_at <= (SELECT expires_at FROM sign_in_codes WHERE code_hash = $2)
     RETURNING email`,
    [email, hashSecret(code)]
  );
  if (!spent) throw new Refusal('invalid_code');
  return email;
}
