import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PALETTES, type ColorName } from '@/constants/theme';
import { svgShape } from '@/core/base/cut-out';
import type { Point, Size } from '@/core/base/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** It lies on a dimmed photo, so it has the same colours in both themes. */
const COLOURS = PALETTES.dark;

function trace(outline: Point[], { width, height }: Size): string {
  'worklet';
  return svgShape([outline.map(({ x, y }) => ({ x: x * width, y: y * height }))]);
}

interface Props {
  /** In fractions of `size`. */
  outline: Pick<DerivedValue<Point[]>, 'get'>;
  size: Size;
  color?: ColorName;
}

/** Outlines a sheet on the photo beneath it, and dims what would be cut away. */
export function OutlineOverlay({ outline, size, color = 'text' }: Props): ReactNode {
  const outside = useAnimatedProps(() => ({
    d: `M0 0H${size.width}V${size.height}H0Z${trace(outline.get(), size)}`,
  }));
  const edge = useAnimatedProps(() => ({ d: trace(outline.get(), size) }));
  // A dark line under the light one shows it on pale paper too.
  const shadow = useAnimatedProps(() => ({ d: trace(outline.get(), size) }));
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={size.width} height={size.height}>
        <AnimatedPath animatedProps={outside} fill={COLOURS.scrim} fillOpacity={0.7} fillRule="evenodd" />
        <AnimatedPath
          animatedProps={shadow}
          fill="none"
          stroke={COLOURS.page}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <AnimatedPath
          testID="outline"
          animatedProps={edge}
          fill="none"
          stroke={COLOURS[color]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
