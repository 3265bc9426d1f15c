import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { UserError } from '@/core/base/errors';
import { formatMadeOn, toMadeOn } from '@/core/base/made-on';
import { createBook } from '@/core/books/books';
import { albumPieceIds, createAlbum, setAlbumCover, updateAlbum } from '@/core/library/albums';
import { deleteArtworks, editArtworks, rotatePieces } from '@/core/library/artworks';
import { bylineOf } from '@/core/library/captions';
import { CRAYONS, createChild, deleteChild, updateChild } from '@/core/library/children';
import {
  addPieces,
  ALBUM,
  appendItems,
  COLLECTIONS,
  deleteCollection,
  EXHIBITION,
  movePiece,
  removePieces,
} from '@/core/library/collections';
import { describeLoss } from '@/core/library/loss';
import { copyForSharing } from '@/core/pictures/share';
import { LimitError } from '@/core/pro/limits';
import { SYNCED_TABLES } from '@/core/storage/records';

import { atEveryStep, FAULTS } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary } from '../support/library';

const CHILD = 'sample-child-0';
const FRIDGE = 'sample-album-0';
const child = (name) => ({ name, birthYear: null, colour: CRAYONS.Red });
const album = (name, childId = null) => ({ name, childId });

/** Puts every piece in an album, two books and an exhibition. The first is each cover, and has a voice note. */
async function entangle({ pegline, ids }) {
  await addPieces(pegline, ALBUM, FRIDGE, ids);
  await setAlbumCover(pegline, FRIDGE, ids[0]);
  await updateAlbum(pegline, FRIDGE, album('Fridge door', CHILD));
  for (const title of ['One', 'Two']) await createBook(pegline, { title }, ids);
  await pegline.fileKeeper.withNewFiles(async (newFiles) => {
    const filePath = await newFiles.write('voice', 'm4a', new Uint8Array(8));
    await pegline.store.write((tx) => {
      for (const { id } of tx.all('books')) tx.update('books', id, { coverArtworkId: ids[0] });
      tx.put('voiceNotes', ids[0], { artworkId: ids[0], filePath, durationMs: 1000, createdAt: 1 });
      tx.put('exhibitions', 'show', { name: 'Show', slideSeconds: 5, showCaptions: true, createdAt: 1 });
      appendItems(tx, EXHIBITION, 'show', ids);
    });
  });
}

async function tangledLibrary(pieces = 3) {
  const library = await openLibrary({ pro: true, samples: { pieces } });
  await entangle(library);
  return library;
}

describe('deleting', () => {
  test('a piece takes its list items, voice note and files, and mends each cover that it was', async () => {
    const { pegline, ids, records } = await tangledLibrary();
    await deleteArtworks(pegline, [ids[0]]);
    const left = SYNCED_TABLES.flatMap((table) => [...records()[table].values()]);
    expect(JSON.stringify(left)).not.toContain(ids[0]);
    expect(COLLECTIONS.map(({ table }) => records()[table].size)).toEqual([4, 4, 2]);
    await emptyRecentlyDeleted(pegline);
    expect(await pegline.services.files.list('voice')).toEqual([]);
    await expectWhole(pegline);

    await deleteArtworks(pegline, ids);
    expect(COLLECTIONS.map(({ owners }) => records()[owners].size)).toEqual([3, 2, 1]);
  });

  test('a cover is mended even if its piece is not in the list', async () => {
    const { pegline, ids, records } = await tangledLibrary();
    await pegline.store.write((tx) => tx.update('albums', 'sample-album-1', { coverArtworkId: ids[0] }));
    await deleteArtworks(pegline, [ids[0]]);
    expect(records().albums.get('sample-album-1').coverArtworkId).toBeNull();
  });

  test('the question names what goes', async () => {
    const { ids, records } = await tangledLibrary();
    expect(describeLoss(records(), [ids[0]])).toBe(
      'It is in 1 album, 2 books and 1 exhibition, and has a voice note. You can restore it from Recently Deleted for 30 days.',
    );
    expect(describeLoss(records(), ids.slice(1))).toBe(
      'They are in 3 albums, 2 books and 1 exhibition. You can restore them from Recently Deleted for 30 days.',
    );
  });

  test.each([
    ['keep', [null, 'sample-child-1', null]],
    ['delete', ['sample-child-1']],
  ])('a child, choosing to %s the art, keeps the albums', async (theirArt, childIds) => {
    const { pegline, records } = await tangledLibrary();
    await deleteChild(pegline, CHILD, theirArt);
    expect([...records().artworks.values()].map(({ childId }) => childId)).toEqual(childIds);
    expect(records().albums.get(FRIDGE).childId).toBeNull();
    await expectWhole(pegline);
  });
});

