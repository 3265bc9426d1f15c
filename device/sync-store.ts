import { requireOptionalNativeModule } from 'expo';

import type { CloudKit } from '@/core/sync/cloudkit/native';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import type { SyncStore } from '@/core/sync/sync-store';

const cloudKit = requireOptionalNativeModule<CloudKit>('PrivateCloud');

/** The module is linked on iOS alone. */
export const syncStore: SyncStore | undefined = cloudKit ? createCloudKitStore(cloudKit) : undefined;
