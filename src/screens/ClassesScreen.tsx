import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Emblem } from '@/components/Emblem';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { ChevronRight, Plus, Users } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { describeClass } from '@/components/sharing/ClassChips';
import { ClassSheet } from '@/components/sharing/ClassSheet';
import { Text } from '@/components/Text';
import { useClasses } from '@/hooks/sharing/useClasses';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import type { Class } from '@/rules/schemas/class';

export default function ClassesScreen(): ReactElement {
  const { t } = useTranslation();
  const { classes, withRoom } = useClasses();
  const [editing, setEditing] = useState<{ saved?: Class }>();
  const missing = useMissingTopic(['classes']);
  useFreshTopic('classes');

  return (
    <Screen
      footer={
        <Button
          icon={Plus}
          disabled={missing !== undefined}
          label={t('classes.new')}
          onPress={() => withRoom(() => setEditing({}))}
          className="grow"
        />
      }
    >
      <Header title={t('classes.title')} />
      <Loaded topics={['classes']} skeleton="rows">
        <List
          data={classes}
          keyExtractor={({ id }) => id}
          renderItem={({ item: saved }) => (
            <Card
              label={t('share.editChip', { name: describeClass(saved) })}
              onPress={() => setEditing({ saved })}
              className="mb-2 flex-row items-center gap-3 p-3"
            >
              <Emblem of={Users} />
              <View className="flex-1">
                <Text variant="strong">{describeClass(saved)}</Text>
                <Text variant="small" tone="muted" numberOfLines={2}>
                  {saved.emails.join(', ')}
                </Text>
              </View>
              <Icon of={ChevronRight} tone="muted" size={18} />
            </Card>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Users}
              title={t('classes.empty')}
              body={t('classes.emptyBody')}
            />
          }
        />
      </Loaded>
      {editing && (
        <ClassSheet
          opened={editing.saved}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
