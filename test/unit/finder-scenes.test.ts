import meanBy from 'lodash/meanBy';
import { beforeAll, expect, test } from 'vitest';

import { tryScenes } from '@/dev/scenes/accuracy';
import { KIND_NAMES } from '@/dev/scenes/kinds';
import { makeScene } from '@/dev/scenes/scene';

const SCENES_OF_A_KIND = 16;
/** These show a second outline that could well be the sheet's. */
const AMBIGUOUS = [
  'sketchbook',
  'wide margin',
  'facing page',
  'open booklet',
  'on a stack',
  'framed',
  'big drawn box',
];

const trials = new Map();
const all = () => [...trials.values()].flat();
const share = (list, outcome) => meanBy(list, (trial) => Number(trial[outcome]));

beforeAll(async () => {
  for (const kind of KIND_NAMES) trials.set(kind, await tryScenes('test', kind, SCENES_OF_A_KIND));
}, 300_000);

test.each(KIND_NAMES)('most new scenes are right: %s', (kind) => {
  expect(share(trials.get(kind), 'right')).toBeGreaterThanOrEqual(AMBIGUOUS.includes(kind) ? 0.5 : 0.75);
});

test('over all kinds, four in five are right and few are cut into', () => {
  expect(share(all(), 'right')).toBeGreaterThan(0.8);
  expect(share(all(), 'cutInto')).toBeLessThan(0.05);
});

test('answers marked doubtful are wrong far more often than the rest', () => {
  expect(
    share(
      all().filter(({ doubtful }) => !doubtful),
      'right',
    ),
  ).toBeGreaterThan(0.9);
  expect(
    share(
      all().filter(({ doubtful }) => doubtful),
      'right',
    ),
  ).toBeLessThan(0.75);
});

test('a seed always gives the same scene', async () => {
  expect(await makeScene('again')).toEqual(await makeScene('again'));
});
