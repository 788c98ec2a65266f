import type { ReactElement } from 'react';
import { usePose } from '@/hooks/poses/usePoses';
import { PenLine } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';

interface EntryThumbProps {
  poseId: string | null;
  /** In place of the usual size. */
  className?: string;
}

/** An entry's pose, or the mark of a typed line. */
export function EntryThumb({
  poseId,
  className,
}: EntryThumbProps): ReactElement {
  return (
    <PoseThumb
      pose={usePose(poseId)}
      fallback={poseId ? undefined : PenLine}
      className={className}
    />
  );
}
