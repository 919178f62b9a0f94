import { readDefinitionsFile } from '../../scripts/definitions/readDefinitionsFile';
import { BUILT_IN_DEFINITIONS } from '../../src/services/definitions/builtInDefinitions';
import type { Definitions } from '../../src/types/definitions';

/** Serves the `--definitions` option of a command. Without `filePath`, only EICAR is known. */
export async function openDefinitionsFile(filePath: string | undefined): Promise<Definitions> {
  return filePath === undefined ? BUILT_IN_DEFINITIONS : readDefinitionsFile(filePath);
}
