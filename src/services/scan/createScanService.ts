import type { ScanRun, ScanType } from '../../types/scan';
import type { Threat } from '../../types/threats';
import type { ServiceContext } from '../serviceContext';
import { createScanExecution, createScanRun, type ScanPlan } from './createScanExecution';
import {
  createScanRunner,
  type ScanRequest,
  type ScanRunnerDependencies,
} from './createScanRunner';
import { findCachedMatches } from './findCachedMatches';
import type { ScanItem } from './scanItems';
import { createDeviceStages, createDocumentStage } from './scanStages';

interface ScanServiceDependencies
  extends
    ScanRunnerDependencies,
    Pick<ServiceContext, 'appInventory' | 'documentProvider' | 'permissions'> {}

type DeviceScanType = Exclude<ScanType, 'file'>;

type ThreatListener = Pick<ScanPlan, 'onNewThreats'>;

type DeviceScanOptions = Pick<ScanRequest, 'timeBudgetMs'> & ThreatListener;

export interface ScanResult {
  scanRun: ScanRun;
  threats: Threat[];
}

export type ScanService = ReturnType<typeof createScanService>;

export function createScanService(dependencies: ScanServiceDependencies) {
  const { permissions, documentProvider, diagnostics, scanRunRepository, threatRepository } =
    dependencies;
  const runner = createScanRunner(dependencies);
  const requestedScans = new Map<DeviceScanType, Promise<ScanResult>>();

  async function loadResult(scanRun: ScanRun): Promise<ScanResult> {
    return { scanRun, threats: await threatRepository.listThreatsOfRun(scanRun.id) };
  }

  async function createDevicePlan(type: DeviceScanType, { onNewThreats }: DeviceScanOptions) {
    const appsOnly = !(await permissions.checkPermission('storage'));
    const pausedRun = type === 'scheduled' ? await scanRunRepository.findPausedRun() : null;
    const fileScope = type === 'quick' ? 'appsAndDownloads' : 'everything';
    return {
      scanRun: { ...(pausedRun ?? createScanRun(dependencies, type)), appsOnly, paused: false },
      stages: createDeviceStages(dependencies, appsOnly ? 'apps' : fileScope),
      onNewThreats,
    };
  }

  /** Checks `items` at once, beside any running scan. The run is stored only if it finds a threat. */
  async function checkItems(
    items: ScanItem[],
    { onNewThreats }: ThreatListener = {},
  ): Promise<ScanResult> {
    const startedRun = createScanRun(dependencies, 'file');
    let isStored = false;
    const execution = createScanExecution(dependencies, {
      scanRun: startedRun,
      stages: [{ name: 'chosenFiles', listItems: async () => items }],
      signal: new AbortController().signal,
      onNewThreats,
      async ensureRunStored() {
        if (!isStored) await scanRunRepository.saveScanRun(startedRun);
        isStored = true;
      },
    });
    const scanRun = await execution.executeScan();
    if (isStored) await scanRunRepository.saveScanRun(scanRun);
    return loadResult(scanRun);
  }

  return {
    checkItems,
    getActivity: runner.getActivity,
    cancelScan: runner.cancelScan,
    clearTimeBudget: runner.clearTimeBudget,
    findPausedRun: scanRunRepository.findPausedRun,
    listScanRuns: scanRunRepository.listScanRuns,
    findLastDeviceScan: scanRunRepository.findLastDeviceScan,
    pickDocument: () => documentProvider.pickDocument(),

    async findScanResult(scanRunId: string): Promise<ScanResult | null> {
      const scanRun = await scanRunRepository.findScanRun(scanRunId);
      return scanRun && loadResult(scanRun);
    },

    /**
     * A second call with the same type joins the first. A scheduled scan whose time budget runs out
     * resolves with `scanRun.paused`, and the next call continues that run from the cached hashes.
     */
    runScan(type: DeviceScanType, options: DeviceScanOptions = {}): Promise<ScanResult> {
      const result =
        requestedScans.get(type) ??
        runner
          .enqueueScan({
            type,
            timeBudgetMs: options.timeBudgetMs,
            createPlan: () => createDevicePlan(type, options),
          })
          .finally(() => requestedScans.delete(type))
          .then(loadResult);
      requestedScans.set(type, result);
      return result;
    },

    /** Ends a paused scheduled run that will not be continued. */
    async cancelPausedScan() {
      const pausedRun = await scanRunRepository.findPausedRun();
      if (pausedRun)
        await scanRunRepository.saveScanRun({ ...pausedRun, status: 'cancelled', paused: false });
    },

    /** Scans picked or shared documents by content URI. */
    scanDocuments(uris: string[]): Promise<ScanResult> {
      // Opened now, because the permission to read a shared URI can end while the scan is queued.
      const { stage, deleteCopies } = createDocumentStage(dependencies, uris);
      const createPlan = async () => ({
        scanRun: createScanRun(dependencies, 'file'),
        stages: [stage],
      });
      return runner
        .enqueueScan({ type: 'file', createPlan })
        .finally(() =>
          deleteCopies().catch(error => diagnostics.recordError('scan.deleteCopies', error)),
        )
        .then(loadResult);
    },

    /** Applies new definitions to what earlier scans hashed, without reading any file. */
    async recheckCachedHashes(options: ThreatListener = {}): Promise<ScanResult> {
      return checkItems(await findCachedMatches(dependencies), options);
    },
  };
}
