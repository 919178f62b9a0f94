import { createDefinitionsRepository } from '../../db/definitionsRepository';
import type { Database } from '../../types/database';
import type { IndicatorKind } from '../../types/definitions';
import { BUILT_IN_DEFINITIONS } from './builtInDefinitions';

export type DefinitionsReader = Awaited<ReturnType<typeof openDefinitionsReader>>;

/** Reads one definitions file in place. Closes `database` and rejects if it is not such a file. */
export async function openDefinitionsReader(database: Database) {
  const repository = createDefinitionsRepository(database);
  const summary = await repository.readSummary().catch(async (error: unknown) => {
    await database.close();
    throw error;
  });

  return {
    summary,
    getVersion: async () => summary.version,
    listFeedCredits: repository.listFeedCredits,
    closeReader: () => database.close(),

    async findIndicators(kind: IndicatorKind, values: string[]) {
      return new Map([
        ...(await repository.findIndicators(kind, values)),
        ...(await BUILT_IN_DEFINITIONS.findIndicators(kind, values)),
      ]);
    },
  };
}
