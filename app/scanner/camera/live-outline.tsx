import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';
import { WHOLE_PHOTO, type Quad, type Size } from '@/core/base/geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const GLIDE = { duration: 260, easing: Easing.out(Easing.quad) };
const COORDINATES_A_PIECE = 8;

const flatten = (quads: Quad[]): number[] => quads.flat().flatMap(({ x, y }) => [x, y]);

function pathThrough(coordinates: number[], { width, height }: Size): string {
  'worklet';
  const scaled = coordinates.map((fraction, index) => fraction * (index % 2 ? height : width));
  let path = '';
  for (let first = 0; first < scaled.length; first += COORDINATES_A_PIECE)
    path += `M${scaled.slice(first, first + COORDINATES_A_PIECE).join(' ')}Z`;
  return path;
}

interface Props {
  outlines: Quad[];
  size: Size;
  steady: boolean;
}

function GlidingOutlines({ outlines, size, steady }: Props): ReactNode {
  const coordinates = useSharedValue(flatten(outlines.length > 0 ? outlines : [WHOLE_PHOTO]));
  const shown = useSharedValue(outlines.length > 0 ? 1 : 0);
  useEffect(() => {
    if (outlines.length > 0) coordinates.set(withTiming(flatten(outlines), GLIDE));
    shown.set(withTiming(outlines.length > 0 ? 1 : 0, GLIDE));
  }, [outlines, coordinates, shown]);

  const path = useDerivedValue(() => pathThrough(coordinates.get(), size));
  const edges = useAnimatedProps(() => ({ d: path.get() }));
  const outside = useAnimatedProps(() => ({ d: `M0 0H${size.width}V${size.height}H0Z${path.get()}` }));
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  return (
    <Animated.View aria-hidden testID="live-outline" style={[StyleSheet.absoluteFill, fading]}>
      <Svg {...size}>
        <AnimatedPath
          animatedProps={outside}
          fill={PALETTES.dark.scrim}
          fillOpacity={0.7}
          fillRule="evenodd"
        />
        <AnimatedPath
          testID="outline"
          animatedProps={edges}
          fill="none"
          stroke={PALETTES.dark[steady ? 'success' : 'rose']}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

/** Closes in on the pieces, glides from one sample to the next, and fades when they are lost. */
export function LiveOutline(props: Props): ReactNode {
  // Only outlines of the same number can glide into one another.
  return <GlidingOutlines key={Math.max(1, props.outlines.length)} {...props} />;
}
