import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { showFailure } from '@/session/toast';
import { languageFor } from '@/i18n/phoneLanguage';
import { Refusal } from '@/rules/refusals';
import type { ProviderName } from '@/rules/schemas/signIn';
import { useLanguage } from '../useLanguage';

export function useMagicLink(): UseMutationResult<void, Error, string> {
  const { publicApi } = useSession();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) => publicApi.requestMagicLink(email, language),
  });
}

export function useCodeSignIn(): UseMutationResult<void, Error, string> {
  const { publicApi, signIn } = useSession();
  return useMutation({
    mutationFn: async (code) =>
      signIn(await publicApi.signInWithCode(code, languageFor('system'))),
  });
}

export function useProviderSignIn(): UseMutationResult<
  void,
  unknown,
  ProviderName
> {
  const { identityProviders } = useServices();
  const { publicApi, signIn } = useSession();
  return useMutation({
    async mutationFn(provider) {
      const proof = await identityProviders[provider]
        ?.signIn()
        .catch(() => Promise.reject(new Refusal('invalid_identity')));
      if (!proof) return;
      await signIn(
        await publicApi.signInWithProvider(provider, {
          ...proof,
          language: languageFor('system'),
        })
      );
    },
    onError: showFailure,
  });
}
