import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { useRestore } from '@/hooks/paywall/useRestore';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { TextButton } from '../TextButton';

export function RestoreLink(): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { restore, restoring, asksToMove, move, leave } = useRestore();

  return (
    <View className="min-h-[44px] items-center justify-center">
      {restoring ? (
        <ActivityIndicator aria-label={t('paywall.restore')} color={accent} />
      ) : (
        <TextButton label={t('paywall.restore')} onPress={restore} />
      )}
      {asksToMove && (
        <Dialog
          title={t('paywall.moveTitle')}
          body={t('paywall.moveBody')}
          onClose={leave}
        >
          <Button label={t('paywall.move')} onPress={move} />
        </Dialog>
      )}
    </View>
  );
}
