import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/core/services';

/** expo-sqlite runs on phones and in a browser, but only phones keep its database in an ordinary file. */
export async function openDatabase(
  move: (closed: SQLiteDatabase, path: string) => Promise<void>,
): Promise<Database> {
  const database = await openDatabaseAsync('pegline.db');
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, values) => void (await database.runAsync(sql, values)),
    all: (sql) => database.getAllAsync(sql),
    moveTo: (path) => database.closeAsync().then(() => move(database, path)),
  };
}
