import type { ReactNode } from 'react';

import { useRemovePieces } from '@/components/art/piece-list';
import { PieceRow, SortableRow, type RowPlace } from '@/components/art/piece-row';
import { Icon } from '@/components/ui/icon';
import { useReportError } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { isPiece, type BookEntry } from '@/core/books/contents';
import { reachOf, removeTextPage } from '@/core/books/order';
import type { BookPlan } from '@/core/books/plan';
import { BOOK } from '@/core/library/collections';
import type { Storage } from '@/core/storage/storage';
import { usePegline } from '@/hooks/pegline';

import { CaptionToggle } from './caption-toggle';
import { editPiece } from './piece-sheet';
import { rewriteTextPage, writeTextPage } from './text-page-sheet';

export const editEntry = (storage: Storage, bookId: string, entry: BookEntry): Promise<void> =>
  isPiece(entry) ? editPiece(bookId, entry.id) : rewriteTextPage(storage, entry);

interface Props extends Pick<RowPlace, 'index' | 'onMove'> {
  plan: BookPlan;
}

/** A piece or a text page, in the editor's running order. */
export function EntryRow({ plan: { contents, numbers }, index, onMove }: Props): ReactNode {
  const { book, entries } = contents;
  const pegline = usePegline();
  const reportError = useReportError();
  const offerUndo = useUndo();
  const removePieces = useRemovePieces(BOOK, book.id);
  const entry = entries[index];
  const { id } = entry;
  const place = { id, index, onMove, count: entries.length, reach: reachOf(contents, index) };
  const page = numbers.has(id) ? `Page ${numbers.get(id)}` : undefined;
  const edit = {
    label: 'Edit',
    icon: 'pencil-outline',
    run: () => editEntry(pegline, book.id, entry),
  } as const;

  if (isPiece(entry)) {
    return (
      <PieceRow
        {...place}
        label={entry.hasOwnCaptionChoice ? `${page} · caption ${entry.showCaption ? 'on' : 'off'}` : page}
        extra={<CaptionToggle bookId={book.id} piece={entry} />}
        commands={[
          { ...edit, detail: 'Title, date, story, turn and colour' },
          {
            label: 'Add a text page before it',
            icon: 'reader-outline',
            run: () => writeTextPage(pegline, book.id, id),
          },
        ]}
        onRemove={() => removePieces([id])}
      />
    );
  }
  return (
    <SortableRow
      {...place}
      label={page}
      title={entry.heading || entry.body.split('\n')[0]}
      detail="Text page"
      picture={<Icon name="reader-outline" />}
      commands={[edit]}
      onRemove={() =>
        removeTextPage(pegline, id).then((removal) => offerUndo('Text page removed', removal), reportError)
      }
    />
  );
}
