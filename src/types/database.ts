export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite 3.28 connection. A statement takes at most 999 parameters. */
export interface Database {
  /** Binds every parameter as TEXT, so a comparison with an expression needs a CAST. */
  query<Row>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  execute(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens or creates `fileName` in the app's database directory. */
  openDatabase(fileName: string): Promise<Database>;
  /** Opens an existing file in place. `relativePath` is relative to `StorageLayout.filesPath`. */
  openReadOnlyDatabase(relativePath: string): Promise<Database>;
}
