import { computeSha256 } from '../../dev/fakes/content';
import { CACHE_MIGRATIONS } from '../../src/db/migrations/cacheMigrations';
import { RECORD_MIGRATIONS } from '../../src/db/migrations/recordMigrations';

// A phone that has applied a migration never runs it again. To change the schema, append a new one.
it.each([
  [
    'records 1',
    RECORD_MIGRATIONS[0],
    'a31037d9140b8b4f578302c7db85416920f4a8c1baf43027eaf12cad8c93ac96',
  ],
  [
    'cache 1',
    CACHE_MIGRATIONS[0],
    'ce87163fd4ec4eaaffc22ccbc6573558983a04955ca77823c8787759a758195b',
  ],
])('keeps the released migration %s unchanged', (_name, statements, expectedSha256) => {
  expect(computeSha256(statements!.join(';').replace(/\s+/g, ' '))).toBe(expectedSha256);
});
