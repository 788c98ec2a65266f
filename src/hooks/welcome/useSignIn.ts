import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { languageFor } from '@/i18n/phoneLanguage';
import { Refusal, wasRefused } from '@/rules/refusals';
import type { ProviderName, SignedIn } from '@/rules/schemas/signIn';
import { reportError } from '@/services/reportError';
import type { Identity, IdentityProvider } from '@/services/types';
import {
  askForCode,
  signInAttempt,
  type ProviderProof,
} from '@/session/signInAttempt';
import { showFailure } from '@/session/toast';
import type { Api } from '@/api/client';

/** Nothing, when the user cancels. */
async function showSheet(
  provider: IdentityProvider | undefined
): Promise<Identity | null | undefined> {
  try {
    return await provider?.signIn();
  } catch (error) {
    reportError(error, 'signing in with Apple or Google');
    throw new Refusal('invalid_identity');
  }
}

function sendProof(
  api: Api,
  { provider, proof }: ProviderProof,
  code?: string
): Promise<SignedIn> {
  const language = languageFor('system');
  return api.signInWithProvider(provider, { ...proof, code, language });
}

export function useMagicLink(): UseMutationResult<void, Error, string> {
  const { publicApi } = useSession();
  return useMutation({
    mutationFn: (email) =>
      publicApi.requestMagicLink(email, languageFor('system')),
  });
}

export function useCodeSignIn(): UseMutationResult<void, Error, string> {
  const { identityProviders } = useServices();
  const { publicApi, signIn } = useSession();

  async function spend(code: string): Promise<SignedIn> {
    const { waiting } = signInAttempt.getState();
    if (!waiting) return publicApi.signInWithCode(code, languageFor('system'));
    try {
      return await sendProof(publicApi, waiting, code);
    } catch (error) {
      if (!wasRefused(error, 'invalid_identity')) throw error;
      // The proof has expired, and the code is still good.
      const { provider } = waiting;
      const fresh = await showSheet(identityProviders[provider]);
      if (!fresh) throw error;
      return sendProof(publicApi, { provider, proof: fresh.proof }, code);
    }
  }

  return useMutation({ mutationFn: async (code) => signIn(await spend(code)) });
}

export function useProviderSignIn(): UseMutationResult<
  void,
  unknown,
  ProviderName
> {
  const { identityProviders } = useServices();
  const { publicApi, signIn } = useSession();
  const magicLink = useMagicLink();

  return useMutation({
    async mutationFn(provider) {
      const identity = await showSheet(identityProviders[provider]);
      if (!identity) return;
      const { proof, email } = identity;
      try {
        await signIn(await sendProof(publicApi, { provider, proof }));
      } catch (error) {
        if (!email || !wasRefused(error, 'email_unconfirmed')) throw error;
        await magicLink.mutateAsync(email);
        askForCode(email.toLowerCase(), { provider, proof });
      }
    },
    onError: showFailure,
  });
}
