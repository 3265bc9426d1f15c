import { UserError } from '../base/errors';
import type { Storage } from '../storage/storage';
import type { NewFields, Records } from '../storage/tables';
import type { Transaction } from '../storage/transaction';

const FREE_LIMITS = { children: 1, albums: 10, exhibitions: 1, books: 2 } as const;

export type LimitedTable = keyof typeof FREE_LIMITS;
export type ProFeature = 'voiceNotes' | 'sync';
export type Limit = LimitedTable | ProFeature;

export const LIMIT_MESSAGES: Record<Limit, string> = {
  children: `The free version holds ${FREE_LIMITS.children} child.`,
  albums: `The free version holds ${FREE_LIMITS.albums} albums.`,
  exhibitions: `The free version holds ${FREE_LIMITS.exhibitions} exhibition.`,
  books: `The free version holds ${FREE_LIMITS.books} art books.`,
  voiceNotes: 'Recording voice notes is part of Pro.',
  sync: 'Sync is part of Pro.',
};

/** Screens answer this by opening Upgrade. */
export class LimitError extends UserError {
  constructor(readonly limit: Limit) {
    super(LIMIT_MESSAGES[limit]);
  }
}

export const isLimited = (table: string): table is LimitedTable => table in FREE_LIMITS;

export const isPro = ({ settings }: Storage): boolean => settings.getState().entitlement.isPro;

export function requirePro(storage: Storage, limit: Limit): void {
  if (!isPro(storage)) throw new LimitError(limit);
}

/** Throws if one more record would pass the free limit. Screens call it to spare the user a form. */
export function requireRoom(
  storage: Storage,
  table: LimitedTable,
  count: number = storage.store.getState()[table].size,
): void {
  if (count >= FREE_LIMITS[table]) requirePro(storage, table);
}

/** The one way to create a limited record. It counts inside the transaction, so a double tap can't pass. */
export function createLimited<T extends LimitedTable>(
  storage: Storage,
  tx: Transaction,
  table: T,
  fields: Omit<NewFields<T>, 'createdAt'>,
): Records[T] {
  requireRoom(storage, table, tx.all(table).length);
  return tx.put(table, storage.services.newId(), { ...fields, createdAt: tx.now } as NewFields<T>);
}
