import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLocked, usePose } from '@/hooks/poses/usePoses';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Icon } from '../Icon';
import { Footprints, ImageOff } from '../icons';
import { Picture } from '../Picture';

/** Takes the room that the words leave. A locked pose shows its thumbnail. */
export function StepPicture({ step }: { step: FlowItem }): ReactElement {
  const pose = usePose(step.pose_id);
  const photo = useIsLocked(pose) ? undefined : pose?.photo_keys[0];

  return (
    <View className="min-h-28 grow items-center justify-center">
      {pose ? (
        <View className="absolute inset-0">
          <Picture
            mediaKey={photo ?? pose.thumb_key}
            fallbackKey={photo && pose.thumb_key}
          />
        </View>
      ) : (
        <Icon
          of={step.pose_id ? ImageOff : Footprints}
          tone={step.pose_id ? 'muted' : 'accent'}
          size={96}
        />
      )}
    </View>
  );
}
