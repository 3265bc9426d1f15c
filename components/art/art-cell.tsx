import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOW } from '@/constants/theme';
import { briefMadeOn } from '@/core/base/made-on';
import { childOf, describeArtwork } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Dot } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { haptic, Touchable } from '../ui/touchable';
import { ArtMount } from './art-mount';
import { ArtPicture } from './art-picture';

/** How long a finger rests on a piece before it counts as holding it. */
export const HOLD_MS = 350;
const SELECTED_MARGIN = 8;

export interface CellHandlers {
  onPress(id: string): void;
  onHold?: (id: string) => void;
}

interface Props extends CellHandlers {
  id: string;
  width: number;
  height: number;
  /** On a square mount, and not straight on the wall. */
  mounted: boolean;
  /** Set, true or false, while pieces are being selected. */
  selected?: boolean;
}

/** Each cell watches its own piece, so an edit redraws no other. */
export const ArtCell = memo(function ArtCell({
  id,
  width,
  height,
  mounted,
  selected,
  onPress,
  onHold,
}: Props): ReactNode {
  const styles = useStyles();
  const { artwork, child } = useRecords((records) => {
    const piece = records.artworks.get(id);
    return { artwork: piece, child: piece && childOf(records, piece) };
  });
  if (!artwork) return null;
  const hold = (): void => {
    haptic('commit');
    onHold?.(id);
  };
  const inset = selected ? 2 * SELECTED_MARGIN : 0;

  return (
    <Touchable
      testID="art-cell"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={`${describeArtwork(artwork, child)}${artwork.favourite ? ', favourite' : ''}`}
      aria-checked={selected}
      onPress={() => onPress(id)}
      onLongPress={onHold && hold}
      delayLongPress={HOLD_MS}
      style={{ width }}
    >
      <View style={[styles.place, selected && !mounted && styles.chosen, { height }]}>
        {mounted ? (
          <ArtMount id={id} side={width} highlighted={selected} />
        ) : (
          <ArtPicture id={id} box={{ width: width - inset, height: height - inset }} />
        )}
        {artwork.favourite && (
          <View style={[styles.badge, styles.heart]}>
            <Icon name="heart" size={14} color="danger" />
          </View>
        )}
        {selected !== undefined && (
          <View style={[styles.badge, styles.tick, selected && styles.ticked]}>
            {selected && <Icon name="checkmark" size={16} color="onAccent" />}
          </View>
        )}
      </View>
      <View style={styles.caption}>
        {child && <Dot colour={child.colour} size={7} />}
        <Text variant="meta" color="secondary" numberOfLines={1} selectable={false} style={styles.date}>
          {briefMadeOn(artwork.madeOn)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  place: { alignItems: 'center', justifyContent: 'center' },
  chosen: { borderRadius: SELECTED_MARGIN, backgroundColor: colors.rose },
  badge: {
    position: 'absolute',
    right: 5,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  heart: { bottom: 5, boxShadow: SHADOW.paper },
  tick: { top: 5, borderWidth: 1.5, borderColor: colors.outline },
  ticked: { borderColor: colors.card, backgroundColor: colors.accent },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, marginTop: 3 },
  date: { flexShrink: 1, fontSize: 12 },
}));
