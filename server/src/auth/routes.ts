import type { FastifyInstance } from 'fastify';
import type { ClientBase } from 'pg';
import { Refusal } from '@/rules/refusals';
import {
  codeSignInSchema,
  magicLinkSchema,
  providerSignInSchema,
  type SignedIn,
} from '@/rules/schemas/signIn';
import { readMe } from '../account/profile';
import type { Context } from '../context';
import { transaction } from '../database/query';
import { sendNothing } from '../http/answers';
import { clientOf, createRateLimit } from '../http/rateLimit';
import { refuse } from '../http/refusals';
import { createMailer, isUnknownMailbox } from '../mail/mailer';
import { signInMail } from '../pages/signIn';
import { accountForAddress, accountForIdentity, hasAccount } from './accounts';
import { mailboxAddress } from './address';
import { addressOfCode, issueCode, spendCode } from './codes';
import type { IdentityVerifier } from './identityToken';
import { startSession } from './sessions';

const linkRequestSchema = magicLinkSchema.extend({ email: mailboxAddress });

export async function signInRoutes(
  app: FastifyInstance,
  { config, services, pool, timeLimits }: Context
): Promise<void> {
  const mailer = createMailer(config, timeLimits.mailMs);
  app.addHook('onClose', async () => mailer.close());

  const linksPerClient = createRateLimit(pool, 'linksPerClient');
  const linksPerAddress = createRateLimit(pool, 'linksPerAddress');
  const signInsPerClient = createRateLimit(pool, 'signInsPerClient');
  const signInsPerNonce = createRateLimit(
    pool,
    'signInsPerNonce',
    'invalid_identity'
  );

  app.post('/auth/magic-link', async (request, reply) => {
    const { email, language } = linkRequestSchema.parse(request.body);
    const client = clientOf(request);
    await linksPerClient.spend(client);
    await linksPerAddress.spend(email);

    const code = await issueCode(pool, email);
    try {
      await mailer.send(email, signInMail(config.publicUrl, code, language));
    } catch (err) {
      if (isUnknownMailbox(err)) throw new Refusal('invalid_email');
      request.log.error({ err }, 'Sign-in mail failed');
      // Trying again during our outage must lock nobody out.
      await linksPerClient.refund(client);
      await linksPerAddress.refund(email);
      throw new Refusal('mail_unavailable');
    }
    return sendNothing(reply);
  });

  app.post('/auth/verify', async (request) => {
    const { code, language } = codeSignInSchema.parse(request.body);
    await signInsPerClient.spend(clientOf(request));

    return transaction(pool, async (db) => {
      const email = await spendCode(db, code);
      return signIn(db, await accountForAddress(db, { email, language }));
    });
  });

  for (const provider of ['apple', 'google'] as const) {
    app.post(`/auth/${provider}`, async (request, reply) => {
      const proof = providerSignInSchema.parse(request.body);
      await signInsPerClient.spend(clientOf(request));

      const verifier = services.identities[provider];
      const identity = await verifier?.verify(proof);
      if (!verifier || !identity) throw new Refusal('invalid_identity');

      // These refusals spend nothing, so the same token can come back with a code.
      const { subject, email } = identity;
      if (proof.code && (await addressOfCode(pool, proof.code)) !== email)
        throw new Refusal('invalid_code');
      const vouched = identity.vouched || Boolean(proof.code);
      if (!vouched && !(await hasAccount(pool, provider, subject)))
        return refuse(reply, 'email_unconfirmed', { email });

      if (proof.nonce) await signInsPerNonce.spend(`${subject} ${proof.nonce}`);
      const arrival = {
        ...identity,
        provider,
        vouched,
        name: identity.name ?? proof.name,
        language: proof.language,
        refreshToken: await refreshTokenFor(verifier, proof.authorization_code),
      };
      return transaction(pool, async (db) => {
        if (proof.code) await spendCode(db, proof.code);
        return signIn(db, await accountForIdentity(db, arrival));
      });
    });
  }

  /** Only account deletion needs the token, so signing in goes on without it. */
  async function refreshTokenFor(
    verifier: IdentityVerifier,
    code: string | undefined
  ): Promise<string | undefined> {
    try {
      return code ? await verifier.exchange?.(code) : undefined;
    } catch (err) {
      app.log.error({ err }, 'Authorization code exchange failed');
      return undefined;
    }
  }
}

async function signIn(db: ClientBase, userId: string): Promise<SignedIn> {
  const me = await readMe(db, userId);
  return { token: await startSession(db, userId), ...me };
}
