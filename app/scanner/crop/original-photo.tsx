import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { turnedSize, type Size } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import { useServices } from '@/hooks/services';

/** The uncropped photo, turned as its piece is. `size` is its size once turned. */
export function OriginalPhoto({ recipe, size }: { recipe: Recipe; size: Size }): ReactNode {
  const { files } = useServices();
  const { originalPath, rotation } = recipe;
  return (
    <View aria-hidden style={[styles.box, size]}>
      <View
        style={[styles.turned, turnedSize(size, rotation), { transform: [{ rotate: `${rotation}deg` }] }]}
      >
        <Image
          source={files.uri(originalPath)}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  turned: { position: 'absolute' },
});
