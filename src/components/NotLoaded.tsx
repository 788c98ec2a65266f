import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Missing } from '@/hooks/useMissingTopic';
import { useOnline } from '@/hooks/useOnline';
import { explainFailure } from '@/i18n/explain';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CloudOff, WifiOff } from './icons';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface NotLoadedProps {
  query: Missing;
  skeleton: SkeletonShape;
}

/** Stands in for a query with no data yet: loading, offline, or failed with a retry. */
export function NotLoaded({ query, skeleton }: NotLoadedProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();

  if (!online)
    return (
      <EmptyState
        icon={WifiOff}
        title={t('problems.offlineTitle')}
        body={t('problems.offlineBody')}
      />
    );
  if (!query.error) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      icon={CloudOff}
      title={t('problems.loadTitle')}
      body={explainFailure(query.error)}
    >
      <Button label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
