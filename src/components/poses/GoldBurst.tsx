import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '@/context/SchemeContext';
import { MOTION_MS } from '@/motion/durations';

const SPARKS = 10;
const REACH = 48;

/** Plays once, on mounting, from the middle of its parent. */
export function GoldBurst(): ReactElement {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      {Array.from({ length: SPARKS }, (_, index) => (
        <Spark key={index} angle={(index / SPARKS) * 2 * Math.PI} />
      ))}
    </View>
  );
}

function Spark({ angle }: { angle: number }): ReactElement {
  const backgroundColor = usePalette().fill;
  const travelled = useSharedValue(0);
  useEffect(
    () => travelled.set(withTiming(1, { duration: MOTION_MS.burst })),
    [travelled]
  );

  const flight = useAnimatedStyle(() => ({
    opacity: 1 - travelled.get() ** 3,
    transform: [
      { translateX: Math.cos(angle) * REACH * travelled.get() },
      { translateY: Math.sin(angle) * REACH * travelled.get() },
    ],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 6, height: 6, backgroundColor },
        flight,
      ]}
    />
  );
}
