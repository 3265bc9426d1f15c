import round from 'lodash/round';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { askForName } from '@/components/rename-sheet';
import { Row } from '@/components/ui/row';
import { counted } from '@/core/base/words';
import { bindingOf, spineOf, spineRule } from '@/core/books/binding';
import { updateBook } from '@/core/books/books';
import type { BookPlan } from '@/core/books/plan';
import { usePegline } from '@/hooks/pegline';

/** Nothing, or a width. Many keypads have a comma for the decimal point. */
const typedWidth = z
  .string()
  .transform((text) => (text.trim() ? Number(text.replace(',', '.')) : null))
  .pipe(spineRule.nullable())
  .transform((inches) => String(inches ?? ''));

/** The spine's width, and the way to enter a print service's own. */
export function SpineRow({ plan: { contents, pages } }: { plan: BookPlan }): ReactNode {
  const pegline = usePegline();
  const { book } = contents;
  const [binding, spine] = [bindingOf(book), spineOf(book, pages.length)];
  if (!binding || !spine) return null;

  const ask = (): Promise<void> =>
    askForName({
      title: 'Does your print service name another width?',
      label: 'Spine width, in inches',
      placeholder: 'Worked out from the pages',
      rule: typedWidth,
      initial: spine.typed ? String(spine.inches) : '',
      inputMode: 'decimal',
      save: (text) =>
        updateBook(pegline, book.id, {
          typedSpine: text ? { inches: Number(text), binding, pages: pages.length } : null,
        }),
    });
  return (
    <Row
      label={`Spine: ${round(spine.inches, 3)} in`}
      detail={`${spine.typed ? 'As you entered it for' : 'Worked out from'} ${counted(pages.length, 'page')}`}
      onPress={ask}
    />
  );
}
