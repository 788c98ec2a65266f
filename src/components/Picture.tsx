import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { usePictureRetry } from '@/hooks/usePictureRetry';
import { isUnsentPhoto } from '@/rules/unsentPhotos';

const FILL: ImageStyle = { width: '100%', height: '100%' };

interface PictureProps {
  mediaKey: string;
  /** Shown when the picture cannot be had, as a thumbnail is for a photo never seen. */
  fallbackKey?: string;
  /** Left out where the text beside the picture already names it. */
  description?: string;
  /** Pose pictures are never cropped. */
  fit?: ImageContentFit;
  /** Hears the picture's width over its height, once it is drawn. */
  onDrawn?: (aspect: number) => void;
}

/** One of the API's pictures, filling its parent. It comes from the phone's own file where there is one. */
export const Picture = memo(function Picture({
  mediaKey,
  fallbackKey,
  description,
  fit = 'contain',
  onDrawn,
}: PictureProps): ReactElement {
  const { api, photos } = useAccount();
  const { pictures } = useServices();
  const { attempt, hasFailed, fail, succeed } = usePictureRetry(mediaKey);
  const file = isUnsentPhoto(mediaKey)
    ? photos.uriOf(mediaKey)
    : pictures.uriOf(mediaKey);

  function hearOfFailure(): void {
    fail();
    // A kept file that cannot be drawn makes way for a new download.
    if (file && onlineManager.isOnline()) pictures.remove([mediaKey]);
  }

  return (
    <>
      {hasFailed && fallbackKey !== undefined && (
        <View className="absolute inset-0">
          <Picture mediaKey={fallbackKey} fit={fit} />
        </View>
      )}
      <Image
        // A new view asks again. The same one would keep its failure.
        key={attempt}
        source={file ?? api.media(mediaKey)}
        recyclingKey={mediaKey}
        cachePolicy={file ? 'memory' : 'memory-disk'}
        contentFit={fit}
        accessible={description !== undefined}
        accessibilityLabel={description ?? ''}
        onLoad={({ source }) => {
          succeed();
          onDrawn?.(source.width / source.height);
        }}
        onError={hearOfFailure}
        style={FILL}
      />
    </>
  );
});
