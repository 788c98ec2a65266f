import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useOnline } from '@/hooks/useOnline';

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
  const { api } = useAccount();
  const online = useOnline();
  const [failure, setFailure] = useState<{
    mediaKey: string;
    online: boolean;
  }>();
  const hasFailed = failure?.mediaKey === mediaKey;
  const isWorthRetrying = hasFailed && failure.online !== online;
  const shownKey =
    hasFailed && !isWorthRetrying ? (fallbackKey ?? mediaKey) : mediaKey;

  return (
    <Image
      // A new view asks again. The same one would keep its failure.
      key={isWorthRetrying ? 'retry' : 'first'}
      source={api.media(shownKey)}
      recyclingKey={shownKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      accessible={description !== undefined}
      accessibilityLabel={description ?? ''}
      onError={() => !hasFailed && setFailure({ mediaKey, online })}
      style={FILL}
    />
  );
});
