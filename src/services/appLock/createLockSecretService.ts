import type { LockOptions, LockState, Secret } from '../../types/appLock';
import type { AttemptOutcome } from '../../types/secrets';
import { createAttemptLimiter } from '../secrets/createAttemptLimiter';
import type { ServiceContext } from '../serviceContext';
import { createLockConfigStore } from './createLockConfigStore';
import type { LockedAppService } from './createLockedAppService';

interface LockSecretDependencies extends Pick<
  ServiceContext,
  | 'biometrics'
  | 'changes'
  | 'clock'
  | 'crypto'
  | 'database'
  | 'deviceCredential'
  | 'diagnostics'
  | 'i18n'
  | 'secretStore'
> {
  lockedApps: LockedAppService;
}

export type LockSecretService = ReturnType<typeof createLockSecretService>;

/** Sets, verifies, changes and removes the app-lock secret. Every entry meets one attempt limiter. */
export function createLockSecretService(dependencies: LockSecretDependencies) {
  const { biometrics, deviceCredential, i18n, lockedApps } = dependencies;
  const config = createLockConfigStore(dependencies);
  const limiter = createAttemptLimiter(dependencies, 'appLock');
  let isRecoveryAuthorized = false;

  function assertState(expectedState: LockState['state']) {
    const { state } = config.getState();
    if (state !== expectedState) throw new Error(`state must be ${expectedState}, got ${state}`);
  }

  async function verifySecret(value: string): Promise<AttemptOutcome> {
    assertState('set');
    return limiter.runAttempt(() => config.matchesSecret(value));
  }

  return {
    getState: config.getState,
    getOptions: config.getOptions,
    attempts: { getStatus: limiter.getStatus, subscribe: limiter.subscribe },
    isFingerprintEnrolled: () => biometrics.isEnrolled(),
    verifySecret,

    async loadState() {
      await config.loadConfig(lockedApps.getLockedPackageNames().size > 0);
      await limiter.loadStatus();
    },

    async verifyFingerprint(title: string): Promise<AttemptOutcome> {
      assertState('set');
      if (limiter.getStatus().state !== 'open') return 'blocked';
      const isMatch =
        config.getOptions().biometricEnabled &&
        (await biometrics.confirmFingerprint(title, i18n.t('common.cancel')));
      return isMatch ? limiter.acceptBiometricMatch() : 'rejected';
    },

    async createSecret(secret: Secret, options: Partial<LockOptions> = {}) {
      assertState('unset');
      await config.saveSecret(secret);
      await config.updateOptions(options);
    },

    async changeSecret(currentValue: string, secret: Secret) {
      const outcome = await verifySecret(currentValue);
      if (outcome !== 'accepted') throw new Error(`currentValue must be accepted, got ${outcome}`);
      await config.saveSecret(secret);
    },

    /** Also removes every lock. */
    async removeSecret(currentValue: string): Promise<AttemptOutcome> {
      const outcome = await verifySecret(currentValue);
      if (outcome === 'accepted') {
        await lockedApps.removeAllLocks();
        await config.deleteConfig();
      }
      return outcome;
    },

    setRelockSeconds: (relockSeconds: LockOptions['relockSeconds']) =>
      config.updateOptions({ relockSeconds }),
    setBiometricEnabled: (biometricEnabled: boolean) => config.updateOptions({ biometricEnabled }),

    /** Asks for the device credential, which can replace only a secret that is unreadable. */
    async authorizeRecovery(): Promise<boolean> {
      assertState('unreadable');
      isRecoveryAuthorized = await deviceCredential.confirmCredential(
        i18n.t('appLock.confirmOwner'),
      );
      return isRecoveryAuthorized;
    },

    cancelRecovery() {
      isRecoveryAuthorized = false;
    },

    async recoverSecret(secret: Secret) {
      if (!isRecoveryAuthorized) throw new Error('isRecoveryAuthorized must be true, got false');
      await limiter.resetAttempts();
      await config.saveSecret(secret);
      isRecoveryAuthorized = false;
    },
  };
}
