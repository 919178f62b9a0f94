import type { Database, SqlValue } from '../../src/types/database';

const MAX_PARAMETER_COUNT = 999;

// Syntax and functions that SQLite 3.28 on Android 11 lacks.
const UNSUPPORTED_SQL = new RegExp(
  [
    String.raw`\b(NULLS (FIRST|LAST)|RETURNING|DROP COLUMN|GENERATED ALWAYS|(RIGHT|FULL)( OUTER)? JOIN)\b`,
    String.raw`\b(sqlite_schema|MATERIALIZED|IS (NOT )?DISTINCT FROM|ON CONFLICT\s+DO UPDATE|SAVEPOINT)\b`,
    String.raw`\b(iif|unixepoch|format|concat|substring|string_agg|floor|ceil|pow|sqrt|mod|json\w*|FILTER) ?\(`,
    String.raw`\) STRICT\b|->`,
  ].join('|'),
  'i',
);

export interface SqliteEngine {
  runStatement(sql: string, parameters: SqlValue[]): unknown[];
  closeEngine(): void;
  assertWritable?(): void;
  /** Runs once for each call that would cross to native code. */
  onCall?(): void;
}

/** Makes a newer SQLite behave as react-native-sqlite-storage does on Android 11. */
export function applyAndroidSqlRules(engine: SqliteEngine): Database {
  function runStatement(sql: string, parameters: SqlValue[] = []) {
    const unsupportedSyntax = UNSUPPORTED_SQL.exec(sql)?.[0];
    if (unsupportedSyntax)
      throw new Error(`SQLite 3.28 does not support "${unsupportedSyntax}": sql=${sql}`);
    if (parameters.length > MAX_PARAMETER_COUNT) {
      throw new Error(
        `parameters.length must be at most ${MAX_PARAMETER_COUNT}, got ${parameters.length}`,
      );
    }
    // The library binds typed values only for these statements. Elsewhere null becomes ''.
    const isTyped = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
    return engine.runStatement(
      sql,
      isTyped ? parameters : parameters.map(value => String(value ?? '')),
    );
  }

  return {
    async query<Row>(sql: string, parameters?: SqlValue[]) {
      engine.onCall?.();
      return runStatement(sql, parameters) as Row[];
    },

    close: async () => engine.closeEngine(),

    async execute(statements) {
      engine.onCall?.();
      engine.assertWritable?.();
      runStatement('BEGIN');
      try {
        for (const { sql, parameters } of statements) runStatement(sql, parameters);
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
    },
  };
}
