import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { beforeAll, expect, test } from 'vitest';

import { tryScenes } from '@/dev/scenes/accuracy';
import { KIND_NAMES } from '@/dev/scenes/kinds';
import { makeScene } from '@/dev/scenes/scene';

const SCENES_OF_A_KIND = 12;
const SINGLE_KINDS = KIND_NAMES.filter((kind) => !kind.startsWith('several'));
/** These show a second outline that could well be the sheet's. */
const AMBIGUOUS = [
  'sketchbook',
  'wide margin',
  'facing page',
  'open booklet',
  'on a stack',
  'framed',
  'big drawn box',
  'comic or collage',
];

const trials = new Map();
const single = (list) => list.filter(({ pieces }) => pieces < 2);
const all = () => single(SINGLE_KINDS.flatMap((kind) => trials.get(kind)));
const share = (list, outcome) => meanBy(list, (trial) => Number(trial[outcome]));

beforeAll(async () => {
  for (const kind of KIND_NAMES) trials.set(kind, await tryScenes('test', kind, SCENES_OF_A_KIND));
}, 300_000);

test.each(SINGLE_KINDS)('most new scenes are right: %s', (kind) => {
  expect(share(single(trials.get(kind)), 'right')).toBeGreaterThanOrEqual(
    AMBIGUOUS.includes(kind) ? 0.5 : 0.75,
  );
});

test('over all kinds, six in seven are right and few are cut into or split', () => {
  expect(share(all(), 'right')).toBeGreaterThan(6 / 7);
  expect(share(all(), 'cutInto')).toBeLessThan(0.04);
  expect(share(all(), 'split')).toBeLessThan(0.03);
});

test('most pieces among others are found, with few false ones', () => {
  const groups = [...trials.values()].flat().filter(({ pieces }) => pieces > 1);
  expect(sumBy(groups, 'found') / sumBy(groups, 'pieces')).toBeGreaterThan(0.85);
  expect(sumBy(groups, 'extra') / sumBy(groups, 'pieces')).toBeLessThan(1 / 15);
});

test.each(['folded model', 'round piece'])('no part of a %s is taken for a sheet', (kind) => {
  expect(share(trials.get(kind), 'cutInto')).toBe(0);
});

test('answers marked doubtful are wrong far more often than the rest', () => {
  const [marked, rest] = partition(all(), 'doubtful').map((list) => 1 - share(list, 'right'));
  expect(rest).toBeLessThan(0.08);
  expect(marked).toBeGreaterThan(3 * rest);
});

test('a seed always gives the same scene', async () => {
  expect(await makeScene('again')).toEqual(await makeScene('again'));
});
