import { expect, test } from 'vitest';

import { EXPORT_FOLDERS } from '@/core/storage/folders';
import { formatBytes, measureStorage } from '@/core/storage/storage-used';

import { openLibrary } from '../support/library';

test('each file counts under its kind', async () => {
  const { pegline } = await openLibrary();
  const { files } = pegline.services;
  expect(await measureStorage(pegline)).toEqual({
    pictures: 0,
    voiceNotes: 0,
    recentlyDeleted: 0,
    exports: 0,
  });
  const sizes = { inbox: 1, originals: 20, pictures: 300, thumbs: 4000, voice: 55, [EXPORT_FOLDERS[0]]: 77 };
  for (const [folder, size] of Object.entries(sizes)) {
    const writer = await files.create(`${folder}/file`);
    await writer.append(new Uint8Array(size));
    await writer.close();
  }
  expect(await measureStorage(pegline)).toEqual({
    pictures: 4321,
    voiceNotes: 55,
    recentlyDeleted: 0,
    exports: 77,
  });
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_001, '1 MB'],
  [12_440_000, '12.4 MB'],
  [312_440_000, '312 MB'],
  [999_600_000, '1 GB'],
  [13_260_000_000, '13.3 GB'],
])('%i bytes read %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));
