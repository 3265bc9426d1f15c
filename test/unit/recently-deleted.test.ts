import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { createAlbum, listAlbums, setAlbumCover } from '@/core/library/albums';
import { deleteArtworks, editArtworks } from '@/core/library/artworks';
import { createChild, deleteChild } from '@/core/library/children';
import { ALBUM, COLLECTIONS, deleteCollection, removePieces } from '@/core/library/collections';
import { daysLeft, purgeExpired } from '@/core/library/countdown';
import { listDeleted, restoreDeleted, undoRemoval } from '@/core/library/recently-deleted';
import { LimitError } from '@/core/pro/limits';
import { measureStorage } from '@/core/storage/storage-used';
import { deleteVoiceNote } from '@/core/voice/voice-notes';
import { nodeFolder } from '@/dev/node/picked-folder';

import { filesUnder, restoreFrom } from '../support/backups';
import { addOneOfEach, addPiece, contentsOf, syncAll, twoDevices } from '../support/devices';
import { atEveryStep, FAULTS } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary, testFolder } from '../support/library';

const DAY = 24 * 60 * 60 * 1000;
const firstId = ({ store }, table) => [...store.getState()[table].keys()][0];

const DELETES = {
  'a piece': (pegline, ids) => deleteArtworks(pegline, [ids[0]]),
  'a voice note': (pegline, ids) => deleteVoiceNote(pegline, ids[0]),
  'a child': (pegline) => deleteChild(pegline, firstId(pegline, 'children'), 'keep'),
  'a child with their art': (pegline) => deleteChild(pegline, firstId(pegline, 'children'), 'delete'),
  ...Object.fromEntries(
    COLLECTIONS.map((kind) => [
      `one of the ${kind.owners}`,
      (pegline) => deleteCollection(pegline, kind, firstId(pegline, kind.owners)),
    ]),
  ),
};

async function furnished() {
  const library = await openLibrary({ pro: true });
  const ids = await addOneOfEach(library.pegline);
  await setAlbumCover(library.pegline, firstId(library.pegline, 'albums'), ids[0]);
  return { ...library, ids, contents: await contentsOf(library.pegline) };
}

test.each(Object.keys(DELETES))(
  '%s comes back whole by Undo, and by Restore on the phone that a backup goes to',
  async (what) => {
    const { pegline, ids, contents } = await furnished();
    const removal = await DELETES[what](pegline, ids);
    await expectWhole(pegline);
    expect(await contentsOf(pegline)).not.toEqual(contents);
    await undoRemoval(pegline, removal);
    expect(await contentsOf(pegline)).toEqual(contents);

    await DELETES[what](pegline, ids);
    const [drive, fresh] = [testFolder(), await openLibrary()];
    await backUp(pegline, nodeFolder(drive));
    await restoreFrom(fresh.pegline, drive);
    const relaunched = await fresh.reopen();
    expect(await contentsOf(relaunched.pegline)).toEqual(await contentsOf(pegline));
    await restoreDeleted(relaunched.pegline, listDeleted(relaunched.records()).slice(0, 1));
    expect(await contentsOf(relaunched.pegline)).toEqual(contents);
  },
);

test('undoing a removal from a list brings back the place and the cover', async () => {
  const { pegline, records, ids, contents } = await furnished();
  const removal = await removePieces(pegline, ALBUM, firstId(pegline, 'albums'), [ids[0]]);
  expect(listAlbums(records())[0].coverArtworkId).toBeNull();
  expect(listDeleted(records())).toEqual([]);
  await undoRemoval(pegline, removal);
  expect(await contentsOf(pegline)).toEqual(contents);
});

test('an album that comes back to a name taken meanwhile leaves both albums distinct', async () => {
  const { pegline, records } = await furnished();
  await DELETES['one of the albums'](pegline);
  await createAlbum(pegline, { name: 'Fridge', childId: null });
  await restoreDeleted(pegline, listDeleted(records()));
  expect(listAlbums(records()).map(({ name }) => name)).toEqual(['Fridge', 'Fridge (2)']);
});

