import * as z from 'zod';
import { firstSupportedLanguage } from '../languages';
import { readSignInCode } from '../signInCode';
import type { signedInSchema } from './account';
import { email, refuse, storableText } from './fields';

/** Any tag the phone reports. It words the mail and starts a new profile. */
const language = z
  .string()
  .optional()
  .transform((tag) => firstSupportedLanguage([tag ?? '']));

const code = z
  .string()
  .transform(readSignInCode)
  .pipe(z.string(refuse('invalid_code')));

export const magicLinkSchema = z.object({ email, language });

export const codeSignInSchema = z.object({ code, language });

export const providerSignInSchema = z.object({
  identity_token: storableText.min(1).max(10_000),
  /** The value that the phone gave the provider to put in the token. */
  nonce: storableText.max(200).optional(),
  /** Apple tells the phone a name once, and never puts it in the token. */
  name: storableText.max(500).optional(),
  /** Apple's, exchanged for the token that account deletion revokes. */
  authorization_code: storableText.max(2000).optional(),
  /** Mailed to an address that the provider does not vouch for. It is needed once. */
  code: code.optional(),
  language,
});

export type ProviderName = 'apple' | 'google';
export type ProviderSignIn = z.input<typeof providerSignInSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
