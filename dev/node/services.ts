import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sqlite from 'node-sqlite3-wasm';

import { openPegline, type Pegline } from '@/core/pegline';
import { refreshEntitlement } from '@/core/pro/purchases';
import type { CoreServices } from '@/core/services';

import { createLocalBilling, type LocalBilling } from '../local-billing';
import { createNodeDecoder } from './decoder';
import { createNodeFiles } from './files';
import { pixels } from './pixels';
import { createChromiumPrinter } from './printer';

export interface NodeServices extends CoreServices {
  billing: LocalBilling;
  close(): Promise<void>;
}

const DATABASE = 'pegline.db';

/** Real SQLite, Skia and Chromium over a folder, for commands, tests and benchmarks. */
export function createNodeServices(folder: string): NodeServices {
  const files = createNodeFiles(folder);
  const printer = createChromiumPrinter();
  const connect = (): sqlite.Database => new sqlite.Database(join(folder, DATABASE));
  let database = connect();
  const keyValues: CoreServices['keyValues'] = {
    getItem: async (key) => (existsSync(join(folder, key)) ? readFileSync(join(folder, key), 'utf8') : null),
    setItem: async (key, value) => writeFileSync(join(folder, key), value),
  };
  return {
    files,
    printer,
    pixels,
    keyValues,
    decoder: createNodeDecoder(files),
    billing: createLocalBilling(keyValues),
    pickFolder: async () => null,
    newId: randomUUID,
    now: () => Date.now(),
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    async openDatabase() {
      if (!database.isOpen) database = connect();
      // This build of SQLite has no shared memory, and keeps a write-ahead log only with the file to itself.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        exec: async (sql) => database.exec(sql),
        run: async (sql, values) => void database.run(sql, values),
        all: async <Row>(sql: string) => database.all(sql) as Row[],
        async moveTo(path) {
          database.close();
          for (const suffix of ['-wal', '']) {
            if (existsSync(join(folder, DATABASE + suffix)))
              await files.move(DATABASE + suffix, path + suffix);
          }
        },
      };
    },
    async close() {
      if (database.isOpen) database.close();
      await printer.close();
    },
  };
}

export const scratchFolder = (): string => mkdtempSync(join(tmpdir(), 'pegline-'));

/** Runs `work` on an empty library, which is deleted afterwards. */
export async function withScratchLibrary<Result>(
  tier: 'free' | 'pro',
  work: (pegline: Pegline) => Promise<Result>,
): Promise<Result> {
  const folder = scratchFolder();
  const services = createNodeServices(folder);
  try {
    const pegline = await openPegline(services);
    await services.billing.set({ owned: tier === 'pro' });
    await refreshEntitlement(pegline);
    return await work(pegline);
  } finally {
    await services.close();
    rmSync(folder, { recursive: true, force: true });
  }
}
