/** Runs the adapter on the library's real JavaScript, with SQLite in place of its Java module. */
import { Database as SqliteDatabase } from 'node-sqlite3-wasm';
import { NativeModules } from 'react-native';
import { createDatabaseDriver } from '../../src/modules/createDatabaseDriver';
import type { SqlValue } from '../../src/types/database';

jest.mock('react-native', () => ({ NativeModules: {} }));

type Callback = (result?: unknown) => void;

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

const driver = createDatabaseDriver();
let sqlite: SqliteDatabase;
let databaseCount = 0;

function runNativeStatement({ sql, params }: NativeStatement) {
  try {
    const rows = sqlite.all(sql, params);
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: (error as Error).message } };
  }
}

beforeEach(() => {
  sqlite = new SqliteDatabase();
  sqlite.exec('CREATE TABLE items (name TEXT PRIMARY KEY)');
  NativeModules.SQLite = {
    open: jest.fn((_options, onSuccess: Callback) => setImmediate(onSuccess)),
    close: (_options: unknown, onSuccess: Callback) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch: (batch: { executes: NativeStatement[] }, onSuccess: Callback) =>
      setImmediate(() => onSuccess(batch.executes.map(runNativeStatement))),
  };
});

afterEach(() => sqlite.close());

/** The library keeps its connections by file name, so each test needs another one. */
function openDatabase() {
  databaseCount += 1;
  return driver.openDatabase(`${databaseCount}.db`);
}

const createInsert = (name: string) => ({
  sql: 'INSERT INTO items VALUES (?)',
  parameters: [name],
});

it('returns the rows that a batch has written', async () => {
  const database = await openDatabase();

  await database.execute([createInsert('a'), createInsert('b')]);

  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 'a' }, { name: 'b' }]);
});

it('rolls back a batch with a failing statement', async () => {
  const database = await openDatabase();

  await expect(database.execute([createInsert('a'), createInsert('a')])).rejects.toThrow('UNIQUE');

  expect(await database.query('SELECT name FROM items')).toEqual([]);
});

it("rejects a failing query with SQLite's message", async () => {
  const database = await openDatabase();

  await expect(database.query('SELECT name FROM missing')).rejects.toThrow('no such table');
});

it('rejects when the file cannot be opened', async () => {
  NativeModules.SQLite.open = (_options: unknown, _onSuccess: Callback, onError: Callback) =>
    setImmediate(onError);

  await expect(openDatabase()).rejects.toThrow('Could not open database');
});

it('opens a read-only file in place', async () => {
  await driver.openReadOnlyDatabase('definitions/1.db');

  expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({
    assetFilename: '/definitions/1.db',
    readOnly: true,
  });
});

it('finishes a pending batch before it closes', async () => {
  const database = await openDatabase();

  await Promise.all([database.execute([createInsert('a')]), database.close()]);

  expect(sqlite.all('SELECT name FROM items')).toEqual([{ name: 'a' }]);
});

it('rejects a query after close', async () => {
  const database = await openDatabase();

  await database.close();

  await expect(database.query('SELECT name FROM items')).rejects.toThrow('closed');
});
