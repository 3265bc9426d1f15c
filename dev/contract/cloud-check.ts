import { writeFile } from '@/core/storage/file-keeper';
import { tombstoneSchema } from '@/core/storage/records';
import { pack } from '@/core/sync/bodies';

import { must, mustEqual, mustMatchBytes, needed, someBytes, type Check } from './check';

/** More than Drive takes in a simple upload. */
const FILE_BYTES = 6e6;

/** All that it leaves in the cloud is one tombstone, of a record that no library has. */
export const CLOUD_CHECK: Check = {
  name: 'The cloud takes a record and a file, gives them back, and lets the file go',
  asks: 'Be signed in. It sends 6 MB to your own cloud, and removes them.',
  async run({ services: { syncStore, files, newId, now } }) {
    const cloud = needed(syncStore, 'No cloud');
    needed((await cloud.askConsent?.()) ?? true, 'Access was not allowed');
    const run = new AbortController();
    cloud.connect(run.signal);
    try {
      must(!!(await cloud.status()).account, 'The cloud names no account.');
      const { cursor } = await cloud.pull(null);
      const tombstone = tombstoneSchema.parse({
        id: 'check',
        updatedAt: now(),
        updatedBy: 'check',
        purged: true,
      });
      const record = pack({ table: 'artworks', record: tombstone });
      await cloud.push([record]);
      const pulled = await cloud.pull(cursor);
      must(
        pulled.records.some(({ body }) => body === record.body),
        'The record didn’t come back.',
      );

      const file = { path: `originals/${newId()}.jpg`, owner: record.name };
      const transfer = (path: string): [typeof file & { uri: string }] => [{ ...file, uri: files.uri(path) }];
      await writeFile(files, 'temp/sent', someBytes(FILE_BYTES));
      await cloud.upload(transfer('temp/sent'));
      try {
        mustEqual('The missing files', await cloud.missingFiles([file]), []);
        await cloud.download(transfer('temp/received'));
        mustMatchBytes('The file', await files.read('temp/received'), someBytes(FILE_BYTES));
      } finally {
        await cloud.removeFiles([file.path]);
      }
      await cloud.download(transfer('temp/gone'));
      mustEqual(
        'After its removal',
        [await cloud.missingFiles([file]), await files.size('temp/gone')],
        [[file], null],
      );
      return cloud.cloudName;
    } finally {
      run.abort();
    }
  },
};
