import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/theme';

/** The pool of light on a gallery's wall. */
export function Spotlight(): ReactNode {
  const { divider, card, page } = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id="spotlight" cx="50" cy="44" r="52" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={divider} />
            <Stop offset="0.65" stopColor={card} />
            <Stop offset="1" stopColor={page} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill="url(#spotlight)" />
      </Svg>
    </View>
  );
}
