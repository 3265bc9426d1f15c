import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { ArtPicture } from './art-picture';

/** The share of the mount that its picture may fill. */
const FILL = 0.86;

interface Props {
  id: string;
  side: number;
  highlighted?: boolean;
  /** Badges, placed over the mount's corners. */
  children?: ReactNode;
}

/** A thumbnail, whole on a square mount. */
export function ArtMount({ id, side, highlighted, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mount, highlighted && styles.highlighted, { width: side, height: side }]}>
      <ArtPicture id={id} box={{ width: side * FILL, height: side * FILL }} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mount: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
  },
  highlighted: { backgroundColor: colors.rose },
}));
