import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking } from 'react-native';

import type { Services } from '@/hooks/services';

import { captureServices } from './capture';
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
