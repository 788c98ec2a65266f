import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Pose } from '@/rules/schemas/pose';
import { Icon } from '../Icon';
import { ImageOff, type Glyph } from '../icons';
import { Picture } from '../Picture';
import { Themed } from '../Themed';

interface PoseThumbProps {
  pose: Pose | undefined;
  /** Shown when there is no pose. */
  fallback?: Glyph;
  /** In place of the usual size. */
  className?: string;
  /** Lies on the picture. */
  children?: ReactNode;
}

/** The small picture that leads a row. */
export function PoseThumb({
  pose,
  fallback,
  className = 'h-[65px] w-[52px] rounded-sm',
  children,
}: PoseThumbProps): ReactElement {
  return (
    <Themed
      scheme="dark"
      className={`items-center justify-center overflow-hidden bg-stage ${className}`}
    >
      {pose ? (
        <View className="absolute inset-0">
          <Picture mediaKey={pose.thumb_key} />
        </View>
      ) : (
        <Icon of={fallback ?? ImageOff} tone={fallback ? 'accent' : 'muted'} />
      )}
      {children}
    </Themed>
  );
}
