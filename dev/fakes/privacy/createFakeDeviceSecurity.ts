import type { UserCertificate } from '../../../src/types/privacy';
import type { SystemScreen } from '../../../src/types/system';
import type { FakeCore } from '../createFakeCore';

export interface DeviceSecurity {
  apiLevel: number;
  hasUsbDebugging: boolean;
  /** Null stands for a phone that is up to date. */
  securityPatchDate: string | null;
  userCertificates: UserCertificate[];
}

const CHANGES_BY_SCREEN: Partial<Record<SystemScreen['name'], Partial<DeviceSecurity>>> = {
  developerOptions: { hasUsbDebugging: false },
  security: { userCertificates: [] },
  systemUpdate: { securityPatchDate: null },
};

/** The device's security settings. They start with nothing to report. */
export function createFakeDeviceSecurity({ state, clock, systemSettings }: FakeCore) {
  const security = state.defineSection<DeviceSecurity>('deviceSecurity', {
    apiLevel: 36,
    hasUsbDebugging: false,
    securityPatchDate: null,
    userCertificates: [],
  });
  systemSettings.subscribeToChanges(screen =>
    Object.assign(security, CHANGES_BY_SCREEN[screen.name]),
  );

  return {
    getApiLevel: async () => security.apiLevel,
    /** Android 17 hides the setting from third-party apps. */
    isUsbDebuggingOn: async () => security.hasUsbDebugging && security.apiLevel < 37,
    getSecurityPatchDate: async () =>
      security.securityPatchDate ?? clock.getNow().toISOString().slice(0, 10),
    listUserCertificates: async () => security.userCertificates,

    getDeviceSecurity: (): Readonly<DeviceSecurity> => security,
    updateDeviceSecurity: (update: Partial<DeviceSecurity>) => void Object.assign(security, update),
  };
}
