import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/metrics';

type Props = { offsetY: number; delayMs?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Fades `children` in on mount, sliding up by `offsetY`. Reanimated skips it under reduced motion. */
export function Entrance({ offsetY, delayMs = 0, style, children }: Props) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) })),
    );
  }, [delayMs, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
