import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/core/base/geometry';

/** Takes whatever room is left, and centres in it a picture that is drawn to fit. */
export function Room({ children }: { children(room: Size): ReactNode }): ReactNode {
  const [room, setRoom] = useState<Size>();
  return (
    <View aria-hidden style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{room && children(room)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignSelf: 'stretch', pointerEvents: 'none' },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
