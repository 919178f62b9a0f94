import { rebootPhone } from '../../../dev/fakes/rebootPhone';
import { appendDot, isValidSecret } from '../../../src/services/appLock/secretRules';
import type { Services } from '../../../src/services/createServices';
import type { Secret } from '../../../src/types/appLock';
import { DAY_MS } from '../../../src/utils/units';
import { createLockedPhone, GALLERY, PIN, WRONG_PIN } from '../../support/appLockFixtures';
import { createTestApp } from '../../support/createTestApp';

const PATTERN: Secret = { secretType: 'pattern', value: '14789' };

async function failFiveAttempts({ appLock }: Services) {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1)
    await appLock.unlockWithSecret(GALLERY, WRONG_PIN);
}

describe('the rules for a secret', () => {
  it.each([
    ['pin', '123', false],
    ['pin', '0123', true],
    ['pin', '12345678', true],
    ['pin', '123456789', false],
    ['pin', '12a4', false],
    ['pattern', '123', false],
    ['pattern', '1236', true],
    ['pattern', '123654789', true],
    ['pattern', '1231', false],
    ['pattern', '0123', false],
  ] as const)('rate the %s %s as valid=%s', (secretType, value, expectedValidity) => {
    expect(isValidSecret({ secretType, value })).toBe(expectedValidity);
  });

  it.each([
    ['', '5', '5'],
    ['1', '3', '123'],
    ['1', '9', '159'],
    ['1', '6', '16'],
    ['3', '5', '35'],
    ['21', '3', '213'],
    ['12', '1', '12'],
  ])('extend the pattern "%s" by dot %s to %s', (pattern, dot, expectedPattern) => {
    expect(appendDot(pattern, dot)).toBe(expectedPattern);
  });
});

describe('setting a secret', () => {
  it('refuses an invalid one', async () => {
    const { services } = await createTestApp();

    await expect(
      services.lockSecret.createSecret({ secretType: 'pin', value: '123' }),
    ).rejects.toThrow(RangeError);
  });

  it('refuses to replace an existing one', async () => {
    const { services } = await createLockedPhone();

    await expect(services.lockSecret.createSecret(PATTERN)).rejects.toThrow('state must be unset');
  });

  it('stores only its type, a hash and a salt', async () => {
    const { phone } = await createLockedPhone();

    const entry = await phone.secretStore.readSecret('appLock');

    expect(entry.state === 'present' && JSON.parse(entry.value)).toEqual({
      secretType: 'pin',
      secretHash: expect.stringMatching(/^.{44}$/),
      salt: expect.stringMatching(/^.{24}$/),
    });
  });

  it('relocks immediately by default', async () => {
    const { services } = await createLockedPhone();

    expect(services.lockSecret.getOptions().relockSeconds).toBe(0);
  });
});

describe('changing the secret', () => {
  it('replaces the old one', async () => {
    const { lockSecret } = (await createLockedPhone()).services;

    await lockSecret.changeSecret(PIN, PATTERN);

    expect(await lockSecret.verifySecret(PIN)).toBe('rejected');
    expect(await lockSecret.verifySecret(PATTERN.value)).toBe('accepted');
  });

  it('needs the current one', async () => {
    const { lockSecret } = (await createLockedPhone()).services;

    await expect(lockSecret.changeSecret(WRONG_PIN, PATTERN)).rejects.toThrow('got rejected');
  });
});

