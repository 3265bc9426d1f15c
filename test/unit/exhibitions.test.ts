import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createExhibition,
  describeExhibition,
  listExhibitions,
  updateExhibition,
} from '@/core/exhibitions/exhibitions';
import { slideAt, slidesAround } from '@/core/exhibitions/slides';
import { deleteArtworks } from '@/core/library/artworks';
import { addPieces, deleteCollection, EXHIBITION, movePiece, removePieces } from '@/core/library/collections';

import { atEveryStep, FAULTS } from '../support/faults';
import { openLibrary } from '../support/library';

const THREE = { pro: true, samples: { pieces: 3 } };

async function hang({ pegline, ids }) {
  const { id } = await createExhibition(pegline, 'Spring');
  await addPieces(pegline, EXHIBITION, id, ids);
  return { id, ids };
}

/** Each exhibition as "name seconds order". */
const shown = ({ records }, ids) =>
  listExhibitions(records())
    .map(({ id, name, slideSeconds }) => {
      const order = EXHIBITION.items(records(), id).map(({ artworkId }) => ids.indexOf(artworkId));
      return `${name} ${slideSeconds} [${order}]`;
    })
    .sort();

test('an exhibition starts at five seconds with captions, and takes only 3 to 15', async () => {
  const { pegline, records } = await openLibrary();
  await expect(createExhibition(pegline, '  ')).rejects.toThrow('Enter a name.');
  await expect(createExhibition(pegline, 'x'.repeat(61))).rejects.toThrow('Keep it to 60 characters.');
  const { id, ...created } = await createExhibition(pegline, ' Zoë’s <show> ');
  expect(created).toMatchObject({ name: 'Zoë’s <show>', slideSeconds: 5, showCaptions: true });

  for (const slideSeconds of [2, 16, 4.5, NaN])
    await expect(updateExhibition(pegline, id, { slideSeconds })).rejects.toThrow(
      'Choose from 3 to 15 seconds.',
    );
  for (const slideSeconds of [3, 15]) {
    await updateExhibition(pegline, id, { slideSeconds });
    expect(records().exhibitions.get(id)).toMatchObject({ name: 'Zoë’s <show>', slideSeconds });
  }
});

test('an exhibition whose art is deleted stays, empty', async () => {
  const library = await openLibrary(THREE);
  await hang(library);
  await deleteArtworks(library.pegline, library.ids);
  expect(shown(library, library.ids)).toEqual(['Spring 5 []']);
});

test.each([
  [0, 5, 'Empty'],
  [1, 5, '1 piece · 5 s'],
  [12, 5, '12 pieces · 1 min'],
  [14, 5, '14 pieces · 1 min 10 s'],
  [501, 15, '501 pieces · 2 h 5 min'],
])('%i pieces at %i seconds read “%s”', (pieces, seconds, text) =>
  expect(describeExhibition(pieces, seconds)).toBe(text),
);

test('a slideshow loops both ways, with the next and last slides loaded and never more than three', () => {
  expect([-4, -1, 0, 2, 3, 7].map((step) => slideAt(step, 3))).toEqual([2, 2, 0, 2, 0, 1]);
  fc.assert(
    fc.property(fc.integer({ min: -9999, max: 9999 }), fc.integer({ min: 1, max: 500 }), (step, count) => {
      const loaded = slidesAround(step, count);
      expect(loaded).toHaveLength(Math.min(3, count));
      for (const offset of [-1, 0, 1]) expect(loaded).toContain(slideAt(step + offset, count));
    }),
    { seed: 6 },
  );
});

describe.each(FAULTS)('with a fault (%s) at each step, it is all or nothing to', (fault) => {
  test.each([
    ['create', (pegline) => createExhibition(pegline, 'Winter'), ['Spring 5 [0,1,2]', 'Winter 5 []']],
    [
      'edit',
      (pegline, { id }) => updateExhibition(pegline, id, { name: 'May', slideSeconds: 9 }),
      ['May 9 [0,1,2]'],
    ],
    [
      'reorder',
      (pegline, { id, ids }) => movePiece(pegline, EXHIBITION, id, ids[0], 2),
      ['Spring 5 [1,2,0]'],
    ],
    [
      'take a piece down',
      (pegline, { id, ids }) => removePieces(pegline, EXHIBITION, id, [ids[1]]),
      ['Spring 5 [0,2]'],
    ],
    ['delete', (pegline, { id }) => deleteCollection(pegline, EXHIBITION, id), []],
  ])('%s', (_name, act, after) =>
    atEveryStep(fault, {
      library: THREE,
      prepare: hang,
      act: ({ pegline }, prepared) => act(pegline, prepared),
      check(library, { error, prepared }) {
        expect(shown(library, prepared.ids)).toEqual(error ? ['Spring 5 [0,1,2]'] : after);
        expect(library.records().artworks.size).toBe(3);
      },
    }),
  );
});
