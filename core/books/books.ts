import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { yearOf } from '../base/made-on';
import { checked, textRule } from '../base/rules';
import { childOf } from '../library/captions';
import { appendItems, BOOK } from '../library/collections';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import { paperSchema, templateSchema, type Book } from '../storage/records';
import { itemId } from '../storage/relations';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';

export const bookRule = z.object({
  title: textRule(80, 'Enter a title.'),
  subtitle: textRule(80),
  template: templateSchema,
  paper: paperSchema,
  showCaptions: z.boolean(),
});

export type BookInput = z.infer<typeof bookRule>;

export const listBooks = derived(['books'], ({ books }) => orderBy([...books.values()], 'createdAt', 'desc'));

/** "Name & Name · 2022–2025", or the years alone where the names would be too long. */
function suggestSubtitle(records: Snapshot, artworkIds: string[]): string {
  const artworks = artworkIds.flatMap((id) => records.artworks.get(id) ?? []);
  const years = uniq(artworks.map(({ madeOn }) => yearOf(madeOn))).sort();
  const span = uniq([years[0], years.at(-1)]).join('–');
  const names = uniq(artworks.flatMap((artwork) => childOf(records, artwork)?.name ?? []));
  const makers = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' & ');
  return bookRule.shape.subtitle.catch(span).parse(makers ? `${makers} · ${span}` : span);
}

export function createBook(
  storage: Storage,
  input: Partial<BookInput> & { title: string },
  artworkIds: string[],
): Promise<Book> {
  return storage.store.write((tx) => {
    const fields = checked(bookRule, {
      subtitle: suggestSubtitle(tx.before, artworkIds),
      template: 'minimal',
      paper: storage.settings.getState().defaultPaper,
      showCaptions: true,
      ...input,
    });
    const book = createLimited(storage, tx, 'books', fields);
    appendItems(tx, BOOK, book.id, artworkIds);
    return book;
  });
}

export function updateBook({ store }: Storage, id: string, edit: Partial<BookInput>): Promise<void> {
  return store.write((tx) => tx.update('books', id, checked(bookRule.partial(), edit)), { showAtOnce: true });
}

/** Puts one of the book's own pieces on its cover. */
export function setBookCover({ store }: Storage, id: string, artworkId: string): Promise<void> {
  return store.write((tx) => {
    if (tx.get('bookPages', itemId(id, artworkId))) tx.update('books', id, { coverArtworkId: artworkId });
  });
}

/** Turns one piece's caption on or off. A piece that then agrees with the book follows the book again. */
export function toggleCaption({ store }: Storage, id: string, artworkId: string): Promise<void> {
  return store.write(
    (tx) => {
      const usual = tx.get('books', id)?.showCaptions;
      const shown = !(tx.get('bookPages', itemId(id, artworkId))?.showCaption ?? usual);
      tx.update('bookPages', itemId(id, artworkId), { showCaption: shown === usual ? null : shown });
    },
    { showAtOnce: true },
  );
}
