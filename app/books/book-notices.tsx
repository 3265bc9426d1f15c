import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useReportError } from '@/components/use-action';
import { updateBook } from '@/core/books/books';
import { exportObstacle, nameOf, type BookContents } from '@/core/books/contents';
import { softPieces } from '@/core/books/resolution';
import { usePegline } from '@/hooks/pegline';

const MOST_NAMED = 3;

export function TooLongNotice({ contents: { book, pieces } }: { contents: BookContents }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const message = pieces.length > 0 && exportObstacle(book.template, pieces.length);
  if (!message) return null;
  return (
    <Notice tone="error" message={message}>
      {!exportObstacle('grid', pieces.length) && (
        <Button
          kind="soft"
          icon="grid-outline"
          label="Use the grid"
          onPress={() => updateBook(pegline, book.id, { template: 'grid' }).catch(reportError)}
        />
      )}
    </Notice>
  );
}

export function SoftPrintNotice({ contents }: { contents: BookContents }): ReactNode {
  const soft = softPieces(contents);
  if (soft.length === 0) return null;
  const named = soft.slice(0, MOST_NAMED).map((piece) => nameOf(contents, piece.artwork.id));
  const rest = soft.length > MOST_NAMED ? ` and ${soft.length - MOST_NAMED} more` : '';
  const advice = contents.book.template === 'grid' ? 'A closer photo' : 'The grid, or a closer photo,';
  return (
    <Notice icon="eye-outline" message={`${named.join(', ')}${rest} may print soft. ${advice} is sharper.`} />
  );
}
