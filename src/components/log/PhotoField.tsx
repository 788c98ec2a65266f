import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { ENTRY_PHOTO } from '@/hooks/log/entryPhoto';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { DraftEntry } from '@/rules/training/logDraft';
import type { PhotoSource } from '@/services/types';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Camera } from '../icons';
import { PhotoDenied } from '../PhotoDenied';
import { PhotoSheet } from '../PhotoSheet';
import { Picture } from '../Picture';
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
    // An entry that is still untouched needs a draft for the photo to arrive in.
    onChange(photo_key);
    picker.pick(source);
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
        <PhotoSheet
          title={what}
          subtitle={t('log.photo.private')}
          labels={{
            library: t('log.photo.library'),
            camera: t('log.photo.camera'),
            remove: t('common.remove'),
          }}
          onPick={pick}
          onRemove={photo_key ? () => onChange(null) : undefined}
          onClose={() => setIsOpen(false)}
        >
          {photo_key !== null && (
            <EntryPhoto
              photoKey={photo_key}
              description={name}
              aspectRatio={1}
            />
          )}
        </PhotoSheet>
      )}
      <PhotoDenied picker={picker} reason={() => t('log.photo.denied')} />
    </>
  );
}
