import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import type { Storage } from '../pegline';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import type { Child } from '../storage/records';
import { removeArtworks } from './artworks';
import { checked, textRule } from './rules';

export const CRAYONS = {
  Red: '#DE5246',
  Orange: '#F08A3C',
  Yellow: '#EDBB2F',
  Green: '#5BA55B',
  Teal: '#2FA7A0',
  Blue: '#4486D9',
  Purple: '#8E6BCB',
  Pink: '#E673A6',
} as const;

const YEAR_HINT = 'Enter a year with four digits, up to this one.';

export const childRule = z.object({
  name: textRule(40, 'Enter a name.'),
  birthYear: z
    .number(YEAR_HINT)
    .int(YEAR_HINT)
    .refine((year) => year >= 1900 && year <= new Date().getFullYear(), YEAR_HINT)
    .nullable(),
  colour: z.string().regex(/^#[0-9A-F]{6}$/i),
});

export type ChildInput = z.infer<typeof childRule>;

export const listChildren = derived(['children'], ({ children }) =>
  sortBy([...children.values()], 'createdAt'),
);

export async function createChild(storage: Storage, input: ChildInput): Promise<Child> {
  const fields = checked(childRule, input);
  return storage.store.write((tx) => createLimited(storage, tx, 'children', fields));
}

export function updateChild({ store }: Storage, id: string, input: ChildInput): Promise<void> {
  return store.write((tx) => tx.update('children', id, checked(childRule, input)));
}

/** The child's albums stay either way. */
export function deleteChild({ store }: Storage, id: string, theirArt: 'keep' | 'delete'): Promise<void> {
  return store.write((tx) => {
    const theirs = (table: 'artworks' | 'albums'): string[] =>
      tx.all(table).flatMap((record) => (record.childId === id ? record.id : []));
    if (theirArt === 'delete') removeArtworks(tx, theirs('artworks'));
    for (const table of ['artworks', 'albums'] as const) {
      for (const recordId of theirs(table)) tx.update(table, recordId, { childId: null });
    }
    tx.remove('children', id);
  });
}
