import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { usePalette } from '@/context/SchemeContext';
import { COVER_PHOTO } from '@/hooks/editor/coverPhoto';
import type { OpenDraft } from '@/hooks/editor/useFlowDraft';
import { useOneTap } from '@/hooks/useOneTap';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useIsCramped, useTextScale } from '@/hooks/useTextScale';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Camera, ImagePlus } from '../icons';
import { PhotoDenied } from '../PhotoDenied';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { CoverSheet } from './CoverSheet';

/** At the height of a field, this is 16:9. */
const TILE_WIDTH = 82;

/** Without a cover, the library and the camera are each one tap away. With one, a tap shows it large. */
export function CoverField({ draft }: { draft: OpenDraft }): ReactElement {
  const { t } = useTranslation();
  const coverKey = useStore(draft.content, (flow) => flow.cover_key);
  const picker = usePhotoPicker(COVER_PHOTO, draft.flowId);
  const { pick, busy } = picker;
  const [viewing, setViewing] = useState(false);

  return (
    <View className="max-w-full flex-row items-center overflow-hidden rounded border border-dashed border-line bg-panel">
      <CoverTile
        coverKey={coverKey}
        busy={busy}
        onPress={() => (coverKey ? setViewing(true) : pick('library'))}
      />
      {coverKey === null && (
        <IconButton
          bare
          icon={Camera}
          label={t('cover.camera')}
          onPress={() => pick('camera')}
        />
      )}
      {viewing && coverKey !== null && (
        <CoverSheet
          coverKey={coverKey}
          onPick={pick}
          onRemove={() => draft.change({ cover_key: null })}
          onClose={() => setViewing(false)}
        />
      )}
      <PhotoDenied
        picker={picker}
        reason={(source) => t(`cover.denied.${source}.body`)}
      />
    </View>
  );
}

interface CoverTileProps {
  coverKey: string | null;
  busy: boolean;
  onPress: () => void;
}

function CoverTile({ coverKey, busy, onPress }: CoverTileProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const press = useOneTap(onPress);
  const cramped = useIsCramped();
  const width = TILE_WIDTH * useTextScale();

  return (
    <Pressable
      role="button"
      aria-label={t(coverKey ? 'cover.replace' : 'cover.add')}
      aria-busy={busy}
      disabled={busy}
      onPress={press}
      // Where room is short, the words take the icon's line instead of the title's place.
      style={cramped ? { width } : { minWidth: width }}
      className="min-h-[46px] shrink items-center justify-center px-1 active:opacity-60"
    >
      {coverKey === null ? (
        <>
          {!cramped && <Icon of={ImagePlus} tone="muted" size={18} />}
          <Text variant="tag" tone="muted" className="text-center">
            {t('cover.add')}
          </Text>
        </>
      ) : (
        <View className="absolute inset-0">
          <Picture mediaKey={coverKey} fit="cover" />
        </View>
      )}
      {busy && (
        <View className="absolute inset-0 justify-center bg-panel">
          <ActivityIndicator aria-hidden color={accent} />
        </View>
      )}
    </Pressable>
  );
}
