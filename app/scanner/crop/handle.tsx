import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHADOW, TOUCH } from '@/constants/theme';
import { WHOLE_PHOTO, type Point, type Quad } from '@/core/base/geometry';
import { moveCorners } from '@/core/scanning/corners';
import { themedStyles } from '@/hooks/theme';

import { centreOf, DIRECTIONS, type Direction, type Grip } from './grips';
import { onStage, type Stage } from './stage';

interface Props {
  grip: Grip;
  quad: SharedValue<Quad>;
  /** The point under the finger, for the magnifier. */
  held: SharedValue<Point | null>;
  stage: Stage;
  selected: boolean;
  onSelect(): void;
  onNudge(direction: Direction): void;
  onDrop(quad: Quad): void;
}

/** A corner or a side. It is dragged, or tapped and then moved with the arrows. */
export function Handle({ grip, quad, held, stage, selected, onSelect, onNudge, onDrop }: Props): ReactNode {
  const styles = useStyles();
  const start = useSharedValue({ quad: WHOLE_PHOTO, x: 0, y: 0 });
  const drag = Gesture.Pan()
    .minDistance(3)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      start.set({ quad: quad.get(), x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const from = start.get();
      const shift = {
        x: grip.only === 'y' ? 0 : (absoluteX - from.x) / stage.photo.width,
        y: grip.only === 'x' ? 0 : (absoluteY - from.y) / stage.photo.height,
      };
      quad.set(moveCorners(from.quad, grip.corners, shift, stage.reach));
      held.set(centreOf(grip, quad.get()));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onDrop, quad.get());
    })
    .onFinalize(() => {
      'worklet';
      held.set(null);
    });
  const place = useAnimatedStyle(() => {
    const { x, y } = onStage(centreOf(grip, quad.get()), stage);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.handle, place]}>
        <Pressable
          role="radio"
          aria-label={grip.name}
          aria-checked={selected}
          accessibilityActions={Object.keys(DIRECTIONS).map((name) => ({ name, label: `Move ${name}` }))}
          onAccessibilityAction={({ nativeEvent }) => onNudge(nativeEvent.actionName as Direction)}
          onPress={onSelect}
          style={styles.target}
        >
          <View style={[styles[grip.only ?? 'corner'], styles.mark, selected && styles.selected]} />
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
  x: { width: 10, height: 30 },
  y: { width: 30, height: 10 },
  selected: { backgroundColor: colors.success },
}));
