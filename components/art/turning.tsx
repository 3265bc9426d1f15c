import { useLayoutEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Rotation } from '@/core/storage/records';

interface Props {
  /** The piece shown. A recycled cell that gets another piece doesn't swing. */
  id: string;
  rotation: Rotation;
  children: ReactNode;
}

/** Swings its picture through the quarter turn that it has just made. */
export function Turning({ id, rotation, children }: Props): ReactNode {
  const behind = useSharedValue(0);
  const last = useRef({ id, rotation });
  useLayoutEffect(() => {
    if (last.current.id === id && last.current.rotation !== rotation) {
      behind.set(withSequence(withTiming(-90, { duration: 0 }), withTiming(0, { duration: 180 })));
    }
    last.current = { id, rotation };
  }, [id, rotation, behind]);
  const swing = useAnimatedStyle(() => ({ transform: [{ rotate: `${behind.get()}deg` }] }));
  return <Animated.View style={swing}>{children}</Animated.View>;
}
