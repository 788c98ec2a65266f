import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useShown } from '@/hooks/useShown';
import type { FlowContent } from '@/rules/schemas/flow';
import { Icon } from '../Icon';
import { ListOrdered } from '../icons';
import { Picture } from '../Picture';
import { Themed } from '../Themed';

interface FlowCoverProps {
  flow: FlowContent;
  /** How many poses there is room for. */
  poses: number;
}

/** Fills its parent with the flow's photo, or else with its first poses side by side. */
export function FlowCover({ flow, poses }: FlowCoverProps): ReactElement {
  const thumbKeys = useShown(
    useShallow(({ catalog }) => {
      const keys = flow.items
        .map((item) => catalog.poses[item.pose_id ?? ''])
        .flatMap((pose) => (pose?.published ? pose.thumb_key : []));
      return [...new Set(keys)].slice(0, poses);
    })
  );
  const keys = flow.cover_key ? [flow.cover_key] : thumbKeys;

  return (
    <Themed
      scheme="dark"
      className="absolute inset-0 flex-row items-center justify-center bg-stage"
    >
      {keys.map((key, index) => (
        <View key={index} className="h-full flex-1">
          <Picture mediaKey={key} fit={flow.cover_key ? 'cover' : 'contain'} />
        </View>
      ))}
      {keys.length === 0 && <Icon of={ListOrdered} tone="muted" size={28} />}
    </Themed>
  );
}
