import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useAccount } from '@/context/AccountContext';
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
}

/** One of the API's pictures, filling its parent. Once seen, it is on the phone's disk. */
export const Picture = memo(function Picture({
  mediaKey,
  fallbackKey,
  description,
  fit = 'contain',
}: PictureProps): ReactElement {
  const { api, photos } = useAccount();
  const [failedKey, setFailedKey] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  const hasFailed = failedKey === mediaKey;
  const shownKey = hasFailed ? (fallbackKey ?? mediaKey) : mediaKey;

  useEffect(() => {
    if (!hasFailed) return undefined;
    return onlineManager.subscribe((online) => {
      if (!online) return;
      setFailedKey(undefined);
      setAttempt((count) => count + 1);
    });
  }, [hasFailed]);

  return (
    <Image
      // A new view asks again. The same one would keep its failure.
      key={attempt}
      source={
        isUnsentPhoto(shownKey) ? photos.uriOf(shownKey) : api.media(shownKey)
      }
      recyclingKey={shownKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      accessible={description !== undefined}
      accessibilityLabel={description ?? ''}
      onError={() => setFailedKey(mediaKey)}
      style={FILL}
    />
  );
});
