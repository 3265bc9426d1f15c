import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { COLUMN_WIDTH, GAP, GUTTER } from '@/constants/theme';
import { movePiece, removePieces, type Collection } from '@/core/library/collections';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useReportError } from '../use-action';
import { useUndo } from '../use-undo';
import { PieceRow } from './piece-row';

interface Props {
  kind: Collection;
  ownerId: string;
  /** These scroll with the rows, inside the same gutters. */
  header?: ReactElement;
  footer?: ReactElement;
  /** The pieces' ids in an order that isn't the user's to change. It turns reordering off. */
  fixedOrder?: string[];
  /** A line above a row's title, such as its page. */
  labelOf?(artworkId: string, index: number): string;
  /** One more control in each row. */
  renderExtra?(artworkId: string): ReactNode;
}

/** A collection's pieces, to reorder and remove. It fills its parent: use it in a `<Screen fill>`. */
export function PieceList({
  kind,
  ownerId,
  header,
  footer,
  fixedOrder,
  labelOf,
  renderExtra,
}: Props): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const offerUndo = useUndo();
  const arranged = useRecords((records) => kind.items(records, ownerId).map((item) => item.artworkId));
  const ids = fixedOrder ?? arranged;
  // Only vertical movement is the list's, which leaves the swipe back to the system.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  const move = (id: string, to: number): void =>
    void movePiece(pegline, kind, ownerId, id, to).catch(reportError);
  const remove = (id: string): void =>
    void removePieces(pegline, kind, ownerId, [id]).then(
      (removal) => offerUndo('Removed, and still in your Library', removal),
      reportError,
    );

  return (
    <ReorderableList
      data={ids}
      keyExtractor={(id) => id}
      panGesture={pan}
      dragEnabled={!fixedOrder}
      onReorder={({ from, to }) => move(ids[from], to)}
      cellAnimations={{ opacity: 1 }}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <PieceRow
          id={item}
          index={index}
          count={ids.length}
          label={labelOf?.(item, index)}
          extra={renderExtra?.(item)}
          onMove={fixedOrder ? undefined : move}
          onRemove={remove}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: GUTTER,
  },
  header: { gap: GAP, paddingBottom: 8 },
  footer: { gap: GAP, paddingTop: 8 },
});