describe('rules', () => {
  test('lengths count characters as a reader does', async () => {
    const { pegline, ids } = await openLibrary({ pro: true, samples: { pieces: 1 } });
    const writes = [
      [40, (text) => createChild(pegline, child(text))],
      [60, (text) => createAlbum(pegline, album(text))],
      [80, (title) => editArtworks(pegline, ids, { title })],
      [1000, (note) => editArtworks(pegline, ids, { note })],
    ];
    for (const [limit, write] of writes) {
      for (const character of ['a', 'e\u0301', '🦖', '👩🏽‍🎨', '🇳🇿']) {
        await write(character.repeat(limit));
        await expect(write(character.repeat(limit + 1))).rejects.toThrow(`Keep it to ${limit} characters.`);
      }
    }
  });

  test('album names are unique whatever their case and spacing, until one is deleted', async () => {
    const { pegline, records } = await openLibrary({ samples: { pieces: 1 } });
    await expect(createAlbum(pegline, album(' FRIDGE door '))).rejects.toThrow('already have');
    await expect(createAlbum(pegline, album('  '))).rejects.toThrow('Enter a name');
    await updateAlbum(pegline, FRIDGE, album('Fridge Door'));
    await deleteCollection(pegline, ALBUM, FRIDGE);
    expect((await createAlbum(pegline, album(' fridge door '))).name).toBe('fridge door');
    expect(records().artworks.size).toBe(1);
  });

  test('a double tap can’t pass a free limit', async () => {
    const { pegline, records } = await openLibrary({ samples: { pieces: 0, children: 0, albums: 9 } });
    const twice = (create) => Promise.all(['A', 'B'].map(create));
    await expect(twice((name) => createChild(pegline, child(name)))).rejects.toThrow(LimitError);
    await expect(twice((name) => createAlbum(pegline, album(name)))).rejects.toThrow(LimitError);
    expect([records().children.size, records().albums.size]).toEqual([1, 10]);
  });
});

test('a piece saved late on 31 December in Los Angeles still reads 31 December in Auckland', async () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  const moment = Date.parse('2024-12-31T23:30:00-08:00');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const { pegline, ids, reopen } = await openLibrary({ samples: { pieces: 1 } });
  await editArtworks(pegline, ids, { madeOn: toMadeOn(moment) });

  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(toMadeOn(moment)).toBe('2025-01-01');
  expect(formatMadeOn((await reopen()).records().artworks.get(ids[0]).madeOn)).toBe('31 December 2024');
});

test('a byline gives the date at its precision, and the age where it is known', () => {
  expect(bylineOf({ madeOn: '2024-03' }, { name: 'Zoë', birthYear: 2020 })).toBe('Zoë, about 4 · March 2024');
  expect(bylineOf({ madeOn: '2024' }, { name: 'Zoë', birthYear: null })).toBe('Zoë · 2024');
});

describe('moving a piece', () => {
  test('writes one row, and none if it stays where it is', async () => {
    const { pegline, ids, records } = await tangledLibrary(4);
    const before = records().albumItems;
    await movePiece(pegline, ALBUM, FRIDGE, ids[3], 99);
    expect(records().albumItems).toBe(before);
    await movePiece(pegline, ALBUM, FRIDGE, ids[3], 1);
    expect(albumPieceIds(records(), FRIDGE)).toEqual([ids[0], ids[3], ids[1], ids[2]]);
    expect([...records().albumItems.values()].filter((item) => item !== before.get(item.id))).toHaveLength(1);
  });

  test('holds when positions tie or run out of room', async () => {
    const { pegline, records, reopen } = await tangledLibrary(4);
    await pegline.store.write((tx) =>
      tx.all('albumItems').forEach(({ id }) => tx.update('albumItems', id, { position: 7 })),
    );
    const order = albumPieceIds(records(), FRIDGE);
    const moves = [
      ...Array(120).fill([3, 2]),
      ...fc.sample(fc.tuple(fc.nat(3), fc.nat(3)), { seed: 5, numRuns: 40 }),
    ];
    for (const [from, to] of moves) {
      await movePiece(pegline, ALBUM, FRIDGE, order[from], to);
      order.splice(to, 0, ...order.splice(from, 1));
      expect(albumPieceIds(records(), FRIDGE)).toEqual(order);
    }
    expect(albumPieceIds((await reopen()).records(), FRIDGE)).toEqual(order);
  });
});

