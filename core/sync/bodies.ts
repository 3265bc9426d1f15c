import attempt from 'lodash/attempt';
import { z } from 'zod';

import { readEntry, type Entry } from '../merge/entries';
import { SyncPause, type SyncRecord } from '../services/sync-store';
import { keyOf } from '../storage/tables';
import { FORMAT_VERSION } from '../storage/upgrade';

const bodySchema = z.looseObject({ version: z.int().positive(), attached: z.string().optional() });

export interface Unpacked {
  /** Null if this Pegline doesn't understand the record. */
  entry: Entry | null;
  version: number;
  /** The path of a file that a store holds on the record itself. */
  attached?: string;
}

export const pack = (entry: Entry, attached?: string): SyncRecord => ({
  name: keyOf(entry),
  body: JSON.stringify({ version: FORMAT_VERSION, table: entry.table, record: entry.record, attached }),
});

/** Null for a body that no Pegline wrote. Pauses sync at one from a newer version. */
export function unpack(body: string): Unpacked | null {
  const content = bodySchema.safeParse(attempt(JSON.parse, body)).data;
  if (!content) return null;
  const { version, attached, table, record } = content;
  if (version > FORMAT_VERSION) throw new SyncPause('newerVersion');
  return { entry: readEntry({ table, record }, version), version, attached };
}
