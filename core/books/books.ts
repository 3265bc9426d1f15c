import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { appendItems, BOOK } from '../library/collections';
import { checked, textRule } from '../library/rules';
import type { Storage } from '../pegline';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import { paperSchema, templateSchema, type Book } from '../storage/records';

export const bookRule = z.object({
  title: textRule(80, 'Enter a title.'),
  subtitle: textRule(80),
  template: templateSchema,
  paper: paperSchema,
  showCaptions: z.boolean(),
});

export type BookInput = z.infer<typeof bookRule>;

export const listBooks = derived(['books'], ({ books }) => orderBy([...books.values()], 'createdAt', 'desc'));

export function createBook(
  storage: Storage,
  input: Partial<BookInput> & { title: string },
  artworkIds: string[],
): Promise<Book> {
  const defaults = {
    subtitle: '',
    template: 'minimal',
    paper: storage.settings.getState().defaultPaper,
    showCaptions: true,
  };
  return storage.store.write((tx) => {
    const fields = checked(bookRule, { ...defaults, ...input });
    const book = createLimited(storage, tx, 'books', {
      ...fields,
      coverArtworkId: null,
      lastExportAt: null,
      exportCount: 0,
    });
    appendItems(tx, BOOK, book.id, artworkIds);
    return book;
  });
}

export function updateBook({ store }: Storage, id: string, edit: Partial<BookInput>): Promise<void> {
  return store.write((tx) => tx.update('books', id, checked(bookRule.partial(), edit)), { showAtOnce: true });
}
