import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanLog } from '@/hooks/log/useLog';
import { useSaveLog } from '@/hooks/log/useSaveLog';
import { useIsPickingPhoto } from '@/hooks/usePhotoPicker';
import type { LogDraft } from '@/rules/training/logDraft';
import { Button } from '../Button';
import { Check, Lock } from '../icons';

/** It waits for a photo that is still on its way into the draft. */
export function SaveButton({ draft }: { draft: LogDraft }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveLog();
  return (
    <Button
      icon={useCanLog() ? Check : Lock}
      label={t('common.save')}
      busy={useIsPickingPhoto()}
      disabled={draft.entries.length === 0}
      onPress={() => save(draft)}
      className="flex-1"
    />
  );
}
