import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import type { Services } from '../../../src/services/createServices';
import { createFaultInjector, FAULTS, type Fault } from '../../support/createFaultInjector';
import { createTestApp } from '../../support/createTestApp';
import { testCrypto } from '../../support/testCrypto';
import { advanceUntilSettled } from '../../support/time';
import {
  addGalleryPhoto,
  hidePhoto,
  importPhotos,
  listGalleryHashes,
  listTemporaryPlaintext,
  PASSWORD,
  readVaultFiles,
  restoreAllItems,
} from '../../support/vault';

const NEW_PASSWORD = 'granite owl 77';

/** Hundreds of trials derive keys, and their outcome does not depend on the iteration count. */
const SINGLE_ITERATION_CRYPTO: typeof testCrypto = {
  ...testCrypto,
  subtle: {
    ...testCrypto.subtle,
    deriveBits: (parameters, key, bitCount) =>
      testCrypto.subtle.deriveBits(
        parameters.name === 'PBKDF2' ? { ...parameters, iterations: 1 } : parameters,
        key,
        bitCount,
      ),
  },
};

interface Scenario {
  name: string;
  /** A lower count means that the injector no longer sees the steps. */
  minStepCount: number;
  addPhoto: typeof addGalleryPhoto | typeof hidePhoto;
  runOperation(phone: FakePhone, vault: Services['vault'], photoPath: string): Promise<unknown>;
}

const SCENARIOS: Scenario[] = [
  {
    name: 'import and deletion of the original',
    minStepCount: 50,
    addPhoto: addGalleryPhoto,
    runOperation: async (phone, vault, photoPath) =>
      vault.deleteOriginals((await importPhotos(phone, photoPath)).originals),
  },
  { name: 'restore', minStepCount: 20, addPhoto: hidePhoto, runOperation: restoreAllItems },
  {
    name: 'password change',
    minStepCount: 10,
    addPhoto: hidePhoto,
    runOperation: (_phone, vault) => vault.changePassword(PASSWORD, NEW_PASSWORD),
  },
];

async function createTrialRunner(scenario: Scenario, fault: Fault) {
  const { preparePhone, runWithFault } = createFaultInjector();
  const overrides = { crypto: SINGLE_ITERATION_CRYPTO };
  const { phone, restartApp } = await createTestApp({ preparePhone, overrides });

  async function resetVaultAndGallery() {
    const { vault } = await phone.appProcess.getServices();
    for (const photo of phone.mediaStore.listPhotos()) phone.fileSystem.removePath(photo.path);
    await vault.wipeVault();
    await vault.setUpVault(PASSWORD);
    return vault;
  }

  /** Fails one step and restarts the app. Then it unlocks, and empties the vault into the gallery. */
  return async function runTrial(faultIndex: number) {
    const initialVault = await resetVaultAndGallery();
    const { path, sha256 } = await scenario.addPhoto(phone);
    const runOperation = () => scenario.runOperation(phone, initialVault, path);
    const hasReachedFault = await advanceUntilSettled(
      runWithFault(phone, fault, faultIndex, runOperation),
    );
    if (!hasReachedFault) return null;

    const { vault } = await restartApp();
    if ((await vault.unlockVault(PASSWORD)) !== 'accepted') await vault.unlockVault(NEW_PASSWORD);
    const plaintextPaths = listTemporaryPlaintext(phone);
    const report = await restoreAllItems(phone);
    return {
      faultIndex,
      hasPhoto: listGalleryHashes(phone).includes(sha256),
      unrestorableCount: report?.failedCount,
      plaintextPaths,
      vaultFileNames: [...readVaultFiles(phone).keys()].filter(
        name => !name.startsWith('key.json'),
      ),
    };
  };
}

// An attempt that cannot be stored is verified only after 30 s.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

describe.each(SCENARIOS)('$name', scenario => {
  it.each(FAULTS)('keeps the photo and leaves nothing behind after %s at any step', async fault => {
    const runTrial = await createTrialRunner(scenario, fault);
    let faultIndex = 0;
    let result = await runTrial(faultIndex);

    while (result !== null) {
      expect(result).toEqual({
        faultIndex,
        hasPhoto: true,
        unrestorableCount: 0,
        plaintextPaths: [],
        vaultFileNames: [],
      });
      faultIndex += 1;
      result = await runTrial(faultIndex);
    }

    expect(faultIndex).toBeGreaterThanOrEqual(scenario.minStepCount);
  });
});
