import type { AxiosInstance } from 'axios';
import { createManifestClient } from '../../api/definitions/createManifestClient';
import type { DefinitionsRemoteDependencies } from '../../types/definitions';
import NativeDefinitions from '../specs/NativeDefinitions';

const PROGRESS_INTERVAL_MS = 250;

export function createDefinitionsClients(httpClient: AxiosInstance): DefinitionsRemoteDependencies {
  const { fetchManifest, getFileUrl } = createManifestClient(httpClient);
  const cancelDownload = () => NativeDefinitions.cancelDownload();

  return {
    definitionsUpdateClient: {
      fetchManifest,
      getPublicKey: () => NativeDefinitions.getPublicKey() || null,

      async downloadFile({ manifest, targetName, onProgress }, signal) {
        const reportProgress = () => onProgress(NativeDefinitions.getReceivedBytes());
        const timer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
        signal.addEventListener('abort', cancelDownload);
        try {
          const url = getFileUrl(manifest);
          return await NativeDefinitions.downloadFile(url, targetName, manifest.sizeBytes);
        } finally {
          clearInterval(timer);
          signal.removeEventListener('abort', cancelDownload);
        }
      },
    },
  };
}
