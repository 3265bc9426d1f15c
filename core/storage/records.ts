import { z } from 'zod';

import { isMadeOn } from '../base/made-on';
import { recipeSchema } from '../base/recipe';

export const idSchema = z.string().regex(/^[\w-]{1,200}$/);
export const sourceSchema = z.enum(['scan', 'import']);
export const templateSchema = z.enum(['minimal', 'grid', 'timeline', 'gallery']);
export const paperSchema = z.enum(['letter', 'a4']);
export const bindingSchema = z.enum(['hardcover', 'paperback', 'booklet']);
export const exportKindSchema = z.enum([...bindingSchema.options, 'pages', 'withCover']);
export const coverDesignSchema = z.enum(['single', 'mosaic', 'line']);
export const coverColourSchema = z.enum([
  'linen',
  'rose',
  'sunflower',
  'sage',
  'sky',
  'brick',
  'forest',
  'navy',
  'plum',
]);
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
    /** Null until someone types one: it then follows the book's children and years. */
    subtitle: z.string().nullable().default(null),
    coverArtworkId: id.nullable().default(null),
    coverDesign: coverDesignSchema.default('single'),
    /** Null takes a tint of the child's crayon colour. */
    coverColour: coverColourSchema.nullable().default(null),
    template: templateSchema,
    paper: paperSchema,
    landscape: z.boolean().default(false),
    showCaptions: z.boolean(),
    showStories: z.boolean().default(false),
    titlePage: z.boolean().default(false),
    /** Has a page unless it is empty. */
    dedication: z.string().default(''),
    yearOpeners: z.boolean().default(false),
    closingPage: z.boolean().default(false),
    exportAs: exportKindSchema.default('pages'),
    /** Whether pages for new drawings make up the length that a binding needs. */
    drawingPages: z.boolean().default(false),
    /** A print service's own width, which holds only for the binding and page count that it was given for. */
    typedSpine: z
      .object({ inches: z.number(), binding: bindingSchema, pages: z.int() })
      .nullable()
      .default(null),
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
    /** Overrides the book's `showStories`; null follows it. */
    showStory: z.boolean().nullable().default(null),
    /** Whether it has a gallery page to itself; null gives one to a favourite. */
    ownPage: z.boolean().nullable().default(null),
  }),
  /** A page of the user's own words. Its position counts among those of its book's pieces. */
  textPages: synced.extend({ bookId: id, position, heading: z.string(), body: z.string() }),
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
export type Binding = z.infer<typeof bindingSchema>;
export type ExportKind = z.infer<typeof exportKindSchema>;
export type CoverDesign = z.infer<typeof coverDesignSchema>;
export type CoverColour = z.infer<typeof coverColourSchema>;

export type Child = SyncedRecords['children'];
export type Artwork = SyncedRecords['artworks'];
export type Album = SyncedRecords['albums'];
export type Book = SyncedRecords['books'];
export type BookItem = SyncedRecords['bookPages'];
export type TextPage = SyncedRecords['textPages'];
export type Exhibition = SyncedRecords['exhibitions'];
export type VoiceNote = SyncedRecords['voiceNotes'];

export const SYNCED_TABLES = Object.keys(syncedSchemas) as SyncedTable[];
