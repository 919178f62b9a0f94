import { CsvError, parse, type Info } from 'csv-parse/sync';
import {
  classifyFamily,
  MalformedFeedError,
  quoteValue,
  type FeedEntry,
  type FeedFile,
} from './feed';
import { parseValue } from './parseValue';

interface CsvRow {
  record: string[];
  info: Info;
}

function parseRows(file: FeedFile): CsvRow[] {
  try {
    // The library's types ignore that `info` changes the shape of a row.
    return parse(file.text, {
      comment: '#',
      comment_no_infix: true,
      delimiter: [',', ';', '\t'],
      info: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }) as unknown as CsvRow[];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new MalformedFeedError(file, Number(error.lines), error.message);
  }
}

/**
 * Reads the hashes of `samples.csv`. Its packages and signers are not indicators: a sample can
 * carry a public test key, or the name of the app that it imitates.
 */
export function* parseStalkerwareCsv(file: FeedFile): Generator<FeedEntry> {
  const [header, ...rows] = parseRows(file);
  if (!header) return;
  const columnNames = header.record.map(name => name.toLowerCase());
  const hashIndex = columnNames.indexOf('sha256');
  const appIndex = columnNames.indexOf('app');
  if (hashIndex < 0) {
    const problem = `expected a header with SHA256, got ${quoteValue(header.record.join())}`;
    throw new MalformedFeedError(file, header.info.lines, problem);
  }

  for (const { record, info } of rows) {
    yield parseValue(file, {
      kind: 'sha256',
      text: record[hashIndex] ?? '',
      classification: classifyFamily('stalkerware', record[appIndex] ?? ''),
      lineNumber: info.lines,
    });
  }
}
