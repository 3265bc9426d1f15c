import { describe, expect, test } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { deleteArtworks, editArtworks, voiceNoteOf } from '@/core/library/artworks';
import { createChild, deleteChild } from '@/core/library/children';
import { COLLECTIONS, deleteCollection } from '@/core/library/collections';
import { listDeleted, restoreDeleted } from '@/core/library/recently-deleted';
import { nodeFolder } from '@/dev/node/picked-folder';

import { restoreFrom } from '../support/backups';
import {
  addPiece,
  addVoiceNote,
  contentsOf,
  expectSame,
  openDevice,
  syncAll,
  twoDevices,
} from '../support/devices';
import { emptyRecentlyDeleted, testFolder } from '../support/library';

async function backUpTo({ pegline }, drive = testFolder()) {
  await backUp(pegline, nodeFolder(drive));
  return drive;
}

describe.each(['A', 'B'])('when %s syncs first', (first) => {
  async function meet(a, b) {
    await syncAll(...(first === 'A' ? [a, b, a, b] : [b, a, b, a]));
    await expectSame(a, b);
  }

  test('edits to different fields both stay, and on one field the newer wins', async () => {
    const { a, b, ids } = await twoDevices();
    await editArtworks(b.pegline, [ids[0]], { note: 'Typed on B', title: 'Earlier' });
    await editArtworks(a.pegline, [ids[0]], { favourite: true, title: 'Later' });
    await meet(a, b);
    expect(a.records().artworks.get(ids[0])).toMatchObject({
      note: 'Typed on B',
      favourite: true,
      title: 'Later',
    });
  });

  test('art whose child is deleted elsewhere loses only its child', async () => {
    const { a, b, ids } = await twoDevices();
    const [childId] = a.records().children.keys();
    await editArtworks(a.pegline, ids, { childId });
    await syncAll(a, b);
    await editArtworks(b.pegline, [ids[0]], { title: 'Edited' });
    await deleteArtworks(b.pegline, [ids[1]]);
    await deleteChild(a.pegline, childId, 'keep');
    await meet(a, b);
    expect([...a.records().artworks.values()]).toMatchObject([{ title: 'Edited', childId: null }]);
  });

  describe.each([
    ['deleted', async () => {}],
    ['purged', emptyRecentlyDeleted],
  ])('what A has %s', (_, afterwards) => {
    const restoreAll = ({ pegline, records }) =>
      restoreDeleted(
        pegline,
        listDeleted(records()).filter(({ table }) => table !== 'voiceNotes'),
      );

    test.each(COLLECTIONS)('and B has edited is whole, for $owners', async (kind) => {
      const { a, b, ids } = await twoDevices();
      const [id] = a.records()[kind.owners].keys();
      const edit = { [kind.owners === 'books' ? 'title' : 'name']: 'Renamed' };
      await deleteCollection(a.pegline, kind, id);
      await b.pegline.store.write((tx) => tx.update(kind.owners, id, edit));
      await afterwards(a.pegline);
      await meet(a, b);
      await restoreAll(a);
      expect(a.records()[kind.owners].get(id)).toMatchObject(edit);
      expect(kind.items(a.records(), id).map(({ artworkId }) => artworkId)).toEqual(ids);
    });

    test('and B has retitled is whole, with its voice note and its places', async () => {
      const { a, b, ids } = await twoDevices();
      await deleteArtworks(a.pegline, [ids[0]]);
      await editArtworks(b.pegline, [ids[0]], { title: 'Keep this' });
      const contents = await contentsOf(b.pegline);
      await afterwards(a.pegline);
      await meet(a, b);
      await restoreAll(a);
      expect(await contentsOf(a.pegline)).toEqual(contents);
    });

    test('keeps a recording that B had made for it', async () => {
      const { a, b, ids } = await twoDevices();
      const { filePath } = await addVoiceNote(b.pegline, ids[1], 'only once');
      await deleteArtworks(a.pegline, [ids[1]]);
      await afterwards(a.pegline);
      await meet(a, b);
      await restoreAll(a);
      expect(voiceNoteOf(a.records(), ids[1])).toMatchObject({ filePath });
    });
  });
});

test('a partner’s backup brings their edit, and erases none made here', async () => {
  const { a, b, ids } = await twoDevices();
  await editArtworks(b.pegline, [ids[0]], { note: 'Typed on B' });
  await editArtworks(a.pegline, [ids[0]], { favourite: true });
  await deleteArtworks(a.pegline, [ids[1]]);
  await restoreFrom(b.pegline, await backUpTo(a));
  expect([...b.records().artworks.values()]).toMatchObject([
    { note: 'Typed on B', favourite: true },
    { id: ids[1] },
  ]);
});

test.each([
  ['deleted', async () => {}],
  ['purged', emptyRecentlyDeleted],
])(
  'pieces %s after a backup stay on a new phone that restores it and then syncs, even with a slow clock',
  async (_, afterwards) => {
    const { cloud, a, ids } = await twoDevices();
    const [drive, contents] = [await backUpTo(a), await contentsOf(a.pegline)];
    await deleteArtworks(a.pegline, ids);
    await afterwards(a.pegline);
    await syncAll(a);
    const fresh = await openDevice(cloud, { now: () => Date.UTC(2001, 0, 1) });
    await restoreFrom(fresh.pegline, drive);
    await syncAll(fresh, a);
    expect(await contentsOf(fresh.pegline)).toEqual(contents);
    await expectSame(a, fresh);
  },
);

test.each(['restore', 'sync'])('a child named at onboarding is the same child after a %s', async (way) => {
  const { cloud, a } = await twoDevices();
  const fresh = await openDevice(cloud);
  const named = await createChild(fresh.pegline, { name: 'zoe ', birthYear: null, colour: '#DE5246' });
  const id = await addPiece(fresh.pegline, { childId: named.id });
  await (way === 'sync' ? syncAll(fresh) : restoreFrom(fresh.pegline, await backUpTo(a)));
  const children = [...fresh.records().children.values()];
  expect(children).toMatchObject([{ name: 'Zoë', birthYear: 2019 }]);
  await syncAll(fresh, a);
  await expectSame(a, fresh);
  expect(a.records().artworks.get(id).childId).toBe(children[0].id);
});
