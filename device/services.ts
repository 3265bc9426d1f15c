import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking } from 'react-native';

import type { Services } from '@/hooks/services';

import { captureServices } from './capture';
import { openDatabase } from './database';
import { DayPicker } from './day-picker';
import { decoder } from './decoder';
import { files } from './files';
import { pickFolder } from './picked-folder';
import { pixels } from './pixels';
import { portableServices } from './portable';
import { printer } from './printer';
import { syncStore } from './sync-store';

export const deviceServices: Services = {
  ...portableServices,
  ...captureServices,
  files,
  openDatabase: () =>
    openDatabase(async ({ databasePath }, path) => {
      // The log goes first, so that a new database never meets an old one's log.
      for (const suffix of ['-wal', '-shm', '']) {
        const file = new File(`file://${databasePath.replace(/^file:\/\//, '')}${suffix}`);
        if (file.exists) await files.adopt(file.uri, path + suffix);
      }
    }),
  decoder,
  pixels,
  printer,
  pickFolder,
  syncStore,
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
