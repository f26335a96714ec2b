import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/services';

const DATABASE_NAME = 'quizleaf.db';

export async function openConnection(): Promise<SqlConnection> {
  // By default expo-sqlite shares one native connection between calls, and on Android it destroys that
  // connection when any JavaScript object that refers to it is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    runScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    readRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
