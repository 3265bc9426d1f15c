import type { StaticScreenProps } from '@react-navigation/native';
import keyBy from 'lodash/keyBy';
import type { ReactNode } from 'react';

import { PieceList } from '@/components/art/piece-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { pageNumberOf, pagesIn, type BookContents } from '@/core/books/contents';
import { addPieces, BOOK } from '@/core/library/collections';
import { usePegline, useRecords } from '@/hooks/pegline';

import { BookDesign } from './book-design';
import { BookGone } from './book-gone';
import { SoftPrintNotice, TooLongNotice } from './book-notices';
import { CaptionToggle } from './caption-toggle';
import { ExportBar } from './export-bar';
import { pickSource } from './pick-source';
import { useBook } from './use-book';

function EditorHeader({ contents }: { contents: BookContents }): ReactNode {
  const pegline = usePegline();
  const hasArt = useRecords(({ artworks }) => artworks.size > 0);
  const { run } = useAction();
  const { book, pieces } = contents;

  const add = async (): Promise<void> => {
    const present = pieces.map(({ artwork }) => artwork.id);
    const source = await pickSource(pegline, 'Add to the book', present);
    if (source) await addPieces(pegline, BOOK, book.id, source.artworkIds);
  };
  const addButton = <Button kind="soft" icon="add" label="Add pieces" onPress={() => run(add)} />;
  const nextStep = hasArt
    ? 'Add at least one piece to export it.'
    : 'Scan some artwork first, then add it here.';

  return (
    <>
      {pieces.length === 0 && (
        <Notice message={`This book is empty. ${nextStep}`}>{hasArt && addButton}</Notice>
      )}
      <TooLongNotice contents={contents} />
      <SoftPrintNotice contents={contents} />
      <BookDesign contents={contents} />
      {pieces.length > 0 && (
        <Section title="Pages">
          <Text variant="small" color="secondary">
            {book.template === 'timeline' ? 'A timeline goes by date made.' : 'Drag to reorder.'} Tap Aa to
            show or hide a caption.
          </Text>
          {addButton}
        </Section>
      )}
    </>
  );
}

export function BookEditorScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const contents = useBook(route.params.id);
  if (!contents) return <BookGone />;

  const { book, pieces } = contents;
  const byId = keyBy(pieces, ({ artwork }) => artwork.id);
  return (
    <Screen
      key={book.id}
      fill
      title="Your book"
      subtitle={`${counted(pieces.length, 'piece')}, ${counted(pagesIn(contents), 'page')}`}
      footer={<ExportBar withPreview contents={contents} />}
    >
      <PieceList
        kind={BOOK}
        ownerId={book.id}
        header={<EditorHeader contents={contents} />}
        fixedOrder={book.template === 'timeline' ? pieces.map(({ artwork }) => artwork.id) : undefined}
        labelOf={(_, index) => `Page ${pageNumberOf(book.template, index)}`}
        renderExtra={(id) => byId[id] && <CaptionToggle bookId={book.id} piece={byId[id]} />}
      />
    </Screen>
  );
}
