import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/SessionContext';
import { useOutbox } from '@/hooks/shell/useOutbox';
import { clearToast } from '@/session/toast';
import { unsyncedCount } from '@/sync/outbox';
import { DangerDialog } from '../DangerDialog';
import { LogOut } from '../icons';
import { Row } from '../Rows';

/** Asks first while an edit is unsent, or something such as a share is under way. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const count = useOutbox(unsyncedCount);
  const isBusy = useIsMutating() > 0;
  const [isAsking, setIsAsking] = useState(false);
  const signOut = (): void => void session.signOut();

  function ask(): void {
    // That sends a deletion that waits for its Undo.
    clearToast();
    setIsAsking(true);
  }

  function warning(): { title: string; body?: string } {
    if (isBusy)
      return { title: t('settings.signOut'), body: t('settings.underWay') };
    if (count === 0) return { title: t('settings.signOut') };
    return {
      title: t('settings.unsentTitle', { count }),
      body: t('settings.unsentBody'),
    };
  }

  return (
    <>
      <Row
        icon={LogOut}
        hint={null}
        label={t('settings.signOut')}
        onPress={count > 0 || isBusy ? ask : signOut}
      />
      {isAsking && (
        <DangerDialog
          {...warning()}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
