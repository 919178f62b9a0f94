import SQLite, { type DatabaseParams, type ResultSet } from 'react-native-sqlite-storage';
import type { Database, DatabaseDriver, SqlValue } from '../types/database';

type ErrorCallback = (error: { message?: string } | undefined) => void;

/** The library's callback API as lib/sqlite.core.js implements it. Its published types differ. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onResult: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback): void;
  close(onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports failures as plain objects. */
function callLibrary<Result>(
  call: (onResult: (result: Result) => void, onError: ErrorCallback) => void,
) {
  return new Promise<Result>((resolve, reject) => {
    call(resolve, error =>
      reject(new Error(`SQLite call failed: ${error?.message ?? String(error)}`)),
    );
  });
}

function wrapConnection(connection: Connection): Database {
  let lastCall: Promise<unknown> = Promise.resolve();

  function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    lastCall = call.catch(() => undefined);
    return call;
  }

  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const result = await trackCall(
        callLibrary<ResultSet>((onResult, onError) =>
          connection.executeSql(sql, parameters, onResult, onError),
        ),
      );
      return result.rows.raw() as Row[];
    },

    execute(statements) {
      const batch = statements.map(({ sql, parameters = [] }): [string, SqlValue[]] => [
        sql,
        parameters,
      ]);
      return trackCall(
        callLibrary<void>((onSuccess, onError) => connection.sqlBatch(batch, onSuccess, onError)),
      );
    },

    async close() {
      // The library refuses to close while its queue, which is first in, first out, is running.
      await lastCall;
      await callLibrary<void>((onSuccess, onError) => connection.close(onSuccess, onError));
    },
  };
}

// The library's promise API resolves before the file is open and loses an open failure.
async function openConnection(parameters: DatabaseParams): Promise<Database> {
  const connection = await callLibrary<unknown>((onOpen, onError) => {
    SQLite.openDatabase(parameters, onOpen as () => void, onError);
  });
  return wrapConnection(connection as Connection);
}

export function createDatabaseDriver(): DatabaseDriver {
  return {
    openDatabase: fileName => openConnection({ name: fileName, location: 'default' }),
    openReadOnlyDatabase: relativePath =>
      openConnection({
        name: relativePath,
        createFromLocation: `/${relativePath}`,
        readOnly: true,
      }),
  };
}
