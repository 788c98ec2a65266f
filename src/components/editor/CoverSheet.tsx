import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoSource } from '@/services/types';
import { COVER_ASPECT } from '@/theme';
import { BottomSheet } from '../BottomSheet';
import { Camera, Images, Trash } from '../icons';
import { Picture } from '../Picture';
import { Row, Rows } from '../Rows';

interface CoverSheetProps {
  coverKey: string;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The cover as it was cropped, and the ways to change it. */
export function CoverSheet({
  coverKey,
  onPick,
  onRemove,
  onClose,
}: CoverSheetProps): ReactElement {
  const { t } = useTranslation();

  function pick(source: PhotoSource): void {
    onClose();
    onPick(source);
  }

  return (
    <BottomSheet title={t('cover.description')} onClose={onClose}>
      <View
        style={{ aspectRatio: COVER_ASPECT }}
        className="overflow-hidden rounded bg-stage"
      >
        <Picture mediaKey={coverKey} fit="cover" />
      </View>
      <Rows>
        <Row
          icon={Images}
          label={t('cover.library')}
          onPress={() => pick('library')}
        />
        <Row
          icon={Camera}
          label={t('cover.camera')}
          onPress={() => pick('camera')}
        />
        <Row
          hint={null}
          icon={Trash}
          tone="danger"
          label={t('cover.remove')}
          onPress={() => {
            onClose();
            onRemove();
          }}
        />
      </Rows>
    </BottomSheet>
  );
}
