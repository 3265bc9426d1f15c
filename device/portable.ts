import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { CoreServices } from '@/core/services';

/** The services whose libraries run in a browser just as they do on a phone. */
export const portableServices: Pick<CoreServices, 'openDatabase' | 'keyValues' | 'newId' | 'now'> = {
  async openDatabase() {
    const database = await openDatabaseAsync('pegline.db');
    return {
      exec: (sql) => database.execAsync(sql),
      run: async (sql, values) => void (await database.runAsync(sql, values)),
      all: (sql) => database.getAllAsync(sql),
    };
  },
  keyValues: AsyncStorage,
  newId: randomUUID,
  now: () => Date.now(),
};
