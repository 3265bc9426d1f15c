import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GUTTER, RADIUS } from '@/constants/theme';
import { childOf, describeArtwork } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { ArtPicture } from './art-picture';

const SPACING = 8;

interface CellProps {
  id: string;
  side: number;
  selected?: boolean;
  onPress?: (id: string) => void;
}

function ArtCell({ id, side, selected, onPress }: CellProps): ReactNode {
  const styles = useStyles();
  const label = useRecords((records) => {
    const artwork = records.artworks.get(id);
    return artwork && describeArtwork(artwork, childOf(records, artwork));
  });
  return (
    <Touchable
      testID="art-cell"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress?.(id)}
      style={[styles.mount, { width: side, height: side }]}
    >
      <ArtPicture id={id} box={{ width: side - 16, height: side - 16 }} />
      {selected && (
        <View style={styles.tick}>
          <Icon name="checkmark" size={16} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

interface Props {
  ids: string[];
  selectedIds?: string[];
  onPress?: (id: string) => void;
}

export function ArtGrid({ ids, selectedIds, onPress }: Props): ReactNode {
  const styles = useStyles();
  const room = useWindowDimensions().width - 2 * GUTTER + SPACING;
  const columns = Math.max(3, Math.floor(room / 150));
  return (
    <FlashList
      data={ids}
      numColumns={columns}
      keyExtractor={(id) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <ArtCell
          id={item}
          side={room / columns - SPACING}
          selected={selectedIds?.includes(item)}
          onPress={onPress}
        />
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { paddingHorizontal: GUTTER - SPACING / 2, paddingBottom: ADD_BUTTON_CLEARANCE },
  mount: {
    margin: SPACING / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
  },
  tick: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));
