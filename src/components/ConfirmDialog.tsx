import type { ReactElement } from 'react';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone. Either answer closes it. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps): ReactElement {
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
