import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CloudUpload, Lock } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { OwnName } from '@/components/settings/OwnName';
import { Recipients } from '@/components/sharing/Recipients';
import { ShareForm } from '@/components/sharing/ShareForm';
import { Sheet } from '@/components/Sheet';
import { usePaywall } from '@/navigation/paywall';
import { useAccount } from '@/context/AccountContext';
import { useFlow } from '@/hooks/flows/useFlows';
import { useSharing } from '@/hooks/sharing/useSharing';
import { useTier } from '@/hooks/useShown';
import { canShare } from '@/rules/plans';

/** The field and its button come first, where the keyboard leaves them in view. */
export default function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = useFlow(id)?.title ?? '';
  const { send } = useAccount();
  const sharing = useSharing(id);
  const allowed = canShare(useTier());

  return (
    <Sheet title={t('share.title', { title })} subtitle={t('share.subtitle')}>
      {sharing.isBehind && (
        <Notice
          icon={CloudUpload}
          title={t('share.notSynced')}
          body={t('share.notSyncedBody')}
        >
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => void send()}
          />
        </Notice>
      )}
      {allowed ? (
        <ShareForm flowId={id} sharing={sharing} />
      ) : (
        <Button
          icon={Lock}
          label={t('upgrade.lapsed.action')}
          onPress={() => openPaywall({ lock: 'sharing' })}
        />
      )}
      <OwnName detail={t('share.senderName')} />
      {!sharing.isBehind && <Recipients sharing={sharing} />}
    </Sheet>
  );
}
