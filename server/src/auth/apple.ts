import { createRemoteJWKSet, importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import type { AppleSettings } from '../config';
import {
  hasVerifiedEmail,
  verifyIdentityToken,
  type IdentityVerifier,
} from './identityToken';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

const tokensSchema = z.object({ refresh_token: z.string() });

export function createAppleVerifier(
  settings: AppleSettings,
  origin: string = APPLE
): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL('/auth/keys', origin));

  async function post(
    path: string,
    fields: Record<string, string>
  ): Promise<string> {
    const response = await fetch(`${origin}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.clientId,
        client_secret: await clientSecret(settings),
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.text();
    if (!response.ok)
      throw new Error(`Apple answered ${path} with ${response.status}`);
    return answer;
  }

  return {
    verify: (proof) =>
      verifyIdentityToken(proof, {
        keys,
        issuer: APPLE,
        audience: settings.clientId,
        vouches: hasVerifiedEmail,
      }),
    exchange: async (code) => {
      const answer = await post('/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      return tokensSchema.parse(JSON.parse(answer)).refresh_token;
    },
    revoke: async (token) => {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

async function clientSecret({
  clientId,
  teamId,
  keyId,
  privateKey,
}: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}
