import { z } from 'zod';

import { isMadeOn } from '../base/made-on';
import { recipeSchema } from '../base/recipe';

export const idSchema = z.string().regex(/^[\w-]{1,200}$/);
export const sourceSchema = z.enum(['scan', 'import']);
export const templateSchema = z.enum(['minimal', 'grid', 'timeline']);
export const paperSchema = z.enum(['letter', 'a4']);
export const hexColourSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

const id = idSchema;
/** Milliseconds since 1970. */
const instant = z.int();
const position = z.number();

/** The latest edit. `updatedBy` is the device, which settles ties. */
const versioned = z.strictObject({ id, updatedAt: instant, updatedBy: z.string() });

const synced = versioned.extend({
  /** When and where each field was last edited: see `stamps.ts`. */
  stamps: z.record(z.string(), z.tuple([instant, z.string()])).default({}),
  /** Set while it waits in Recently Deleted. */
  deletedAt: instant.nullable().default(null),
  /** The child whose deletion took it along. */
  deletedWith: id.nullable().default(null),
});

/** What is left of a purged record. It holds nothing that the user wrote. */
export const tombstoneSchema = versioned.extend({
  purged: z.literal(true),
  /** The file that the record named, so that the cloud's copy can go too. */
  file: z.string().nullable().default(null),
  /** The record whose purge took it along. */
  purgedWith: id.nullable().default(null),
  /** Its twin, to which every link to it now leads. */
  replacedBy: id.nullable().default(null),
});

/**
 * The records that sync and are backed up, parents before the records that point at them. A field that is added
 * needs a default, which older records then get.
 */
export const syncedSchemas = {
  children: synced.extend({
    name: z.string(),
    birthYear: z.int().nullable(),
    colour: hexColourSchema,
    createdAt: instant,
  }),
  artworks: synced.extend({
    ...recipeSchema.shape,
    childId: id.nullable().default(null),
    title: z.string().default(''),
    madeOn: z.string().refine(isMadeOn),
    favourite: z.boolean().default(false),
    note: z.string().default(''),
    tags: z.array(z.string()).default([]),
    source: sourceSchema,
    createdAt: instant,
  }),
  albums: synced.extend({
    name: z.string(),
    childId: id.nullable(),
    coverArtworkId: id.nullable().default(null),
    createdAt: instant,
  }),
  books: synced.extend({
    title: z.string(),
    subtitle: z.string(),
    coverArtworkId: id.nullable().default(null),
    template: templateSchema,
    paper: paperSchema,
    showCaptions: z.boolean(),
    lastExportAt: instant.nullable().default(null),
    exportCount: z.int().default(0),
    createdAt: instant,
  }),
  exhibitions: synced.extend({
    name: z.string(),
    slideSeconds: z.int(),
    playVoiceNotes: z.boolean().default(false),
    showCaptions: z.boolean(),
    createdAt: instant,
  }),
  albumItems: synced.extend({ albumId: id, artworkId: id, position }),
  bookPages: synced.extend({
    bookId: id,
    artworkId: id,
    position,
    /** Overrides the book's `showCaptions`; null follows it. */
    showCaption: z.boolean().nullable().default(null),
  }),
  exhibitionItems: synced.extend({ exhibitionId: id, artworkId: id, position }),
  /** Each recording is a record, so one that is replaced can wait in Recently Deleted. */
  voiceNotes: synced.extend({ artworkId: id, filePath: z.string(), durationMs: z.int(), createdAt: instant }),
};

export type SyncedTable = keyof typeof syncedSchemas;
export type SyncedRecords = { [T in SyncedTable]: z.infer<(typeof syncedSchemas)[T]> };
export type Versioned = z.infer<typeof versioned>;
export type Synced = z.infer<typeof synced>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Source = z.infer<typeof sourceSchema>;
export type Template = z.infer<typeof templateSchema>;
export type PaperSize = z.infer<typeof paperSchema>;

export type Child = SyncedRecords['children'];
export type Artwork = SyncedRecords['artworks'];
export type Album = SyncedRecords['albums'];
export type Book = SyncedRecords['books'];
export type Exhibition = SyncedRecords['exhibitions'];
export type VoiceNote = SyncedRecords['voiceNotes'];

export const SYNCED_TABLES = Object.keys(syncedSchemas) as SyncedTable[];
