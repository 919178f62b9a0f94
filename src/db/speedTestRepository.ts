import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { SpeedTest } from '../types/speedTest';
import { buildInserts } from './statements';

const MAX_TEST_COUNT = 200;

export type SpeedTestRepository = ReturnType<typeof createSpeedTestRepository>;

export function createSpeedTestRepository(database: Database, changes: Changes) {
  return {
    listSpeedTests: () => database.query<SpeedTest>('SELECT * FROM speedTests ORDER BY rowid DESC'),

    async addSpeedTest(speedTest: SpeedTest) {
      await database.execute([
        ...buildInserts('speedTests', [speedTest]),
        {
          sql: 'DELETE FROM speedTests WHERE rowid <= (SELECT MAX(rowid) FROM speedTests) - ?',
          parameters: [MAX_TEST_COUNT],
        },
      ]);
      changes.emit('speedTests');
    },
  };
}
