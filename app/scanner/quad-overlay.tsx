import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PALETTES, type ColorName } from '@/constants/theme';
import { scaleQuad, type Quad, type Size } from '@/core/base/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** It lies on a dimmed photo, so it has the same colours in both themes. */
const COLOURS = PALETTES.dark;

function trace(quad: Quad, size: Size): string {
  'worklet';
  const [a, b, c, d] = scaleQuad(quad, size);
  return `M${a.x} ${a.y}L${b.x} ${b.y}L${c.x} ${c.y}L${d.x} ${d.y}Z`;
}

interface Props {
  /** In fractions of `size`. */
  quad: DerivedValue<Quad>;
  size: Size;
  color?: ColorName;
}

/** Outlines a sheet on the photo beneath it, and dims what would be cut away. */
export function QuadOverlay({ quad, size, color = 'text' }: Props): ReactNode {
  const outside = useAnimatedProps(() => ({
    d: `M0 0H${size.width}V${size.height}H0Z${trace(quad.get(), size)}`,
  }));
  const edge = useAnimatedProps(() => ({ d: trace(quad.get(), size) }));
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={size.width} height={size.height}>
        <AnimatedPath animatedProps={outside} fill={COLOURS.scrim} fillOpacity={0.7} fillRule="evenodd" />
        <AnimatedPath
          testID="outline"
          animatedProps={edge}
          fill="none"
          stroke={COLOURS[color]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
