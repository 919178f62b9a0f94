import type { AttemptOutcome } from '../../types/secrets';
import { SECOND_MS } from '../../utils/units';
import type { MainActivityService } from '../overlay/createMainActivityService';
import type { ServiceContext } from '../serviceContext';
import type { LockSecretService } from './createLockSecretService';

interface QuillonLockDependencies extends Pick<ServiceContext, 'changes' | 'clock'> {
  lockSecret: LockSecretService;
  mainActivity: MainActivityService;
}

/** The lock on Quillon itself. It needs no permission, because it follows our own Activity. */
export function createQuillonLockService({
  changes,
  clock,
  lockSecret,
  mainActivity,
}: QuillonLockDependencies) {
  /** The uptime at which Quillon locks, or null once it has. */
  let deadlineMs: number | null = null;

  function setDeadline(nextDeadlineMs: number | null) {
    const isOpen = nextDeadlineMs !== null && clock.getUptime().elapsedMs < nextDeadlineMs;
    deadlineMs = isOpen ? nextDeadlineMs : null;
    changes.emit('appLock');
  }

  function isLocked(): boolean {
    return deadlineMs === null && lockSecret.getState().state !== 'unset';
  }

  function applyOutcome(outcome: AttemptOutcome): AttemptOutcome {
    // The user can have left during the verification.
    if (outcome === 'accepted' && mainActivity.isVisible()) setDeadline(Infinity);
    return outcome;
  }

  return {
    isLocked,
    unlockWithSecret: (value: string) => lockSecret.verifySecret(value).then(applyOutcome),
    unlockWithFingerprint: (title: string) =>
      lockSecret.verifyFingerprint(title).then(applyOutcome),

    handleExit(exitUptimeMs: number) {
      if (deadlineMs === null) return;
      const relockMs = lockSecret.getOptions().relockSeconds * SECOND_MS;
      setDeadline(Math.min(deadlineMs, exitUptimeMs + relockMs));
    },

    handleVisibilityChanged() {
      if (!mainActivity.isVisible()) return;
      const isBeforeDeadline = clock.getUptime().elapsedMs < (deadlineMs ?? 0);
      const hasNoSecret = lockSecret.getState().state === 'unset';
      setDeadline(isBeforeDeadline || hasNoSecret ? Infinity : null);
    },
  };
}
