import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '@/constants/theme';
import type { ColourChoice } from '@/core/base/colour';
import { fitInside } from '@/core/base/geometry';
import type { ColourPreviews } from '@/core/pixels/light/jobs';

import { Room } from './room';

interface Props {
  previews: ColourPreviews;
  choice: ColourChoice;
}

/** A piece under one choice of colour, whole, in whatever room it is given. */
export function PreviewPicture({ previews, choice }: Props): ReactNode {
  return (
    <Room>
      {(room) => (
        <View style={[styles.paper, fitInside(previews, room)]}>
          <Image
            source={previews.pictures[choice]}
            cachePolicy="memory"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </Room>
  );
}

const styles = StyleSheet.create({ paper: { boxShadow: SHADOW.paper } });
