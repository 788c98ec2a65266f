import type { ReactElement } from 'react';
import type { Pose } from '@/rules/schemas/pose';
import { Icon } from '../Icon';
import { ImageOff, type Glyph } from '../icons';
import { Picture } from '../Picture';
import { Themed } from '../Themed';

interface PoseThumbProps {
  pose: Pose | undefined;
  /** Shown when there is no pose. */
  fallback?: Glyph;
}

/** The small picture that leads a row. */
export function PoseThumb({
  pose,
  fallback = ImageOff,
}: PoseThumbProps): ReactElement {
  return (
    <Themed
      scheme="dark"
      className="h-[65px] w-[52px] items-center justify-center overflow-hidden rounded-sm bg-stage"
    >
      {pose ? (
        <Picture mediaKey={pose.thumb_key} />
      ) : (
        <Icon of={fallback} tone="muted" />
      )}
    </Themed>
  );
}
