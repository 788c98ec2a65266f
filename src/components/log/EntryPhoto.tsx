import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Camera } from '../icons';
import { Picture } from '../Picture';
import { Themed } from '../Themed';

interface EntryPhotoProps {
  photoKey: string;
  description?: string;
  /** Of the frame. The photo shows whole inside it. */
  aspectRatio: number;
}

/** A camera stands in until the photo is drawn, as offline for one never downloaded. */
export function EntryPhoto({
  photoKey,
  description,
  aspectRatio,
}: EntryPhotoProps): ReactElement {
  const [drawnKey, setDrawnKey] = useState<string>();
  return (
    <Themed scheme="dark" className="overflow-hidden rounded-sm bg-stage">
      <View style={{ aspectRatio }} className="items-center justify-center">
        {drawnKey !== photoKey && <Icon of={Camera} tone="muted" />}
        <View className="absolute inset-0">
          <Picture
            mediaKey={photoKey}
            description={description}
            onDrawn={() => setDrawnKey(photoKey)}
          />
        </View>
      </View>
    </Themed>
  );
}
