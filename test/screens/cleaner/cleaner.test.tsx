import { screen } from '@testing-library/react-native';
import { buildInstallerContent } from '../../../dev/fakes/cleaner/createFakeStorageGateway';
import { STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { GIGABYTE, MEGABYTE } from '../../../src/utils/units';
import { addFile, APP_CACHE } from '../../support/cleanerFixtures';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';
import {
  advanceTime,
  mountApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../../support/renderApp';

function addJunk(phone: FakePhone) {
  addFile(phone, `${APP_CACHE}/first`, { sizeMb: 400 });
  addFile(phone, `${APP_CACHE}/second`, { sizeMb: 200 });
  addFile(phone, 'Editor/import.tmp', { sizeMb: 50 });
}

async function openCleaner(preparePhone: TestAppOptions['preparePhone'] = addJunk) {
  const app = await renderApp({ preparePhone });
  await pressButton(/^Cleaner/);
  return app;
}

async function confirmClean() {
  await pressButton(/^Clean \d/);
  await pressButton('Delete');
}

describe('Home', () => {
  async function createAppWithSummary(sizeMb: number) {
    const app = await createTestApp();
    addFile(app.phone, `${APP_CACHE}/first`, { sizeMb });
    await app.services.cleaner.runAnalysis();
    await app.restartApp();
    return app;
  }

  it('shows the stored junk total above 500 MB without reading the file tree', async () => {
    const app = await createAppWithSummary(501);
    const readDirectory = jest.spyOn(app.phone.fileSystem, 'readDirectory');

    await mountApp(app);

    expect(screen.getByText('501 MB of junk')).toBeOnTheScreen();
    expect(readDirectory).not.toHaveBeenCalledWith(STORAGE_PATH);
  });

  it('shows no card at 500 MB', async () => {
    await mountApp(await createAppWithSummary(500));

    expect(screen.getByText('500 MB to clean')).toBeOnTheScreen();
    expect(screen.queryByText(/of junk/)).not.toBeOnTheScreen();
  });

  it('shows no card after storage access is revoked', async () => {
    const app = await createAppWithSummary(900);
    app.phone.permissionGateway.setGranted('storage', false);

    await mountApp(app);

    expect(screen.getByRole('button', { name: /^Cleaner/ })).toHaveTextContent(/Needs permission/);
    expect(screen.queryByText(/of junk/)).not.toBeOnTheScreen();
  });

  it('drops the card after a clean', async () => {
    await openCleaner();
    await confirmClean();

    await openTab('Home');

    expect(screen.getByText('No junk found')).toBeOnTheScreen();
    expect(screen.queryByText(/of junk/)).not.toBeOnTheScreen();
  });
});

describe('Performance', () => {
  it('shows free space and what uses the rest', async () => {
    await renderApp({ preparePhone: phone => addFile(phone, 'DCIM/VID_1.mp4', { sizeMb: 2000 }) });

    await openTab('Performance');

    expect(screen.getByText('68 GB free')).toBeOnTheScreen();
    expect(screen.getByText('2 GB')).toBeOnTheScreen();
  });

  it('says so when less than a tenth is free', async () => {
    await renderApp({ preparePhone: phone => phone.storageGateway.addSystemData(65 * GIGABYTE) });

    await openTab('Performance');

    expect(screen.getByText('Only 5 GB free')).toBeOnTheScreen();
  });

  it('shows the latest clean', async () => {
    await openCleaner();
    await confirmClean();

    await openTab('Performance');

    expect(screen.getByText(/^650 MB freed today/)).toBeOnTheScreen();
  });
});

describe('Cleaner', () => {
  it('analyses once storage access is granted', async () => {
    await renderApp({ preparePhone: addJunk, deniedPermissions: ['storage'] });
    await pressButton(/^Cleaner/);

    await pressButton('Open settings');

    expect(await screen.findByRole('button', { name: 'Clean 650 MB' })).toBeOnTheScreen();
  });

  it('analyses again after a failure', async () => {
    const { phone } = await renderApp({ preparePhone: addJunk });
    jest.spyOn(phone.fileSystem, 'getStorageLayout').mockRejectedValueOnce(new Error('EIO'));
    await pressButton(/^Cleaner/);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Clean 650 MB' })).toBeOnTheScreen();
  });

  it('disables Clean when there is no junk', async () => {
    await openCleaner(phone => addFile(phone, 'DCIM/IMG_1.jpg'));

    expect(screen.getByText('No junk found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clean' })).toBeDisabled();
  });

  it('takes an unticked category out of the total', async () => {
    await openCleaner();

    await pressControl('checkbox', 'Cache');

    expect(screen.getByRole('button', { name: 'Clean 50 MB' })).toBeOnTheScreen();
  });

  it('shows a category as partly ticked after one of its items is unticked', async () => {
    await openCleaner();
    await pressButton(/^Cache/);

    await pressControl('checkbox', /^second/);
    await pressButton(/^Done/);

    expect(screen.getByRole('checkbox', { name: 'Cache' })).toBePartiallyChecked();
    expect(screen.getByRole('button', { name: 'Clean 450 MB' })).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { phone } = await openCleaner();
    await pressButton('Clean 650 MB');

    await pressButton('Cancel');

    expect(phone.fileSystem.listFiles(STORAGE_PATH)).toHaveLength(3);
  });

  it('shows progress, and the partial total after Cancel', async () => {
    const { phone } = await openCleaner(newPhone => {
      for (let index = 0; index < 20; index += 1) addFile(newPhone, `${APP_CACHE}/${index}`);
    });
    phone.fileSystem.setDeleteLatency(1000);
    await confirmClean();
    await advanceTime(1000);
    expect(screen.getByText('Freed so far')).toBeOnTheScreen();

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByText('8 MB freed')).toBeOnTheScreen();
    expect(screen.getByText(/^You stopped the clean/)).toBeOnTheScreen();
  });

  it('lists a file that could not be deleted', async () => {
    const { phone } = await openCleaner();
    phone.fileSystem.denyDeletion(`${STORAGE_PATH}/Editor/import.tmp`);

    await confirmClean();

    expect(screen.getByText('import.tmp')).toBeOnTheScreen();
    expect(screen.getByText('Android couldn’t delete it')).toBeOnTheScreen();
  });

  it("offers Android's dialog after a clean, and reports the measured difference", async () => {
    const { phone } = await openCleaner();
    phone.storageGateway.addOtherAppCache(820 * MEGABYTE);
    await confirmClean();

    await pressButton('Clear: Other apps’ cache');

    expect(screen.getByText('Free space grew by 820 MB')).toBeOnTheScreen();
  });

  it('lists a clean in the history', async () => {
    await openCleaner();
    await confirmClean();
    await pressButton('Done');

    await pressButton(/^Cleaning history/);

    expect(screen.getByText('Cache · Temporary files')).toBeOnTheScreen();
  });

  it('stores the auto-clean setting and its threshold', async () => {
    await openCleaner();
    await pressButton(/^Auto-clean/);

    await pressControl('switch', 'Clean weekly');
    await pressControl('radio', '1 GB');

    expect(screen.getByText('Weekly, from 1 GB', { includeHiddenElements: true })).toBeTruthy();
  });

  it('shows an installer unticked, with whether its app is installed', async () => {
    await openCleaner(phone => {
      phone.appInventory.installApp({ packageName: 'com.example.chess', label: 'Chess' });
      addFile(phone, 'Apps/chess.apk', { content: buildInstallerContent('com.example.chess', 1) });
    });

    await pressButton(/^APK installers/);
    await runInApp();

    expect(screen.getByRole('checkbox', { name: /Chess is installed/ })).not.toBeChecked();
  });
});

