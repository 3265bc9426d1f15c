import { z } from 'zod';

import { isMadeOn } from '../library/made-on';

const id = z.string().min(1);
/** Milliseconds since 1970. */
const instant = z.number().int();
const position = z.number();
const pixels = z.number().int().positive();
const point = z.object({ x: z.number(), y: z.number() });
const quad = z.tuple([point, point, point, point]);
const rotation = z.literal([0, 90, 180, 270]);
const source = z.enum(['scan', 'import']);

export const templateSchema = z.enum(['minimal', 'grid', 'timeline']);
export const paperSchema = z.enum(['letter', 'a4']);

/** What every record that syncs carries. `updatedBy` is the device, which settles ties. */
const versioned = z.object({ id, updatedAt: instant, updatedBy: z.string(), deleted: z.boolean() });

/** An uncropped photo, and how the piece's picture is made from it. */
const recipe = z.object({
  originalPath: z.string(),
  originalWidth: pixels,
  originalHeight: pixels,
  cropQuad: quad,
  rotation,
  brighten: z.boolean(),
});

/** The records that sync and are backed up, parents before the records that point at them. */
export const syncedSchemas = {
  children: versioned.extend({
    name: z.string(),
    birthYear: z.number().int().nullable(),
    colour: z.string(),
    createdAt: instant,
  }),
  artworks: versioned.extend({
    ...recipe.shape,
    childId: id.nullable(),
    title: z.string(),
    madeOn: z.string().refine(isMadeOn),
    favourite: z.boolean(),
    note: z.string(),
    tags: z.array(z.string()),
    source,
    createdAt: instant,
  }),
  albums: versioned.extend({
    name: z.string(),
    childId: id.nullable(),
    coverArtworkId: id.nullable(),
    createdAt: instant,
  }),
  books: versioned.extend({
    title: z.string(),
    subtitle: z.string(),
    coverArtworkId: id.nullable(),
    template: templateSchema,
    paper: paperSchema,
    showCaptions: z.boolean(),
    lastExportAt: instant.nullable(),
    exportCount: z.number().int(),
    createdAt: instant,
  }),
  exhibitions: versioned.extend({
    name: z.string(),
    slideSeconds: z.number().int(),
    showCaptions: z.boolean(),
    createdAt: instant,
  }),
  albumItems: versioned.extend({ albumId: id, artworkId: id, position }),
  /** `showCaption` overrides the book's `showCaptions`; null follows it. */
  bookPages: versioned.extend({ bookId: id, artworkId: id, position, showCaption: z.boolean().nullable() }),
  exhibitionItems: versioned.extend({ exhibitionId: id, artworkId: id, position }),
  /** A note's id is its artwork's, so two devices can't give one piece two notes. */
  voiceNotes: versioned.extend({
    artworkId: id,
    filePath: z.string(),
    durationMs: z.number().int(),
    createdAt: instant,
  }),
};

export type SyncedTable = keyof typeof syncedSchemas;
export type SyncedRecords = { [T in SyncedTable]: z.infer<(typeof syncedSchemas)[T]> };
export type Versioned = z.infer<typeof versioned>;
export type Recipe = z.infer<typeof recipe>;
export type Rotation = z.infer<typeof rotation>;
export type Source = z.infer<typeof source>;
export type Template = z.infer<typeof templateSchema>;
export type Paper = z.infer<typeof paperSchema>;

export type Child = SyncedRecords['children'];
export type Artwork = SyncedRecords['artworks'];
export type Album = SyncedRecords['albums'];
export type Book = SyncedRecords['books'];
export type Exhibition = SyncedRecords['exhibitions'];
export type VoiceNote = SyncedRecords['voiceNotes'];

/** A photo as it came from the camera or the picker: safe on disk, not yet looked at. */
export interface Shot {
  id: string;
  position: number;
  source: Source;
  /** What the user knows it by, should it turn out unreadable. */
  name: string;
  rawPath: string;
  /** The system's scanner has cropped it already. */
  precropped: boolean;
  /** The draft that this retake replaces. That draft is kept until the retake has proved readable. */
  replaces: string | null;
  /** How its draft will start, so that a command for the whole batch also reaches the shots still waiting. */
  autoCrop: boolean;
  rotation: Rotation;
  brighten: boolean;
}

/** A shot in Review. It keeps the shot's id, and hands that id and its files on to the artwork. */
export interface Draft extends Recipe {
  id: string;
  position: number;
  source: Source;
  /** The edge finder's outline, or null where it saw no sheet. */
  foundQuad: Recipe['cropQuad'] | null;
  doubtful: boolean;
  /** The day that the photo's metadata gave. */
  takenOn: string | null;
  /** Deleted in Review, and kept for now so that this can be undone. */
  binned: boolean;
}

/** What was chosen in Review for the whole batch. There is at most one. */
export interface BatchChoices {
  id: string;
  childId: string | null;
  albumId: string | null;
  /** Null stands for the day of saving. */
  madeOn: string | null;
  /** A photo that says when it was taken gets that date. */
  ownDates: boolean;
}

/** The straightened picture and thumbnail of the draft or artwork with the same id. */
export interface Picture {
  id: string;
  imagePath: string;
  thumbPath: string;
  width: number;
  height: number;
  /** The turn that the files already hold. */
  rotation: Rotation;
  /** The rest of the recipe that they were made by. */
  cropKey: string;
}

/** Something that sync must remember across restarts, committed together with the records it concerns. */
export interface SyncMark {
  id: string;
  value: string;
}

/** Every table. Those beyond the synced ones stay on this device. */
export interface Records extends SyncedRecords {
  shots: Shot;
  drafts: Draft;
  batchChoices: BatchChoices;
  pictures: Picture;
  syncMarks: SyncMark;
}

export type Table = keyof Records;

export const SYNCED_TABLES = Object.keys(syncedSchemas) as SyncedTable[];
export const TABLES: Table[] = [...SYNCED_TABLES, 'shots', 'drafts', 'batchChoices', 'pictures', 'syncMarks'];

export const isSynced = (table: Table): table is SyncedTable => table in syncedSchemas;

const FILE_FIELDS = ['rawPath', 'originalPath', 'imagePath', 'thumbPath', 'filePath'] as const;

/** The files that a record owns. */
export function filesOf(
  record: { id: string } & Partial<Record<(typeof FILE_FIELDS)[number], string>>,
): string[] {
  return FILE_FIELDS.flatMap((field) => record[field] ?? []);
}
