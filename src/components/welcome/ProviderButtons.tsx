import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { useOneTap } from '@/hooks/useOneTap';
import { whenOnline } from '@/hooks/useOnline';
import { useProviderSignIn } from '@/hooks/welcome/useSignIn';
import type { ProviderName } from '@/rules/schemas/signIn';
import { Text } from '../Text';
import { ProviderLogo } from './ProviderLogo';

const PROVIDERS = ['apple', 'google'] as const;

export function ProviderButtons(): ReactNode {
  const { identityProviders } = useServices();
  const { mutate, isPending, variables } = useProviderSignIn();

  return PROVIDERS.filter((provider) => identityProviders[provider]).map(
    (provider) => (
      <ProviderButton
        key={provider}
        provider={provider}
        signingInWith={isPending ? variables : undefined}
        onPress={() => whenOnline(() => mutate(provider))}
      />
    )
  );
}

interface ProviderButtonProps {
  provider: ProviderName;
  signingInWith: ProviderName | undefined;
  onPress: () => void;
}

/** White with an outline in both themes: the one style that Apple and Google both allow. */
function ProviderButton({
  provider,
  signingInWith,
  onPress,
}: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const press = useOneTap(onPress);

  return (
    <Pressable
      role="button"
      disabled={signingInWith !== undefined}
      onPress={press}
      className="min-h-12 flex-row items-center justify-center gap-3 rounded border border-[#747775] bg-white px-3 py-1 active:opacity-80"
    >
      {signingInWith === provider ? (
        <ActivityIndicator aria-hidden color="black" />
      ) : (
        <ProviderLogo provider={provider} />
      )}
      <Text variant="strong" tone="shade" className="shrink text-center">
        {t(`welcome.${provider}`)}
      </Text>
    </Pressable>
  );
}
