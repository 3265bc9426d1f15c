import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';

import { GAP, RADIUS } from '@/constants/theme';
import type { ColourChoice } from '@/core/base/colour';
import type { ColourPreviews } from '@/core/pixels/light/jobs';
import { themedStyles, useColors } from '@/hooks/theme';

import { ArtPicture } from '../art/art-picture';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { COLOUR_NAMES } from './choices';
import { PreviewPicture } from './preview-picture';
import { Room } from './room';

/** The picture gets the height that the rest of the sheet leaves, within these bounds. */
const HEIGHT = { others: 480, least: 150, most: 420 };

interface Props {
  previews: ColourPreviews | undefined;
  choice: ColourChoice;
  /** The piece whose present picture stands in until the previews are made. */
  pieceId?: string;
}

/** The piece, large. While it is held it shows as shot, or under Auto if As shot is the choice. */
export function HoldToCompare({ previews, choice, pieceId }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [held, setHeld] = useState(false);
  const height = Math.min(HEIGHT.most, Math.max(HEIGHT.least, useWindowDimensions().height - HEIGHT.others));
  const other = choice === 'asShot' ? 'auto' : 'asShot';
  if (!previews) {
    return (
      <View style={[styles.mount, { height }]}>
        <Room>{(room) => !!pieceId && <ArtPicture id={pieceId} box={room} />}</Room>
        <View style={styles.hint}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="meta" color="secondary">
            Looking at the light…
          </Text>
        </View>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      accessibilityActions={[{ name: 'activate', label: `Compare with ${COLOUR_NAMES[other]}` }]}
      onAccessibilityAction={() => setHeld(!held)}
      style={[styles.mount, { height }]}
    >
      <PreviewPicture previews={previews} choice={held ? other : choice} />
      <View style={styles.hint}>
        <Icon name={held ? 'eye-outline' : 'finger-print-outline'} size={16} color="secondary" />
        <Text variant="meta" color="secondary" selectable={false}>
          {held ? `Showing ${COLOUR_NAMES[other]}` : 'Hold to compare'}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  mount: {
    padding: GAP,
    paddingBottom: 8,
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
  },
  hint: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
