import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FlowRow } from '@/components/flows/FlowRow';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { ListOrdered, Plus } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/context/AccountContext';
import { addToClass } from '@/hooks/log/logDrafts';
import { useShown } from '@/hooks/useShown';
import type { FlowContent } from '@/rules/schemas/flow';
import { posesOfSteps } from '@/rules/training/logDraft';

/** Adds the poses of a flow, the user's own or a shared one, to the class that is being logged. */
export default function LogFlowScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const own = useShown(({ flows }) => flows);
  const shares = useShown(({ inbox }) => inbox.shares);
  const flows = [...own, ...shares.map(({ flow }) => flow)].filter(
    ({ items }) => items.some(({ pose_id }) => pose_id)
  );

  function add({ items }: FlowContent): void {
    addToClass(account, posesOfSteps(items));
    router.dismissTo('/log/new');
  }

  return (
    <Screen>
      <Header title={t('log.fromFlow')} />
      <Loaded topics={['flows', 'inbox']} skeleton="rows">
        <List
          data={flows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <FlowRow flow={item} onPress={() => add(item)}>
              <Icon of={Plus} tone="accent" />
            </FlowRow>
          )}
          ListEmptyComponent={
            <EmptyState icon={ListOrdered} title={t('flows.empty')}>
              <Button
                label={t('editor.addPoses')}
                onPress={() => router.replace('/log/poses')}
              />
            </EmptyState>
          }
        />
      </Loaded>
    </Screen>
  );
}
