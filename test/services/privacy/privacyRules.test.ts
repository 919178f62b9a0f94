import type { AppPackage } from '../../../dev/fakes/createFakeAppInventory';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import type { AccessSettings } from '../../../dev/fakes/privacy/createFakeAppAccess';
import type { DeviceSecurity } from '../../../dev/fakes/privacy/createFakeDeviceSecurity';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { FindingKind, ServiceAccess } from '../../../src/types/privacy';
import { createTestApp } from '../../support/createTestApp';
import {
  checkPrivacy,
  getPastTimeMs,
  installAppWithAccess,
  TRAIL_LOG,
} from '../../support/privacyFixtures';

const SERVICES: ServiceAccess[] = ['accessibility', 'deviceAdmin', 'notificationAccess'];
const HIDDEN = { hasLauncherIcon: false, installerPackageName: null };
const SENSORS = { granted: ['ACCESS_FINE_LOCATION', 'RECORD_AUDIO'] };
const BACKGROUND_LOCATION = { granted: ['ACCESS_BACKGROUND_LOCATION'] };

async function checkPhone(preparePhone: (phone: FakePhone) => void) {
  return checkPrivacy((await createTestApp({ preparePhone })).services);
}

async function listKindsOfApp(access: AccessSettings, fields?: Partial<AppPackage>) {
  const { findings } = await checkPhone(phone => installAppWithAccess(phone, access, fields));
  return findings.map(finding => finding.kind);
}

function checkDevice(security: Partial<DeviceSecurity>) {
  return checkPhone(phone => {
    phone.clock.setWallClock(new Date('2026-06-10T12:00:00Z'));
    phone.privacyGateway.updateDeviceSecurity(security);
  });
}

it('runs every rule and finds nothing on a phone with no issue', async () => {
  expect(await checkDevice({})).toEqual({ findings: [], uncheckedRules: [] });
});

describe('unused apps', () => {
  function checkUnusedApp(
    ageDays: { install: number; lastUse?: number },
    access: AccessSettings = SENSORS,
  ) {
    return checkPhone(phone => {
      installAppWithAccess(phone, access, { installedAtMs: getPastTimeMs(phone, ageDays.install) });
      if (ageDays.lastUse !== undefined)
        phone.usageGateway.setLastUsedAt(
          TRAIL_LOG.packageName,
          getPastTimeMs(phone, ageDays.lastUse),
        );
    });
  }

  it('reports an app after 30 days without use', async () => {
    const { findings } = await checkUnusedApp({ install: 200, lastUse: 30 });

    expect(findings).toMatchObject([
      {
        kind: 'unusedApp',
        appLabel: 'Trail Log',
        message: 'Has location and microphone, unused for 30 days',
      },
    ]);
  });

  it('does not report an app after 29 days', async () => {
    expect((await checkUnusedApp({ install: 200, lastUse: 29 })).findings).toEqual([]);
  });

  it('does not report an app that was installed last week and never opened', async () => {
    expect((await checkUnusedApp({ install: 7 })).findings).toEqual([]);
  });

  it('counts from the install of an app that was never opened', async () => {
    const { findings } = await checkUnusedApp({ install: 45 }, { granted: ['CAMERA'] });

    expect(findings).toMatchObject([{ message: 'Has camera, unused for 45 days' }]);
  });

  it('ignores permissions that are not granted', async () => {
    expect((await checkUnusedApp({ install: 200 }, { denied: ['CAMERA'] })).findings).toEqual([]);
  });

  it('does not report the preinstalled apps of a new phone', async () => {
    const { findings } = await checkPhone(phone => {
      installAppWithAccess(phone, SENSORS, {
        isSystem: true,
        installedAtMs: Date.parse('2009-01-01'),
      });
      phone.usageGateway.setRecordedSince(getPastTimeMs(phone, 3));
    });

    expect(findings).toEqual([]);
  });

  it('does not count from a last use that precedes the history of the phone', async () => {
    const { findings } = await checkPhone(phone => {
      installAppWithAccess(phone, SENSORS, { installedAtMs: getPastTimeMs(phone, 200) });
      phone.usageGateway.setRecordedSince(getPastTimeMs(phone, 3));
      phone.usageGateway.setLastUsedAt(TRAIL_LOG.packageName, Date.parse('1970-01-01T00:00:05Z'));
    });

    expect(findings).toEqual([]);
  });

  it('needs usage access', async () => {
    const { services } = await createTestApp({ deniedPermissions: ['usageAccess'] });

    const { uncheckedRules } = await checkPrivacy(services);

    expect(uncheckedRules).toEqual([{ kind: 'unusedApp', reason: 'needsPermission' }]);
  });

  it('treats an empty usage result as a failure, not as no use', async () => {
    const report = await checkPhone(phone => {
      installAppWithAccess(phone, SENSORS, { installedAtMs: getPastTimeMs(phone, 200) });
      phone.usageGateway.setFailing(true);
    });

    expect(report).toEqual({
      findings: [],
      uncheckedRules: [{ kind: 'unusedApp', reason: 'failed' }],
    });
  });
});

