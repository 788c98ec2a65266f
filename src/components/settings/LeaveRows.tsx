import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/SessionContext';
import { useLinks } from '@/hooks/useLinks';
import { whenOnline } from '@/hooks/useOnline';
import { useOutbox } from '@/hooks/shell/useOutbox';
import { explainFailure } from '@/i18n/explain';
import { NoAnswer } from '@/rules/refusals';
import { unsyncedCount } from '@/sync/outbox';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { DangerDialog } from '../DangerDialog';
import { Dialog } from '../Dialog';
import { LogOut, Trash } from '../icons';
import { Row, Rows } from '../Rows';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** The two ways to leave: signing out and deleting the account. */
export function LeaveRows(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const count = useOutbox(unsyncedCount);
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const signOut = (): void => void session.signOut();
  const close = (): void => setAsking(undefined);

  return (
    <>
      <Rows>
        <Row
          icon={LogOut}
          hint={null}
          label={t('settings.signOut')}
          onPress={count > 0 ? () => setAsking('signOut') : signOut}
        />
        <Row
          icon={Trash}
          hint={null}
          tone="danger"
          label={t('settings.delete')}
          onPress={() => whenOnline(() => setAsking('delete'))}
        />
      </Rows>
      {asking === 'signOut' && (
        <DangerDialog
          title={t('settings.unsentTitle', { count })}
          body={t('settings.unsentBody')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {asking === 'delete' && <DeleteAccountDialog onClose={close} />}
    </>
  );
}

function DeleteAccountDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { openSubscriptions } = useLinks();
  const deletion = useMutation({
    mutationFn: useSession().deleteAccount,
  });

  return (
    <Dialog
      title={t('settings.deleteTitle')}
      body={t('settings.deleteBody')}
      busy={deletion.isPending}
      onClose={onClose}
    >
      <Text variant="strong">{t('settings.deleteBilling')}</Text>
      <TextButton
        label={t('subscription.manage')}
        onPress={openSubscriptions}
      />
      {deletion.error && (
        <Announcement role="alert" variant="small" tone="danger">
          {deletion.error instanceof NoAnswer
            ? t('settings.deleteUnknown')
            : explainFailure(deletion.error)}
        </Announcement>
      )}
      <Button
        variant="danger"
        label={t('settings.delete')}
        busy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </Dialog>
  );
}
