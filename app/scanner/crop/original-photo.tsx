import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { turnedSize, type Rotation, type Size } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import { useServices } from '@/hooks/services';

/** `size` is its size once turned. */
export function TurnedPicture({
  uri,
  rotation,
  size,
}: {
  uri: string;
  rotation: Rotation;
  size: Size;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.box, size]}>
      <View
        style={[styles.turned, turnedSize(size, rotation), { transform: [{ rotate: `${rotation}deg` }] }]}
      >
        <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

/** The uncropped photo, turned as its piece is. */
export function OriginalPhoto({ recipe, size }: { recipe: Recipe; size: Size }): ReactNode {
  return (
    <TurnedPicture
      uri={useServices().files.uri(recipe.originalPath)}
      rotation={recipe.rotation}
      size={size}
    />
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  turned: { position: 'absolute' },
});