test('what is deleted counts toward no free limit; Restore is held to it, and Undo is not', async () => {
  const { pegline, records } = await openLibrary({ samples: { pieces: 2 } });
  const removal = await deleteChild(pegline, firstId(pegline, 'children'), 'delete');
  await createChild(pegline, { name: 'Mina', birthYear: null, colour: '#4486D9' });
  await expect(restoreDeleted(pegline, listDeleted(records()))).rejects.toBeInstanceOf(LimitError);
  expect(listDeleted(records())).toHaveLength(3);
  await undoRemoval(pegline, removal);
  expect([records().children.size, records().artworks.size]).toEqual([2, 2]);
});

test('what is deleted counts in Storage used until it is purged', async () => {
  const { pegline, ids } = await furnished();
  const { pictures, voiceNotes } = await measureStorage(pegline);
  await deleteArtworks(pegline, ids);
  expect(await measureStorage(pegline)).toMatchObject({
    pictures: 0,
    voiceNotes: 0,
    recentlyDeleted: pictures + voiceNotes,
  });
  await emptyRecentlyDeleted(pegline);
  expect(await measureStorage(pegline)).toMatchObject({ pictures: 0, voiceNotes: 0, recentlyDeleted: 0 });
});

test('once purged, no name, title or note is left in any file of either device, or in the cloud', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  await editArtworks(a.pegline, ids, { note: 'A private story' });
  await syncAll(a, b);
  await deleteArtworks(a.pegline, ids);
  for (const remove of Object.values(DELETES).slice(3)) await remove(a.pegline);
  await emptyRecentlyDeleted(a.pegline);
  await syncAll(a, b);
  const texts = [a, b].flatMap(({ folder }) =>
    filesUnder(folder).map((name) => readFileSync(join(folder, name), 'utf8')),
  );
  for (const text of [...texts, JSON.stringify([...cloud.records.values()])])
    expect(text.match(/Zoë|Our house|Tall|private story|the story|Fridge|First book|Sunday/g)).toBeNull();
  expect(cloud.files.size).toBe(0);
});

test.each(FAULTS)(
  'a purge that meets a %s at any step leaves the piece whole, or nothing to recover',
  (fault) =>
    atEveryStep(fault, {
      library: { samples: { pieces: 1 } },
      prepare: ({ pegline, ids }) => deleteArtworks(pegline, ids),
      act: ({ pegline }) => emptyRecentlyDeleted(pegline),
      check({ pegline, records }, { error }) {
        expect(listDeleted(records())).toHaveLength(error ? 1 : 0);
        expect(pegline.recovery.strays.getState()).toEqual([]);
      },
    }),
);

describe('the 30 days', () => {
  /** Opens the app on each of these days, deleting a piece where it says so. Gives its days left, or null once purged. */
  async function after(...days) {
    let day = 0;
    const { pegline, records } = await openLibrary({
      wrap: () => ({ now: () => Date.UTC(2026, 0, 1) + day * DAY }),
    });
    const id = await addPiece(pegline);
    for (const step of days) {
      if (step === 'delete') await deleteArtworks(pegline, [id]);
      else day = step;
      await purgeExpired(pegline);
    }
    const [item] = listDeleted(records());
    return item ? daysLeft(pegline, item) : null;
  }

  test.each([
    ['ten days on', [0, 'delete', 10], 20],
    ['on the last day', [0, 'delete', 15, 30], 0],
    ['a day later', [0, 'delete', 15, 30, 31], null],
    ['for someone who comes back once a month', [0, 'delete', 35, 70], null],
    ['under a clock that is years fast, and stays so', [0, 'delete', 4000, 4001, 4002], 28],
    ['under a clock that was five weeks fast for a while', [0, 'delete', 35, 35.5, 1, 2], 29],
    ['under a clock that is set back and forth', [0, 'delete', 20, 0, 20, 0, 20, 21], 30],
    ['after a delete under a clock that was years slow', [0, -4000, 'delete', 1, 2], 29],
    ['after a delete under a clock that was five weeks slow', [0, -35, 'delete', 1, 2], 28],
  ])('%s', async (_, days, left) => expect(await after(...days)).toBe(left));
});
