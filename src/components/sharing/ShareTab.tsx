import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '@/context/AccountContext';
import { useOutbox } from '@/hooks/shell/useOutbox';
import { useIsCramped } from '@/hooks/useTextScale';
import { isSent } from '@/sync/outbox';
import { Button } from '../Button';
import { CloudUpload } from '../icons';
import { Notice } from '../Notice';
import { ScrollBody } from '../ScrollBody';

interface ShareTabProps {
  flowId: string;
  /** The main button. It rides on the keyboard, where there is room. */
  action: ReactNode;
  children: ReactNode;
}

/** One tab of the Share sheet. It says so when the flow has edits that cannot be sent. */
export function ShareTab({
  flowId,
  action,
  children,
}: ShareTabProps): ReactElement {
  const { t } = useTranslation();
  const { send } = useAccount();
  const { bottom } = useSafeAreaInsets();
  const cramped = useIsCramped();
  const isBehind = useOutbox(
    (outbox) => outbox.stalled.length > 0 && !isSent(outbox, flowId)
  );

  return (
    <>
      <ScrollBody>
        {isBehind && (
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
        {children}
      </ScrollBody>
      <KeyboardStickyView enabled={!cramped} offset={{ opened: bottom }}>
        <View className="border-t border-line bg-ground px-4 py-3">
          {action}
        </View>
      </KeyboardStickyView>
    </>
  );
}
