import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinks } from '@/hooks/useLinks';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';
import type { PhotoSource } from '@/services/types';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface PhotoDeniedProps {
  picker: PhotoPicker;
  /** What the access is needed for. */
  reason: (source: PhotoSource) => string;
}

/** After the phone has refused the library or the camera, leads to its settings. */
export function PhotoDenied({
  picker: { denied, acknowledgeDenial },
  reason,
}: PhotoDeniedProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinks();
  if (!denied) return null;

  return (
    <Dialog
      title={t(`cover.denied.${denied}.title`)}
      body={reason(denied)}
      onClose={acknowledgeDenial}
    >
      <Button
        label={t('common.openSettings')}
        onPress={() => {
          acknowledgeDenial();
          openSystemSettings();
        }}
      />
    </Dialog>
  );
}
