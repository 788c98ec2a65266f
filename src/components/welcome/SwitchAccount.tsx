import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Account } from '@/sync/account';
import { unsyncedCount } from '@/sync/outbox';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { KeyRound } from '../icons';
import { Text } from '../Text';

interface SwitchAccountProps {
  /** The one that is signed in now. */
  account: Account;
  onSwitch: () => void;
  onCancel: () => void;
}

/** Switching signs the user out, so it warns of unsent edits too. */
export function SwitchAccount({
  account,
  onSwitch,
  onCancel,
}: SwitchAccountProps): ReactElement {
  const { t } = useTranslation();
  const address = useStore(account.shown, ({ me }) => me.profile.email);
  const count = useStore(account.outbox.state, unsyncedCount);

  return (
    <EmptyState
      icon={KeyRound}
      title={t('signIn.switchTitle')}
      body={t('signIn.switchBody', { address })}
    >
      {count > 0 && (
        <View className="gap-1 pb-3">
          <Text variant="strong" tone="danger" className="text-center">
            {t('settings.unsentTitle', { count })}
          </Text>
          <Text tone="muted" className="text-center">
            {t('settings.unsentBody')}
          </Text>
        </View>
      )}
      <Button label={t('signIn.switch')} onPress={onSwitch} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </EmptyState>
  );
}