describe('sharing a piece', () => {
  test.each([
    ['Our house', 'Our house by Zoë'],
    ['', 'Artwork by Zoë'],
    ['../a/b: "50%"?\n#1', 'a b 50 1 by Zoë'],
    ['🦖'.repeat(80), '🦖'.repeat(50)],
  ])('names the file readably and safely (%#)', async (title, name) => {
    const { pegline, ids } = await openLibrary({ samples: { pieces: 1 } });
    await editArtworks(pegline, ids, { title, madeOn: '2024-03' });
    expect(await copyForSharing(pegline, ids[0])).toBe(`temp/${name} (2024-03).jpg`);
    expect(await pegline.services.files.list('temp')).toHaveLength(1);
  });

  test('sends a turn that was made a moment ago', async () => {
    const { pegline, ids, records } = await openLibrary({ samples: { pieces: 1 } });
    const { read } = pegline.services.files;
    await copyForSharing(pegline, ids[0]);
    await rotatePieces(pegline, 'artworks', ids);
    const sent = await read(await copyForSharing(pegline, ids[0]));
    const { rotation, imagePath } = records().pictures.get(ids[0]);
    expect([rotation, Buffer.compare(sent, await read(imagePath))]).toEqual([90, 0]);
  });

  test.each(FAULTS)('leaves no copy behind after a %s', (fault) =>
    atEveryStep(fault, {
      library: { samples: { pieces: 1 } },
      act: ({ pegline, ids }) => copyForSharing(pegline, ids[0]),
      check: async ({ pegline }) => expect(await pegline.services.files.list('temp')).toEqual([]),
    }),
  );
});

/** Every edit, given the records that it acts on. */
const EDITS = {
  'edit pieces': (pegline, { pieces, childId }) => editArtworks(pegline, pieces, { childId, tags: ['new'] }),
  'delete a piece': (pegline, { pieces }) => deleteArtworks(pegline, pieces.slice(0, 1)),
  'add a child': (pegline) => createChild(pegline, child('New')),
  'rename a child': (pegline, { childId }) => updateChild(pegline, childId, child('Renamed')),
  'delete a child': (pegline, { childId }) => deleteChild(pegline, childId, 'keep'),
  'delete a child with the art': (pegline, { childId }) => deleteChild(pegline, childId, 'delete'),
  'create an album': (pegline, { childId, place }) => createAlbum(pegline, album(`New ${place}`, childId)),
  'rename an album': (pegline, { albumId, childId }) =>
    updateAlbum(pegline, albumId, album('Renamed', childId)),
  'choose a cover': (pegline, { albumId, pieces }) => setAlbumCover(pegline, albumId, pieces[1]),
  'add pieces': (pegline, { otherAlbumId, pieces }) => addPieces(pegline, ALBUM, otherAlbumId, pieces),
  'remove pieces': (pegline, { kind, listId, pieces }) => removePieces(pegline, kind, listId, pieces),
  'move a piece': (pegline, { kind, listId, pieces, place }) =>
    movePiece(pegline, kind, listId, pieces[0], place),
  'delete a list': (pegline, { kind, listId }) => deleteCollection(pegline, kind, listId),
};

describe.each(['kill', 'full'])('with a fault (%s) at each step, all or nothing is saved', (fault) => {
  const targets = {
    childId: CHILD,
    albumId: FRIDGE,
    otherAlbumId: 'sample-album-2',
    kind: ALBUM,
    listId: FRIDGE,
    place: 1,
  };
  test.each(Object.keys(EDITS))('%s', (name) =>
    atEveryStep(fault, {
      library: { pro: true, samples: { pieces: 2 } },
      prepare: async (library) => {
        await entangle(library);
        return { before: library.records(), shown: library.records };
      },
      act: ({ pegline, ids }) => EDITS[name](pegline, { ...targets, pieces: ids }),
      check: ({ records }, { error, prepared: { before, shown } }) => {
        expect(records()).toEqual(shown());
        expect(shown() === before).toBe(error !== null);
      },
    }),
  );
});

test('after any sequence of edits, no link dangles and files match records', async () => {
  const edits = [
    ...Object.values(EDITS),
    (pegline, { pieces }) => rotatePieces(pegline, 'artworks', pieces.slice(0, 1)),
  ];
  const step = fc.tuple(fc.constantFrom(...edits), fc.nat(59), fc.nat(59));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24 }), async (steps) => {
      const { pegline, records, reopen } = await tangledLibrary(6);
      // Deleted records are picked too, as a sheet that was open during a sync would pick them.
      const pick = (table, n) => {
        const ids = [...pegline.store.rows[table].keys()];
        return ids[n % ids.length];
      };
      for (const [edit, a, b] of steps) {
        const kind = COLLECTIONS[a % COLLECTIONS.length];
        await edit(pegline, {
          kind,
          pieces: [pick('artworks', a), pick('artworks', b)],
          childId: pick('children', b),
          albumId: pick('albums', a),
          otherAlbumId: pick('albums', b),
          listId: pick(kind.owners, b),
          place: b % 7,
        }).catch((error) => expect(error).toBeInstanceOf(UserError));
      }
      await expectWhole(pegline);
      expect((await reopen()).records()).toEqual(records());
    }),
    { seed: 5, numRuns: 20 },
  );
});
