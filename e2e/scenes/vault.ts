import type { ParseKeys } from 'i18next';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';
import { openUnlockedVault, PASSWORD } from '../support/vault';

const NEWEST_PHOTO_NAME = 'IMG_2041.jpg';

async function fillField(preview: PreviewDriver, labelKey: ParseKeys, text: string) {
  await preview.app.getByLabel(await preview.translateKey(labelKey), { exact: true }).fill(text);
}

async function openGrid(preview: PreviewDriver, photoCount = 6) {
  await openUnlockedVault(preview, photoCount);
  await preview.app.getByLabel(NEWEST_PHOTO_NAME).waitFor();
}

async function openLockedVault(preview: PreviewDriver) {
  await openUnlockedVault(preview, 0);
  await preview.pressButton('vault.grid.lock');
}

async function submitWrongPassword(preview: PreviewDriver) {
  await fillField(preview, 'vault.password.label', 'wrong password');
  await preview.pressButton('vault.unlock.action');
}

async function pickPhotos(preview: PreviewDriver, names: string[]) {
  await preview.pressButton('vault.grid.add');
  for (const name of names) await preview.app.getByRole('checkbox', { name }).check();
  await preview.app.getByRole('button', { name: `Add (${names.length})` }).click();
}

async function openDamagedPhoto(preview: PreviewDriver) {
  await openGrid(preview, 3);
  await preview.runInPage(async ({ phone: { fileSystem }, services }) => {
    const [item] = await services.vault.listItems(1);
    const { filesPath } = await fileSystem.getStorageLayout();
    for (const extension of ['photo', 'preview'])
      fileSystem.writeFile(`${filesPath}/vault/${item?.id}.${extension}`, '');
  });
  await preview.app.getByLabel(NEWEST_PHOTO_NAME).click();
  await preview.waitForText('vault.viewer.damaged');
}

async function selectPhotos(preview: PreviewDriver) {
  await openGrid(preview, 8);
  await preview.pressButton('vault.grid.options');
  await preview.pressButton('vault.grid.select');
  for (const index of [0, 2, 4]) await preview.app.getByRole('checkbox').nth(index).click();
}

export const SCENES: Scene[] = [
  { name: 'setup', setUp: preview => preview.openRoute('Vault') },
  {
    name: 'setup-warning',
    async setUp(preview) {
      await preview.openRoute('Vault');
      await fillField(preview, 'vault.password.label', PASSWORD);
      await fillField(preview, 'vault.password.repeat', PASSWORD);
      await preview.pressButton('common.continue');
    },
  },
  {
    name: 'wrong-password',
    async setUp(preview) {
      await openLockedVault(preview);
      await submitWrongPassword(preview);
      await preview.app.getByRole('alert').waitFor();
    },
  },
  {
    name: 'blocked',
    async setUp(preview) {
      await openLockedVault(preview);
      await preview.runInPage(async ({ services }) => {
        for (let index = 0; index < 5; index += 1) await services.vault.unlockVault('wrong');
      });
    },
  },
  { name: 'empty', setUp: preview => openUnlockedVault(preview, 0) },
  { name: 'grid', setUp: preview => openGrid(preview, 11) },
  {
    name: 'options',
    async setUp(preview) {
      await openGrid(preview);
      await preview.pressButton('vault.grid.options');
    },
  },
  { name: 'selection', setUp: selectPhotos },
  {
    name: 'delete-confirmation',
    async setUp(preview) {
      await selectPhotos(preview);
      await preview.pressButton('vault.delete.action');
    },
  },
  {
    name: 'viewer',
    async setUp(preview) {
      await openGrid(preview);
      await preview.app.getByLabel('IMG_2040.jpg').click();
    },
  },
  { name: 'viewer-damaged', setUp: openDamagedPhoto },
  {
    name: 'restore-failed',
    async setUp(preview) {
      await openDamagedPhoto(preview);
      await preview.pressButton('vault.restore.action');
      await preview.pressButton('vault.restore.confirm');
      await preview.waitForText('common.done');
    },
  },
  {
    name: 'import-permission',
    async setUp(preview) {
      await openUnlockedVault(preview, 0);
      await preview.runInPage(({ phone, resumeApp }) => {
        phone.permissionGateway.setGranted('storage', false);
        return resumeApp();
      });
      await preview.pressButton('vault.grid.add');
    },
  },
  {
    name: 'import-progress',
    async setUp(preview) {
      await openGrid(preview);
      await preview.runInPage(({ phone }) =>
        phone.imageProcessor.setScaler(() => new Promise(() => undefined)),
      );
      await pickPhotos(preview, ['IMG_2035.jpg', 'IMG_2034.jpg']);
    },
  },
  {
    name: 'import-result',
    async setUp(preview) {
      await openGrid(preview);
      await pickPhotos(preview, ['IMG_2035.jpg', 'IMG_2034.jpg', 'Cloud photo.jpg']);
      await preview.waitForText('vault.import.keepOriginals');
    },
  },
  {
    name: 'change-password',
    async setUp(preview) {
      await openUnlockedVault(preview, 0);
      await preview.pressButton('vault.grid.options');
      await preview.pressButton('vault.changePassword.title');
    },
  },
  {
    name: 'wipe',
    async setUp(preview) {
      await openLockedVault(preview);
      await preview.pressButton('vault.unlock.forgot');
    },
  },
  {
    name: 'key-unavailable',
    async setUp(preview) {
      await preview.runInPage(async ({ phone: { fileSystem }, services }) => {
        fileSystem.writeFile(
          `${(await fileSystem.getStorageLayout()).filesPath}/vault/key.json`,
          '',
        );
        services.changes.emit('vault');
      });
      await preview.openRoute('Vault');
      await preview.waitForText('vault.keyUnavailable.title');
    },
  },
  {
    name: 'clear-storage',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.appStorage.openManageSpace());
      await preview.waitForText('vault.manageSpace.heading');
    },
  },
];
