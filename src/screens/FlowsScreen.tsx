import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { OwnFlows } from '@/components/flows/OwnFlows';
import { TabHeader } from '@/components/Header';
import { Plus } from '@/components/icons';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { ReceivedFlows } from '@/components/sharing/ReceivedFlows';
import { useNewFlow } from '@/hooks/editor/useNewFlow';

export default function FlowsScreen(): ReactElement {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<'flows' | 'inbox'>('flows');
  const newFlow = useNewFlow();
  const create = (): void => newFlow();

  return (
    <Screen placement="tab">
      <TabHeader title={t('tabs.flows')}>
        <Button
          compact
          iconOnly
          icon={Plus}
          label={t('editor.newTitle')}
          onPress={create}
        />
      </TabHeader>
      <View className="px-4 pb-3">
        <Choices
          label={t('tabs.flows')}
          options={[
            { value: 'flows', label: t('flows.mine') },
            { value: 'inbox', label: t('flows.sharedWithMe') },
          ]}
          value={topic}
          onChange={setTopic}
        />
      </View>
      <Loaded topics={[topic]} skeleton="rows">
        {topic === 'flows' ? <OwnFlows onCreate={create} /> : <ReceivedFlows />}
      </Loaded>
    </Screen>
  );
}
