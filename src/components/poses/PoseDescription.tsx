import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useLanguage } from '@/hooks/useLanguage';
import { poseDescription } from '@/rules/catalog';
import type { Pose } from '@/rules/schemas/pose';
import { NotLoaded } from '../NotLoaded';
import { Section } from '../Section';
import { Text } from '../Text';

export function PoseDescription({ pose }: { pose: Pose }): ReactNode {
  const description = poseDescription(pose, useLanguage());
  if (pose.description_withheld) return <AwaitedDescription />;
  return description !== '' && <Text>{description}</Text>;
}

/** After a purchase, the pose opens before its text has arrived. */
function AwaitedDescription(): ReactElement {
  const { t } = useTranslation();
  const { loads, refetch } = useAccount();
  const error = useStore(loads, ({ catalog }) => catalog.error);
  useFreshTopic('catalog');

  return (
    <Section title={t('pose.description')}>
      <NotLoaded
        query={{ error, refetch: () => refetch('catalog') }}
        skeleton="rows"
      />
    </Section>
  );
}
