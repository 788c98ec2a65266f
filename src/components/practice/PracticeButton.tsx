import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Play } from '../icons';

/** The main button of every flow, own or shared. */
export function PracticeButton({ flowId }: { flowId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon={Play}
      label={t('practice.action')}
      onPress={() => router.navigate(`/flow/${flowId}/practice`)}
      className="max-w-full grow-[4]"
    />
  );
}
