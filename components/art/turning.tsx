import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { turned, type Rotation } from '@/core/base/geometry';

interface SwingProps {
  rotation: Rotation;
  children: ReactNode;
}

// The inner view undoes the turn in the same commit that makes it, and the outer one then redoes it gradually.
// So the picture never shows turned for a frame before its swing has begun.
function Swing({ rotation, children }: SwingProps): ReactNode {
  const angle = useSharedValue<number>(rotation);
  const target = useRef<number>(rotation);
  useLayoutEffect(() => {
    target.current += turned(rotation, -target.current);
    angle.set(withTiming(target.current, { duration: 180, easing: Easing.out(Easing.cubic) }));
  }, [rotation, angle]);
  const swing = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View style={swing}>
      <View style={{ transform: [{ rotate: `${-rotation}deg` }] }}>{children}</View>
    </Animated.View>
  );
}

/** Swings its picture through the quarter turn that it has just made. Given another piece, it doesn't swing. */
export function Turning({ id, ...props }: SwingProps & { id: string }): ReactNode {
  return <Swing key={id} {...props} />;
}
