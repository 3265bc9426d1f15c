import { UserError } from '../errors';
import type { Database } from '../services';
import { inTransaction } from './sql';

const VERSIONED = `id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL, updatedBy TEXT NOT NULL,
  deleted BOOLEAN NOT NULL`;
const RECIPE = `originalPath TEXT NOT NULL, originalWidth INTEGER NOT NULL, originalHeight INTEGER NOT NULL,
  cropQuad JSON_TEXT NOT NULL, rotation INTEGER NOT NULL, brighten BOOLEAN NOT NULL`;

/** Migration N takes `user_version` from N − 1 to N. A released migration is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE children (${VERSIONED}, name TEXT NOT NULL, birthYear INTEGER, colour TEXT NOT NULL,
    createdAt INTEGER NOT NULL);
  CREATE TABLE artworks (${VERSIONED}, ${RECIPE}, childId TEXT, title TEXT NOT NULL, madeOn TEXT NOT NULL,
    favourite BOOLEAN NOT NULL, note TEXT NOT NULL, tags JSON_TEXT NOT NULL, source TEXT NOT NULL,
    createdAt INTEGER NOT NULL);
  CREATE TABLE albums (${VERSIONED}, name TEXT NOT NULL, childId TEXT, coverArtworkId TEXT,
    createdAt INTEGER NOT NULL);
  CREATE TABLE books (${VERSIONED}, title TEXT NOT NULL, subtitle TEXT NOT NULL, coverArtworkId TEXT,
    template TEXT NOT NULL, paper TEXT NOT NULL, showCaptions BOOLEAN NOT NULL, lastExportAt INTEGER,
    exportCount INTEGER NOT NULL, createdAt INTEGER NOT NULL);
  CREATE TABLE exhibitions (${VERSIONED}, name TEXT NOT NULL, slideSeconds INTEGER NOT NULL,
    showCaptions BOOLEAN NOT NULL, createdAt INTEGER NOT NULL);
  CREATE TABLE albumItems (${VERSIONED}, albumId TEXT NOT NULL, artworkId TEXT NOT NULL, position REAL NOT NULL);
  CREATE TABLE bookPages (${VERSIONED}, bookId TEXT NOT NULL, artworkId TEXT NOT NULL, position REAL NOT NULL,
    showCaption BOOLEAN);
  CREATE TABLE exhibitionItems (${VERSIONED}, exhibitionId TEXT NOT NULL, artworkId TEXT NOT NULL,
    position REAL NOT NULL);
  CREATE TABLE voiceNotes (${VERSIONED}, artworkId TEXT NOT NULL, filePath TEXT NOT NULL,
    durationMs INTEGER NOT NULL, createdAt INTEGER NOT NULL);

  CREATE TABLE shots (id TEXT PRIMARY KEY NOT NULL, position REAL NOT NULL, source TEXT NOT NULL,
    name TEXT NOT NULL, rawPath TEXT NOT NULL, precropped BOOLEAN NOT NULL, replaces TEXT,
    autoCrop BOOLEAN NOT NULL, rotation INTEGER NOT NULL, brighten BOOLEAN NOT NULL);
  CREATE TABLE drafts (id TEXT PRIMARY KEY NOT NULL, ${RECIPE}, position REAL NOT NULL, source TEXT NOT NULL,
    foundQuad JSON_TEXT, doubtful BOOLEAN NOT NULL, takenOn TEXT, binned BOOLEAN NOT NULL);
  CREATE TABLE batchChoices (id TEXT PRIMARY KEY NOT NULL, childId TEXT, albumId TEXT, madeOn TEXT,
    ownDates BOOLEAN NOT NULL);
  CREATE TABLE pictures (id TEXT PRIMARY KEY NOT NULL, imagePath TEXT NOT NULL, thumbPath TEXT NOT NULL,
    width INTEGER NOT NULL, height INTEGER NOT NULL, rotation INTEGER NOT NULL, cropKey TEXT NOT NULL);
  CREATE TABLE syncMarks (id TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `,
];

export async function migrate(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.all<{ user_version: number }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new UserError('This library was saved by a newer version of Pegline. Update the app to open it.');
  }
  // The whole file is read at launch, and larger pages take fewer reads.
  await database.exec('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL');
  for (let next = version; next < MIGRATIONS.length; next++) {
    await inTransaction(database, () =>
      database.exec(`${MIGRATIONS[next]} PRAGMA user_version = ${next + 1}`),
    );
  }
}
