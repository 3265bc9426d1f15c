import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';

import { CardThumb } from '../card-thumb';
import { ReviewCard } from './review-card';

const CARDS = { least: 1, width: 330, spacing: GAP };
const THUMBS = { least: 3, width: 150, spacing: 8 };

interface Props {
  ids: string[];
  /** Thumbnails in place of cards, to take in a large batch at a glance. */
  overview: boolean;
  /** The card to start at. */
  startAt: number;
  header: ReactElement;
  onOpen(index: number): void;
}

/** A covered screen is laid out with no size, which says nothing of its rows. */
const withHeight =
  (note: (height: number) => void) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) note(Math.ceil(layout.height));
  };

/** Every row is as high as the highest card so far, so that the list knows where each card lies. */
export function CardList({ ids, overview, startAt, header, onOpen }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { least, width, spacing } = overview ? THUMBS : CARDS;
  const room = useWindowDimensions().width - insets.left - insets.right - 2 * GUTTER + spacing;
  const columns = Math.max(least, Math.floor(room / width));
  const side = room / columns - spacing;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cardHeights, setCardHeights] = useState<Record<number, number>>({});
  const rowHeight = overview ? side + spacing : (cardHeights[side] ?? side);
  const noteCard = (height: number): void =>
    setCardHeights((known) => (height > (known[side] ?? 0) ? { ...known, [side]: height } : known));

  return (
    <FlatList
      key={`${overview} ${columns}`}
      data={ids}
      numColumns={columns}
      keyExtractor={(id) => id}
      getItemLayout={(_, row) => ({ index: row, length: rowHeight, offset: headerHeight + row * rowHeight })}
      initialScrollIndex={startAt < ids.length ? Math.floor(startAt / columns) : 0}
      initialNumToRender={overview ? 8 : 3}
      windowSize={3}
      contentContainerStyle={{ paddingHorizontal: GUTTER - spacing / 2, paddingBottom: GAP }}
      ListHeaderComponent={
        <View
          onLayout={withHeight(setHeaderHeight)}
          style={[styles.header, { paddingHorizontal: spacing / 2 }]}
        >
          {header}
        </View>
      }
      renderItem={({ item, index }) =>
        overview ? (
          <CardThumb id={item} number={index + 1} side={side} onPress={() => onOpen(index)} />
        ) : (
          <View style={{ minHeight: rowHeight }}>
            <View onLayout={withHeight(noteCard)}>
              <ReviewCard id={item} number={index + 1} width={side} />
            </View>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: 8 },
});
