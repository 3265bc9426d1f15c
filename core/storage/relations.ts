import groupBy from 'lodash/groupBy';

import type { SyncedTable } from './records';
import type { Records, ShownTable, Table } from './tables';

/** A field that holds another record's id, and what becomes of its record when that other one goes. */
export type Link = {
  [From in ShownTable]: {
    from: From;
    field: keyof Records[From];
    to: SyncedTable;
    /**
     * While the other record is deleted, this one is hidden, or shows the field as null. Nothing is written to it,
     * so a restore brings all of it back, and a delete can't overrule another device's edit.
     */
    whileDeleted: 'hide' | 'unlink' | 'show';
    /** It holds words, sound or pictures, so it is purged with the other record. */
    purgedWithIt?: true;
    /** The link also lapses when the piece is taken out of this list. */
    listedIn?: SyncedTable;
  };
}[ShownTable];

const LINKS: Link[] = [
  { from: 'artworks', field: 'childId', to: 'children', whileDeleted: 'unlink' },
  { from: 'albums', field: 'childId', to: 'children', whileDeleted: 'unlink' },
  { from: 'albums', field: 'coverArtworkId', to: 'artworks', whileDeleted: 'unlink', listedIn: 'albumItems' },
  { from: 'books', field: 'coverArtworkId', to: 'artworks', whileDeleted: 'unlink', listedIn: 'bookPages' },
  { from: 'albumItems', field: 'albumId', to: 'albums', whileDeleted: 'hide' },
  { from: 'albumItems', field: 'artworkId', to: 'artworks', whileDeleted: 'hide' },
  { from: 'bookPages', field: 'bookId', to: 'books', whileDeleted: 'hide' },
  { from: 'bookPages', field: 'artworkId', to: 'artworks', whileDeleted: 'hide' },
  { from: 'textPages', field: 'bookId', to: 'books', whileDeleted: 'hide', purgedWithIt: true },
  { from: 'exhibitionItems', field: 'exhibitionId', to: 'exhibitions', whileDeleted: 'hide' },
  { from: 'exhibitionItems', field: 'artworkId', to: 'artworks', whileDeleted: 'hide' },
  { from: 'voiceNotes', field: 'artworkId', to: 'artworks', whileDeleted: 'hide', purgedWithIt: true },
  { from: 'pictures', field: 'id', to: 'artworks', whileDeleted: 'show', purgedWithIt: true },
  { from: 'shots', field: 'childId', to: 'children', whileDeleted: 'unlink' },
  { from: 'drafts', field: 'childId', to: 'children', whileDeleted: 'unlink' },
  { from: 'batchChoices', field: 'childId', to: 'children', whileDeleted: 'unlink' },
  { from: 'batchChoices', field: 'albumId', to: 'albums', whileDeleted: 'unlink' },
];

const NO_LINKS: Link[] = [];
const [outgoing, incoming] = [groupBy(LINKS, 'from'), groupBy(LINKS, 'to')];

export const linksFrom = (table: Table): Link[] => outgoing[table] ?? NO_LINKS;
export const linksTo = (table: Table): Link[] => incoming[table] ?? NO_LINKS;

export const linkedId = (record: object, { field }: Link): string | null =>
  (record as Record<string, string | null>)[field] ?? null;

/** A piece's place in a list. It is the same on every device, so adding one piece on two of them makes one item. */
export const itemId = (ownerId: string, artworkId: string): string => `${ownerId}_${artworkId}`;

/** The fields that name files, with the folder that each file is in. */
export const FILE_FIELDS = {
  rawPath: 'inbox',
  originalPath: 'originals',
  imagePath: 'pictures',
  thumbPath: 'thumbs',
  filePath: 'voice',
} as const;

type FileField = keyof typeof FILE_FIELDS;
type WithFiles = { id: string } & Partial<Record<FileField, string>>;

const fileFields = Object.keys(FILE_FIELDS) as FileField[];

export const filesOf = (record: WithFiles): string[] => fileFields.flatMap((field) => record[field] ?? []);

export const folderOf = (path: string): string => path.slice(0, path.indexOf('/'));

/** Whether each path in a record from outside names a plain file, directly inside its own folder. */
export const hasSoundPaths = (record: WithFiles): boolean =>
  fileFields.every((field) => {
    const path = record[field];
    return path === undefined || /^(\w+)\/[\w-]{1,200}\.\w{1,8}$/.exec(path)?.[1] === FILE_FIELDS[field];
  });

/** Pictures and thumbnails can be made again. Nothing else can. */
export const canBeRemade = (path: string): boolean => /^(pictures|thumbs)\//.test(path);
