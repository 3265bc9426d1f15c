import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { WHOLE_PHOTO, type Quad, type Size } from '@/core/base/geometry';

import { QuadOverlay } from '../quad-overlay';

const GLIDE = { duration: 260, easing: Easing.out(Easing.quad) };

const flatten = (quad: Quad): number[] => quad.flatMap(({ x, y }) => [x, y]);

interface Props {
  outline: Quad | null;
  size: Size;
  steady: boolean;
}

/** Closes in on the sheet, glides from one sample to the next, and fades when the sheet is lost. */
export function LiveOutline({ outline, size, steady }: Props): ReactNode {
  const coordinates = useSharedValue(flatten(WHOLE_PHOTO));
  const shown = useSharedValue(0);
  useEffect(() => {
    if (outline) coordinates.set(withTiming(flatten(outline), GLIDE));
    shown.set(withTiming(outline ? 1 : 0, GLIDE));
  }, [outline, coordinates, shown]);

  const quad = useDerivedValue((): Quad => {
    const [ax, ay, bx, by, cx, cy, dx, dy] = coordinates.get();
    return [
      { x: ax, y: ay },
      { x: bx, y: by },
      { x: cx, y: cy },
      { x: dx, y: dy },
    ];
  });
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  return (
    <Animated.View testID="live-outline" style={[StyleSheet.absoluteFill, fading]}>
      <QuadOverlay quad={quad} size={size} color={steady ? 'success' : 'rose'} />
    </Animated.View>
  );
}
