import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CircleArrowUp } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useLinks } from '@/hooks/useLinks';

/** It has no route: it takes the navigator's place, so no link or gesture gets past it. */
export default function UpdateRequiredScreen({
  storeUrl,
}: {
  storeUrl: string;
}): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={CircleArrowUp}
          title={t('update.requiredTitle')}
          body={t('update.requiredBody')}
        >
          <Button
            label={t('update.action')}
            onPress={() => openLink(storeUrl)}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
