import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import type { CoverPicker } from '@/hooks/editor/useCoverPicker';
import type { FlowForm } from '@/hooks/editor/useFlowForm';
import { useLinks } from '@/hooks/useLinks';
import { COVER_ASPECT } from '@/theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Camera, ImagePlus, Trash } from '../icons';
import { Picture } from '../Picture';
import { Text } from '../Text';

interface CoverFieldProps {
  form: FlowForm;
  picker: CoverPicker;
}

/** The library and the camera each have a button, so a cover is one tap away. */
export function CoverField({ form, picker }: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { openSystemSettings } = useLinks();
  const { value: coverKey, onChange } = useController({
    control: form.control,
    name: 'cover_key',
  }).field;
  const { pick, busy, denied, acknowledgeDenial } = picker;

  return (
    <View className="gap-2">
      {coverKey !== null && (
        <View
          style={{ aspectRatio: COVER_ASPECT }}
          className="overflow-hidden rounded bg-stage"
        >
          <Picture
            mediaKey={coverKey}
            fit="cover"
            description={t('cover.description')}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-busy={busy}
          disabled={busy}
          onPress={() => pick('library')}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded border-2 border-dashed border-line px-2 active:opacity-60"
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <Icon of={ImagePlus} tone="muted" />
          )}
          <Text variant="label" tone="muted" className="shrink">
            {t(coverKey ? 'cover.replace' : 'cover.add')}
          </Text>
        </Pressable>
        <IconButton
          icon={Camera}
          label={t('cover.camera')}
          onPress={() => pick('camera')}
        />
        {coverKey !== null && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('cover.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {denied && (
        <Dialog
          title={t(`cover.denied.${denied}.title`)}
          body={t(`cover.denied.${denied}.body`)}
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
      )}
    </View>
  );
}
