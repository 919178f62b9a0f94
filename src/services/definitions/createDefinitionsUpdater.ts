import { createStoredValue } from '../../db/createStoredValue';
import type { DefinitionsStatus, UpdateActivity, UpdateCheck } from '../../types/definitions';
import type { ServiceContext } from '../serviceContext';
import { runUpdate, type UpdateDependencies } from './runUpdate';
import { assessAge, isCheckDue } from './updatePolicy';

type UpdaterDependencies = UpdateDependencies &
  Pick<ServiceContext, 'changes' | 'clock' | 'database'>;

/** Runs one update check at a time, and remembers how the last one ended. */
export function createDefinitionsUpdater(dependencies: UpdaterDependencies) {
  const { changes, clock, connectivity, database, definitions, diagnostics } = dependencies;
  const storedCheck = createStoredValue<UpdateCheck>(database, 'definitions.lastCheck');
  // Also kept in memory, because a full disk is an outcome that cannot be stored.
  let latestCheck: UpdateCheck | null = null;
  let activity: UpdateActivity = { state: 'idle' };
  let activeCheck: { result: Promise<UpdateCheck>; controller: AbortController } | null = null;

  function setActivity(nextActivity: UpdateActivity) {
    activity = nextActivity;
    changes.emit('definitions');
  }

  const findInstalledVersion = () => definitions.getVersion().catch(() => null);

  /** A check says nothing about other definitions, such as those that replaced a damaged file. */
  async function findLastCheck(installedVersion: string | null) {
    const check = latestCheck ?? (await storedCheck.readValue());
    return check?.installedVersion === installedVersion ? check : null;
  }

  async function runCheck(allowsMeteredDownload: boolean, signal: AbortSignal) {
    const options = { allowsMeteredDownload, signal, onActivity: setActivity };
    const check = {
      outcome: await runUpdate(dependencies, options),
      installedVersion: await findInstalledVersion(),
      checkedAt: clock.getNow().toISOString(),
    };
    latestCheck = check;
    await storedCheck
      .writeValue(check)
      .catch(error => diagnostics.recordError('definitions.saveCheck', error));
    return check;
  }

  /** A call during a check joins that check. */
  function checkForUpdate({ allowsMeteredDownload = false } = {}): Promise<UpdateCheck> {
    if (activeCheck) return activeCheck.result;
    const controller = new AbortController();
    const result = dependencies
      .runBackgroundTask(() => runCheck(allowsMeteredDownload, controller.signal))
      .finally(() => {
        activeCheck = null;
        setActivity({ state: 'idle' });
      });
    activeCheck = { result, controller };
    setActivity({ state: 'checking' });
    return result;
  }

  return {
    checkForUpdate,
    cancelUpdate: () => activeCheck?.controller.abort(),

    async checkIfDue() {
      const lastCheck = await findLastCheck(await findInstalledVersion());
      const connection = await connectivity.getConnection();
      if (isCheckDue(lastCheck, clock.getNow(), connection)) await checkForUpdate();
    },

    /** Rejects if the definitions are unreadable. */
    async getStatus(): Promise<DefinitionsStatus> {
      const summary = await definitions.getSummary();
      return {
        summary,
        activity,
        ...assessAge(summary.builtAt, clock.getNow()),
        areUpdatesEnabled: dependencies.definitionsUpdateClient.getPublicKey() !== null,
        lastCheck: await findLastCheck(summary.version),
      };
    },
  };
}
