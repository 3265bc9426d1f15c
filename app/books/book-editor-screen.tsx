import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SortableList } from '@/components/art/piece-list';
import { Button, ButtonRow } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { present } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReportError } from '@/components/use-action';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { moveEntry } from '@/core/books/order';
import { planOf, type BookPlan } from '@/core/books/plan';
import { usePegline, useRecords } from '@/hooks/pegline';

import { BookDesign } from './book-design';
import { BookGone } from './book-gone';
import { SoftPrintNotice } from './book-notices';
import { BookWords } from './book-words';
import { CoverDesign, CoverLook } from './cover-design';
import { editEntry, EntryRow } from './entry-row';
import { ExportBar } from './export-bar';
import { describeLength } from './leaves';
import { PageStrip } from './page-strip';
import { writeTextPage } from './text-page-sheet';
import { useAddPieces } from './use-add-pieces';
import { useBook, usePreparedPictures } from './use-book';

function CoverSheet({ id, close }: { id: string; close(): void }): ReactNode {
  const contents = useBook(id);
  return (
    <Sheet title="The cover" onClose={close} footer={<Button label="Done" onPress={close} />}>
      {contents && <CoverLook contents={contents} />}
    </Sheet>
  );
}

function EditorHeader({ plan }: { plan: BookPlan }): ReactNode {
  const { contents } = plan;
  const { book, pieces } = contents;
  const pegline = usePegline();
  const hasArt = useRecords(({ artworks }) => artworks.size > 0);
  const { onUnsaved } = useUnsavedGuard();
  const add = { kind: 'soft', label: 'Add pieces', onPress: useAddPieces(contents) } as const;
  const nextStep = hasArt ? 'Choose what goes in it.' : 'Scan some artwork first, then add it here.';
  const howToOrder =
    book.template === 'timeline'
      ? 'A timeline goes by date made. Drag to reorder pieces of one date.'
      : 'Drag to reorder.';

  return (
    <>
      {pieces.length === 0 ? (
        <Notice message={`This book is empty. ${nextStep}`}>
          {hasArt && <Button {...add} icon="add" />}
        </Notice>
      ) : (
        <>
          <PageStrip
            plan={plan}
            onOpen={(entry) => editEntry(pegline, book.id, entry)}
            onOpenCover={() => present((close) => <CoverSheet id={book.id} close={close} />)}
          />
          <Text variant="small" color="secondary">
            Tap a piece to retitle, date, turn or recolour it.
          </Text>
        </>
      )}
      <SoftPrintNotice plan={plan} />
      <BookDesign plan={plan} />
      <CoverDesign contents={contents} onUnsaved={onUnsaved} />
      <BookWords contents={contents} onUnsaved={onUnsaved} />
      {pieces.length > 0 && (
        <Section title="Running order">
          <Text variant="small" color="secondary">
            {howToOrder} Tap Aa to show or hide a caption.
          </Text>
          <ButtonRow
            buttons={[
              add,
              { kind: 'quiet', label: 'Add a text page', onPress: () => writeTextPage(pegline, book.id) },
            ]}
          />
        </Section>
      )}
    </>
  );
}

function Editor({ plan }: { plan: BookPlan }): ReactNode {
  const { book, entries } = plan.contents;
  const pegline = usePegline();
  const reportError = useReportError();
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
        ids={entries.map(({ id }) => id)}
        header={<EditorHeader plan={plan} />}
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
