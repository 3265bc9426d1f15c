import { hash } from 'node:crypto';
import { serialize } from 'node:v8';

import memoize from 'lodash/memoize';
import { describe, expect, test } from 'vitest';

import { messageOf } from '@/core/base/errors';
import { isWholePhoto, WHOLE_PHOTO } from '@/core/base/geometry';
import { adjustPiece, rotateAll } from '@/core/scanning/adjustments';
import { addPhotos, discardBatch, listCardIds, listDrafts, saveBatch } from '@/core/scanning/batch';
import { setBinned, undoRetake } from '@/core/scanning/bin';
import { labelsById, startPile } from '@/core/scanning/labels';
import { joinPieces } from '@/core/scanning/pieces';
import { pixels } from '@/dev/node/pixels';

import {
  addPhoto,
  backgroundWork,
  DETAILS,
  fillBatch,
  IMPORT,
  incoming,
  NOT_A_PICTURE,
  photoOfFour,
  smallPhoto,
  widthOfPhoto,
} from '../support/batch';
import { atEveryStep, FAULTS } from '../support/faults';

// Every trial repeats the same pixel jobs, so each is run once.
const run = memoize(pixels.run, (...job) => hash('sha1', serialize(job)));
const library = { wrap: () => ({ pixels: { run } }) };

const widthsIn = (records) => listDrafts(records()).map(({ originalWidth }) => originalWidth);
const twoCards = ({ pegline }) => fillBatch(pegline, 2);

describe.each(FAULTS)('with a fault (%s) at each step', (fault) => {
  test('a shot that was counted is there after reopening, and one that wasn’t is not', () =>
    atEveryStep(fault, {
      library,
      act: ({ pegline }) => fillBatch(pegline, 1),
      check: ({ records }, { error }) => expect(widthsIn(records)).toEqual(error ? [] : [widthOfPhoto(0)]),
    }));

  test('a retake leaves the old shot or the new one in its place', () =>
    atEveryStep(fault, {
      library,
      prepare: twoCards,
      act: ({ pegline }, [replaces]) => pegline.intake.add(incoming(smallPhoto(7), { replaces })),
      check: ({ records }, { error }) =>
        expect(widthsIn(records)).toEqual([error ? 0 : 7, 1].map(widthOfPhoto)),
    }));

  test('a pick is recorded wholly or not at all, and each of its files then arrives', () =>
    atEveryStep(fault, {
      act: ({ pegline }) =>
        addPhotos(
          pegline,
          ['a', 'b'].map((name) => incoming(NOT_A_PICTURE, { ...IMPORT, name })),
        ).then(pegline.intake.settled),
      check: ({ pegline }, { error }) =>
        expect(Object.values(pegline.intake.problems.getState())).toEqual(
          error ? [] : ['“a” is not a picture.', '“b” is not a picture.'],
        ),
    }));

  test('undoing a retake leaves one of its two photos', () =>
    atEveryStep(fault, {
      library,
      prepare: async ({ pegline }) =>
        addPhoto(pegline, smallPhoto(7), { replaces: await addPhoto(pegline, smallPhoto(0)) }),
      act: ({ pegline }, retake) => undoRetake(pegline, retake),
      check: ({ records }, { error }) => expect(widthsIn(records)).toEqual([widthOfPhoto(error ? 7 : 0)]),
    }));

  test('joining pieces leaves all of them or the one, with their photo', () =>
    atEveryStep(fault, {
      library,
      prepare: ({ pegline }) => addPhoto(pegline, photoOfFour()),
      act: ({ pegline }, id) => joinPieces(pegline, id),
      check: ({ records }, { error }) => expect(listDrafts(records())).toHaveLength(error ? 4 : 1),
    }));

  test('a new pile never moves the date of the cards before it', () =>
    atEveryStep(fault, {
      library,
      prepare: ({ pegline }) => startPile(pegline, { madeOn: '2020' }).then(() => fillBatch(pegline, 1)),
      act: ({ pegline }) => startPile(pegline, { madeOn: '2021' }),
      check: ({ pegline, records }, { prepared: [id] }) =>
        expect(labelsById(pegline, records(), id).madeOn).toBe('2020'),
    }));

  test('saving leaves each piece either saved whole or still in the batch', () =>
    atEveryStep(fault, {
      library: { ...library, samples: { pieces: 0, albums: 1 } },
      prepare: async ({ pegline }) => [
        ...(await fillBatch(pegline, 1)),
        await pegline.intake.add(incoming(smallPhoto(1))),
      ],
      act: ({ pegline, records }) =>
        saveBatch(pegline, { ...DETAILS, albumId: [...records().albums.keys()][0] }),
      check({ records }, { error, prepared }) {
        const saved = prepared.filter((id) => records().artworks.has(id));
        expect([...saved, ...listCardIds(records())]).toEqual(prepared);
        expect(records().albumItems.size).toBe(saved.length);
        if (!error) expect(saved).toEqual(prepared);
        else if (fault === 'full') expect(messageOf(error)).toMatch(/^Not enough space/);
      },
    }));

  test('a re-crop leaves the old crop or the new one, with a picture to match', () =>
    atEveryStep(fault, {
      library,
      prepare: ({ pegline }) => fillBatch(pegline, 1).then(() => saveBatch(pegline, DETAILS)),
      act: ({ pegline }, ids) =>
        adjustPiece(pegline, ids[0], () => ({ cropQuad: WHOLE_PHOTO })).then(() => backgroundWork(pegline)),
      check({ records }, { error, prepared: [id] }) {
        expect(isWholePhoto(records().artworks.get(id).cropQuad)).toBe(!error);
        expect(records().pictures.get(id).width === widthOfPhoto(0)).toBe(!error);
      },
    }));

  test('Rotate all turns every card or none', () =>
    atEveryStep(fault, {
      library,
      prepare: twoCards,
      act: ({ pegline }) => rotateAll(pegline, 90),
      check: ({ records }, { error }) =>
        expect([...records().pictures.values()].map(({ rotation }) => rotation)).toEqual(
          error ? [0, 0] : [90, 90],
        ),
    }));

  test.each([
    ['deleting a card', (pegline, ids) => setBinned(pegline, ids.slice(1), true), 1],
    ['discarding the batch', discardBatch, 0],
  ])('%s happens wholly or not at all', (_, remove, left) =>
    atEveryStep(fault, {
      library,
      prepare: twoCards,
      act: ({ pegline }, ids) => remove(pegline, ids),
      check: ({ records }, { error, prepared }) =>
        expect(listCardIds(records())).toEqual(prepared.slice(0, error ? 2 : left)),
    }),
  );
});
