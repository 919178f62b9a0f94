import type { AttemptOutcome } from '../../types/secrets';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import type { LockedAppService } from './createLockedAppService';
import type { LockSecretService } from './createLockSecretService';
import { canEnforceLocks, canPollUsageEvents } from './lockPermissions';
import { TRANSIENT_PACKAGE_NAMES } from './systemPackages';

/** The deadline of an unlocked app that is still on the screen. CoverDecider.kt has the same value. */
const NO_DEADLINE_MS = Number.MAX_SAFE_INTEGER;

interface AppLockDependencies extends Pick<
  ServiceContext,
  'appLockGateway' | 'backgroundGateway' | 'clock' | 'overlay' | 'permissions'
> {
  lockedApps: LockedAppService;
  lockSecret: LockSecretService;
}

/** Decides which visible app needs the Lock Overlay. Unlocks are held in memory only. */
export function createAppLockService(dependencies: AppLockDependencies) {
  const { appLockGateway, backgroundGateway, clock, overlay, permissions } = dependencies;
  const { lockedApps, lockSecret } = dependencies;
  const unlockDeadlines = new Map<string, number>();
  let visiblePackageNames: string[] = [];
  let promptedPackageName: string | null = null;
  let isScreenOn = true;

  function isLocked(packageName: string): boolean {
    return (
      lockedApps.getLockedPackageNames().has(packageName) &&
      clock.getUptime().elapsedMs >= (unlockDeadlines.get(packageName) ?? 0)
    );
  }

  /** Keeps the unlocked apps among `activePackageNames` open, and starts the relock time of the others. */
  function updateDeadlines(activePackageNames: string[]) {
    const { elapsedMs } = clock.getUptime();
    const relockDeadlineMs = elapsedMs + lockSecret.getOptions().relockSeconds * SECOND_MS;
    for (const [packageName, deadlineMs] of unlockDeadlines) {
      if (elapsedMs >= deadlineMs) unlockDeadlines.delete(packageName);
      else if (activePackageNames.includes(packageName))
        unlockDeadlines.set(packageName, NO_DEADLINE_MS);
      else unlockDeadlines.set(packageName, Math.min(deadlineMs, relockDeadlineMs));
    }
  }

  function saveCoverPolicy() {
    return appLockGateway.saveCoverPolicy({
      lockedPackageNames: [...lockedApps.getLockedPackageNames()],
      transientPackageNames: TRANSIENT_PACKAGE_NAMES,
      unlockDeadlines: [...unlockDeadlines].map(([packageName, deadlineMs]) => ({
        packageName,
        deadlineMs,
      })),
    });
  }

  /** Kotlin brings the overlay back to the front by itself, so only a change is passed on. */
  async function updatePrompt() {
    const packageName = visiblePackageNames.find(isLocked) ?? null;
    if (packageName === promptedPackageName) return;
    promptedPackageName = packageName;
    await (packageName ? overlay.showContent('appLock') : overlay.hideContent('appLock'));
  }

  async function enforceLocks() {
    // Kotlin runs these in order, so it knows of an unlock before the overlay reveals the app.
    await Promise.all([saveCoverPolicy(), updatePrompt()]);
  }

  async function applyOutcome(packageName: string, outcome: AttemptOutcome) {
    // The user can have left during the verification.
    if (outcome === 'accepted' && packageName === promptedPackageName && isScreenOn) {
      unlockDeadlines.set(packageName, NO_DEADLINE_MS);
      await enforceLocks();
      await lockedApps.recordUnlock(packageName);
    }
    return outcome;
  }

  return {
    /** The app that the Lock Overlay asks about. */
    getPromptedPackageName: () => promptedPackageName,

    unlockWithSecret: async (packageName: string, value: string) =>
      applyOutcome(packageName, await lockSecret.verifySecret(value)),

    unlockWithFingerprint: async (packageName: string, title: string) =>
      applyOutcome(packageName, await lockSecret.verifyFingerprint(title)),

    async handleVisibleAppsChanged(packageNames: string[]) {
      if (packageNames.every(name => TRANSIENT_PACKAGE_NAMES.includes(name))) return;
      visiblePackageNames = packageNames;
      updateDeadlines(packageNames);
      await enforceLocks();
    },

    /** An app that relocks now gets its overlay at once, so it does not flash when the screen turns on. */
    async handleScreenOff() {
      isScreenOn = false;
      updateDeadlines([]);
      // A later relock must start no overlay, because a call can be in front of the app by then.
      visiblePackageNames = visiblePackageNames.filter(isLocked);
      await enforceLocks();
    },

    /** Starts no overlay, which would cover the call or the alarm that turned the screen on. */
    handleScreenOn() {
      isScreenOn = true;
    },

    /** Call it when the locks or the permissions have changed. */
    async applyConfiguration() {
      const grants = permissions.getGrants();
      const lockedPackageNames = lockedApps.getLockedPackageNames();
      // No event would report that the user has left an unlocked app.
      if (!canEnforceLocks(grants)) {
        visiblePackageNames = [];
        unlockDeadlines.clear();
      }
      for (const packageName of unlockDeadlines.keys()) {
        if (!lockedPackageNames.has(packageName)) unlockDeadlines.delete(packageName);
      }
      const isPollingNeeded = lockedPackageNames.size > 0 && canPollUsageEvents(grants);
      await Promise.all([
        enforceLocks(),
        backgroundGateway.setMonitorEnabled('appLock', isPollingNeeded),
      ]);
    },
  };
}
