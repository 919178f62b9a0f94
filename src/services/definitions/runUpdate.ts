import type {
  DefinitionsManifest,
  UpdateActivity,
  UpdateFailure,
  UpdateOutcome,
} from '../../types/definitions';
import { runWithTimeout, throwIfAborted } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { HashMismatchError } from './createDefinitionsInstaller';
import { verifyManifest } from './manifestSignature';
import { needsUnmeteredNetwork } from './updatePolicy';

const MANIFEST_TIMEOUT_MS = 15 * SECOND_MS;
// How a failed file write and a failed SQLite write describe it.
const DISK_FULL_MESSAGE = /ENOSPC|disk is full/;

export type UpdateDependencies = Pick<
  ServiceContext,
  | 'connectivity'
  | 'crypto'
  | 'definitions'
  | 'definitionsUpdateClient'
  | 'diagnostics'
  | 'runBackgroundTask'
>;

interface UpdateOptions {
  allowsMeteredDownload: boolean;
  signal: AbortSignal;
  onActivity(activity: UpdateActivity): void;
}

class UpdateError extends Error {
  override name = 'UpdateError';
  readonly reason: UpdateFailure;

  constructor(reason: UpdateFailure, detail: unknown) {
    super(`reason=${reason}: ${String(detail)}`);
    this.reason = reason;
  }
}

function getFailureReason(error: unknown): UpdateFailure {
  if (DISK_FULL_MESSAGE.test(String(error))) return 'diskFull';
  if (error instanceof UpdateError) return error.reason;
  return error instanceof HashMismatchError ? 'wrongHash' : 'notInstallable';
}

async function downloadFile(
  { definitionsUpdateClient }: UpdateDependencies,
  manifest: DefinitionsManifest,
  targetName: string,
  { signal, onActivity }: UpdateOptions,
) {
  const { sizeBytes } = manifest;
  const onProgress = (receivedBytes: number) =>
    onActivity({ state: 'downloading', receivedBytes, sizeBytes });
  throwIfAborted(signal);
  onProgress(0);
  const byteCount = await definitionsUpdateClient
    .downloadFile({ manifest, targetName, onProgress }, signal)
    .catch((error: unknown) => {
      throw new UpdateError('incompleteDownload', error);
    });
  throwIfAborted(signal);
  if (byteCount < sizeBytes) {
    throw new UpdateError('incompleteDownload', `byteCount must be ${sizeBytes}, got ${byteCount}`);
  }
  onActivity({ state: 'installing' });
}

async function applyPublishedUpdate(
  dependencies: UpdateDependencies,
  options: UpdateOptions,
): Promise<UpdateOutcome> {
  const { connectivity, crypto, definitions, definitionsUpdateClient: client } = dependencies;
  const publicKey = client.getPublicKey();
  if (publicKey === null) return { result: 'disabled' };
  const connection = await connectivity.getConnection();
  if (connection.type === 'none') return { result: 'failed', reason: 'offline' };

  const manifest = await runWithTimeout(
    signal => client.fetchManifest(signal),
    MANIFEST_TIMEOUT_MS,
    options.signal,
  ).catch((error: unknown) => {
    throw new UpdateError('unreachable', error);
  });
  if (manifest === null) return { result: 'noUpdate' };
  const isAuthentic = await verifyManifest(crypto, manifest, publicKey);
  if (!isAuthentic) return { result: 'failed', reason: 'badSignature' };

  const { version, sizeBytes } = manifest;
  const installedVersion = await definitions.getVersion();
  if (version === installedVersion) return { result: 'noUpdate' };
  if (version < installedVersion) return { result: 'failed', reason: 'olderVersion' };
  if (!options.allowsMeteredDownload) {
    const isDeferred = needsUnmeteredNetwork(sizeBytes, await connectivity.getConnection());
    if (isDeferred) return { result: 'deferred', sizeBytes };
  }

  const writeFile = (name: string) => downloadFile(dependencies, manifest, name, options);
  await dependencies.runBackgroundTask(() => definitions.installRelease(manifest, writeFile), {
    isLong: true,
  });
  return { result: 'updated' };
}

/** Checks for an update and installs it. Never rejects: a failure is an outcome. */
export async function runUpdate(
  dependencies: UpdateDependencies,
  options: UpdateOptions,
): Promise<UpdateOutcome> {
  try {
    await dependencies.definitions.repairInstallation();
    return await applyPublishedUpdate(dependencies, options);
  } catch (error) {
    if (options.signal.aborted) return { result: 'cancelled' };
    dependencies.diagnostics.recordError('definitions.update', error);
    return { result: 'failed', reason: getFailureReason(error) };
  }
}
