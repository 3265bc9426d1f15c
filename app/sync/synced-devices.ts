import type { CloudName } from '@/core/services/sync-store';

/** The devices that each cloud keeps in step. */
export const SYNCED_DEVICES: Record<CloudName, string> = {
  iCloud: 'iPhones and iPads',
  'Google Drive': 'Android devices',
};
