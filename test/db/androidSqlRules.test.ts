import { applyAndroidSqlRules } from '../../dev/fakes/applyAndroidSqlRules';

const database = applyAndroidSqlRules({ runStatement: () => [], closeEngine: () => undefined });

it.each([
  'SELECT a FROM t ORDER BY a NULLS\n  LAST',
  'SELECT COUNT(*) FILTER (WHERE a) FROM t',
  'CREATE TABLE t (a, b GENERATED ALWAYS AS (a + 1))',
  'CREATE TABLE t (a, b INTEGER AS (a + 1))',
  'SELECT iif(a, 1, 0) FROM t',
  'UPDATE t SET a = max(u.a, 0) FROM u WHERE u.id = t.id',
  'SELECT name FROM sqlite_schema',
  'DELETE FROM t RETURNING a',
  'ALTER TABLE t DROP COLUMN a',
  'ALTER TABLE t DROP a',
  'SELECT log10(a) FROM t',
  'INSERT INTO t VALUES (1) ON CONFLICT DO UPDATE SET a = 1',
  'CREATE TABLE t (a TEXT) STRICT',
  'CREATE TABLE t (a TEXT PRIMARY KEY) WITHOUT ROWID, STRICT',
  'SELECT unixepoch()',
  "SELECT a ->> 'b' FROM t",
  "SELECT json_extract(a, '$.b') FROM t",
  'SELECT a FROM t FULL OUTER JOIN u',
  'SELECT group_concat(a ORDER BY a) FROM t',
  'CREATE VIRTUAL TABLE t USING fts5(a)',
  'DELETE FROM t; DELETE FROM u',
])('rejects %j', async sql => {
  await expect(database.query(sql)).rejects.toThrow('does not support');
});

it.each([
  'UPDATE t SET a = (SELECT COUNT(*) FROM u)',
  'INSERT INTO t VALUES (1) ON CONFLICT (a) DO UPDATE SET a = 1',
  'WITH u AS (SELECT 1) SELECT row_number() OVER (ORDER BY 1) FROM u',
])('accepts %j', async sql => {
  await expect(database.query(sql)).resolves.toEqual([]);
});

it('rejects more than 999 parameters', async () => {
  await expect(database.query('SELECT 1', Array(1000).fill(1))).rejects.toThrow('at most 999');
});
