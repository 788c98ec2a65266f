import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/SessionContext';
import { useLinks } from '@/hooks/useLinks';
import { whenOnline } from '@/hooks/useOnline';
import { explainFailure } from '@/i18n/explain';
import { NoAnswer } from '@/rules/refusals';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Trash } from '../icons';
import { Row, Rows } from '../Rows';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { SignOutRow } from './SignOutRow';

/** The two ways to leave: signing out and deleting the account. */
export function LeaveRows(): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <Rows>
        <SignOutRow />
        <Row
          icon={Trash}
          hint={null}
          tone="danger"
          label={t('settings.delete')}
          onPress={() => whenOnline(() => setIsDeleting(true))}
        />
      </Rows>
      {isDeleting && (
        <DeleteAccountDialog onClose={() => setIsDeleting(false)} />
      )}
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
