import { chmodSync, readdirSync, readFileSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { openSqliteFile } from '../../../dev/node/createNodeDatabaseDriver';
import { openDefinitionsFile } from '../../../dev/node/openDefinitionsFile';
import { createSampleContent, SAMPLE_INDICATORS } from '../../../dev/sampleData/definitionsSamples';
import type { DefinitionsContent } from '../../../scripts/definitions/definitionsContent';
import { readProductionRelease } from '../../../scripts/definitions/releaseFiles';
import { writeDefinitionsFile } from '../../../scripts/definitions/writeDefinitionsFile';
import { EICAR_SHA256 } from '../../../src/services/definitions/eicar';
import { openDefinitionsReader } from '../../../src/services/definitions/openDefinitionsReader';
import { writeFiles } from './feedFixtures';

const BUILT_AT = new Date('2030-01-02T03:04:05Z');
const LISTED_HOST = 'free-prizes.example';

function writeFile(content: Partial<DefinitionsContent> = {}): string {
  const filePath = path.join(writeFiles(), 'definitions.db');
  writeDefinitionsFile(filePath, { ...createSampleContent(BUILT_AT), ...content });
  return filePath;
}

async function openObservedReader() {
  const database = openSqliteFile(writeFile(), { readOnly: true });
  const reader = await openDefinitionsReader(database);
  return { database, reader, querySpy: jest.spyOn(database, 'query') };
}

it('takes its version from the build time', async () => {
  const definitions = await openDefinitionsFile(writeFile());

  expect(await definitions.getVersion()).toBe('2030.01.02.030405');
});

it('classifies only the listed values of the requested kind', async () => {
  const definitions = await openDefinitionsFile(writeFile());

  const matches = await definitions.findIndicators('host', [LISTED_HOST, 'com.example.synchelper']);

  expect([...matches]).toEqual([
    [LISTED_HOST, { detectionName: 'Phishing.Site', severity: 'high', category: 'phishing' }],
  ]);
});

it.each([
  ['a file that does not list it', writeFile],
  ['no file', () => undefined],
])('knows EICAR with %s', async (_source, getFilePath) => {
  const definitions = await openDefinitionsFile(getFilePath());

  const matches = await definitions.findIndicators('sha256', [EICAR_SHA256]);

  expect(matches.get(EICAR_SHA256)?.detectionName).toBe('EICAR-Test-File');
});

it.each([
  [0, 0],
  [900, 1],
  [1500, 2],
])('looks up %i values with %i queries', async (valueCount, expectedQueryCount) => {
  const { reader, querySpy } = await openObservedReader();

  await reader.findIndicators('host', Array<string>(valueCount).fill(LISTED_HOST));

  expect(querySpy).toHaveBeenCalledTimes(expectedQueryCount);
});

it('looks up by primary key, and scans no table', async () => {
  const { database, reader, querySpy } = await openObservedReader();
  await reader.findIndicators('host', ['a.example', 'b.example']);
  const [sql, parameters] = querySpy.mock.calls[0]!;

  const plan = await database.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan.map(step => step.detail.split(' ')[0])).toEqual(['SEARCH', 'SEARCH']);
});

it('writes the same bytes whatever the order of the indicators', () => {
  const reversedPath = writeFile({ indicators: [...SAMPLE_INDICATORS].reverse() });

  expect(readFileSync(reversedPath).equals(readFileSync(writeFile()))).toBe(true);
});

it('serves two readers from a read-only directory', async () => {
  const filePath = writeFile();
  chmodSync(path.dirname(filePath), 0o555);

  const readers = await Promise.all([filePath, filePath].map(openDefinitionsFile)).finally(() =>
    chmodSync(path.dirname(filePath), 0o755),
  );

  for (const reader of readers) {
    expect((await reader.findIndicators('host', [LISTED_HOST])).size).toBe(1);
  }
});

it('holds no lock beside an open file, which a killed process would leave', async () => {
  const filePath = writeFile();

  await openDefinitionsFile(filePath);

  expect(readdirSync(path.dirname(filePath))).toEqual(['definitions.db']);
});

it('names a missing file', async () => {
  const filePath = path.join(writeFiles(), 'missing.db');

  await expect(openDefinitionsFile(filePath)).rejects.toThrow(`${filePath}: no such`);
});

it.each([0, 50, 20_000])('rejects a file that is truncated to %i bytes', async sizeBytes => {
  const filePath = writeFile();
  truncateSync(filePath, sizeBytes);

  await expect(openDefinitionsFile(filePath)).rejects.toThrow(`${filePath}: damaged`);
});

it('refuses to release the sample definitions', async () => {
  await expect(readProductionRelease(writeFile())).rejects.toThrow('holds the sample definitions');
});

it('refuses to release empty definitions', async () => {
  const filePath = writeFile({ isSample: false, indicators: [] });

  await expect(readProductionRelease(filePath)).rejects.toThrow('holds no indicators');
});
