import { Image } from 'expo-image';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { X } from '@/components/icons';
import { Checkout } from '@/components/paywall/Checkout';
import { Screen } from '@/components/Screen';
import { Themed } from '@/components/Themed';
import { showToast } from '@/session/toast';
import { usePaywallReturn } from '@/context/PaywallReturnContext';
import { goBack } from '@/navigation/routes';
import type { Locked } from '@/navigation/paywall';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useTier } from '@/hooks/useShown';
import { i18n } from '@/i18n';
import { POSE_ASPECT } from '@/theme';

const ART: number[] = [
  require('../../assets/premium-1.webp'),
  require('../../assets/premium-2.webp'),
  require('../../assets/premium-3.webp'),
];

/** It closes when the server grants Premium, and goes on to what the user wanted. */
export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const locked = useLocalSearchParams<Locked>();
  const paywallReturn = usePaywallReturn();
  const premium = useTier() === 'premium';
  // A notification may have opened a screen on top, and that is not ours to close.
  const onTop = useIsFocused();
  // Premium may just have been bought on another phone.
  useFreshTopic('me');

  useEffect(() => {
    if (!premium || !onTop) return;
    showToast({ kind: 'done', message: i18n.t('paywall.welcome') });
    const { action } = paywallReturn.getState();
    paywallReturn.setState({ action: undefined });
    goBack();
    action?.();
  }, [premium, onTop, paywallReturn]);

  // Closing it gives up on that. A link may open the next Paywall, even for another user.
  useEffect(
    () => () => paywallReturn.setState({ action: undefined }),
    [paywallReturn]
  );

  return (
    <Screen onStage placement="modal">
      <View className="flex-1">
        <Themed scheme="dark" className="absolute right-2 top-2 z-10">
          <IconButton icon={X} label={t('common.close')} onPress={goBack} />
        </Themed>
        <Checkout
          locked={locked}
          hero={
            <Themed scheme="dark" className="flex-row bg-stage px-12 pb-2">
              {ART.map((source, index) => (
                <Image
                  key={index}
                  source={source}
                  accessibilityLabel=""
                  style={{ flex: 1, aspectRatio: POSE_ASPECT }}
                />
              ))}
            </Themed>
          }
        />
      </View>
    </Screen>
  );
}
