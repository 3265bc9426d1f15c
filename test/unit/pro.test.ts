import { describe, expect, test } from 'vitest';

import { createBook } from '@/core/books/books';
import { createExhibition } from '@/core/exhibitions/exhibitions';
import { createAlbum, updateAlbum } from '@/core/library/albums';
import { CRAYONS, createChild } from '@/core/library/children';
import { ALBUM, deleteCollection } from '@/core/library/collections';
import { isPro } from '@/core/pro/limits';
import { proProduct, purchasePro, refreshEntitlement, restorePro } from '@/core/pro/purchases';
import { deleteVoiceNote } from '@/core/voice/voice-notes';

import { atEveryStep, FAULTS } from '../support/faults';
import { expectWhole, openLibrary } from '../support/library';
import { tell } from '../support/recorder';

const CREATE = {
  children: (pegline, name) => createChild(pegline, { name, birthYear: null, colour: CRAYONS.Red }),
  albums: (pegline, name) => createAlbum(pegline, { name, childId: null }),
  exhibitions: (pegline, name) => createExhibition(pegline, name),
  books: (pegline, title) => createBook(pegline, { title }, []),
};

test.each([
  ['children', 1],
  ['albums', 10],
  ['exhibitions', 1],
  ['books', 2],
])('a burst of new %s stops at %i, until Pro is bought', async (table, limit) => {
  const { pegline, records } = await openLibrary();
  const results = await Promise.allSettled(
    Array.from({ length: 12 }, (_, n) => CREATE[table](pegline, `No. ${n}`)),
  );
  expect(records()[table].size).toBe(limit);
  expect(results.flatMap((result) => (result.status === 'rejected' ? result.reason.limit : []))).toEqual(
    Array(12 - limit).fill(table),
  );
  await purchasePro(pegline);
  await CREATE[table](pegline, 'One more');
  expect(records()[table].size).toBe(limit + 1);
});

describe('billing', () => {
  test.each([
    ['cancelled', 'The purchase was cancelled.'],
    ['failed', 'The payment was declined.'],
    ['unreachable', 'The store can’t be reached.'],
  ] as const)('a purchase that is %s says why and changes nothing', async (answer, reason) => {
    const { pegline, billing } = await openLibrary();
    const before = pegline.settings.getState();
    await billing.set({ answer });
    await expect(purchasePro(pegline)).rejects.toThrow(reason);
    expect(pegline.settings.getState()).toEqual(before);
  });

  test('Restore finds a purchase, or says that there is none', async () => {
    const { pegline, billing } = await openLibrary();
    await expect(restorePro(pegline)).rejects.toThrow('no Pro purchase');
    await billing.set({ owned: true });
    await restorePro(pegline);
    expect(isPro(pegline)).toBe(true);
  });

  test('Pro stays while the store is unreachable, also after a restart', async () => {
    const library = await openLibrary({ pro: true });
    await library.billing.set({ owned: false, answer: 'unreachable' });
    const { pegline } = await library.reopen();
    await expect(restorePro(pegline)).rejects.toThrow('can’t be reached');
    expect(isPro(pegline)).toBe(true);
  });

  test('a slow answer from before a purchase does not undo it', async () => {
    const { pegline, billing } = await openLibrary();
    const stale = await billing.currentEntitlement();
    let answer;
    billing.currentEntitlement = () => new Promise((resolve) => (answer = resolve));
    const refreshing = refreshEntitlement(pegline);
    await purchasePro(pegline);
    answer(stale);
    await refreshing;
    expect(isPro(pegline)).toBe(true);
  });

  test.each(FAULTS)(
    'a purchase that meets a fault (%s) while it is noted is there at the next launch',
    (fault) =>
      atEveryStep(fault, {
        act: ({ pegline }) => purchasePro(pegline),
        check: ({ pegline }) => expect(isPro(pegline)).toBe(true),
      }),
  );

  test('a build with no store says so', async () => {
    const { pegline } = await openLibrary({ wrap: () => ({ billing: undefined }) });
    for (const ask of [proProduct, purchasePro, restorePro])
      await expect(ask(pegline)).rejects.toThrow("Purchases aren't available in this build");
  });
});

test('after a lapse everything stays, and only new records over the limits are blocked', async () => {
  const paid = await openLibrary({ pro: true, samples: { pieces: 3, children: 3, albums: 12 } });
  await tell(paid, paid.ids[0], 'a story');
  const lapsed = await paid.reopen({ pro: false });
  const { pegline, records } = lapsed;
  expect(['children', 'albums', 'voiceNotes'].map((table) => records()[table].size)).toEqual([3, 12, 1]);
  await expectWhole(pegline);

  await expect(CREATE.children(pegline, 'Fourth')).rejects.toMatchObject({ limit: 'children' });
  await expect(CREATE.albums(pegline, 'Thirteenth')).rejects.toMatchObject({ limit: 'albums' });
  await expect(tell(lapsed, paid.ids[0], 'another')).rejects.toMatchObject({ limit: 'voiceNotes' });

  const [kept, ...others] = records().albums.keys();
  await updateAlbum(pegline, kept, { name: 'Renamed', childId: null });
  await CREATE.exhibitions(pegline, 'First');
  await deleteVoiceNote(pegline, paid.ids[0]);
  for (const id of others.slice(0, 3)) await deleteCollection(pegline, ALBUM, id);
  await CREATE.albums(pegline, 'Tenth');
  expect(['exhibitions', 'albums', 'voiceNotes'].map((table) => records()[table].size)).toEqual([1, 10, 0]);
});
