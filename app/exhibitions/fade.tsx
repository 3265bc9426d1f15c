import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Props extends ViewProps {
  shown: boolean;
  duration: number;
}

/** A layer over its parent that fades in and out. It stays mounted, but can't be touched or read while hidden. */
export function Fade({ shown, duration, style, ...props }: Props): ReactNode {
  const opacity = useSharedValue(shown ? 1 : 0);
  useEffect(() => opacity.set(withTiming(shown ? 1 : 0, { duration })), [opacity, shown, duration]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      {...props}
      aria-hidden={!shown}
      pointerEvents={shown ? 'box-none' : 'none'}
      // Android would otherwise fade each view alone, and the mat would show through the picture.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, style, fading]}
    />
  );
}
