import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { addToClass } from '@/hooks/log/logDrafts';
import { useIsCramped } from '@/hooks/useTextScale';
import { Button } from '../Button';
import { ListOrdered, PenLine } from '../icons';

interface OtherSourcesProps {
  /** They are offered in the pose picker, which then makes way for what they open. */
  inPicker?: boolean;
  /** A button before them. */
  children?: ReactNode;
}

/** The ways to add to a class besides picking poses. */
export function OtherSources({
  inPicker,
  children,
}: OtherSourcesProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const cramped = useIsCramped();

  function addLine(): void {
    addToClass(account, [{ label: null }]);
    if (inPicker) router.dismissTo('/log/new');
  }

  return (
    <View className="flex-row flex-wrap gap-2 py-1">
      {children}
      <Button
        compact
        variant="secondary"
        icon={cramped ? undefined : ListOrdered}
        label={t('log.fromFlow')}
        onPress={() => router[inPicker ? 'replace' : 'navigate']('/log/flows')}
        className="max-w-full grow"
      />
      <Button
        compact
        variant="secondary"
        icon={cramped ? undefined : PenLine}
        label={t('log.typeLine')}
        onPress={addLine}
        className="max-w-full grow"
      />
    </View>
  );
}
