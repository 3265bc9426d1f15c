import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import { UserError } from '../base/errors';
import { holdsRecord, readEntry } from '../merge/entries';
import type { Picture } from '../storage/local-records';
import { SYNCED_TABLES } from '../storage/records';
import { hasSoundPaths } from '../storage/relations';
import { recordsIn, unlessPurged, type RecordEntry, type Rows } from '../storage/tables';
import { FORMAT_VERSION, upgradeRow } from '../storage/upgrade';

const FORMAT = 'pegline-backup';

const staysInside = (name: string): boolean => name.split(/[/\\]/).every((part) => !/^\.{0,2}$|:/.test(part));

const copySchema = z.object({
  name: z.string().refine(staysInside),
  size: z.int().min(0),
  /** Absent until the file has been proved whole. */
  checksum: z.string().optional(),
  /** When it was last read back. */
  checkedAt: z.int().optional(),
});

/** Where a backup keeps one of the app's files. */
export type Copy = z.infer<typeof copySchema>;

/** One whole library at one moment. */
export interface BackupIndex {
  createdAt: number;
  entries: RecordEntry[];
  pictures: Picture[];
  /** By the file's path in the app. */
  copies: Map<string, Copy>;
}

export class NewerBackupError extends UserError {
  constructor() {
    super('This backup was made by a newer version of Pegline. Update the app to restore it.');
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

const contentSchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  // A table that a later version added is simply absent.
  records: z.object({ artworks: z.array(z.unknown()) }).catchall(z.array(z.unknown())),
  pictures: z.array(z.unknown()),
  files: z.array(copySchema.extend({ path: z.string() })),
});

/** Holds what is in Recently Deleted too, and no tombstones, so a restore can't remove anything. */
export function formatIndex(rows: Rows, copies: Map<string, Copy>, createdAt: number): string {
  return JSON.stringify({
    format: FORMAT,
    version: FORMAT_VERSION,
    createdAt: new Date(createdAt).toISOString(),
    records: Object.fromEntries(SYNCED_TABLES.map((table) => [table, recordsIn(rows, table)])),
    pictures: recordsIn(rows, 'pictures').filter(({ id }) => rows.artworks.has(id)),
    files: Array.from(copies, ([path, copy]) => ({ path, ...copy })),
  });
}

/** Throws a `UserError` that says what is wrong with it. */
export function parseIndex(fileName: string, text: string): BackupIndex {
  // Trimming drops the byte order mark that some editors add.
  const json: unknown = attempt(JSON.parse, text.trim());
  if (isError(json))
    throw new UserError(`This backup can’t be read: “${fileName}” is cut short, or is no longer UTF-8 JSON.`);
  const version = headerSchema.safeParse(json).data?.version;
  if (!version) throw new UserError(`“${fileName}” isn’t from a Pegline backup.`);
  if (version > FORMAT_VERSION) throw new NewerBackupError();

  const refuse = (place: PropertyKey[]): never => {
    throw new UserError(
      `This backup is damaged: “${fileName}” has a value or file name that isn’t allowed, at ${place.join('.')}.`,
    );
  };
  const content = contentSchema.safeParse(json);
  if (!content.success) return refuse(content.error.issues[0].path);
  const { createdAt, records, pictures, files } = content.data;
  return {
    createdAt: Date.parse(createdAt),
    copies: new Map(files.map(({ path, ...copy }) => [path, copy])),
    pictures: pictures.map((row, position) => {
      const picture = unlessPurged(upgradeRow('pictures', row, version));
      return picture && hasSoundPaths(picture) ? picture : refuse(['pictures', position]);
    }),
    entries: Object.entries(records).flatMap(([table, rows]) =>
      rows.map((record, position) => {
        const entry = readEntry({ table, record }, version, { children: records.children });
        return entry && holdsRecord(entry) ? entry : refuse(['records', table, position]);
      }),
    ),
  };
}
