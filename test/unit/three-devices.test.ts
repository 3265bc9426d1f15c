import fc from 'fast-check';
import { expect, test } from 'vitest';

import { albumNameKey } from '@/core/library/album-names';
import { entriesIn } from '@/core/merge/entries';
import { isPurged } from '@/core/storage/tables';
import { filesIn } from '@/core/sync/files';
import { queued } from '@/core/sync/marks';

import { CLOUDS } from '../support/clouds';
import { EDITS, EVENT_NAMES, openHousehold, rowsIn } from '../support/household';
import { expectWhole } from '../support/library';

const DAY = 24 * 60 * 60 * 1000;
const RUNS = Number(process.env.MODEL_RUNS ?? 8);

const step = fc.record({
  device: fc.nat(2),
  dice: fc.noBias(fc.nat(999)),
  action: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.noBias(fc.constantFrom(...Object.keys(EDITS), 'label', 'label', 'deleteNow')),
    },
    { weight: 2, arbitrary: fc.noBias(fc.constantFrom(...EVENT_NAMES)) },
  ),
});
const clockErrors = fc.array(fc.constantFrom(0, 0, -400 * DAY, DAY), { minLength: 3, maxLength: 3 });

async function expectNothingLost({ devices, ledger }) {
  const final = rowsIn(devices[0]);
  for (const device of devices) {
    await expectWhole(device.pegline);
    expect(rowsIn(device)).toEqual(final);
    expect([...queued(device.pegline.store)]).toEqual([]);
    for (const [path, { key, bytes }] of ledger.files) {
      // A purged piece that is restored from a damaged backup has only a stand-in.
      if (isPurged(final[key]) || final[key].standIn) expect(ledger.purged).toContain(key);
      else expect(bytes.equals(await device.pegline.services.files.read(path))).toBe(true);
      // A recording that is kept can be reached through its piece.
      if (final[key].artworkId) expect(isPurged(final[`artworks ${final[key].artworkId}`])).toBe(false);
    }
  }
  for (const writes of ledger.writes.values()) {
    const [{ key, field }] = writes;
    if (!ledger.purged.has(key)) expect(writes.map(({ value }) => value)).toContain(final[key][field]);
  }
  const names = [...devices[0].records().albums.values()].map(({ name }) => albumNameKey(name));
  expect(new Set(names).size).toBe(names.length);
}

async function expectNothingPurgedRemains(cloud, { pegline: { store } }) {
  const reader = cloud.newStore();
  reader.connect(new AbortController().signal);
  const entries = (await reader.pull(null)).records.map(({ body }) => JSON.parse(body));
  expect(
    entries.filter(({ table, record }) => !isPurged(record) && isPurged(store.rows[table].get(record.id))),
  ).toEqual([]);
  expect(new Set(cloud.paths())).toEqual(
    new Set(filesIn([...entriesIn(store.rows)]).map(({ path }) => path)),
  );
}

test.each(Object.keys(CLOUDS).map((name, index) => [name, index + 1]))(
  'three devices end identical, with no original, recording or unopposed edit lost and nothing purged left, over %s',
  { timeout: 30_000 * RUNS },
  (name, seed) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 50, maxLength: 80 }),
        clockErrors,
        async (steps, errors) => {
          const cloud = await CLOUDS[name]();
          const household = await openHousehold(cloud.newStore, errors);
          for (const each of steps) {
            await household.play(each);
            for (const { pegline } of household.devices)
              expect(pegline.sync.state.getState()).not.toHaveProperty('error');
          }
          cloud.catchUp();
          await household.settle();
          await expectNothingLost(household);
          await expectNothingPurgedRemains(cloud, household.devices[0]);
          for (const device of household.devices) await device.close();
        },
      ),
      { seed, numRuns: RUNS, endOnFailure: true },
    ),
);
