import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import type { FlowRecipients } from '@/hooks/sharing/useRecipients';
import { whenOnline } from '@/hooks/useOnline';
import { useShown, useTier } from '@/hooks/useShown';
import { canShare } from '@/rules/plans';
import type { SentShare } from '@/rules/schemas/share';
import { Button } from '../Button';
import { DangerDialog } from '../DangerDialog';
import { Users } from '../icons';
import { SwitchRow } from '../settings/SwitchRow';
import { Text } from '../Text';

interface RevokeDialogProps {
  share: SentShare;
  isLinkOn: boolean;
  revoke: FlowRecipients['revoke'];
  onClose: () => void;
}

/** Asks before revoking, and offers to close the other ways in: the user's classes and the flow's link. */
export function RevokeDialog({
  share,
  isLinkOn,
  revoke,
  onClose,
}: RevokeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const allowed = canShare(useTier());
  const address = share.recipient_email;
  const theirClasses = useShown(({ classes }) => classes).filter(({ emails }) =>
    emails.includes(address)
  );
  const [leaves, setLeaves] = useState<Record<string, boolean>>({});

  function leaveClasses(): void {
    for (const saved of theirClasses.filter(({ id }) => leaves[id]))
      actions.classes.change(saved, {
        emails: saved.emails.filter((email) => email !== address),
      });
  }

  function shutOut({ renewsLink }: { renewsLink: boolean }): void {
    whenOnline(() => {
      leaveClasses();
      revoke({ shareId: share.id, renewsLink });
    });
  }

  function revokeAndRenew(): void {
    onClose();
    shutOut({ renewsLink: true });
  }

  return (
    <DangerDialog
      title={t('share.revokeTitle')}
      body={t('share.revokeBody', { address })}
      confirmLabel={t('share.revoke')}
      onConfirm={() => shutOut({ renewsLink: false })}
      onClose={onClose}
    >
      {theirClasses.map(({ id, name }) => (
        <SwitchRow
          key={id}
          icon={Users}
          label={t('classes.alsoRemove', { name })}
          on={leaves[id] ?? false}
          onChange={(on) => setLeaves({ ...leaves, [id]: on })}
        />
      ))}
      {isLinkOn && <Text>{t('link.stillOn')}</Text>}
      {isLinkOn && allowed && (
        <Button
          variant="danger"
          label={t('link.revokeAndRenew')}
          onPress={revokeAndRenew}
        />
      )}
    </DangerDialog>
  );
}