describe('Large files', () => {
  async function openLargeFiles() {
    const app = await openCleaner(phone => {
      addFile(phone, 'Movies/wedding.mp4', { sizeMb: 900 });
      addFile(phone, 'Images/first.iso', { sizeMb: 300 });
      addFile(phone, 'Images/second.iso', { sizeMb: 200 });
    });
    await pressButton(/^Large files/);
    return app;
  }

  it('has an unticked checkbox for each deletable file, and no other', async () => {
    await openLargeFiles();

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.getAllByRole('checkbox', { name: /\.iso/, checked: false })).toHaveLength(2);
  });

  it('names a ticked file in the confirmation', async () => {
    await openLargeFiles();
    await pressControl('checkbox', /^second\.iso/);
    await pressButton(/^Done/);

    await pressButton('Clean 200 MB');

    expect(screen.getByText('second.iso')).toBeOnTheScreen();
  });

  it('opens a video in another app', async () => {
    const { phone } = await openLargeFiles();

    await pressButton('Open: wedding.mp4');

    expect(phone.storageGateway.getOpenedPaths()).toEqual([`${STORAGE_PATH}/Movies/wedding.mp4`]);
  });

  it('says so when no app opens the file', async () => {
    const { phone } = await openLargeFiles();
    phone.storageGateway.setHasFileViewer(false);

    await pressButton('Open: wedding.mp4');

    expect(screen.getByText(/^No app on this phone opens/)).toBeOnTheScreen();
  });
});
