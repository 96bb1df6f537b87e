import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { palette, radii } from '@/constants/theme';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', borderRadius = radii.sm }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius, backgroundColor: palette.surfaceStrong }, pulseStyle]}
    />
  );
}
