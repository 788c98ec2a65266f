import type { PhonePlatform } from '@/rules/schemas/device';
import type { Services } from '../types';
import { apple } from './apple';
import { createGoogle } from './google';

interface ProviderSettings {
  appleSignIn: boolean;
  googleWebClientId: string | undefined;
  googleIosClientId: string | undefined;
}

/** Apple's sheet exists only on iOS, where Google needs a client of its own too. */
export function configuredProviders(
  platform: PhonePlatform,
  settings: ProviderSettings
): Services['identityProviders'] {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } =
    settings;
  const providers: Services['identityProviders'] = {};
  if (platform === 'ios' && settings.appleSignIn) providers.apple = apple;
  if (webClientId && (platform === 'android' || iosClientId))
    providers.google = createGoogle({ webClientId, iosClientId });
  return providers;
}
