import { webcrypto } from 'node:crypto';
import { createFaultInjector, FAULTS, type Fault } from '../../support/createFaultInjector';
import {
  addGalleryPhoto,
  createVaultTestApp,
  hidePhoto,
  importPhotos,
  listGalleryHashes,
  listTemporaryPlaintext,
  PASSWORD,
  readVaultFiles,
  restoreAllItems,
  type VaultTestApp,
} from '../../support/vault';

const NEW_PASSWORD = 'granite owl 77';

interface Scenario {
  name: string;
  /** A lower count means that the injector no longer sees the steps. */
  minStepCount: number;
  addPhoto(
    phone: VaultTestApp['phone'],
  ): { path: string; sha256: string } | ReturnType<typeof hidePhoto>;
  runOperation(app: VaultTestApp, photoPath: string): Promise<unknown>;
}

const SCENARIOS: Scenario[] = [
  {
    name: 'import and deletion of the original',
    minStepCount: 50,
    addPhoto: addGalleryPhoto,
    runOperation: async ({ phone, vault }, photoPath) =>
      vault.deleteOriginals((await importPhotos(phone, photoPath)).originals),
  },
  {
    name: 'restore',
    minStepCount: 20,
    addPhoto: hidePhoto,
    runOperation: ({ phone }) => restoreAllItems(phone),
  },
  {
    name: 'password change',
    minStepCount: 10,
    addPhoto: hidePhoto,
    runOperation: ({ vault }) => vault.changePassword(PASSWORD, NEW_PASSWORD),
  },
];

/** Fails one step and restarts the app. Then it unlocks, and empties the vault into the gallery. */
async function runTrial(scenario: Scenario, fault: Fault, faultIndex: number) {
  const { preparePhone, runWithFault } = createFaultInjector();
  const app = await createVaultTestApp({ preparePhone });
  const { phone } = app;
  const { path, sha256 } = await scenario.addPhoto(phone);
  if (!(await runWithFault(phone, fault, faultIndex, () => scenario.runOperation(app, path))))
    return null;

  const { vault } = await app.restartApp();
  if ((await vault.unlockVault(PASSWORD)) !== 'accepted') await vault.unlockVault(NEW_PASSWORD);
  const plaintextPaths = listTemporaryPlaintext(phone);
  const report = await restoreAllItems(phone);
  return {
    faultIndex,
    hasPhoto: listGalleryHashes(phone).includes(sha256),
    unrestorableCount: report?.failedCount,
    plaintextPaths,
    vaultFileNames: [...readVaultFiles(phone).keys()].filter(name => !name.startsWith('key.json')),
  };
}

jest.setTimeout(180_000);

// Hundreds of trials derive keys, and the iteration count does not affect them.
beforeAll(() => {
  const deriveBits = webcrypto.subtle.deriveBits.bind(webcrypto.subtle);
  jest
    .spyOn(webcrypto.subtle, 'deriveBits')
    .mockImplementation((parameters, key, bitCount) =>
      deriveBits({ ...(parameters as webcrypto.Pbkdf2Params), iterations: 1 }, key, bitCount),
    );
});
afterAll(() => jest.restoreAllMocks());

describe.each(SCENARIOS)('$name', scenario => {
  it.each(FAULTS)('keeps the photo and leaves nothing behind after %s at any step', async fault => {
    let faultIndex = 0;
    let result = await runTrial(scenario, fault, faultIndex);

    while (result !== null) {
      expect(result).toEqual({
        faultIndex,
        hasPhoto: true,
        unrestorableCount: 0,
        plaintextPaths: [],
        vaultFileNames: [],
      });
      faultIndex += 1;
      result = await runTrial(scenario, fault, faultIndex);
    }

    expect(faultIndex).toBeGreaterThanOrEqual(scenario.minStepCount);
  });
});
