import type { FakeCore } from '../createFakeCore';

export function createFakeBiometrics({ state, dialogs }: FakeCore) {
  const sensor = state.defineSection('biometrics', { isEnrolled: false });
  return {
    isEnrolled: async () => sensor.isEnrolled,

    async confirmFingerprint(title: string, cancelLabel: string) {
      if (!sensor.isEnrolled) return false;
      const choices = ['Touch the sensor', cancelLabel];
      return (await dialogs.showDialog({ title, choices })) === choices[0];
    },

    hasFingerprint: () => sensor.isEnrolled,
    setEnrolled: (isEnrolled: boolean) => void (sensor.isEnrolled = isEnrolled),
  };
}

export function createFakeDeviceCredential({ state, dialogs, systemSettings }: FakeCore) {
  const credential = state.defineSection('deviceCredential', { isSet: true });
  systemSettings.subscribeToChanges(screen => {
    if (screen.name === 'screenLock') credential.isSet = true;
  });

  return {
    isCredentialSet: async () => credential.isSet,

    async confirmCredential(title: string) {
      if (!credential.isSet) return false;
      const choices = ['Enter the screen lock', 'Cancel'];
      return (await dialogs.showDialog({ title, choices })) === choices[0];
    },

    hasCredential: () => credential.isSet,
    setCredentialSet: (isSet: boolean) => void (credential.isSet = isSet),
  };
}
