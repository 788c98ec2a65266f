import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CircleAlert } from '@/components/icons';
import { Themed } from '@/components/Themed';
import { i18n } from '@/i18n';
import { reportError } from '@/services/reportError';

/** It stands in for the root layout, so it can count on none of that layout's providers. */
export default function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error, 'drawing a screen'), [error]);

  return (
    <Themed scheme="dark" className="flex-1 bg-ground">
      <EmptyState
        icon={CircleAlert}
        title={i18n.t('problems.crashTitle')}
        body={i18n.t('problems.crashBody')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </Themed>
  );
}
