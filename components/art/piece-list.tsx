import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { COLUMN_WIDTH, GAP, GUTTER } from '@/constants/theme';
import { movePiece, removePieces, type Collection } from '@/core/library/collections';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useReportError } from '../use-action';
import { useUndo } from '../use-undo';
import { PieceRow } from './piece-row';

interface ListProps {
  ref?: Ref<FlatList<string>>;
  ids: string[];
  /** These scroll with the rows, inside the same gutters. */
  header?: ReactElement;
  footer?: ReactElement;
  onMove(id: string, to: number): void;
  renderRow(id: string, index: number): ReactElement;
}

/** Rows to drag into order. It fills its parent: use it in a `<Screen fill>`. */
export function SortableList({ ref, ids, header, footer, onMove, renderRow }: ListProps): ReactNode {
  // Only vertical movement is the list's, which leaves the swipe back to the system.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));
  return (
    <ReorderableList
      ref={ref}
      data={ids}
      keyExtractor={(id) => id}
      panGesture={pan}
      onReorder={({ from, to }) => onMove(ids[from], to)}
      cellAnimations={{ opacity: 1 }}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => renderRow(item, index)}
    />
  );
}

/** Takes pieces out of a list, and offers Undo. */
export function useRemovePieces(kind: Collection, ownerId: string): (ids: string[]) => void {
  const pegline = usePegline();
  const reportError = useReportError();
  const offerUndo = useUndo();
  return (ids) =>
    void removePieces(pegline, kind, ownerId, ids).then(
      (removal) => offerUndo('Removed, and still in your Library', removal),
      reportError,
    );
}

interface Props extends Pick<ListProps, 'header' | 'footer'> {
  kind: Collection;
  ownerId: string;
}

/** A collection's pieces, to reorder and remove. */
export function PieceList({ kind, ownerId, ...ends }: Props): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const remove = useRemovePieces(kind, ownerId);
  const ids = useRecords((records) => kind.items(records, ownerId).map((item) => item.artworkId));
  const move = (id: string, to: number): void =>
    void movePiece(pegline, kind, ownerId, id, to).catch(reportError);
  return (
    <SortableList
      {...ends}
      ids={ids}
      onMove={move}
      renderRow={(id, index) => (
        <PieceRow id={id} index={index} count={ids.length} onMove={move} onRemove={() => remove([id])} />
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
