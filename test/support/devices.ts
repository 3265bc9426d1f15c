import { createHash } from 'node:crypto';

import { createCanvas } from '@napi-rs/canvas';
import { expect } from 'vitest';

import { createBook } from '@/core/books/books';
import { addTextPage } from '@/core/books/order';
import { createAlbum } from '@/core/library/albums';
import { createChild } from '@/core/library/children';
import { addPieces, ALBUM, appendItems, EXHIBITION } from '@/core/library/collections';
import type { Pegline } from '@/core/pegline';
import { checksumOf, withChecksum } from '@/core/storage/checksums';
import { writeFile } from '@/core/storage/file-keeper';
import { SYNCED_TABLES } from '@/core/storage/records';
import { filesOf } from '@/core/storage/relations';
import { recordingPath } from '@/core/voice/recording-names';
import { addNote } from '@/core/voice/voice-notes';

import { expectWhole, openLibrary } from './library';
import { createMemorySyncStore } from './memory-sync-store';

let drawn = 0;

/** Adds a piece whose original is a tiny JPEG unlike any other, and returns its id. */
export async function addPiece({ fileKeeper, store, services, pictureMaker }: Pegline, fields = {}) {
  const canvas = createCanvas(32, 24);
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${(++drawn * 47) % 360}, 70%, 60%)`;
  context.fillRect(0, 0, 16 + (drawn % 13), 24 - (drawn % 7));
  const { id } = await fileKeeper.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', canvas.toBuffer('image/jpeg'));
    return store.write((tx) =>
      tx.put('artworks', services.newId(), {
        ...{ originalPath, originalWidth: 32, originalHeight: 24, source: 'scan' },
        ...{ madeOn: '2024-03-17', createdAt: tx.now, ...fields },
      }),
    );
  });
  await pictureMaker.finish(id);
  return id;
}

export const addVoiceNote = ({ fileKeeper, store, services }: Pegline, artworkId: string, sound: string) =>
  fileKeeper.withNewFiles(async (newFiles) => {
    const path = recordingPath(services.newId(), store.rows.artworks.get(artworkId), 1000);
    const filePath = newFiles.claim(withChecksum(path, await checksumOf(services, Buffer.from(sound))));
    await writeFile(services.files, filePath, Buffer.from(sound));
    return store.write((tx) => addNote(tx, services.newId(), { artworkId, filePath, durationMs: 1000 }));
  });

/** Two pieces, and a record in every other table that syncs. Returns the pieces' ids. */
export async function addOneOfEach(pegline: Pegline) {
  const child = await createChild(pegline, { name: 'Zoë', birthYear: 2019, colour: '#2FA7A0' });
  const ids = [
    await addPiece(pegline, { title: 'Our house', childId: child.id, tags: ['home'], note: '“Tall”\n🦕' }),
    await addPiece(pegline, { madeOn: '2023', rotation: 90, favourite: true }),
  ];
  await addVoiceNote(pegline, ids[0], 'the story');
  await addPieces(
    pegline,
    ALBUM,
    (await createAlbum(pegline, { name: 'Fridge', childId: child.id })).id,
    ids,
  );
  const book = await createBook(pegline, { title: 'First book' }, ids);
  await addTextPage(pegline, book.id, { heading: 'Spring', body: 'Houses,\nmostly.' }, ids[1]);
  await pegline.store.write((tx) => {
    const fields = { name: 'Sunday', slideSeconds: 5, showCaptions: true, createdAt: tx.now };
    appendItems(tx, EXHIBITION, tx.put('exhibitions', pegline.services.newId(), fields).id, ids);
  });
  return ids;
}

/** The tables' records, without their stamps, and a digest of each of their files, for comparing two libraries. */
export async function contentsOf({ store, services }: Pegline, tables = SYNCED_TABLES) {
  const contents = { files: {} };
  for (const table of tables) {
    contents[table] = Object.fromEntries(
      [...store.getState()[table]].map(([id, { updatedAt, updatedBy, stamps, ...fields }]) => [id, fields]),
    );
    for (const path of Object.values(contents[table]).flatMap(filesOf))
      contents.files[path] = createHash('sha1')
        .update(await services.files.read(path))
        .digest('hex');
  }
  return contents;
}

/** A Pro library with sync switched on. It syncs only when told to. */
export async function openDevice(syncStore, services = {}) {
  const library = await openLibrary({ pro: true, wrap: () => ({ syncStore, ...services }) });
  await library.pegline.sync.setEnabled(true);
  return library;
}

/** Syncs each in turn, and fails if one stops short. */
export async function syncAll(...devices) {
  for (const { pegline } of devices) {
    await pegline.sync.run();
    const state = pegline.sync.state.getState();
    if (state.phase !== 'idle') throw state.error ?? new Error(`Sync paused: ${state.reason}`);
  }
}

/** Two devices in step, on a clock that ticks at each reading. */
export async function twoDevices() {
  const cloud = createMemorySyncStore();
  let clock = Date.UTC(2026, 0, 1);
  const now = () => (clock += 1000);
  const [a, b] = [await openDevice(cloud, { now }), await openDevice(cloud, { now })];
  const ids = await addOneOfEach(a.pegline);
  await syncAll(a, b);
  return { cloud, a, b, ids };
}

export async function expectSame(a, b) {
  await expectWhole(a.pegline);
  await expectWhole(b.pegline);
  expect(await contentsOf(b.pegline)).toEqual(await contentsOf(a.pegline));
}
