import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GUTTER, TOUCH } from '@/constants/theme';
import type { Section } from '@/core/library/browse';
import { counted } from '@/core/words';

import { Dot } from '../ui/chip';
import { Text } from '../ui/text';
import { ArtCell, type CellHandlers } from './art-cell';
import { CELL_GAP, useGridGeometry } from './grid-geometry';
import { SelectAll, type Selection } from './selection';

/** A section's heading, or the row of its pieces that begins at `start`. */
interface Line {
  section: Section;
  start?: number;
}

export type GridHandle = FlashListRef<Line>;

function linesOf(sections: Section[], columns: number): Line[] {
  const lines: Line[] = [];
  for (const section of sections) {
    if (section.title) lines.push({ section });
    for (let start = 0; start < section.ids.length; start += columns) lines.push({ section, start });
  }
  return lines;
}

function Heading({ section, selection }: { section: Section; selection?: Selection }): ReactNode {
  return (
    <View style={styles.heading}>
      {section.colour !== undefined && <Dot colour={section.colour} />}
      <Text role="heading" variant="cardTitle" numberOfLines={2} style={styles.title}>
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

interface Props extends CellHandlers, Pick<FlashListProps<Line>, 'ListHeaderComponent' | 'onScroll'> {
  ref?: Ref<GridHandle>;
  sections: Section[];
  /** Given while pieces are being selected: a tap then ticks a piece, in place of `onPress`. */
  selection?: Selection;
  /** Puts a view round each cell, given its place in its section. */
  wrapCell?: (cell: ReactElement, index: number) => ReactNode;
}

/** Thumbnails in sections. Only the rows near the screen are mounted, and they are reused as it scrolls. */
export function ArtGrid({ sections, selection, onPress, onHold, wrapCell, ...list }: Props): ReactNode {
  const { columns, side, rowHeight } = useGridGeometry();
  const renderLine = ({ item: { section, start } }: { item: Line }): ReactElement =>
    start === undefined ? (
      <Heading section={section} selection={selection} />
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
    <FlashList
      {...list}
      testID="art-grid"
      data={linesOf(sections, columns)}
      renderItem={renderLine}
      getItemType={({ start }) => (start === undefined ? 'heading' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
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
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
});
