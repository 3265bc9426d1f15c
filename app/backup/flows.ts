import upperFirst from 'lodash/upperFirst';

import { choose, confirm } from '@/components/ui/dialogs';
import { toast } from '@/components/ui/toast';
import { backUp } from '@/core/backup/back-up';
import { IncompleteBackupError, restore } from '@/core/backup/restore';
import { findBackups, type Backup } from '@/core/backup/shelf';
import type { Storage } from '@/core/pegline';
import type { Entry } from '@/core/sync/entries';
import { counted } from '@/core/words';

import { runJob } from './job';
import { when } from './when';

const piecesAmong = (entries: Entry[]): number => entries.filter(({ table }) => table === 'artworks').length;

export async function backUpToFolder(storage: Storage): Promise<void> {
  const folder = await storage.services.pickFolder();
  if (!folder) return;
  const pieces = await runJob('backup', (options) => backUp(storage, folder, options));
  toast(`${counted(pieces, 'piece')} backed up`);
}

async function chooseBackup(backups: Backup[]): Promise<Backup | undefined> {
  if (backups.length === 1) return backups[0];
  return choose(
    'Which backup?',
    backups.map((backup) => ({
      value: backup,
      icon: 'archive-outline',
      label: counted(piecesAmong(backup.entries), 'piece'),
      detail: upperFirst(when(backup.createdAt)),
    })),
  );
}

async function restoreBackup(storage: Storage, backup: Backup, skipMissing: boolean): Promise<void> {
  const restored = await runJob('restore', (options) =>
    restore(storage, backup, { ...options, skipMissing }),
  );
  const pieces = piecesAmong(restored);
  if (pieces > 0) toast(`${counted(pieces, 'piece')} restored`);
  else toast(restored.length > 0 ? 'Backup restored' : 'There was nothing new to restore');
}

export async function restoreFromFolder(storage: Storage): Promise<void> {
  const folder = await storage.services.pickFolder();
  const backup = folder && (await chooseBackup(await findBackups(folder)));
  if (!backup) return;
  const agreed = await confirm({
    title: `Restore ${counted(piecesAmong(backup.entries), 'piece')}?`,
    message: `This backup was made ${when(backup.createdAt)}. Anything deleted since then comes back, and nothing is removed.`,
    confirmLabel: 'Restore',
  });
  if (!agreed) return;
  await restoreBackup(storage, backup, false).catch(async (error: unknown) => {
    if (!(error instanceof IncompleteBackupError)) throw error;
    const wantsRest = await confirm({
      title: 'Nothing was restored',
      message: `${error.message} If the folder is still copying or downloading, let it finish and try again.`,
      confirmLabel: 'Restore the rest',
      cancelLabel: 'Close',
    });
    if (wantsRest) await restoreBackup(storage, backup, true);
  });
}
