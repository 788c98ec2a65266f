import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { Emblem } from './Emblem';
import { Text } from './Text';
import { TextColumn } from './TextColumn';

interface PersonProps {
  name: string;
  detail: string;
  /** Of the detail. */
  tone?: Tone;
  /** Its action. */
  children?: ReactNode;
}

export function PersonRow(person: PersonProps): ReactElement {
  return (
    <Card className="p-3">
      <PersonLine {...person} />
    </Card>
  );
}

/** The same with no card, for one that holds more. */
export function PersonLine({
  name,
  detail,
  tone = 'muted',
  children,
}: PersonProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Emblem of={name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <TextColumn width={136}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone={tone}>
            {detail}
          </Text>
        </TextColumn>
        {children}
      </View>
    </View>
  );
}
