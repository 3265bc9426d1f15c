import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { SortableList } from '@/components/art/piece-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Toolbar } from '@/components/ui/tools';
import { useReportError } from '@/components/use-action';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { moveEntry } from '@/core/books/order';
import { planOf, type BookPlan } from '@/core/books/plan';
import { usePegline, useRecords } from '@/hooks/pegline';

import { BookDesign } from './book-design';
import { BookGone } from './book-gone';
import { DimNotice, SoftPrintNotice } from './book-notices';
import { BookWords } from './book-words';
import { CoverDesign, editCover } from './cover-design';
import { editEntry, EntryRow } from './entry-row';
import { ExportBar } from './export-bar';
import { describeLength } from './leaves';
import { PageStrip } from './page-strip';
import { writeTextPage } from './text-page-sheet';
import { useAddPieces } from './use-add-pieces';
import { useBook, usePreparedPictures } from './use-book';

/** What stays in view above the first row when the editor scrolls to it: the list's heading. */
const ABOVE_ROWS = 90;

function EditorHeader({ plan, onReorder }: { plan: BookPlan; onReorder(): void }): ReactNode {
  const { contents } = plan;
  const { book, pieces } = contents;
  const pegline = usePegline();
  const hasArt = useRecords(({ artworks }) => artworks.size > 0);
  const { onUnsaved } = useUnsavedGuard();
  const add = { icon: 'add', label: 'Add pieces', onPress: useAddPieces(contents) } as const;
  const nextStep = hasArt ? 'Choose what goes in it.' : 'Scan some artwork first, then add it here.';
  const howToOrder =
    book.template === 'timeline'
      ? 'A timeline goes by date made. Drag to reorder pieces of one date.'
      : 'Drag to reorder.';

  return (
    <>
      {pieces.length === 0 ? (
        <Notice message={`This book is empty. ${nextStep}`}>
          {hasArt && <Button {...add} kind="soft" />}
        </Notice>
      ) : (
        <>
          <PageStrip
            plan={plan}
            onOpen={(entry) => editEntry(pegline, book.id, entry)}
            onOpenCover={() => editCover(book.id)}
          />
          <Text variant="small" color="secondary">
            Tap a piece or the cover to change it.
          </Text>
          <Toolbar
            tools={[
              add,
              {
                label: 'Add a text page',
                icon: 'reader-outline',
                onPress: () => writeTextPage(pegline, book.id),
              },
              { label: 'Reorder', icon: 'swap-vertical', onPress: onReorder },
            ]}
          />
        </>
      )}
      <DimNotice pieces={pieces} />
      <SoftPrintNotice plan={plan} />
      <BookDesign plan={plan} />
      <Section title="Cover">
        <CoverDesign contents={contents} onUnsaved={onUnsaved} />
      </Section>
      <BookWords contents={contents} onUnsaved={onUnsaved} />
      {pieces.length > 0 && (
        <Section title="Running order">
          <Text variant="small" color="secondary">
            {howToOrder} Tap Aa to show or hide a caption.
          </Text>
        </Section>
      )}
    </>
  );
}

function Editor({ plan }: { plan: BookPlan }): ReactNode {
  const { book, entries } = plan.contents;
  const pegline = usePegline();
  const reportError = useReportError();
  const list = useRef<FlatList<string>>(null);
  const showRows = (): void =>
    list.current?.scrollToIndex({ index: 0, viewOffset: ABOVE_ROWS, animated: false });
  usePreparedPictures(plan);
  const move = (id: string, to: number): void => void moveEntry(pegline, book.id, id, to).catch(reportError);
  return (
    <Screen
      fill
      title="Your book"
      subtitle={describeLength(plan)}
      footer={<ExportBar withPreview plan={plan} />}
    >
      <SortableList
        ref={list}
        ids={entries.map(({ id }) => id)}
        header={<EditorHeader plan={plan} onReorder={showRows} />}
        onMove={move}
        renderRow={(_, index) => <EntryRow plan={plan} index={index} onMove={move} />}
      />
    </Screen>
  );
}

export function BookEditorScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const contents = useBook(route.params.id);
  return contents ? <Editor key={contents.book.id} plan={planOf(contents)} /> : <BookGone />;
}
