import { checksumOf } from '@/core/storage/checksums';
import { writeFile } from '@/core/storage/file-keeper';
import { isDamagedDatabase } from '@/core/storage/migrations';
import { inTransaction } from '@/core/storage/sql';

import { AWKWARD, must, mustEqual, mustMatchBytes, needed, someBytes, type Check } from './check';

const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223';
const PICKED = { folder: 'Pegline check', keptFile: 'kept.bin', size: 300_000 };

export const STORAGE_CHECKS: Check[] = [
  {
    name: 'The database keeps text, and rolls a failed write back',
    async run({ services }) {
      const database = await services.openDatabase();
      const insert = (): Promise<void> =>
        database.run('INSERT INTO notes VALUES (?, ?, ?)', [AWKWARD, 2 ** 42, null]);
      await database.exec('CREATE TABLE notes (text TEXT, instant INTEGER, absent TEXT)');
      await inTransaction(database, insert);
      const failure = await inTransaction(database, () =>
        insert().then(() => database.exec('DELETE FROM gone')),
      ).catch((error: unknown) => error);
      must(isDamagedDatabase(failure), `A missing table was reported as: ${failure}`);
      mustEqual('The rows', await database.all('SELECT * FROM notes'), [
        { text: AWKWARD, instant: 2 ** 42, absent: null },
      ]);
    },
  },
  {
    name: 'A database that is set aside makes way for an empty one',
    async run({ services, isPhone }) {
      await services.openDatabase();
      const database = await services.openDatabase();
      await database.exec('PRAGMA journal_mode = WAL; CREATE TABLE notes (text TEXT)');
      await database.moveTo('temp/check.db');
      mustEqual(
        'The tables',
        await (await services.openDatabase()).all('SELECT name FROM sqlite_master'),
        [],
      );
      must(!isPhone || !!(await services.files.size('temp/check.db')), 'The old database was not kept.');
    },
  },
  {
    name: 'Files are written, moved, listed, measured and removed',
    async run({ services: { files } }) {
      const [bytes, path] = [someBytes(1000), `odd/${AWKWARD}.bin`];
      const absent = [files.size(path), files.list('none'), files.folderSize('none'), files.remove(path)];
      mustEqual('What is absent', await Promise.all(absent), [null, [], 0, undefined]);
      const writer = await files.create('temp/parts.bin');
      await writer.append(bytes.subarray(0, 400));
      await writer.append(bytes.subarray(400));
      await writer.close();
      await writeFile(files, path, someBytes(5000));
      await files.move('temp/parts.bin', path);
      mustMatchBytes('The file', await files.read(path), bytes);
      mustEqual(
        'The listing',
        (await files.list('odd')).map((name) => name.normalize()),
        [`${AWKWARD}.bin`],
      );
      mustEqual(
        'The sizes',
        [await files.folderSize('odd'), await files.size('temp/parts.bin')],
        [1000, null],
      );
      await files.adopt(files.uri(path), 'temp/adopted.bin');
      mustMatchBytes('A file taken by its address', await files.read('temp/adopted.bin'), bytes);
      await files.remove('temp/adopted.bin');
      mustEqual('A removed file’s size', await files.size('temp/adopted.bin'), null);
      must(((await files.freeSpace()) ?? 1) > 0, 'No free space is reported.');
    },
  },
  {
    name: 'Settings are kept, ids differ and checksums are right',
    async run({ services }) {
      const { keyValues, newId } = services;
      const value = AWKWARD + newId();
      await keyValues.setItem('note', value);
      mustEqual(
        'The settings',
        [await keyValues.getItem('note'), await keyValues.getItem('none')],
        [value, null],
      );
      must(/^[\da-f-]{36}$/.test(newId()) && newId() !== newId(), 'The ids are no UUIDs.');
      mustEqual(
        'The checksum',
        await checksumOf(services, Uint8Array.of(0, 97, 98, 99, 0).subarray(1, 4)),
        SHA_256_OF_ABC,
      );
    },
  },
  {
    name: 'The phone knows itself from any other',
    async run({ services: { phoneId }, isPhone }) {
      needed(isPhone, 'Only on a phone');
      const id = await phoneId?.();
      must(!!id && id === (await phoneId?.()), 'The phone has no steady id.');
    },
  },
  {
    name: 'A picked folder takes files and gives them back',
    asks: 'Pick a folder. In iCloud Drive, pick it again after Remove Download.',
    async run({ services }) {
      const picked = needed(await services.pickFolder(), 'No folder was picked');
      const folder =
        (await picked.list()).folders.get(PICKED.folder) ?? (await picked.createFolder(PICKED.folder));
      const isFirstRun = !(await folder.list()).files.has(PICKED.keptFile);
      if (isFirstRun) await (await folder.createFile(PICKED.keptFile)).write(someBytes(PICKED.size));

      const name = `${AWKWARD} ${services.newId()}.json`;
      await (await folder.createFile(name)).write(AWKWARD);
      const { files } = await folder.list();
      const kept = files.get(PICKED.keptFile);
      const fresh = [...files].find(([listed]) => listed.normalize() === name)?.[1];
      if (!kept || !fresh) throw new Error(`The folder lists: ${[...files.keys()].join(', ')}`);
      mustEqual('The size and the text', [await kept.size(), await fresh.text()], [PICKED.size, AWKWARD]);
      mustMatchBytes('The file', await kept.bytes(), someBytes(PICKED.size));
      await fresh.remove();
      mustEqual('The number of files', (await folder.list()).files.size, files.size - 1);
      return isFirstRun ? 'Left a file for the next run' : 'Read the file of an earlier run';
    },
  },
];
