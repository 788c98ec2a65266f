import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choices } from '@/components/Choices';
import { OwnFlowGone } from '@/components/flows/OwnFlowGone';
import { Mail, QrCode } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { LinkTab } from '@/components/sharing/LinkTab';
import { PeopleTab } from '@/components/sharing/PeopleTab';
import { SheetHeader } from '@/components/SheetHeader';
import { useFlow } from '@/hooks/flows/useFlows';
import { goBack } from '@/navigation/routes';

export default function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useFlow(useLocalSearchParams<{ id: string }>().id);
  const [tab, setTab] = useState<'people' | 'link'>('people');
  if (!flow) return <OwnFlowGone />;

  return (
    <Screen placement="modal">
      <SheetHeader
        title={t('share.title', { title: flow.title })}
        onClose={goBack}
      />
      <View className="px-4 pb-4">
        <Choices
          label={t('share.action')}
          options={[
            { value: 'people', label: t('share.people'), icon: Mail },
            { value: 'link', label: t('share.linkAndPrint'), icon: QrCode },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'people' ? <PeopleTab flow={flow} /> : <LinkTab flow={flow} />}
    </Screen>
  );
}
