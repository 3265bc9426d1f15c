import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH, type ColorName } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'accent' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon on a small inset square, as rows and cards lead with. */
export function IconTile({ name, color }: Omit<Props, 'size'>): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} size={22} color={color} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
