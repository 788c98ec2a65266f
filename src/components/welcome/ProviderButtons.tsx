import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { whenOnline } from '@/hooks/useOnline';
import { useProviderSignIn } from '@/hooks/welcome/useSignIn';
import { Text } from '../Text';
import { ProviderLogo } from './ProviderLogo';

const PROVIDERS = ['apple', 'google'] as const;

/** White with an outline in both themes: the one style that Apple and Google both allow. */
export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { identityProviders } = useServices();
  const { mutate, isPending, variables } = useProviderSignIn();

  return PROVIDERS.filter((provider) => identityProviders[provider]).map(
    (provider) => (
      <Pressable
        key={provider}
        role="button"
        disabled={isPending}
        onPress={() => whenOnline(() => mutate(provider))}
        className="min-h-12 flex-row items-center justify-center gap-3 rounded border border-[#747775] bg-white px-3 py-1 active:opacity-80"
      >
        {isPending && variables === provider ? (
          <ActivityIndicator aria-hidden color="black" />
        ) : (
          <ProviderLogo provider={provider} />
        )}
        <Text variant="strong" tone="shade" className="shrink">
          {t(`welcome.${provider}`)}
        </Text>
      </Pressable>
    )
  );
}
