import { rmSync } from 'node:fs';

import { expect, onTestFinished } from 'vitest';

import { COLLECTIONS } from '@/core/library/collections';
import { listDeleted, purgeDeleted } from '@/core/library/recently-deleted';
import { openPegline, resumeWork, type Pegline } from '@/core/pegline';
import { refreshEntitlement } from '@/core/pro/purchases';
import type { CoreServices } from '@/core/services';
import { filesOf } from '@/core/storage/relations';
import { recordsIn } from '@/core/storage/tables';
import { sampleJpeg } from '@/dev/art/samples';
import { createNodeServices, scratchFolder, type NodeServices } from '@/dev/node/services';
import { loadSampleLibrary, type SampleOptions } from '@/dev/sample-library';

interface Options {
  pro?: boolean;
  samples?: SampleOptions;
  folder?: string;
  /** Replaces some of the real services, to set the clock or inject a fault. */
  wrap?: (real: NodeServices) => Partial<CoreServices>;
}

export function testFolder() {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A library on real SQLite, files and Skia, which is removed when the test ends. */
export async function openLibrary({ pro, samples, folder = testFolder(), wrap }: Options = {}) {
  const real = createNodeServices(folder);
  onTestFinished(real.close);
  const pegline = await openPegline({ ...real, ...wrap?.(real) });
  const close = async () => {
    await pegline.intake.settled();
    await pegline.pictureMaker.settled();
    await real.close();
  };
  onTestFinished(close);
  if (pro !== undefined) await real.billing.set({ owned: pro });
  await refreshEntitlement(pegline);
  await resumeWork(pegline);
  await pegline.recovery.sweep();
  const ids = samples ? await loadSampleLibrary(pegline, sampleJpeg, samples) : [];

  /** Closes the app and launches it again, on real services unless told otherwise. */
  const reopen = async (options: Options = {}) => {
    await close();
    return openLibrary({ folder, ...options });
  };
  return { pegline, ids, folder, billing: real.billing, records: pegline.store.getState, close, reopen };
}

/** No link dangles, every record's files exist, and no file is orphaned, but for the `strays` that a kill may leave. */
export async function expectWhole({ store, services, pictureMaker }: Pegline, strays: string[] = []) {
  await pictureMaker.settled();
  const records = store.getState();
  const links = [];
  for (const kind of COLLECTIONS) {
    for (const item of records[kind.table].values())
      links.push([kind.owners, kind.ownerIdOf(item)], ['artworks', item.artworkId]);
  }
  for (const { childId } of [...records.artworks.values(), ...records.albums.values()])
    links.push(['children', childId]);
  for (const { coverArtworkId } of [...records.albums.values(), ...records.books.values()])
    links.push(['artworks', coverArtworkId]);
  for (const { artworkId } of records.voiceNotes.values()) links.push(['artworks', artworkId]);
  for (const id of records.artworks.keys()) links.push(['pictures', id]);
  const pieces = [...recordsIn(store.rows, 'artworks'), ...records.drafts.values()].map(({ id }) => id);
  expect(pieces).toEqual(expect.arrayContaining([...records.pictures.keys()]));
  expect(links.filter(([table, id]) => id !== null && !records[table].has(id))).toEqual([]);

  const owned = Object.values(store.rows).flatMap((table) => [...table.values()].flatMap(filesOf));
  const onDisk = [];
  for (const folder of ['inbox', 'originals', 'pictures', 'thumbs', 'voice', 'temp']) {
    onDisk.push(...(await services.files.list(folder)).map((name) => `${folder}/${name}`));
  }
  expect(onDisk.sort()).toEqual([...new Set([...owned, ...strays])].sort());
}

export const emptyRecentlyDeleted = (pegline: Pegline) =>
  purgeDeleted(pegline, listDeleted(pegline.store.getState()));
