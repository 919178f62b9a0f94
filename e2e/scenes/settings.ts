import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function showPermissions(preview: PreviewDriver) {
  await preview.runInPage(({ phone, resumeApp }) => {
    phone.permissionGateway.setGranted('accessibility', false);
    phone.permissionGateway.setGranted('backgroundLocation', false);
    return resumeApp();
  });
  await preview.openRoute('OwnPermissions');
}

async function showDisclosure(preview: PreviewDriver) {
  await showPermissions(preview);
  await preview.pressButton('common.allow');
  await preview.waitForText('permissions.disclosure.title');
}

async function requestBlockedAccessibility(
  preview: PreviewDriver,
  restriction: 'isInstalledFromFile' | 'isAdvancedProtectionOn',
) {
  await preview.runInPage(
    ({ phone }, name) => phone.permissionGateway.setRestrictions({ [name]: true }),
    restriction,
  );
  await showDisclosure(preview);
  await preview.pressButton('permissions.disclosure.agree');
  await preview.answerSystemDialog('Close');
}

export const SCENES: Scene[] = [
  { name: 'main', setUp: preview => preview.openRoute('Settings') },
  {
    name: 'notifications-denied',
    async setUp(preview) {
      await preview.runInPage(async ({ phone, services, resumeApp }) => {
        phone.permissionGateway.setGranted('notifications', false);
        await services.settings.updateSettings({ diagnosticsOptIn: true });
        await resumeApp();
      });
      await preview.openRoute('Settings');
    },
  },
  {
    name: 'language',
    async setUp(preview) {
      await preview.openRoute('Settings');
      await preview.pressButton('settings.language');
    },
  },
  { name: 'permissions', setUp: showPermissions },
  { name: 'accessibility-disclosure', setUp: showDisclosure },
  {
    name: 'restricted-settings',
    setUp: preview => requestBlockedAccessibility(preview, 'isInstalledFromFile'),
  },
  {
    name: 'advanced-protection',
    setUp: preview => requestBlockedAccessibility(preview, 'isAdvancedProtectionOn'),
  },
  { name: 'log-empty', setUp: preview => preview.openRoute('DiagnosticLog') },
  {
    name: 'log',
    async setUp(preview) {
      await preview.runInPage(async ({ phone, services }) => {
        await services.settings.updateSettings({ diagnosticsOptIn: true });
        phone.appInventory.installApp({ packageName: 'com.example.tides' });
        services.diagnostics.recordError('action.failed', new TypeError());
        await phone.appProcess.waitForEvents();
      });
      await preview.openRoute('DiagnosticLog');
    },
  },
  { name: 'about', setUp: preview => preview.openRoute('About') },
  { name: 'licenses', setUp: preview => preview.openRoute('Licenses') },
];
