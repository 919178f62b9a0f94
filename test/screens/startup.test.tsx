import { screen } from '@testing-library/react-native';
import { createTestApp } from '../support/createTestApp';
import { mountApp } from '../support/renderApp';
import { writeDistinctFiles } from '../support/scanFixtures';

const mockLoadWordList = jest.fn();

// Metro evaluates a module at the first use of one of its exports.
jest.mock('@zxcvbn-ts/language-common', () => ({
  get dictionary(): unknown {
    return mockLoadWordList();
  },
}));

/** Real-time protection is off, because its service compares Downloads whenever it starts. */
async function createPhoneWithNoProcess() {
  const { phone, services } = await createTestApp({ settings: { realtimeOn: false } });
  writeDistinctFiles(phone, 3);
  await services.scan.runScan('full');
  phone.appProcess.killProcess();
  return phone;
}

it('reads no directory', async () => {
  const phone = await createPhoneWithNoProcess();
  const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

  await mountApp({ phone });

  expect(screen.getByText('Protected')).toBeOnTheScreen();
  expect(readDirectory).not.toHaveBeenCalled();
});

it('opens no definitions', async () => {
  const phone = await createPhoneWithNoProcess();
  const openDefinitions = jest.spyOn(phone.databaseDriver, 'openReadOnlyDatabase');

  await mountApp({ phone });

  expect(screen.getByText('Protected')).toBeOnTheScreen();
  expect(openDefinitions).not.toHaveBeenCalled();
});

it('loads no word list', async () => {
  await mountApp({ phone: await createPhoneWithNoProcess() });

  expect(screen.getByText('Protected')).toBeOnTheScreen();
  expect(mockLoadWordList).not.toHaveBeenCalled();
});

it('waits for no server', async () => {
  const phone = await createPhoneWithNoProcess();
  const servers = [
    phone.definitionsUpdateClient,
    phone.reputationService,
    phone.speedTestClient,
    phone.urlReputationService,
    phone.vpnApi,
  ];
  for (const server of servers) server.setMode('drop');

  await mountApp({ phone });

  expect(screen.getByText('Protected')).toBeOnTheScreen();
});

it('does not wait for real-time protection to catch up', async () => {
  const { phone } = await createTestApp();
  phone.appProcess.killProcess();
  const pendingCall = new Promise<never>(() => undefined);
  jest.spyOn(phone.fileSystem, 'readDirectory').mockReturnValue(pendingCall);
  jest.spyOn(phone.appInventory, 'listApps').mockReturnValue(pendingCall);

  await mountApp({ phone });

  expect(screen.getByText('Not scanned')).toBeOnTheScreen();
});
