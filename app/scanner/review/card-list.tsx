import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

export function CardList({ ids, overview, startAt, header, onOpen }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { least, width, spacing } = overview ? THUMBS : CARDS;
  const room = useWindowDimensions().width - insets.left - insets.right - 2 * GUTTER + spacing;
  const columns = Math.max(least, Math.floor(room / width));
  const side = room / columns - spacing;
  return (
    <FlashList
      key={`${overview} ${columns}`}
      data={ids}
      numColumns={columns}
      keyExtractor={(id) => id}
      initialScrollIndex={overview || startAt < columns ? undefined : startAt}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER - spacing / 2, paddingBottom: GAP }}
      ListHeaderComponent={<View style={[styles.header, { paddingHorizontal: spacing / 2 }]}>{header}</View>}
      renderItem={({ item, index }) =>
        overview ? (
          <CardThumb id={item} number={index + 1} side={side} onPress={() => onOpen(index)} />
        ) : (
          <ReviewCard id={item} number={index + 1} width={side} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: 8 },
});
