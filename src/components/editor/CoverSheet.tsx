import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoSource } from '@/services/types';
import { COVER_ASPECT } from '@/theme';
import { PhotoSheet } from '../PhotoSheet';
import { Picture } from '../Picture';

interface CoverSheetProps {
  coverKey: string;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The cover as it was cropped, and the ways to change it. */
export function CoverSheet({
  coverKey,
  ...actions
}: CoverSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PhotoSheet
      title={t('cover.description')}
      labels={{
        library: t('cover.library'),
        camera: t('cover.camera'),
        remove: t('cover.remove'),
      }}
      {...actions}
    >
      <View
        style={{ aspectRatio: COVER_ASPECT }}
        className="overflow-hidden rounded bg-stage"
      >
        <Picture mediaKey={coverKey} fit="cover" />
      </View>
    </PhotoSheet>
  );
}
