import { Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GUTTER } from '@/constants/theme';
import { counted } from '@/core/base/words';
import type { Section } from '@/core/library/browse';

import { Dot } from '../ui/chip';
import { Text } from '../ui/text';
import { ArtCell, type CellHandlers } from './art-cell';
import { CELL_GAP, useGridGeometry, WALL_GUTTER } from './grid-geometry';
import { useGridLines, type Line } from './grid-lines';
import { SelectAll, type Selection } from './selection';

export type GridHandle = FlatList<Line>;

function Heading({ line: { section, length }, selection }: { line: Line; selection?: Selection }): ReactNode {
  return (
    <View style={[styles.heading, { minHeight: length }]}>
      {section.colour !== undefined && <Dot colour={section.colour} />}
      <Text role="heading" variant="cardTitle" numberOfLines={1} style={styles.title}>
        {section.title}
      </Text>
      {selection ? (
        <SelectAll selection={selection} ids={section.ids} within={section.title} />
      ) : (
        <Text variant="meta" color="secondary">
          {counted(section.ids.length, 'piece')}
        </Text>
      )}
    </View>
  );
}

interface Props extends CellHandlers, Pick<FlatListProps<Line>, 'ListHeaderComponent' | 'onScroll'> {
  ref?: Ref<GridHandle>;
  sections: Section[];
  /** Given while pieces are being selected: a tap then ticks a piece, in place of `onPress`. */
  selection?: Selection;
  /** Puts a view round each cell, given its place in its section. The cells are then squares, which can swap. */
  wrapCell?: (cell: ReactElement, index: number) => ReactNode;
}

/**
 * Thumbnails in sections, of which only the rows near the screen are mounted. Heights are worked out and not
 * measured: a list that measures finds every row empty while its screen is hidden, and mounts them all.
 */
export function ArtGrid({ sections, selection, onPress, onHold, wrapCell, ...list }: Props): ReactNode {
  const { rowHeight, usualHeight } = useGridGeometry();
  const squares = !!wrapCell;
  const { height } = useWindowDimensions();
  const lines = useGridLines(sections, squares);
  const renderLine = ({ item, item: { section, row, length } }: { item: Line }): ReactElement =>
    row ? (
      <View style={[styles.row, squares && styles.inGutters, { minHeight: length }]}>
        {row.widths.map((width, column) => {
          const id = section.ids[row.start + column];
          const cell = (
            <ArtCell
              id={id}
              width={width}
              height={row.height}
              mounted={squares}
              selected={selection?.ids.has(id)}
              onPress={selection?.toggle ?? onPress}
              onHold={onHold}
            />
          );
          return <Fragment key={column}>{wrapCell?.(cell, row.start + column) ?? cell}</Fragment>;
        })}
      </View>
    ) : (
      <Heading line={item} selection={selection} />
    );

  return (
    <FlatList
      {...list}
      testID="art-grid"
      data={lines}
      renderItem={renderLine}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ ...lines[index], index })}
      initialNumToRender={Math.floor(height / (squares ? rowHeight : usualHeight))}
      windowSize={4}
      removeClippedSubviews={false}
      scrollEventThrottle={16}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  row: { flexDirection: 'row', gap: CELL_GAP, paddingHorizontal: WALL_GUTTER },
  inGutters: { paddingHorizontal: GUTTER },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
});
