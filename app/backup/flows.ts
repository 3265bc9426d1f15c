import upperFirst from 'lodash/upperFirst';

import { choose, confirm, inform } from '@/components/ui/dialogs';
import { toast } from '@/components/ui/toast';
import { backUp } from '@/core/backup/back-up';
import { findBackups, type Backup } from '@/core/backup/backup-folder';
import { describeBackupProblems, describeRestore, describeRestoreProblems } from '@/core/backup/reports';
import { restore } from '@/core/backup/restore';
import { counted } from '@/core/base/words';
import type { Pegline } from '@/core/pegline';

import { backingUp, restoring } from './tasks';
import { when } from './when';

/** Good news passes. A problem waits to be read. */
async function tell(outcome: string, problems: string): Promise<void> {
  if (problems) await inform(outcome, problems);
  else toast(outcome);
}

export async function backUpToFolder(pegline: Pegline): Promise<void> {
  const folder = await pegline.services.pickFolder();
  if (!folder) return;
  const report = await backingUp.run((options) => backUp(pegline, folder, options));
  const problems = describeBackupProblems(report);
  await tell(problems ? 'Backed up, with a gap' : `${counted(report.pieces, 'piece')} backed up`, problems);
}

async function chooseBackup(backups: Backup[]): Promise<Backup | undefined> {
  if (backups.length === 1) return backups[0];
  return choose(
    'Which backup?',
    backups.map((backup) => ({
      value: backup,
      icon: 'archive-outline',
      label: upperFirst(when(backup.createdAt).replace(/^on /, '')),
      detail: counted(backup.pieces, 'piece'),
    })),
  );
}

/** Resolves with whether a backup was restored. */
export async function restoreFromFolder(pegline: Pegline): Promise<boolean> {
  const folder = await pegline.services.pickFolder();
  if (!folder) return false;
  const { backups, problem } = await restoring.run(() => findBackups(folder));
  if (problem)
    await inform('The latest backup can’t be used', `${problem.message} An earlier one can be restored.`);
  const backup = await chooseBackup(backups);
  const agreed =
    backup &&
    (await confirm({
      title: `Restore ${counted(backup.pieces, 'piece')}?`,
      message: `This backup was made ${when(backup.createdAt)}. Anything deleted since then comes back, and nothing is removed.`,
      confirmLabel: 'Restore',
    }));
  if (!agreed) return false;
  const report = await restoring.run((options) => restore(pegline, backup, options));
  void pegline.recovery.sweep().catch(() => null);
  await tell(describeRestore(report), describeRestoreProblems(report));
  return true;
}
