import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useShown } from '@/hooks/useShown';
import type { FlowContent } from '@/rules/schemas/flow';
import { COVER_ASPECT, POSE_ASPECT } from '@/theme';
import { Icon } from '../Icon';
import { ListOrdered } from '../icons';
import { Picture } from '../Picture';
import { Themed } from '../Themed';

const POSES_SHOWN = 3;

/** The flow's photo, or else its first three poses side by side. */
export function FlowCover({ flow }: { flow: FlowContent }): ReactElement {
  const thumbKeys = useShown(
    useShallow(({ catalog }) =>
      flow.items
        .map((item) => catalog.poses[item.pose_id ?? ''])
        .flatMap((pose) => (pose?.published ? pose.thumb_key : []))
        .slice(0, POSES_SHOWN)
    )
  );

  if (flow.cover_key) {
    return (
      <View style={{ aspectRatio: COVER_ASPECT }} className="bg-stage">
        <Picture mediaKey={flow.cover_key} fit="cover" />
      </View>
    );
  }
  return (
    <Themed scheme="dark" className="bg-stage">
      <View
        style={{ aspectRatio: POSE_ASPECT * POSES_SHOWN }}
        className="flex-row items-center justify-center"
      >
        {thumbKeys.map((key, index) => (
          <View
            key={index}
            style={{ aspectRatio: POSE_ASPECT }}
            className="w-1/3"
          >
            <Picture mediaKey={key} />
          </View>
        ))}
        {thumbKeys.length === 0 && (
          <Icon of={ListOrdered} tone="muted" size={32} />
        )}
      </View>
    </Themed>
  );
}
