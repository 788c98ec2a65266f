import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Emblem } from './Emblem';
import { Text } from './Text';
import { TextColumn } from './TextColumn';

interface PersonRowProps {
  name: string;
  detail: string;
  /** Its action. */
  children?: ReactNode;
}

export function PersonRow({
  name,
  detail,
  children,
}: PersonRowProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Emblem of={name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <TextColumn width={144}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </TextColumn>
        {children}
      </View>
    </Card>
  );
}
