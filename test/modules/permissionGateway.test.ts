import { PermissionsAndroid } from 'react-native';
import { createPermissionGateway } from '../../src/modules/createPermissionGateway';
import NativePermissions from '../../src/modules/specs/NativePermissions';
import NativeSystem from '../../src/modules/specs/NativeSystem';
import type { PermissionKind } from '../../src/types/permissions';

jest.mock('react-native', () => ({
  Platform: { Version: 35 },
  PermissionsAndroid: {
    PERMISSIONS: new Proxy({}, { get: (_target, name) => name }),
    RESULTS: { NEVER_ASK_AGAIN: 'never_ask_again' },
    requestMultiple: jest.fn(),
  },
  TurboModuleRegistry: {
    getEnforcing: () => ({
      shouldShowRationale: jest.fn(),
      openSystemScreen: jest.fn(() => Promise.resolve()),
    }),
  },
}));

beforeEach(() => jest.clearAllMocks());

/** Returns the actions of the settings screens that the request opened. */
async function requestPermission(kind: PermissionKind, result: string, hasRationale = false) {
  jest.mocked(NativePermissions.shouldShowRationale).mockResolvedValue(hasRationale);
  jest
    .mocked(PermissionsAndroid.requestMultiple)
    .mockImplementation(
      async permissions => Object.fromEntries(permissions.map(name => [name, result])) as never,
    );
  await createPermissionGateway().requestPermission(kind);
  return jest.mocked(NativeSystem.openSystemScreen).mock.calls.map(([action]) => action);
}

it.each([
  ['notifications', 'android.settings.APP_NOTIFICATION_SETTINGS'],
  ['location', 'android.settings.APPLICATION_DETAILS_SETTINGS'],
] as const)('opens the settings for %s after "don\'t ask again"', async (kind, expectedAction) => {
  expect(await requestPermission(kind, 'never_ask_again')).toEqual([expectedAction]);
});

it('opens no settings after a first refusal', async () => {
  expect(await requestPermission('notifications', 'denied')).toEqual([]);
});

it('opens no settings directly after the refusal that becomes permanent', async () => {
  expect(await requestPermission('notifications', 'never_ask_again', true)).toEqual([]);
});
