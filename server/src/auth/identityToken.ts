import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { storableText } from '@/rules/schemas/fields';
import type { ProviderSignIn } from '@/rules/schemas/signIn';
import { mailboxAddress } from './address';

/** Who a provider says that someone is. */
export interface Identity {
  subject: string;
  /** In lower case. */
  email: string | undefined;
  /** Whether the provider guarantees that the address is this person's today. */
  vouched: boolean;
  name?: string;
}

export interface IdentityVerifier {
  /** Null for a proof that is not good. Rejects when the provider cannot be asked. */
  verify: (proof: ProviderSignIn) => Promise<Identity | null>;
  /** Trades the phone's authorization code for a refresh token. */
  exchange?: (authorizationCode: string) => Promise<string>;
  /** Tells the provider that the account behind a refresh token is deleted. */
  revoke?: (refreshToken: string) => Promise<void>;
}

interface Expected {
  keys: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
  vouches: (claims: JWTPayload) => boolean;
}

const KEY_SERVER_FAULTS = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

/** Checks an OpenID token's signature, issuer, audience, expiry and nonce. */
export async function verifyIdentityToken(
  proof: ProviderSignIn,
  { keys, issuer, audience, vouches }: Expected
): Promise<Identity | null> {
  try {
    const { payload } = await jwtVerify(proof.identity_token, keys, {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
    });
    if (!payload.sub || payload.nonce !== proof.nonce) return null;
    return {
      subject: payload.sub,
      email: mailboxAddress.safeParse(payload.email).data,
      vouched: vouches(payload),
      name: storableText.safeParse(payload.name).data,
    };
  } catch (error) {
    if (
      error instanceof errors.JOSEError &&
      !KEY_SERVER_FAULTS.includes(error.code)
    )
      return null;
    throw error;
  }
}

/** Providers write this claim as a boolean or as a string. */
export function hasVerifiedEmail({ email_verified }: JWTPayload): boolean {
  return email_verified === true || email_verified === 'true';
}
