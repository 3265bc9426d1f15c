import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { SyncStore } from '@/core/services/sync-store';
import type { CloudKit } from '@/core/sync/cloudkit/native';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import type { DriveToken } from '@/core/sync/drive/native';
import { createDriveStore } from '@/core/sync/drive/store';

import { driveNetwork } from './drive-network';

export const createSyncStore = (): SyncStore =>
  Platform.OS === 'ios'
    ? createCloudKitStore(requireNativeModule<CloudKit>('PrivateCloud'))
    : createDriveStore(requireNativeModule<DriveToken>('DriveToken'), driveNetwork);
