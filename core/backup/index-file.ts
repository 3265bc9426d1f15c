import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import { UserError } from '../errors';
import { SYNCED_TABLES, syncedSchemas, type Picture } from '../storage/records';
import type { Snapshot } from '../storage/transaction';
import { isPathIn, readEntry, type Entry } from '../sync/entries';
import type { Copy } from './tree';

const FORMAT = 'pegline-backup';
const VERSION = 1;

/** One whole library at one moment. */
export interface BackupIndex {
  createdAt: number;
  entries: Entry[];
  pictures: Picture[];
  /** By the file's path in the app. */
  copies: Map<string, Copy>;
}

export class NewerBackupError extends UserError {
  constructor() {
    super('This backup was made by a newer version of Pegline. Update the app to restore it.');
  }
}

const { originalWidth: pixels, rotation } = syncedSchemas.artworks.shape;

const pictureSchema: z.ZodType<Picture> = z.object({
  id: z.string(),
  imagePath: z.string().refine((path) => isPathIn('pictures', path)),
  thumbPath: z.string().refine((path) => isPathIn('thumbs', path)),
  width: pixels,
  height: pixels,
  rotation,
  cropKey: z.string(),
});

const staysInside = (name: string): boolean => name.split(/[/\\]/).every((part) => !/^\.{0,2}$|:/.test(part));

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.number() });

const contentSchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  records: z.record(z.enum(SYNCED_TABLES), z.array(z.unknown())),
  pictures: z.array(pictureSchema),
  files: z.array(z.object({ path: z.string(), name: z.string().refine(staysInside), size: z.int().min(0) })),
});

export function formatIndex(snapshot: Snapshot, copies: Map<string, Copy>, createdAt: number): string {
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt: new Date(createdAt).toISOString(),
    records: Object.fromEntries(SYNCED_TABLES.map((table) => [table, [...snapshot[table].values()]])),
    pictures: [...snapshot.pictures.values()].filter(({ id }) => snapshot.artworks.has(id)),
    files: Array.from(copies, ([path, copy]) => ({ path, ...copy })),
  });
}

/** Throws a `UserError` that says what is wrong with it. */
export function parseIndex(fileName: string, text: string): BackupIndex {
  // Trimming drops the byte order mark that some editors add.
  const json: unknown = attempt(JSON.parse, text.trim());
  if (isError(json))
    throw new UserError(`This backup can’t be read: “${fileName}” is cut short, or is no longer UTF-8 JSON.`);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new UserError(`“${fileName}” isn’t from a Pegline backup.`);
  if (header.version > VERSION) throw new NewerBackupError();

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
    pictures,
    copies: new Map(files.map(({ path, ...copy }) => [path, copy])),
    entries: SYNCED_TABLES.flatMap((table) =>
      records[table].map((record, position) => {
        const entry = readEntry({ table, record });
        // A backup holds no tombstones, so a restore can't remove anything.
        return entry && !entry.record.deleted ? entry : refuse(['records', table, position]);
      }),
    ),
  };
}
