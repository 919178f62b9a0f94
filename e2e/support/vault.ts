import type { PreviewDriver } from './previewTest';

export const PASSWORD = 'maple tide 42';

/** Shows an unlocked vault that has taken the newest `photoCount` photos out of the gallery. */
export async function openUnlockedVault(preview: PreviewDriver, photoCount: number) {
  await preview.runInPage(
    async ({ phone, services: { vault } }, options) => {
      await vault.setUpVault(options.password);
      const photos = phone.mediaStore.listPhotos().slice(0, options.photoCount).reverse();
      phone.photoPicker.queueSelection(...photos.map(photo => photo.path));
      const report = await vault.importPhotos();
      if (report?.operation === 'import') await vault.deleteOriginals(report.originals);
      await vault.dismissReport();
    },
    { password: PASSWORD, photoCount },
  );
  await preview.openRoute('Vault');
}
