import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { checked, textRule } from '../base/rules';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import { hexColourSchema, type Child } from '../storage/records';
import type { Storage } from '../storage/storage';
import { removeWithUndo, type Removal } from './recently-deleted';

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
  colour: hexColourSchema,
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

/** The child's albums stay either way. Art that is kept shows no child, until the child is restored. */
export function deleteChild(storage: Storage, id: string, theirArt: 'keep' | 'delete'): Promise<Removal> {
  return removeWithUndo(storage, (tx) => {
    const taken = theirArt === 'delete' ? tx.all('artworks').filter(({ childId }) => childId === id) : [];
    for (const artwork of taken) tx.remove('artworks', artwork.id, id);
    tx.remove('children', id);
  });
}
