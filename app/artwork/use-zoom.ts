import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/core/base/geometry';

const MAX_SCALE = 8;
const TAP_SCALE = 3;

/** How far the picture is enlarged, and how far its middle is from the stage's. */
type View = Record<'scale' | 'x' | 'y', number>;

/** A new object each time, since an animation edits the one that it starts from. */
const whole = (): View => ({ scale: 1, x: 0, y: 0 });

/** Stops the picture's edges from being drawn in past the stage's. */
function bounded({ scale, x, y }: View, picture: Size, stage: Size): View {
  'worklet';
  const spareX = Math.max(0, picture.width * scale - stage.width) / 2;
  const spareY = Math.max(0, picture.height * scale - stage.height) / 2;
  return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
}

/** The view at another scale, with the same spot of the picture under `focus`. */
function scaledAbout(view: View, wanted: number, focus: Point, stage: Size): View {
  'worklet';
  const scale = clamp(wanted, 1, MAX_SCALE);
  const growth = scale / view.scale;
  const x = focus.x - stage.width / 2;
  const y = focus.y - stage.height / 2;
  return { scale, x: x - (x - view.x) * growth, y: y - (y - view.y) * growth };
}

interface Zoom {
  zoomed: boolean;
  pinchAndDrag: ComposedGesture;
  doubleTap: TapGesture;
  style: AnimatedStyle<ViewStyle>;
  /** What a double tap in the middle does, for a button. */
  toggle(): void;
}

/** Pinch, drag and double-tap zoom for a picture centred on a stage. It starts afresh when `subject` changes. */
export function useZoom(subject: string, picture: Size, stage: Size): Zoom {
  const view = useSharedValue(whole());
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => view.set(whole()), [subject, view]);
  useAnimatedReaction(
    () => view.get().scale > 1.01,
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomed, now);
    },
  );

  const toggleAt = (focus: Point): void => {
    'worklet';
    const scale = view.get().scale > 1.01 ? 1 : TAP_SCALE;
    view.set(withTiming(bounded(scaledAbout(view.get(), scale, focus, stage), picture, stage)));
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    const scaled = scaledAbout(view.get(), view.get().scale * scaleChange, { x: focalX, y: focalY }, stage);
    view.set(bounded(scaled, picture, stage));
  });
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = view.get();
      view.set(bounded({ scale, x: x + changeX, y: y + changeY }, picture, stage));
    });
  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    zoomed,
    style,
    pinchAndDrag: Gesture.Simultaneous(pinch, drag),
    doubleTap: Gesture.Tap().numberOfTaps(2).maxDelay(250).maxDistance(24).onStart(toggleAt),
    toggle: () => toggleAt({ x: stage.width / 2, y: stage.height / 2 }),
  };
}