describe('app privileges', () => {
  it('reports granted background location', async () => {
    expect(await listKindsOfApp(BACKGROUND_LOCATION)).toEqual(['backgroundLocation']);
  });

  it('does not report background location that is only requested', async () => {
    expect(await listKindsOfApp({ ...SENSORS, denied: BACKGROUND_LOCATION.granted })).toEqual([]);
  });

  it.each([{ hasLauncherIcon: false }, { uid: 1000 }])(
    'does not report a part of Android with %j',
    async fields => {
      expect(await listKindsOfApp(BACKGROUND_LOCATION, { isSystem: true, ...fields })).toEqual([]);
    },
  );

  it.each(SERVICES)('reports enabled %s', async service => {
    expect(await listKindsOfApp({ enabledServices: [service] })).toEqual([service]);
  });

  it('does not report services that are only declared', async () => {
    expect(await listKindsOfApp({ disabledServices: SERVICES })).toEqual([]);
  });

  it('does not report the services of a system app', async () => {
    expect(await listKindsOfApp({ enabledServices: SERVICES }, { isSystem: true })).toEqual([]);
  });

  it('does not report Quillon', async () => {
    const access = { ...BACKGROUND_LOCATION, enabledServices: SERVICES };

    expect(await listKindsOfApp(access, { packageName: OWN_PACKAGE_NAME })).toEqual([]);
  });
});

describe('hidden apps', () => {
  it('ranks a hidden app with privileges first', async () => {
    const { findings } = await checkPhone(phone => {
      phone.deviceCredential.setCredentialSet(false);
      installAppWithAccess(phone, { enabledServices: ['accessibility'] }, HIDDEN);
    });

    expect(findings.map(finding => finding.kind)).toEqual([
      'hiddenApp',
      'noScreenLock',
      'accessibility',
    ]);
  });

  it('names the privileges', async () => {
    const { findings } = await checkPhone(phone =>
      installAppWithAccess(phone, { granted: [...SENSORS.granted, 'CAMERA'] }, HIDDEN),
    );

    expect(findings).toMatchObject([
      { message: 'Hidden app with location, microphone and camera access' },
    ]);
  });

  it.each<[string, AccessSettings, Partial<AppPackage>]>([
    ['has a launcher icon', SENSORS, { ...HIDDEN, hasLauncherIcon: true }],
    ['came from a store', SENSORS, { ...HIDDEN, installerPackageName: 'com.android.vending' }],
    ['is a system app', SENSORS, { ...HIDDEN, isSystem: true }],
    ['holds no privilege', { denied: SENSORS.granted }, HIDDEN],
  ])('does not report an app that %s', async (_name, access, fields) => {
    expect(await listKindsOfApp(access, fields)).toEqual([]);
  });
});

describe('the device', () => {
  it('reports a missing screen lock', async () => {
    const { findings } = await checkPhone(phone => phone.deviceCredential.setCredentialSet(false));

    expect(findings).toMatchObject([{ kind: 'noScreenLock', packageName: null, status: 'open' }]);
  });

  it('reports USB debugging', async () => {
    expect((await checkDevice({ hasUsbDebugging: true })).findings).toMatchObject([
      { kind: 'usbDebugging' },
    ]);
  });

  it('does not pass USB debugging on an Android version that hides the setting', async () => {
    const { uncheckedRules } = await checkDevice({ hasUsbDebugging: true, apiLevel: 37 });

    expect(uncheckedRules).toEqual([{ kind: 'usbDebugging', reason: 'unavailable' }]);
  });

  it('reports a security patch that is over a year old', async () => {
    const { findings } = await checkDevice({ securityPatchDate: '2025-06-09' });

    expect(findings).toMatchObject([
      { kind: 'oldSecurityPatch', message: 'The last one is from June 2025' },
    ]);
  });

  it('accepts a security patch that is exactly a year old', async () => {
    expect((await checkDevice({ securityPatchDate: '2025-06-10' })).findings).toEqual([]);
  });

  it('does not pass a security patch with no date', async () => {
    const { uncheckedRules } = await checkDevice({ securityPatchDate: 'unknown' });

    expect(uncheckedRules).toEqual([{ kind: 'oldSecurityPatch', reason: 'unavailable' }]);
  });

  it.each([
    ['O=Example,CN=Proxy CA', 'Proxy CA'],
    ['C=US,O=Example\\, Inc.', 'Example, Inc.'],
    ['OU=Filter', 'OU=Filter'],
  ])('names the user certificate %s as %s', async (subjectName, expectedName) => {
    const { findings } = await checkDevice({
      userCertificates: [{ alias: 'user:1.0', subjectName }],
    });

    expect(findings).toMatchObject([
      { kind: 'userCertificate', message: expect.stringContaining(`“${expectedName}”`) },
    ]);
  });
});

it.each<[FindingKind, string]>([
  ['hiddenApp', 'appDetails'],
  ['unusedApp', 'appDetails'],
  ['backgroundLocation', 'appDetails'],
  ['accessibility', 'accessibility'],
  ['deviceAdmin', 'deviceAdmin'],
  ['notificationAccess', 'notificationAccess'],
  ['noScreenLock', 'screenLock'],
  ['usbDebugging', 'developerOptions'],
  ['oldSecurityPatch', 'systemUpdate'],
  ['userCertificate', 'security'],
])('opens the settings of %s at %s', async (kind, expectedName) => {
  const { phone, services } = await createTestApp();

  await services.privacyAdvisor.openSettings({ kind, packageName: TRAIL_LOG.packageName });

  expect(phone.systemSettings.getOpenedScreens()).toMatchObject([{ name: expectedName }]);
});
