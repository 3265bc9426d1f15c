import { deleteDatabaseAsync } from 'expo-sqlite';

import { toast } from '@/components/ui/toast';
import type { CloudKit } from '@/core/sync/cloudkit/native';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import type { DriveNetwork, DriveToken } from '@/core/sync/drive/native';
import { createDriveStore } from '@/core/sync/drive/store';
import { databaseOpener, LIBRARY_DATABASE } from '@/device/database';
import { portableServices } from '@/device/portable';
import type { Services } from '@/hooks/services';

import { createLocalBilling } from '../local-billing';
import { captureServices } from './capture';
import { DayPicker } from './day-picker';
import { fileAt, files } from './files';
import { pickFolder } from './picked-folder';
import { decoder, pixels } from './pixels';

declare global {
  interface Window {
    /** A browser has no sync, unless a test leaves a stand-in here before the app starts. */
    cloudKit?: CloudKit;
    drive?: { auth: DriveToken; network: DriveNetwork };
  }
}

// Escape stands in for Android's Back.
const backHandlers = new Set<() => void>();
window.addEventListener('keyup', ({ key }) => key === 'Escape' && [...backHandlers].at(-1)?.(), true);

export const billing = createLocalBilling(portableServices.keyValues);

/** In a browser the database is no file that could be moved. */
export const browserDatabase = (name: string): Services['openDatabase'] =>
  databaseOpener(name, () => deleteDatabaseAsync(name));

export const webServices: Services = {
  ...portableServices,
  ...captureServices,
  files,
  openDatabase: browserDatabase(LIBRARY_DATABASE),
  pixels,
  billing,
  pickFolder,
  syncStore: window.drive
    ? createDriveStore(window.drive.auth, window.drive.network)
    : window.cloudKit && createCloudKitStore(window.cloudKit),
  DayPicker,
  decoder,
  printer: {
    async print(html, { width, height }) {
      const response = await fetch(`/dev/print?width=${width}&height=${height}`, {
        method: 'POST',
        body: html,
      });
      if (!response.ok) throw new Error(await response.text());
      return new Uint8Array(await response.arrayBuffer());
    },
  },
  async share(path, type) {
    const file = await fileAt(path);
    // A copy, since the app may delete the file while the download is still running.
    const href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
  },
  openSystemSettings: async () => toast('In a browser, allow access from the address bar.', { tone: 'info' }),
  interceptBack(onBack) {
    backHandlers.add(onBack);
    return () => void backHandlers.delete(onBack);
  },
};
