import type { ReactNode } from 'react';

import { SavingField } from '@/components/saving-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { useAction, useReportError } from '@/components/use-action';
import { counted } from '@/core/base/words';
import { bookRule, resetCaptions, updateBook } from '@/core/books/books';
import type { BookContents } from '@/core/books/contents';
import { usePegline } from '@/hooks/pegline';

import type { FieldsProps } from './book-sheet';
import { useChangeBook } from './use-book';

type Switch = 'showCaptions' | 'showStories' | 'titlePage' | 'yearOpeners' | 'closingPage';

function OwnCaptionsNotice({ contents: { book, pieces } }: { contents: BookContents }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { run } = useAction();
  const count = pieces.filter(({ hasOwnCaptionChoice }) => hasOwnCaptionChoice).length;
  if (count === 0) return null;
  const reset = async (): Promise<void> => {
    const undo = await resetCaptions(pegline, book.id);
    toast('Every caption follows the book', {
      action: { label: 'Undo', onPress: () => undo().catch(reportError) },
    });
  };
  return (
    <Notice message={`${counted(count, 'piece has its', 'pieces have their')} own caption setting.`}>
      <Button kind="soft" label="Reset all captions" onPress={() => run(reset)} />
    </Notice>
  );
}

/** The editor's choices of what is printed beside the art, and of the pages round it. */
export function BookWords({ contents, onUnsaved }: FieldsProps): ReactNode {
  const { book, pieces } = contents;
  const pegline = usePegline();
  const change = useChangeBook(book.id);
  const notes = pieces.filter(({ artwork }) => artwork.note).length;
  const toggle = (field: Switch, label: string, detail: string): ReactNode => (
    <Row
      role="switch"
      label={label}
      detail={detail}
      checked={book[field]}
      onPress={() => change({ [field]: !book[field] })}
    />
  );
  const stories =
    notes > 0
      ? `Print ${counted(notes, 'note')} in the child’s words`
      : 'Print each piece’s note, once it has one';
  return (
    <>
      <Section title="Words">
        {toggle('showCaptions', 'Captions', 'Title, child and date')}
        <OwnCaptionsNotice contents={contents} />
        {toggle('showStories', 'Stories', stories)}
      </Section>
      <Section title="Extra pages">
        {toggle('titlePage', 'Title page', 'Opens the book')}
        {book.template === 'timeline' &&
          toggle('yearOpeners', 'Year openers', 'A page for each year, with the age')}
        {toggle('closingPage', 'Closing page', 'Every piece, in small')}
        <SavingField
          multiline
          label="Dedication"
          placeholder="Who is it for? It gets a page of its own."
          value={book.dedication}
          rule={bookRule.shape.dedication}
          onUnsaved={onUnsaved}
          onSave={(dedication) => updateBook(pegline, book.id, { dedication })}
        />
      </Section>
    </>
  );
}
