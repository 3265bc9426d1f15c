import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Props extends ViewProps {
  duration?: number;
  /** How far it rises as it fades in. */
  rise?: number;
}

/** Fades in when mounted, or shows at once if the system asks for reduced motion. */
export function Appear({ duration = 220, rise = 0, style, ...props }: Props): ReactNode {
  const shown = useSharedValue(0);
  useEffect(
    () => shown.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) })),
    [shown, duration],
  );
  const animated = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: rise * (1 - shown.get()) }],
  }));
  return <Animated.View {...props} style={[style, animated]} />;
}
