import * as z from 'zod';

/** An optional private key as PEM text, whose line breaks may be written as \n. */
export function keySetting(advice: string): z.ZodType<string> {
  return z
    .string()
    .startsWith('-----BEGIN PRIVATE KEY-----', advice)
    .transform((key) => key.replaceAll('\\n', '\n'))
    .default('');
}
