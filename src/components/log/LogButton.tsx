import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanLog, useIsLogging, useStartLogging } from '@/hooks/log/useLog';
import type { Subject } from '@/rules/training/logDraft';
import { Button } from '../Button';
import { PenLine, Plus } from '../icons';

type Look = Omit<ComponentProps<typeof Button>, 'onPress' | 'label'>;

interface LogButtonProps extends Look {
  label: string;
  subjects: Subject[];
  /** The screen that it is on is done with, as Practice is. */
  replacesScreen?: boolean;
}

/** Opens "Log a class" with the subjects filled in. Without Premium it shows a lock. */
export function LogButton({
  subjects,
  replacesScreen,
  icon = PenLine,
  variant = 'secondary',
  ...look
}: LogButtonProps): ReactElement {
  const startLogging = useStartLogging();
  return (
    <Button
      {...look}
      variant={variant}
      icon={icon}
      locked={!useCanLog()}
      onPress={() =>
        startLogging(subjects, replacesScreen ? 'replace' : 'navigate')
      }
    />
  );
}

/** Starts a class, or goes back to the one that is half done. */
export function LogClassButton(look: Look): ReactElement {
  const { t } = useTranslation();
  const isLogging = useIsLogging();
  return (
    <LogButton
      variant="primary"
      icon={isLogging ? PenLine : Plus}
      label={t(isLogging ? 'log.continue' : 'log.logClass')}
      subjects={[]}
      {...look}
    />
  );
}
