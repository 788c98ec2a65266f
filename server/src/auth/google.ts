import { createRemoteJWKSet, type JWTPayload } from 'jose';
import {
  hasVerifiedEmail,
  verifyIdentityToken,
  type IdentityVerifier,
} from './identityToken';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export function createGoogleVerifier(
  clientIds: string[],
  keysUrl: string = KEYS_URL
): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  return {
    verify: (proof) =>
      verifyIdentityToken(proof, {
        keys,
        issuer: ISSUERS,
        audience: clientIds,
        vouches,
      }),
  };
}

/** Google knows who holds an address today only where it runs the mailbox. */
function vouches(claims: JWTPayload): boolean {
  const isGmail = /@gmail\.com$/i.test(String(claims.email));
  return hasVerifiedEmail(claims) && (isGmail || Boolean(claims.hd));
}
