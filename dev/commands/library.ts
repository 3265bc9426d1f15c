import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import sortBy from 'lodash/sortBy';

import { backUp } from '@/core/backup/back-up';
import { findBackups } from '@/core/backup/backup-folder';
import { describeBackupProblems, describeRestoreProblems } from '@/core/backup/reports';
import { restore } from '@/core/backup/restore';
import { messageOf } from '@/core/base/errors';
import { counted } from '@/core/base/words';
import { voiceNoteOf } from '@/core/library/artworks';
import { childOf } from '@/core/library/captions';
import { purgeExpired } from '@/core/library/countdown';
import { openPegline, resumeWork, type Pegline } from '@/core/pegline';

import { nodeFolder } from '../node/picked-folder';
import { createNodeServices } from '../node/services';
import { command } from './command';
import { fromCaller } from './photos';

const USAGE = 'usage: npm run -s library -- FOLDER [--restore DIR] [--recover] [--back-up DIR]';

/** Says what the app would. Something that is lost or damaged also makes the command fail. */
function report(message: string | undefined, failed: boolean): void {
  if (message) console.error(message);
  if (failed) process.exitCode = 1;
}

async function restoreNewest(pegline: Pegline, folder: string): Promise<void> {
  const { backups, problem } = await findBackups(nodeFolder(folder));
  report(problem?.message, false);
  const restored = await restore(pegline, backups[0]);
  report(describeRestoreProblems(restored), restored.damaged.size + restored.leftOut > 0);
}

function listPieces({ store }: Pegline, folder: string): object[] {
  const records = store.getState();
  const absolute = (path: string | undefined): string | null =>
    path && !records.lostFiles.has(path) ? join(folder, path) : null;
  return sortBy([...records.artworks.values()], 'createdAt').map((artwork) => ({
    title: artwork.title,
    note: artwork.note,
    madeOn: artwork.madeOn,
    child: childOf(records, artwork)?.name ?? null,
    original: absolute(artwork.originalPath),
    picture: absolute(records.pictures.get(artwork.id)?.imagePath),
    voice: absolute(voiceNoteOf(records, artwork.id)?.filePath),
  }));
}

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { restore: { type: 'string' }, recover: { type: 'boolean' }, 'back-up': { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const folder = fromCaller(positionals[0]);
  mkdirSync(folder, { recursive: true });
  // This build of SQLite locks with a folder, which outlasts a killed process as no phone's lock does.
  rmSync(join(folder, 'pegline.db.lock'), { recursive: true, force: true });

  const services = createNodeServices(folder);
  try {
    const pegline = await openPegline(services);
    await resumeWork(pegline);
    await purgeExpired(pegline);
    await pegline.recovery.sweep();
    if (values.restore) await restoreNewest(pegline, fromCaller(values.restore));
    if (values.recover) await pegline.recovery.recover();
    await resumeWork(pegline);
    const strays = await pegline.recovery.sweep();
    if (strays.length > 0)
      report(`Found ${counted(strays.length, 'file')} without a piece. Use --recover.`, false);
    if (values['back-up']) {
      const target = fromCaller(values['back-up']);
      mkdirSync(target, { recursive: true });
      const problems = describeBackupProblems(await backUp(pegline, nodeFolder(target)));
      report(problems, !!problems);
    }
    console.log(JSON.stringify({ pieces: listPieces(pegline, folder) }, null, 2));
  } catch (error) {
    report(messageOf(error), true);
  } finally {
    await services.close();
  }
});
