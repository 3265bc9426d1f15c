import type { SyncStore } from '../../services/sync-store';
import { createConnection, type Patience } from './connection';
import { createDriveFiles } from './files';
import { createDriveFolder } from './folder';
import type { DriveNetwork, DriveToken } from './native';
import { createDriveRecords } from './records';

/** Sync through Pegline's hidden folder in the owner's Google Drive. */
export function createDriveStore(auth: DriveToken, network: DriveNetwork, patience?: Patience): SyncStore {
  const connection = createConnection(auth, network, patience);
  const folder = createDriveFolder(connection);
  const files = createDriveFiles(folder);
  const { connect, askConsent, status } = connection;
  return {
    cloudName: 'Google Drive',
    keepsOldVersions: true,
    connect,
    askConsent,
    status,
    ...createDriveRecords(folder, files),
    ...files.transfers,
  };
}
