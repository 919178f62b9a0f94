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

type LibraryCall<Result> = (onResult: (result: Result) => void, onError: ErrorCallback) => void;

/** The library reports failures as plain objects. */
function callLibrary<Result>(call: LibraryCall<Result>) {
  return new Promise<Result>((resolve, reject) => {
    call(resolve, error =>
      reject(new Error(`SQLite call failed: ${error?.message ?? String(error)}`)),
    );
  });
}

function wrapConnection(connection: Connection): Database {
  let lastCall: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueCall<Result>(call: LibraryCall<Result>): Promise<Result> {
    // The library would never settle the call.
    if (isClosed) return Promise.reject(new Error('SQLite call failed: database is closed'));
    const result = callLibrary(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const result = await enqueueCall<ResultSet>((onResult, onError) =>
        connection.executeSql(sql, parameters, onResult, onError),
      );
      return result.rows.raw() as Row[];
    },

    execute(statements) {
      const batch = statements.map(({ sql, parameters = [] }): [string, SqlValue[]] => [
        sql,
        parameters,
      ]);
      return enqueueCall<void>((onSuccess, onError) =>
        connection.sqlBatch(batch, onSuccess, onError),
      );
    },

    async close() {
      isClosed = true;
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
