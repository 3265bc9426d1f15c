import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { checked, textRule } from '../base/rules';
import { appendItems, BOOK } from '../library/collections';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import {
  bindingSchema,
  coverColourSchema,
  coverDesignSchema,
  exportKindSchema,
  paperSchema,
  templateSchema,
  type Book,
} from '../storage/records';
import { itemId } from '../storage/relations';
import type { Storage } from '../storage/storage';
import { spineRule } from './binding';
import { usualChoices, type BookFields, type PieceChoices } from './contents';
import { LONGEST_TITLE } from './wording';

export const bookRule = z.object({
  title: textRule(LONGEST_TITLE, 'Enter a title.'),
  subtitle: textRule(LONGEST_TITLE).nullable(),
  dedication: textRule(300),
  coverDesign: coverDesignSchema,
  coverColour: coverColourSchema.nullable(),
  template: templateSchema,
  paper: paperSchema,
  landscape: z.boolean(),
  showCaptions: z.boolean(),
  showStories: z.boolean(),
  titlePage: z.boolean(),
  yearOpeners: z.boolean(),
  closingPage: z.boolean(),
  exportAs: exportKindSchema,
  drawingPages: z.boolean(),
  typedSpine: z.object({ inches: spineRule, binding: bindingSchema, pages: z.int() }).nullable(),
});

export type BookEdit = Partial<z.infer<typeof bookRule>>;
export type NewBook = BookEdit & { title: string };

export const listBooks = derived(['books'], ({ books }) => orderBy([...books.values()], 'createdAt', 'desc'));

/** A book starts upright and plain, with no stories, since notes may be private. */
export const newBookFields = ({ settings }: Pick<Storage, 'settings'>, input: NewBook): BookFields => ({
  template: 'minimal',
  paper: settings.getState().defaultPaper,
  showCaptions: true,
  ...checked(bookRule.partial().required({ title: true }), input),
});

export function createBook(storage: Storage, input: NewBook, artworkIds: string[]): Promise<Book> {
  return storage.store.write((tx) => {
    const book = createLimited(storage, tx, 'books', newBookFields(storage, input));
    appendItems(tx, BOOK, book.id, artworkIds);
    return book;
  });
}

export function updateBook({ store }: Storage, id: string, edit: BookEdit): Promise<void> {
  return store.write((tx) => tx.update('books', id, checked(bookRule.partial(), edit)), { showAtOnce: true });
}

/** Puts one of the book's own pieces on its cover. */
export function setBookCover({ store }: Storage, id: string, artworkId: string): Promise<void> {
  return store.write((tx) => {
    if (tx.get('bookPages', itemId(id, artworkId))) tx.update('books', id, { coverArtworkId: artworkId });
  });
}

/** Turns one of a piece's choices on or off. A piece that then agrees with the book follows the book again. */
export function togglePieceChoice(
  { store }: Storage,
  id: string,
  artworkId: string,
  choice: keyof PieceChoices,
): Promise<void> {
  return store.write(
    (tx) => {
      const [book, artwork] = [tx.get('books', id), tx.get('artworks', artworkId)];
      const item = tx.get('bookPages', itemId(id, artworkId));
      if (!book || !artwork || !item) return;
      const usual = usualChoices(book, artwork)[choice];
      const wanted = !(item[choice] ?? usual);
      // A story that was switched off may be private, so it stays off whatever the book does later.
      const follows = wanted === usual && (wanted || choice !== 'showStory');
      tx.update('bookPages', item.id, { [choice]: follows ? null : wanted });
    },
    { showAtOnce: true },
  );
}

/** Makes every piece follow the book's choice of captions again. Resolves with the way to take that back. */
export async function resetCaptions({ store }: Storage, id: string): Promise<() => Promise<void>> {
  const before = await store.write((tx) => {
    const items = BOOK.items(tx.before, id).filter(({ showCaption }) => showCaption !== null);
    for (const item of items) tx.update('bookPages', item.id, { showCaption: null });
    return items;
  });
  return () =>
    store.write((tx) =>
      before.forEach((item) => tx.update('bookPages', item.id, { showCaption: item.showCaption })),
    );
}
