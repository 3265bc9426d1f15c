import { requireOptionalNativeModule } from 'expo';

import type { SyncStore } from '@/core/services/sync-store';
import type { CloudKit } from '@/core/sync/cloudkit/native';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';

const cloudKit = requireOptionalNativeModule<CloudKit>('PrivateCloud');

/** The module is linked on iOS alone. */
export const syncStore: SyncStore | undefined = cloudKit ? createCloudKitStore(cloudKit) : undefined;
