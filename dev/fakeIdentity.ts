import type { ProviderName } from '@/rules/schemas/signIn';
import type { IdentityProvider, Services } from '@/services/types';
import { fakeIdentityToken } from './fakeProofs';
import type { Switches } from './switches';

/** Apple and Google without their sheets. The tokens go through the real /auth routes. */
export function createFakeProviders(
  switches: Switches
): Services['identityProviders'] {
  const fake = (provider: ProviderName, name: string): IdentityProvider => ({
    async signIn() {
      const { providerSignIn } = switches.getState();
      if (providerSignIn === 'fails') throw new Error('Sign-in is set to fail');
      if (providerSignIn === 'cancels') return null;
      const token = fakeIdentityToken(provider);
      if (providerSignIn === 'succeeds')
        return { proof: { identity_token: token, name } };

      const email = `${provider}-unconfirmed@lyrid.test`;
      return { proof: { identity_token: `${token} ${email}`, name }, email };
    },
  });

  return {
    apple: fake('apple', 'Apple Trainee'),
    google: fake('google', 'Google Trainee'),
  };
}
