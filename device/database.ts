import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/core/services';

export const LIBRARY_DATABASE = 'pegline.db';

/** expo-sqlite runs on phones and in a browser, but only phones keep its database in an ordinary file. */
export function databaseOpener(
  name: string,
  move: (closed: SQLiteDatabase, path: string) => Promise<void>,
): () => Promise<Database> {
  // expo-sqlite counts each opening. After two, one closing would leave a damaged database open and in use.
  let opened: SQLiteDatabase | undefined;
  return async () => {
    const database = (opened ??= await openDatabaseAsync(name));
    return {
      exec: (sql) => database.execAsync(sql),
      run: async (sql, values) => void (await database.runAsync(sql, values)),
      all: (sql) => database.getAllAsync(sql),
      async moveTo(path) {
        opened = undefined;
        await database.closeAsync();
        await move(database, path);
      },
    };
  };
}
