import { existsSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { ESLint } from 'eslint';
import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { beforeEach, expect, test, vi } from 'vitest';

import { driveNetwork } from '@/device/drive-network';

import { testFolder } from '../support/library';

// Every way out is a mock, so these tests send nothing.
vi.mock('expo/fetch', () => ({ fetch: vi.fn() }));
vi.mock('expo-file-system', () => import('../support/expo-files'));
const [download, upload] = [(File.downloadFileAsync = vi.fn()), (File.prototype.upload = vi.fn())];
beforeEach(() => void vi.resetAllMocks());

const watch = { signal: new AbortController().signal, onProgress() {} };
const url = `${driveNetwork.origin}/drive/v3/files/one`;

test.each([
  'https://example.invalid/drive/v3/files',
  'https://www.googleapis.com.example.invalid/drive/v3/files',
  'https://www.googleapis.com@example.invalid/drive/v3/files',
  'http://www.googleapis.com/drive/v3/files',
  'https://www.googleapis.com/drive/v3/../../analytics/v3',
])('the phone sends nothing to %s', async (other) => {
  for (const more of [{}, { fromFile: 'file:///photo' }, { toFile: 'file:///photo' }])
    await expect(driveNetwork.send({ method: 'GET', url: other, ...more }, watch)).rejects.toThrow(
      'Drive only',
    );
  for (const wayOut of [fetch, download, upload]) expect(wayOut).not.toHaveBeenCalled();
});

test('a request to Drive carries no cookie and can be given up on', async () => {
  fetch.mockResolvedValue(new Response('{}', { headers: { Location: 'there' } }));
  expect(await driveNetwork.send({ method: 'POST', url, body: 'x' }, watch)).toMatchObject({
    status: 200,
    headers: { location: 'there' },
    body: '{}',
  });
  expect(fetch.mock.lastCall).toMatchObject([url, { credentials: 'omit', signal: watch.signal }]);
});

test('a refused download gives its status, and a broken one leaves no file', async () => {
  const toFile = pathToFileURL(`${testFolder()}/temp/photo.part`);
  const send = () => driveNetwork.send({ method: 'GET', url, toFile: toFile.href }, watch);
  download.mockRejectedValueOnce(new Error('Unable to download a file: response has status: 401'));
  expect(await send()).toMatchObject({ status: 401 });
  download.mockImplementationOnce(async () => {
    writeFileSync(toFile, 'half');
    throw new Error('unexpected end of stream');
  });
  await expect(send()).rejects.toThrow('end of stream');
  expect(existsSync(toFile)).toBe(false);
});

const eslint = new ESLint();
const complaints = async (filePath, code) =>
  (await eslint.lintText(code, { filePath }))[0].messages.map(({ message }) => message).join();

test.each([
  'fetch(address);',
  'globalThis.fetch(address);',
  'new XMLHttpRequest();',
  'new WebSocket(address);',
  "import { fetch as get } from 'expo/fetch';",
  "import { uploadAsync } from 'expo-file-system/legacy';",
  'File.downloadFileAsync(address, file);',
  'file.upload(address);',
  "const source = { uri: 'https://example.invalid/pixel.gif' };",
  'const source = { uri: `http://${host}/pixel.gif` };',
  "import { driveNetwork } from './drive-network';",
])('lint keeps `%s` out of every other shipped file', async (code) => {
  for (const file of [
    'app/any.tsx',
    'components/any.tsx',
    'hooks/any.ts',
    'core/books/any.ts',
    'device/any.ts',
  ])
    expect(await complaints(file, code)).toContain('may use the network');
});

test.each([
  'list.toSorted();',
  'Object.groupBy(list, key);',
  'new Intl.Segmenter();',
  'crypto.randomUUID();',
])('lint knows that phones lack `%s`', async (code) => {
  expect(await complaints('core/pixels/any.ts', code)).toContain('Hermes');
  expect(await complaints('dev/node/any.ts', code)).toBe('');
});
