import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import { UserError } from '../base/errors';
import { checked, textRule } from '../base/rules';
import { positionsAfterMove } from '../library/positions';
import { removeWithUndo, type Removal } from '../library/recently-deleted';
import type { TextPage } from '../storage/records';
import { itemId } from '../storage/relations';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { contentsOf, isPiece, withLeadingTexts, type BookContents, type BookEntry } from './contents';

/** The first and last place in the printed order that an entry can move to. In a timeline, a piece keeps to its date. */
export function reachOf({ book, entries }: BookContents, index: number): [first: number, last: number] {
  const entry = entries[index];
  if (book.template !== 'timeline' || !isPiece(entry)) return [0, entries.length - 1];
  const mayPass = (other: BookEntry | undefined): boolean =>
    !!other && (!isPiece(other) || other.artwork.madeOn === entry.artwork.madeOn);
  let [first, last] = [index, index];
  while (mayPass(entries[first - 1])) first--;
  while (mayPass(entries[last + 1])) last++;
  return [first, last];
}

/** The user's order, changed just enough for a timeline to print like this. Only pieces of one date swap places. */
function arrangedToPrint(arranged: BookEntry[], printed: BookEntry[]): BookEntry[] {
  const { runs, last } = withLeadingTexts(printed);
  const byDate = groupBy([...runs], ([piece]) => piece.artwork.madeOn);
  return [
    ...arranged.filter(isPiece).flatMap(({ artwork }) => byDate[artwork.madeOn].shift()?.[1] ?? []),
    ...last,
  ];
}

/** Puts an entry, new or not, at a place in the printed order. */
function place(
  tx: Transaction,
  { book, arranged, entries }: BookContents,
  entry: BookEntry,
  index: number,
): void {
  const printed = entries.filter(({ id }) => id !== entry.id);
  printed.splice(index, 0, entry);
  const order = book.template === 'timeline' ? arrangedToPrint(arranged, printed) : printed;
  const records = order.map((each) => {
    const [table, id] = isPiece(each)
      ? (['bookPages', itemId(book.id, each.id)] as const)
      : (['textPages', each.id] as const);
    return { table, id, position: tx.get(table, id)?.position ?? 0 };
  });
  const positions = positionsAfterMove(records, records[order.indexOf(entry)].id);
  for (const { table, id } of records)
    if (positions.has(id)) tx.update(table, id, { position: positions.get(id) });
}

/** Moves a piece or a text page as near to that place in the printed order as it can go. */
export function moveEntry({ store }: Storage, bookId: string, id: string, toIndex: number): Promise<void> {
  return store.write(
    (tx) => {
      const contents = contentsOf(tx.before, bookId);
      const from = contents?.entries.findIndex((entry) => entry.id === id) ?? -1;
      if (!contents || from < 0) return;
      const to = clamp(toIndex, ...reachOf(contents, from));
      if (to !== from) place(tx, contents, contents.entries[from], to);
    },
    { showAtOnce: true },
  );
}

export const textPageRule = z
  .object({ heading: textRule(80), body: textRule(3000) })
  .refine(({ heading, body }) => heading || body, {
    message: 'Write a heading or a few words.',
    path: ['body'],
  });

export type TextPageInput = z.infer<typeof textPageRule>;

/** Adds a text page just before a piece or another text page, or else at the end. */
export function addTextPage(
  { store, services }: Storage,
  bookId: string,
  input: TextPageInput,
  beforeId?: string,
): Promise<TextPage> {
  return store.write((tx) => {
    const contents = contentsOf(tx.before, bookId);
    if (!contents) throw new UserError('This book has been deleted.');
    const text = tx.put('textPages', services.newId(), {
      ...checked(textPageRule, input),
      bookId,
      position: 0,
    });
    const index = contents.entries.findIndex(({ id }) => id === beforeId);
    place(tx, contents, text, index < 0 ? contents.entries.length : index);
    return text;
  });
}

export const editTextPage = ({ store }: Storage, id: string, input: TextPageInput): Promise<void> =>
  store.write((tx) => tx.update('textPages', id, checked(textPageRule, input)));

export const removeTextPage = (storage: Storage, id: string): Promise<Removal> =>
  removeWithUndo(storage, (tx) => tx.remove('textPages', id));