describe('removing the secret', () => {
  it('needs the current one', async () => {
    const { services, showApps, getPromptedApp } = await createLockedPhone();

    await services.lockSecret.removeSecret(WRONG_PIN);
    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('leaves no lock for the next process', async () => {
    const app = await createLockedPhone();

    await app.services.lockSecret.removeSecret(PIN);
    const { lockedApps, lockSecret } = await app.restartApp();

    expect(lockSecret.getState()).toEqual({ state: 'unset' });
    expect(lockedApps.getLockedPackageNames().size).toBe(0);
  });
});

describe('a fingerprint', () => {
  it('unlocks an app', async () => {
    const { phone, services, showApps } = await createLockedPhone({ biometricEnabled: true });
    await showApps(GALLERY);

    await services.appLock.unlockWithFingerprint(GALLERY, 'Gallery is locked');

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });

  it('is rejected while the option is off', async () => {
    const { phone, services } = await createLockedPhone();
    phone.biometrics.setEnrolled(true);

    expect(await services.lockSecret.verifyFingerprint('Gallery is locked')).toBe('rejected');
  });
});

describe('a block after five wrong attempts', () => {
  it('also applies to Quillon’s own lock', async () => {
    const { services } = await createLockedPhone();

    await failFiveAttempts(services);

    expect(await services.quillonLock.unlockWithSecret(PIN)).toBe('blocked');
  });

  it('also applies to the fingerprint', async () => {
    const { services } = await createLockedPhone({ biometricEnabled: true });

    await failFiveAttempts(services);

    expect(await services.lockSecret.verifyFingerprint('Gallery is locked')).toBe('blocked');
  });

  it('outlasts a reboot with a changed clock', async () => {
    const { phone, services } = await createLockedPhone();
    await failFiveAttempts(services);

    phone.clock.setWallClock(new Date(Date.now() + DAY_MS));
    const { lockSecret } = await rebootPhone(phone);

    expect(lockSecret.attempts.getStatus().state).toBe('blocked');
  });
});

describe('an unreadable keychain', () => {
  async function createDamagedPhone() {
    const app = await createLockedPhone();
    app.phone.secretStore.loseKeystoreKey();
    return { ...app, services: await app.restartApp() };
  }

  it('keeps apps locked', async () => {
    const { showApps, getPromptedApp } = await createDamagedPhone();

    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('keeps Quillon locked', async () => {
    const { services } = await createDamagedPhone();

    expect(services.quillonLock.isLocked()).toBe(true);
  });

  it('includes an entry that has disappeared', async () => {
    const { phone, restartApp } = await createLockedPhone();

    await phone.secretStore.deleteSecret('appLock');

    expect((await restartApp()).lockSecret.getState()).toEqual({ state: 'unreadable' });
  });

  it('includes a malformed entry', async () => {
    const { phone, restartApp } = await createLockedPhone();

    await phone.secretStore.writeSecret('appLock', '{"secretType":"pin"}');

    expect((await restartApp()).lockSecret.getState()).toEqual({ state: 'unreadable' });
  });

  it('accepts the PIN again once a temporary failure has passed', async () => {
    const { phone, restartApp } = await createLockedPhone();
    phone.secretStore.setAvailable(false);
    const { lockSecret } = await restartApp();

    phone.secretStore.setAvailable(true);
    await lockSecret.loadState();

    expect(await lockSecret.verifySecret(PIN)).toBe('accepted');
  });

  it('permits a new secret after the device credential', async () => {
    const { lockSecret } = (await createDamagedPhone()).services;

    await lockSecret.authorizeRecovery();
    await lockSecret.recoverSecret(PATTERN);

    expect(await lockSecret.verifySecret(PATTERN.value)).toBe('accepted');
  });

  it('permits no new secret when the credential prompt is cancelled', async () => {
    const { phone, services } = await createDamagedPhone();
    phone.dialogs.queueChoice('Cancel');

    await services.lockSecret.authorizeRecovery();

    await expect(services.lockSecret.recoverSecret(PATTERN)).rejects.toThrow(
      'isRecoveryAuthorized',
    );
  });

  it('permits no new secret once the screen has turned off', async () => {
    const { services, turnScreenOffAndOn } = await createDamagedPhone();
    await services.lockSecret.authorizeRecovery();

    await turnScreenOffAndOn();

    await expect(services.lockSecret.recoverSecret(PATTERN)).rejects.toThrow(
      'isRecoveryAuthorized',
    );
  });
});

it('does not let the device credential replace a readable secret', async () => {
  const { services } = await createLockedPhone();

  await expect(services.lockSecret.authorizeRecovery()).rejects.toThrow('state must be unreadable');
});
