import { expect, onTestFinished, test } from 'vitest';

import { CLOUD_CHECK } from '@/dev/contract/cloud-check';
import { CONTRACT, runCheck } from '@/dev/contract/contract';
import { nodeFolder } from '@/dev/node/picked-folder';
import { nodeSkia } from '@/dev/node/pixels';
import { createNodeServices } from '@/dev/node/services';

import { filesUnder } from '../support/backups';
import { CLOUDS } from '../support/clouds';
import { testFolder } from '../support/library';

const NOT_IN_NODE = /phone knows|HEIC|camera|recording|Picked photos/;

async function inNode(check, change = (_real) => ({})) {
  const folder = testFolder();
  const real = createNodeServices(folder);
  onTestFinished(real.close);
  const services = { ...real, pickFolder: async () => nodeFolder(testFolder()), ...change(real) };
  const outcome = await runCheck(check, { services, skia: nodeSkia });
  expect(filesUnder(folder).filter((path) => !/^(checks\.|pegline\.db)/.test(path))).toEqual([]);
  return outcome;
}

test.each(CONTRACT.filter((check) => check !== CLOUD_CHECK))('in Node: $name', async (check) => {
  const { result, detail } = await inNode(check);
  expect(result, detail).toBe(NOT_IN_NODE.test(check.name) ? 'skipped' : 'passed');
});

test.each(Object.keys(CLOUDS))('the cloud check passes over %s', async (name) => {
  const syncStore = (await CLOUDS[name]()).newStore();
  expect(await inNode(CLOUD_CHECK, () => ({ syncStore }))).toEqual({
    result: 'passed',
    detail: syncStore.cloudName,
  });
});

test('a decoder that drops the colour profile fails its check', async () => {
  const withoutProfile = ({ files }) => ({
    decoder: {
      decode: async (path) =>
        Buffer.from(
          Buffer.from(await files.read(path))
            .toString('latin1')
            .replace('ICC_PROFILE', 'NOT_PROFILE'),
          'latin1',
        ),
    },
  });
  const check = CONTRACT.find(({ name }) => name.startsWith('A Display P3'));
  expect(await inNode(check, withoutProfile)).toEqual({
    result: 'failed',
    detail: expect.stringContaining('220,40,40 came out as'),
  });
});
