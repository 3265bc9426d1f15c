import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { distance, type Point } from '@/core/base/geometry';

interface Touches {
  onTap(point: Point): void;
  onStroke(points: Point[]): void;
  /** One small step of a pinch. */
  onPinch(pinch: { from: Point; to: Point; by: number }): void;
}

/** A finger that moves less than this has tapped. */
const SLOP = 8;
const LEAST_STEP = 2;

/** One finger taps or brushes, and two zoom. `line` is the stroke under the finger. */
export function useTouches({ onTap, onStroke, onPinch }: Touches): {
  gesture: ComposedGesture;
  line: Point[];
} {
  const [line, setLine] = useState<Point[]>([]);
  const points = useSharedValue<Point[]>([]);
  const between = useSharedValue({ x: 0, y: 0 });

  const tap = Gesture.Tap()
    .maxDistance(SLOP)
    .onEnd(({ x, y }, finished) => {
      'worklet';
      if (finished) scheduleOnRN(onTap, { x, y });
    });
  const brush = Gesture.Pan()
    .maxPointers(1)
    .minDistance(SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      points.set([{ x, y }]);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      'worklet';
      // The first finger of a pinch often lands early, and must leave no mark.
      if (numberOfTouches > 1) points.set([]);
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const before = points.get();
      if (before.length === 0 || distance(before[before.length - 1], { x, y }) < LEAST_STEP) return;
      points.set([...before, { x, y }]);
      scheduleOnRN(setLine, points.get());
    })
    .onEnd((_, finished) => {
      'worklet';
      if (finished && points.get().length > 0) scheduleOnRN(onStroke, points.get());
    })
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(setLine, []);
    });
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      'worklet';
      between.set({ x: focalX, y: focalY });
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet';
      // As one finger lifts, the point between them jumps to the other.
      if (numberOfPointers < 2) return;
      const to = { x: focalX, y: focalY };
      scheduleOnRN(onPinch, { from: between.get(), to, by: scaleChange });
      between.set(to);
    });

  return { gesture: Gesture.Simultaneous(pinch, Gesture.Race(brush, tap)), line };
}
