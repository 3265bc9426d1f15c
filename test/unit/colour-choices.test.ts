import { expect, test } from 'vitest';

import { describeChoice } from '@/components/colour/choices';
import { UNTOUCHED } from '@/core/base/recipe';
import { needsColourCheck, setColour, setColours, sharedColour } from '@/core/pictures/colour';
import { hintFrom, shareLight } from '@/core/pictures/colour-batch';
import { dimPieces } from '@/core/pictures/colour-dim';
import { saveBatch } from '@/core/scanning/batch';
import { photograph } from '@/dev/light/scene';
import { pixels } from '@/dev/node/pixels';

import { backgroundWork, DETAILS, incoming } from '../support/batch';
import { openLibrary } from '../support/library';

async function batchOf(...scenes) {
  const { pegline } = await openLibrary();
  const ids: string[] = [];
  for (const [sheet, light] of scenes)
    ids.push(await pegline.intake.add(incoming(photograph({ sheet, light, table: 'wood' }).photo)));
  await backgroundWork(pegline);
  return { pegline, ids, records: pegline.store.getState };
}

test('a doubtful card is marked until a choice is made, Auto included', async () => {
  const { pegline, ids, records } = await batchOf(['pale blue paper', 'even']);
  expect(needsColourCheck(records(), ids[0])).toBe(true);
  await setColour(pegline, ids, 'auto');
  expect(needsColourCheck(records(), ids[0])).toBe(false);
});

test('a white sheet settles the doubt about the one shot before it', async () => {
  const { ids, records } = await batchOf(['pale blue paper', 'dim'], ['felt-tip', 'dim']);
  await expect
    .poll(() => records().pictures.get(ids[0])?.light, { timeout: 20_000 })
    .toMatchObject({ unsure: false, white: null });
  expect(records().drafts.get(ids[1])?.lightHint).toBeNull();
});

test('pieces from one photo share their light, though different things lie round them', async () => {
  const { pegline, ids, records } = await batchOf(['pale blue paper', 'even'], ['felt-tip', 'dim']);
  expect(records().drafts.get(ids[0])?.lightHint).toBeNull();
  const { originalPath } = records().drafts.get(ids[1])!;
  await pegline.store.write((tx) => tx.update('drafts', ids[0], { originalPath }));
  await shareLight(pegline);
  expect(records().drafts.get(ids[0])?.lightHint).toHaveLength(3);
});

test('light is shared only across one table, and doubtful neighbours must agree', () => {
  const sheet = (white, unsure = false, table = [120, 80, 50]) => ({ white, unsure, table }) as never;
  const own = sheet(null);
  const [white, lamplit] = [
    [200, 198, 195],
    [230, 195, 150],
  ];
  expect(hintFrom(own, [sheet(white)])).toEqual(white);
  expect(hintFrom(own, [sheet(white, false, [90, 80, 70])])).toBeNull();
  expect(hintFrom(own, [sheet(lamplit, true)])).toBeNull();
  expect(hintFrom(own, [sheet(lamplit, true), sheet(lamplit, true)])).toEqual(lamplit);
});

test('only As shot pieces on dull white paper look dim, and a change to many can be undone', async () => {
  const { pegline, ids, records } = await batchOf(
    ['felt-tip', 'dim'],
    ['felt-tip', 'even'],
    ['black paper', 'dim'],
  );
  await saveBatch(pegline, DETAILS);
  expect(await dimPieces(pegline, ids)).toEqual([]);
  await setColour(pegline, [ids[1]], 'white');
  expect(sharedColour(records(), ids)).toBeNull();

  const replaced = await setColour(pegline, ids, 'asShot');
  await backgroundWork(pegline);
  expect(sharedColour(records(), ids)).toBe('asShot');
  expect(await dimPieces(pegline, ids)).toEqual([ids[0]]);

  await setColours(pegline, replaced);
  expect(ids.map((id) => records().artworks.get(id)?.colour)).toEqual(['auto', 'white', 'auto']);
});

test.each([
  ['felt-tip', 'even', 'white', /good already/],
  ['felt-tip', 'dim', 'white', /same as Auto\.$/],
  ['felt-tip', 'dim', 'asShot', /saw them\.$/],
  ['pink paper', 'even', 'coloured', /even already/],
  ['sunset painting', 'dim', 'auto', /no white paper/],
  ['kraft paper', 'even', 'auto', /guess that the paper is coloured/],
] as const)('on %s in %s light, the choice %s explains itself', async (sheet, light, choice, words) => {
  const { photo } = photograph({ sheet, light, table: 'none' });
  const previews = await pixels.run('previewColours', { ...UNTOUCHED, original: photo });
  expect(describeChoice(choice, previews)).toMatch(words);
});
