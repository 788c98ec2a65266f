import type { ReactElement } from 'react';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface DangerDialogProps extends DialogProps {
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone. Either answer closes it. */
export function DangerDialog({
  confirmLabel,
  onConfirm,
  children,
  ...dialog
}: DangerDialogProps): ReactElement {
  return (
    <Dialog {...dialog}>
      {children}
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={() => {
          dialog.onClose();
          onConfirm();
        }}
      />
    </Dialog>
  );
}
