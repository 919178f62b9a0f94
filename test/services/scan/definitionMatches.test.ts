import { computeSha256 } from '../../../dev/fakes/content';
import type { Indicator } from '../../../scripts/definitions/definitionsContent';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  PACKAGE_NAME,
  scanForThreat,
} from '../../support/scanFixtures';

const STALKERWARE = {
  detectionName: 'Stalkerware.Test',
  severity: 'high',
  category: 'stalkerware',
} as const;
const MONITORING = {
  detectionName: 'Monitoring.Test',
  severity: 'low',
  category: 'monitoring',
} as const;
const LISTED_SIGNER = 'a1'.repeat(20);
const OTHER_SIGNER = 'b2'.repeat(20);

function createAppWithIndicators(...indicators: Indicator[]) {
  return createScanTestApp({
    preparePhone: phone => phone.definitionsStorage.setBundledIndicators(indicators),
  });
}

it('finds a file by hash with no network', async () => {
  const { phone, services } = await createAppWithIndicators({
    kind: 'sha256',
    value: computeSha256('listed'),
    ...STALKERWARE,
  });
  phone.fileSystem.writeFile(DOWNLOAD_PATH, 'listed');
  phone.connectivity.setConnectionType('none');

  expect(await scanForThreat(services)).toMatchObject({ matchedBy: 'sha256', ...STALKERWARE });
});

it('finds a rebuilt app by its package name', async () => {
  const { phone, services } = await createAppWithIndicators({
    kind: 'package',
    value: PACKAGE_NAME,
    ...STALKERWARE,
  });
  phone.appInventory.installApp({ packageName: PACKAGE_NAME });

  expect(await scanForThreat(services)).toMatchObject({
    target: PACKAGE_NAME,
    matchedBy: 'package',
  });
});

it('finds an app by an earlier signer in its history', async () => {
  const { phone, services } = await createAppWithIndicators({
    kind: 'signer',
    value: LISTED_SIGNER,
    ...STALKERWARE,
  });
  phone.appInventory.installApp({
    packageName: PACKAGE_NAME,
    signerDigests: [LISTED_SIGNER, OTHER_SIGNER],
  });

  expect(await scanForThreat(services)).toMatchObject({
    target: PACKAGE_NAME,
    matchedBy: 'signer',
  });
});

it.each([`${PACKAGE_NAME}.pro`, PACKAGE_NAME.toUpperCase()])(
  'does not report the similar package %s',
  async packageName => {
    const { phone, services } = await createAppWithIndicators({
      kind: 'package',
      value: PACKAGE_NAME,
      ...STALKERWARE,
    });
    phone.appInventory.installApp({ packageName });

    expect((await services.scan.runScan('full')).threats).toEqual([]);
  },
);

it('reports the most severe of several matches', async () => {
  const { phone, services } = await createAppWithIndicators(
    { kind: 'package', value: PACKAGE_NAME, ...MONITORING },
    { kind: 'signer', value: LISTED_SIGNER, ...STALKERWARE },
  );
  phone.appInventory.installApp({ packageName: PACKAGE_NAME, signerDigests: [LISTED_SIGNER] });

  expect(await scanForThreat(services)).toMatchObject(STALKERWARE);
});

it('reports an ignored app again after its update', async () => {
  const { phone, services } = await createAppWithIndicators({
    kind: 'package',
    value: PACKAGE_NAME,
    ...MONITORING,
  });
  phone.appInventory.installApp({ packageName: PACKAGE_NAME });
  await services.threats.ignoreThreat((await scanForThreat(services)).id);
  phone.appInventory.installApp({ packageName: PACKAGE_NAME });

  expect((await services.scan.runScan('full')).threats).toHaveLength(1);
});
