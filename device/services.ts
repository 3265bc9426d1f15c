import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking } from 'react-native';

import type { Services } from '@/hooks/services';

import { captureServices } from './capture';
import { databaseOpener, LIBRARY_DATABASE } from './database';
import { DayPicker } from './day-picker';
import { decoder } from './decoder';
import { files } from './files';
import { phoneId } from './phone-id';
import { pickFolder } from './picked-folder';
import { pixels } from './pixels';
import { portableServices } from './portable';
import { printer } from './printer';
import { createSyncStore } from './sync-store';

/** On both phones, `databasePath` is a plain path inside the document folder. */
export const phoneDatabase = (name: string): Services['openDatabase'] =>
  databaseOpener(name, async ({ databasePath }, path) => {
    // The log goes first, so that a new database never meets an old one's log.
    for (const suffix of ['-wal', '-shm', '']) {
      const file = new File(`file://${databasePath}${suffix}`);
      if (file.exists) await files.adopt(file.uri, path + suffix);
    }
  });

export const deviceServices: Services = {
  ...portableServices,
  ...captureServices,
  files,
  openDatabase: phoneDatabase(LIBRARY_DATABASE),
  phoneId,
  decoder,
  pixels,
  printer,
  pickFolder,
  syncStore: createSyncStore(),
  DayPicker,
  share: (path, mimeType) => shareAsync(files.uri(path), { mimeType }),
  openSystemSettings: () => Linking.openSettings(),
  interceptBack(onBack) {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  },
};
