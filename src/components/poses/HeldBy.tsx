import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { holdsOf } from '@/rules/contacts';
import type { Pose } from '@/rules/schemas/pose';
import { Text } from '../Text';

/** What bears the weight, numbered as on the first picture, which for a move is its start. */
export function HeldBy({ pose }: { pose: Pose }): ReactNode {
  const { t } = useTranslation();
  const { contacts, kind } = pose;
  if (contacts.length === 0) return null;

  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="label" tone="muted">
        {t(kind === 'pose' ? 'pose.heldBy' : 'pose.heldAtStartBy')}
      </Text>
      {holdsOf(contacts).map((hold, index) => (
        <Text key={hold.part} className="shrink">
          <Text variant="label" tone="accent">
            {index + 1}
          </Text>{' '}
          {hold.both
            ? t(`contactPair.${hold.part}`)
            : t(`contact.${hold.part}`)}
        </Text>
      ))}
    </View>
  );
}
