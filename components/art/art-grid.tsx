import { Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GUTTER } from '@/constants/theme';
import { counted } from '@/core/base/words';
import type { Section } from '@/core/library/browse';

import { Dot } from '../ui/chip';
import { Text } from '../ui/text';
import { ArtCell, type CellHandlers } from './art-cell';
import { CELL_GAP, useGridGeometry, type GridGeometry } from './grid-geometry';
import { SelectAll, type Selection } from './selection';

/** A section's heading, or the row of its pieces that begins at `start`. */
interface Line {
  section: Section;
  start?: number;
  offset: number;
  length: number;
}

export type GridHandle = FlatList<Line>;

function linesOf(sections: Section[], { columns, rowHeight, headingHeight }: GridGeometry): Line[] {
  const lines: Line[] = [];
  let offset = 0;
  const add = (section: Section, length: number, start?: number): void => {
    lines.push({ section, start, offset, length });
    offset += length;
  };
  for (const section of sections) {
    if (section.title) add(section, headingHeight);
    for (let start = 0; start < section.ids.length; start += columns) add(section, rowHeight, start);
  }
  return lines;
}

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
  /** Puts a view round each cell, given its place in its section. */
  wrapCell?: (cell: ReactElement, index: number) => ReactNode;
}

/**
 * Thumbnails in sections, of which only the rows near the screen are mounted. Heights are worked out and not
 * measured: a list that measures finds every row empty while its screen is hidden, and mounts them all.
 */
export function ArtGrid({ sections, selection, onPress, onHold, wrapCell, ...list }: Props): ReactNode {
  const geometry = useGridGeometry();
  const { columns, side, rowHeight } = geometry;
  const { height } = useWindowDimensions();
  const lines = linesOf(sections, geometry);
  const renderLine = ({ item, item: { section, start } }: { item: Line }): ReactElement =>
    start === undefined ? (
      <Heading line={item} selection={selection} />
    ) : (
      <View style={[styles.row, { minHeight: rowHeight }]}>
        {section.ids.slice(start, start + columns).map((id, column) => {
          const cell = (
            <ArtCell
              id={id}
              side={side}
              selected={selection?.ids.has(id)}
              onPress={selection?.toggle ?? onPress}
              onHold={onHold}
            />
          );
          return <Fragment key={column}>{wrapCell?.(cell, start + column) ?? cell}</Fragment>;
        })}
      </View>
    );

  return (
    <FlatList
      {...list}
      testID="art-grid"
      data={lines}
      renderItem={renderLine}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={(_, index) => ({ ...lines[index], index })}
      initialNumToRender={Math.floor(height / rowHeight)}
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
  row: { flexDirection: 'row', gap: CELL_GAP, paddingHorizontal: GUTTER },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
});
