import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { ENTRY_PHOTO } from '@/hooks/log/entryPhoto';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { DraftEntry } from '@/rules/training/logDraft';
import type { PhotoSource } from '@/services/types';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Camera, Images, Trash } from '../icons';
import { PhotoDenied } from '../PhotoDenied';
import { Picture } from '../Picture';
import { Row, Rows } from '../Rows';
import { EntryPhoto } from './EntryPhoto';

interface PhotoFieldProps {
  entry: DraftEntry;
  name: string;
  onChange: (photoKey: string | null) => void;
}

/** A small tile, which opens the photo and the ways to change it. */
export function PhotoField({
  entry: { id, photo_key },
  name,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const picker = usePhotoPicker(ENTRY_PHOTO, id);
  const [isOpen, setIsOpen] = useState(false);
  const what = t(photo_key ? 'log.photo.title' : 'log.photo.add');

  function pick(source: PhotoSource): void {
    setIsOpen(false);
    // An entry that is still untouched needs a draft for the photo to arrive in.
    onChange(photo_key);
    picker.pick(source);
  }

  function remove(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <>
      <Card
        label={t('log.named', { what, name })}
        onPress={() => setIsOpen(true)}
        className="h-12 w-12 items-center justify-center"
      >
        {picker.busy ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          <Icon of={Camera} tone="muted" />
        )}
        {photo_key !== null && !picker.busy && (
          <View className="absolute inset-0">
            <Picture mediaKey={photo_key} fit="cover" />
          </View>
        )}
      </Card>
      {isOpen && (
        <BottomSheet
          title={what}
          subtitle={t('log.photo.private')}
          onClose={() => setIsOpen(false)}
        >
          {photo_key !== null && (
            <EntryPhoto
              photoKey={photo_key}
              description={name}
              aspectRatio={1}
            />
          )}
          <Rows>
            <Row
              icon={Images}
              label={t('log.photo.library')}
              onPress={() => pick('library')}
            />
            <Row
              icon={Camera}
              label={t('log.photo.camera')}
              onPress={() => pick('camera')}
            />
            {photo_key !== null && (
              <Row
                hint={null}
                icon={Trash}
                tone="danger"
                label={t('common.remove')}
                onPress={remove}
              />
            )}
          </Rows>
        </BottomSheet>
      )}
      <PhotoDenied picker={picker} reason={() => t('log.photo.denied')} />
    </>
  );
}
