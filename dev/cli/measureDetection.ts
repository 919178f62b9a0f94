/** Reproduces the detection figures of docs/definitions.md. It makes no network request. */
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parse as parseCsv } from 'csv-parse/sync';
import { collectIndicators } from '../../scripts/definitions/collectIndicators';
import { readContentLines } from '../../scripts/definitions/feeds/feed';
import { listInputFiles, readFeedFile } from '../../scripts/definitions/feeds/feedFiles';
import { writeDefinitionsFile } from '../../scripts/definitions/writeDefinitionsFile';
import { resolveArgumentPath, runCommand } from '../../scripts/runCommand';
import { listHostCandidates } from '../../src/services/urls/listHostCandidates';
import type { Definitions } from '../../src/types/definitions';
import { computeSha256 } from '../fakes/content';
import { createNodeDatabaseDriver } from '../node/createNodeDatabaseDriver';
import { createNodeFileSystem } from '../node/createNodeFileSystem';
import { createNodeScanner } from '../node/createNodeScanner';
import type { AppRecord } from '../node/installAppRecords';
import { createNodeUrlChecker } from '../node/createNodeUrlChecker';
import { openDefinitionsFile } from '../node/openDefinitionsFile';

const USAGE = 'Usage: npm run -s definitions:measure -- <data directory> [--ordinary-hosts <file>]';
const EXCLUSION_LISTS = ['popular-domains-100k', 'tranco-10k', 'bank-domains', 'url-shorteners'];
const PACKAGE_LISTS = ['packages-uad', 'packages-fdroid'];

interface Measurement {
  dataDirectory: string;
  workDirectory: string;
  definitions: Definitions;
}

type SampleRow = Record<'SHA256' | 'Package Name' | 'Certificate', string>;

const getBenignPaths = (dataDirectory: string, names: string[]) =>
  names.map(name => path.join(dataDirectory, 'benign', `${name}.txt`));

const readLines = (filePath: string) =>
  Array.from(readContentLines(readFeedFile(filePath)), ({ line }) => line);

function printRatio(label: string, count: number, totalCount: number) {
  const percentage = ((100 * count) / totalCount).toPrecision(3);
  console.log(`${label}: ${count} of ${totalCount} (${percentage}%)`);
}

/** Scans `appRecords` as installed apps, prints how many are threats, and returns those. */
async function measureApps(measurement: Measurement, label: string, appRecords: AppRecord[]) {
  const stateDirectory = mkdtempSync(path.join(measurement.workDirectory, 'state-'));
  const emptyVolumePath = mkdtempSync(path.join(measurement.workDirectory, 'volume-'));
  const scan = await createNodeScanner({
    fileSystem: createNodeFileSystem(emptyVolumePath, stateDirectory),
    databaseDriver: createNodeDatabaseDriver(stateDirectory),
    definitions: measurement.definitions,
    appRecords,
  });
  const { scanRun, threats } = await scan.runScan('full');
  if (scanRun.status !== 'done') throw new Error(`status must be done, got ${scanRun.status}`);
  printRatio(label, threats.length, appRecords.length);
  return threats;
}

async function measureSamples(measurement: Measurement) {
  const { text } = readFeedFile(
    path.join(measurement.dataDirectory, 'feeds/stalkerware/samples.csv'),
  );
  const samples = parseCsv<SampleRow>(text, { columns: true }).map(row => ({
    sha256: row.SHA256.toLowerCase(),
    packageName: row['Package Name'],
    signerSha1: row.Certificate.toLowerCase(),
  }));
  const rebuiltSamples = samples
    .filter(sample => sample.packageName || sample.signerSha1)
    .map(sample => ({ ...sample, sha256: computeSha256(sample.sha256) }));
  const keepOnlyHash = ({ sha256 }: AppRecord) => ({ sha256, packageName: `app.a${sha256}` });

  await measureApps(measurement, 'Sample hashes detected', samples.map(keepOnlyHash));
  await measureApps(measurement, 'Samples with a changed hash detected', rebuiltSamples);
  await measureApps(measurement, 'The same, by hash alone', rebuiltSamples.map(keepOnlyHash));
}

async function measureBenignPackages(measurement: Measurement) {
  const packageNames = getBenignPaths(measurement.dataDirectory, PACKAGE_LISTS).flatMap(readLines);
  const apps = [...new Set(packageNames)].map(packageName => ({
    packageName,
    sha256: computeSha256(packageName),
  }));
  for (const threat of await measureApps(measurement, 'Benign packages flagged', apps)) {
    console.log(`  ${threat.target} (${threat.detectionName})`);
  }
}

async function measureHosts({ definitions }: Measurement, label: string, lines: string[]) {
  const checker = createNodeUrlChecker(definitions);
  let blockedCount = 0;
  for (const line of lines) {
    if ((await checker.checkUrlBarText(line)).blocked) blockedCount += 1;
  }
  printRatio(label, blockedCount, lines.length);
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'ordinary-hosts': { type: 'string' } },
  });
  const [dataDirectory] = positionals.map(resolveArgumentPath);
  if (!dataDirectory || positionals.length > 1) throw new Error(USAGE);
  const workDirectory = mkdtempSync(path.join(os.tmpdir(), 'quillon-measure-'));
  process.on('exit', () => rmSync(workDirectory, { recursive: true }));

  const exclusionPaths = getBenignPaths(dataDirectory, EXCLUSION_LISTS);
  const definitionsPath = path.join(workDirectory, 'definitions.db');
  const collection = collectIndicators([path.join(dataDirectory, 'feeds')], exclusionPaths);
  writeDefinitionsFile(definitionsPath, { ...collection, builtAt: new Date() });
  const definitions = await openDefinitionsFile(definitionsPath);
  const measurement = { dataDirectory, workDirectory, definitions };

  await measureSamples(measurement);
  await measureBenignPackages(measurement);
  const phishingLines = listInputFiles([path.join(dataDirectory, 'feeds/phishing')])
    .filter(file => file.parseFeed)
    .flatMap(file => readLines(file.path));
  await measureHosts(measurement, 'Phishing feed lines blocked', phishingLines);

  if (values['ordinary-hosts']) {
    const excludedHosts = new Set(exclusionPaths.flatMap(readLines));
    const hosts = readLines(resolveArgumentPath(values['ordinary-hosts'])).filter(
      host => !listHostCandidates(host).some(candidate => excludedHosts.has(candidate)),
    );
    await measureHosts(measurement, 'Ordinary hosts outside the exclusions blocked', hosts);
  }
});
