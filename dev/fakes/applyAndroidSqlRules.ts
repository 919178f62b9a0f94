import type { Database, SqlValue } from '../../src/types/database';

const MAX_PARAMETER_COUNT = 999;

// Syntax and functions that SQLite 3.28 on Android 11 lacks.
const UNSUPPORTED_SQL = [
  /\b(NULLS (FIRST|LAST)|RETURNING|(RIGHT|FULL)( OUTER)? JOIN|VIRTUAL TABLE)\b/i,
  /\b(sqlite_schema|MATERIALIZED|IS (NOT )?DISTINCT FROM|ON CONFLICT DO UPDATE|SAVEPOINT)\b/i,
  /\b(i?if|unixepoch|timediff|format|concat(_ws)?|substring|unhex|octet_length|json\w*) ?\(/i,
  /\b(floor|ceil(ing)?|trunc|sign|pow(er)?|sqrt|mod|exp|ln|log\d*|pi|a?(sin|cos|tan)) ?\(/i,
  /\b(string_agg|FILTER) ?\(|\bgroup_concat ?\([^()]* ORDER BY/i,
  /^ALTER TABLE \w+ DROP\b/i,
  // A generated column.
  /^(CREATE|ALTER) TABLE .* AS ?\(/i,
  /[),] ?STRICT\b|->/i,
  // Android runs only the first statement of a string.
  /; ?\w/,
];

/** Removes each parenthesized part, such as a subquery. */
function removeParentheses(sql: string): string {
  const shorterSql = sql.replace(/\([^()]*\)/g, '');
  return shorterSql === sql ? sql : removeParentheses(shorterSql);
}

function findUnsupportedSyntax(sql: string): string | undefined {
  const normalizedSql = sql.trim().replace(/\s+/g, ' ');
  if (/^UPDATE .* FROM /i.test(removeParentheses(normalizedSql))) return 'UPDATE FROM';
  return UNSUPPORTED_SQL.map(pattern => pattern.exec(normalizedSql)?.[0]).find(Boolean);
}

export interface SqliteEngine {
  runStatement(sql: string, parameters: SqlValue[]): unknown[];
  closeEngine(): void;
  assertWritable?(): void;
  /** Runs once for each call that would cross to native code. */
  onCall?(): void;
}

/** Makes a newer SQLite behave as react-native-sqlite-storage does on Android 11. */
export function applyAndroidSqlRules(engine: SqliteEngine): Database {
  const supportedStatements = new Set<string>();

  function runStatement(sql: string, parameters: SqlValue[] = []) {
    const unsupportedSyntax = !supportedStatements.has(sql) && findUnsupportedSyntax(sql);
    if (unsupportedSyntax)
      throw new Error(`SQLite 3.28 does not support "${unsupportedSyntax}": sql=${sql}`);
    supportedStatements.add(sql);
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
