import type { ReactElement } from 'react';
import { usePose } from '@/hooks/poses/usePoses';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Footprints } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Text } from '../Text';

interface StepThumbProps {
  item: Pick<FlowItem, 'pose_id'>;
  /** Its place, from 1, shown in the corner. */
  number?: number;
  /** In place of the usual size. */
  className?: string;
}

/** A step's pose, or the mark of a text step. */
export function StepThumb({
  item,
  number,
  className,
}: StepThumbProps): ReactElement {
  return (
    <PoseThumb
      pose={usePose(item.pose_id)}
      fallback={item.pose_id ? undefined : Footprints}
      className={className}
    >
      {number !== undefined && (
        <Text
          variant="tag"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          className="absolute left-1 top-0.5"
        >
          {number}
        </Text>
      )}
    </PoseThumb>
  );
}
