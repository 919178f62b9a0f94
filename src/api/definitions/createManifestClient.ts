import type { AxiosInstance } from 'axios';
import { number, object, string } from 'yup';
import type { DefinitionsManifest } from '../../types/definitions';
import { getParentPath } from '../../utils/paths';
import { ENDPOINTS } from '../endpoints';

const createPatternSchema = (pattern: RegExp) => string().matches(pattern).required();

const manifestSchema = object({
  version: createPatternSchema(/^\d{4}\.\d\d\.\d\d\.\d{6}$/),
  // A plain name, so that no manifest can point to another host or directory.
  fileName: createPatternSchema(/^\w[\w.-]*$/),
  sizeBytes: number().integer().positive().required(),
  sha256: createPatternSchema(/^[0-9a-f]{64}$/),
  signature: string().required(),
})
  .required()
  .strict();

export function createManifestClient(httpClient: AxiosInstance) {
  return {
    async fetchManifest(signal: AbortSignal): Promise<DefinitionsManifest | null> {
      const response = await httpClient.get<unknown>(ENDPOINTS.definitions, {
        signal,
        validateStatus: status => status === 200 || status === 404,
      });
      return response.status === 404 ? null : manifestSchema.validateSync(response.data);
    },

    /** The file is beside the manifest. */
    getFileUrl: ({ fileName }: DefinitionsManifest) =>
      httpClient.getUri({ url: `${getParentPath(ENDPOINTS.definitions)}/${fileName}` }),
  };
}
