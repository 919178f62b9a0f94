import type { Indicator } from '../../../scripts/definitions/definitionsContent';
import type { DownloadRequest } from '../../../src/types/definitions';
import { waitForDelay } from '../../../src/utils/cancellation';
import { createSampleContent, UPDATED_INDICATORS } from '../../sampleData/definitionsSamples';
import type { FakeCore } from '../createFakeCore';
import { createRemoteBehavior } from '../createRemoteBehavior';
import { buildDefinitionsImage } from './buildDefinitionsImage';
import { createDefinitionsPublisher, DEV_PUBLIC_KEY } from './createDefinitionsPublisher';
import type { FakeDefinitionsStorage } from './createFakeDefinitionsStorage';

const CHUNK_COUNT = 5;

interface UpdateOptions {
  indicators?: Indicator[];
  builtAtMs?: number;
  /** Lets the small file stand for a large one. */
  sizeBytes?: number;
}

/** The owner's host and the native downloader. Until `publishUpdate`, the manifest is a 404. */
export function createFakeUpdateClient(
  { state, clock, connectivity, sqlJs }: FakeCore,
  storage: FakeDefinitionsStorage,
) {
  const buildSettings = state.defineSection('definitionsBuildSettings', { hasPublicKey: true });
  const publisher = createDefinitionsPublisher(state);
  const behavior = createRemoteBehavior(connectivity.isOnline);
  const requestCounts = { manifest: 0, file: 0 };
  let chunkLatencyMs = 0;

  return {
    ...behavior,
    ...publisher,
    getPublicKey: () => (buildSettings.hasPublicKey ? DEV_PUBLIC_KEY : null),

    async fetchManifest(signal: AbortSignal) {
      requestCounts.manifest += 1;
      await behavior.simulateRequest(signal);
      return publisher.readManifest();
    },

    async downloadFile({ manifest, targetName, onProgress }: DownloadRequest, signal: AbortSignal) {
      requestCounts.file += 1;
      const bytes = publisher.readFile();
      const sizeBytes = manifest.sizeBytes / (publisher.getFault() === 'truncatedFile' ? 2 : 1);
      for (let chunkNumber = 1; chunkNumber <= CHUNK_COUNT; chunkNumber += 1) {
        const fraction = chunkNumber / CHUNK_COUNT;
        await behavior.simulateRequest(signal);
        storage.writeFile(targetName, bytes.slice(0, bytes.length * fraction));
        onProgress(sizeBytes * fraction);
        if (chunkLatencyMs > 0) await waitForDelay(chunkLatencyMs, signal);
      }
      return sizeBytes;
    },

    getRequestCounts: () => ({ ...requestCounts }),
    setChunkLatency: (latencyMs: number) => void (chunkLatencyMs = latencyMs),
    setHasPublicKey: (hasPublicKey: boolean) => void (buildSettings.hasPublicKey = hasPublicKey),

    /** Returns the version of the published file. */
    publishUpdate({
      indicators = UPDATED_INDICATORS,
      builtAtMs = clock.getNow().getTime(),
      sizeBytes,
    }: UpdateOptions = {}): string {
      const content = createSampleContent(new Date(builtAtMs), indicators);
      const { bytes, release } = buildDefinitionsImage(sqlJs, content);
      publisher.publishImage({
        bytes,
        release: { ...release, sizeBytes: sizeBytes ?? release.sizeBytes },
      });
      return release.version;
    },
  };
}
