import { useAction } from '@/components/use-action';
import type { BookContents } from '@/core/books/contents';
import { addPieces, BOOK } from '@/core/library/collections';
import { usePegline } from '@/hooks/pegline';

import { pickSource } from './pick-source';

/** Asks which pieces to add to a book, and adds them. */
export function useAddPieces({ book, pieces }: BookContents): () => void {
  const pegline = usePegline();
  const { run } = useAction();
  return () =>
    run(async () => {
      const source = await pickSource(
        pegline,
        'Add to the book',
        pieces.map(({ id }) => id),
      );
      if (source) await addPieces(pegline, BOOK, book.id, source.artworkIds);
    });
}
