import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHADOW, TOUCH } from '@/constants/theme';
import type { Point } from '@/core/base/geometry';
import { UNCROPPED } from '@/core/base/recipe';
import type { Outline } from '@/core/scanning/corners';
import { themedStyles } from '@/hooks/theme';

import { centreOf, DIRECTIONS, directionsOf, moveGrip, type Direction, type Grip } from './grips';
import { onStage, type Stage } from './stage';

const UNMOVED: Point = { x: 0, y: 0 };

interface Props {
  grip: Grip;
  outline: SharedValue<Outline>;
  /** The point under the finger, for the magnifier. */
  held: SharedValue<Point | null>;
  stage: Stage;
  selected: boolean;
  onSelect(): void;
  /** `shift` is a nudge or a whole drag, in fractions of the photo. */
  onMove(shift: Point): void;
}

/** A corner, a side or a point on its curve. It is dragged, or tapped and then moved with the arrows. */
export function Handle({ grip, outline, held, stage, selected, onSelect, onMove }: Props): ReactNode {
  const styles = useStyles();
  const start = useSharedValue<Point & { outline: Outline }>({ outline: UNCROPPED, x: 0, y: 0 });
  const shift = useSharedValue(UNMOVED);
  const drag = Gesture.Pan()
    .minDistance(3)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      start.set({ outline: outline.get(), x: absoluteX, y: absoluteY });
      shift.set(UNMOVED);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const from = start.get();
      shift.set({
        x: (absoluteX - from.x) / stage.photo.width,
        y: (absoluteY - from.y) / stage.photo.height,
      });
      outline.set(moveGrip(from.outline, grip, shift.get(), stage.reach));
      held.set(centreOf(grip, outline.get()));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onMove, shift.get());
    })
    .onFinalize(() => {
      'worklet';
      held.set(null);
    });
  const place = useAnimatedStyle(() => {
    const { x, y } = onStage(centreOf(grip, outline.get()), stage);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.handle, place]}>
        <Pressable
          role="radio"
          aria-label={grip.name}
          aria-checked={selected}
          accessibilityActions={directionsOf(grip).map((name) => ({ name, label: `Move ${name}` }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(DIRECTIONS[nativeEvent.actionName as Direction].shift)
          }
          onPress={onSelect}
          style={styles.target}
        >
          <View
            style={[
              styles[grip.corners.length === 0 ? 'bend' : (grip.only ?? 'corner')],
              styles.mark,
              selected && styles.selected,
            ]}
          />
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  handle: { position: 'absolute', left: -TOUCH / 2, top: -TOUCH / 2 },
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  mark: {
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.outline,
    boxShadow: SHADOW.paper,
  },
  corner: { width: 22, height: 22 },
  bend: { width: 16, height: 16 },
  x: { width: 10, height: 30 },
  y: { width: 30, height: 10 },
  selected: { backgroundColor: colors.success },
}));
