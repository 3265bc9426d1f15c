import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/core/base/geometry';

/** Takes the room that is left, and centres in it what `children` draws for that size. */
export function Measured({ children }: { children(room: Size): ReactNode }): ReactNode {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      style={styles.rest}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen is laid out with no size.
        if (layout.width > 0 && layout.height > 0) setRoom({ width: layout.width, height: layout.height });
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.centred]}>{room && children(room)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rest: { flex: 1, zIndex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
