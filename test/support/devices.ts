import { createHash } from 'node:crypto';

import { createCanvas } from '@napi-rs/canvas';

import { createBook } from '@/core/books/books';
import { createAlbum } from '@/core/library/albums';
import { createChild } from '@/core/library/children';
import { addPieces, ALBUM, appendItems, EXHIBITION } from '@/core/library/collections';
import type { Pegline } from '@/core/pegline';
import { WHOLE_PHOTO } from '@/core/pictures/geometry';
import { filesOf, SYNCED_TABLES } from '@/core/storage/records';

import { openLibrary } from './library';

let drawn = 0;

/** Adds a piece whose original is a tiny JPEG unlike any other, and returns its id. */
export async function addPiece({ vault, store, services, darkroom }: Pegline, fields = {}) {
  const canvas = createCanvas(32, 24);
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${(++drawn * 47) % 360}, 70%, 60%)`;
  context.fillRect(0, 0, 16 + (drawn % 13), 24);
  const { id } = await vault.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', canvas.toBuffer('image/jpeg'));
    return store.write((tx) =>
      tx.put('artworks', services.newId(), {
        ...{ originalPath, originalWidth: 32, originalHeight: 24, cropQuad: WHOLE_PHOTO, rotation: 0 },
        ...{
          brighten: false,
          childId: null,
          title: '',
          note: '',
          tags: [],
          favourite: false,
          source: 'scan',
        },
        ...{ madeOn: '2024-03-17', createdAt: tx.now, ...fields },
      }),
    );
  });
  await darkroom.finish(id);
  return id;
}

export const addVoiceNote = ({ vault, store }: Pegline, artworkId: string, sound: string) =>
  vault.withNewFiles(async (newFiles) => {
    const filePath = await newFiles.write('voice', 'm4a', Buffer.from(sound));
    return store.write((tx) =>
      tx.put('voiceNotes', artworkId, { artworkId, filePath, durationMs: 1000, createdAt: tx.now }),
    );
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
  await createBook(pegline, { title: 'First book' }, ids);
  await pegline.store.write((tx) => {
    const fields = { name: 'Sunday', slideSeconds: 5, showCaptions: true, createdAt: tx.now };
    appendItems(tx, EXHIBITION, tx.put('exhibitions', pegline.services.newId(), fields).id, ids);
  });
  return ids;
}

/** The tables' records and a digest of each of their files, for comparing two libraries. */
export async function contentsOf({ store, services }: Pegline, tables = SYNCED_TABLES) {
  const contents = { files: {} };
  for (const table of tables) {
    contents[table] = Object.fromEntries(store.getState()[table]);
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
