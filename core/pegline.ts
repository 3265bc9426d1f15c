import { createBackupStatus, type BackupStatus } from './backup/status';
import { createPictureMaker, type PictureMaker } from './pictures/picture-maker';
import { createRecovery, type Recovery } from './recovery/recovery';
import { createIntake, type Intake } from './scanning/intake';
import type { CoreServices } from './services';
import { openStorage, type Storage } from './storage/storage';
import { createSync, type Sync } from './sync/sync';

/** An open library with its background workers. */
export interface Pegline extends Storage {
  pictureMaker: PictureMaker;
  intake: Intake;
  sync: Sync;
  backupStatus: BackupStatus;
  recovery: Recovery;
}

export async function openPegline(services: CoreServices): Promise<Pegline> {
  const storage = await openStorage(services);
  const scanning = { ...storage, pictureMaker: createPictureMaker(storage), intake: createIntake(storage) };
  return {
    ...scanning,
    sync: createSync(storage),
    backupStatus: createBackupStatus(storage),
    recovery: createRecovery(scanning),
  };
}

/** Clears the last run's temporary files, and finishes the work that it left undone. */
export async function resumeWork({ fileKeeper, intake, pictureMaker }: Pegline): Promise<void> {
  await fileKeeper.discard(
    (await fileKeeper.list('temp')).filter((path) => !fileKeeper.isBeingWritten(path)),
  );
  await intake.settled();
  await pictureMaker.settled();
}
