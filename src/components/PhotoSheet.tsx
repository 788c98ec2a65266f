import type { ReactElement, ReactNode } from 'react';
import type { PhotoSource } from '@/services/types';
import { BottomSheet } from './BottomSheet';
import { Camera, Images, Trash } from './icons';
import { Row, Rows } from './Rows';
import type { SheetHeaderProps } from './SheetHeader';

interface PhotoSheetProps extends SheetHeaderProps {
  labels: Record<PhotoSource | 'remove', string>;
  onPick: (source: PhotoSource) => void;
  /** Absent while there is no photo. */
  onRemove?: () => void;
  /** The photo. */
  children: ReactNode;
}

/** A photo, and the ways to change it. */
export function PhotoSheet({
  labels,
  onPick,
  onRemove,
  children,
  ...header
}: PhotoSheetProps): ReactElement {
  function pick(source: PhotoSource): void {
    header.onClose();
    onPick(source);
  }

  return (
    <BottomSheet {...header}>
      {children}
      <Rows>
        <Row
          icon={Images}
          label={labels.library}
          onPress={() => pick('library')}
        />
        <Row
          icon={Camera}
          label={labels.camera}
          onPress={() => pick('camera')}
        />
        {onRemove && (
          <Row
            hint={null}
            icon={Trash}
            tone="danger"
            label={labels.remove}
            onPress={() => {
              header.onClose();
              onRemove();
            }}
          />
        )}
      </Rows>
    </BottomSheet>
  );
}
