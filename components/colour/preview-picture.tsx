import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '@/constants/theme';
import type { ColourChoice } from '@/core/base/colour';
import { fitInside, type Size } from '@/core/base/geometry';
import type { ColourPreviews } from '@/core/pixels/light/jobs';

interface Props {
  previews: ColourPreviews;
  choice: ColourChoice;
}

/** A piece under one choice of colour, whole, in whatever room it is given. */
export function PreviewPicture({ previews, choice }: Props): ReactNode {
  const [room, setRoom] = useState<Size>();
  return (
    <View aria-hidden style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <View style={[styles.paper, fitInside(previews, room)]}>
          <Image
            source={previews.pictures[choice]}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  paper: { position: 'absolute', boxShadow: SHADOW.paper },
});
