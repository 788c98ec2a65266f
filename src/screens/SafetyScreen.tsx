import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Anchor,
  GraduationCap,
  Images,
  Layers,
  Users,
} from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';

const POINTS = [
  { name: 'coach', icon: GraduationCap },
  { name: 'rigging', icon: Anchor },
  { name: 'mat', icon: Layers },
  { name: 'company', icon: Users },
  { name: 'illustrations', icon: Images },
] as const;

export default function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('safety.title')}>
      <Text>{t('safety.intro')}</Text>
      {POINTS.map(({ name, icon }) => (
        <Notice
          key={name}
          icon={icon}
          title={t(`safety.${name}.title`)}
          body={t(`safety.${name}.body`)}
        />
      ))}
    </Page>
  );
}
