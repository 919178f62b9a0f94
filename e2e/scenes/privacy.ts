import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function openPrivacyTab(preview: PreviewDriver) {
  await preview.openRoute('Privacy');
  await preview.waitForText('privacy.permissions.risks.high');
}

async function openAdvisor(preview: PreviewDriver) {
  await preview.runInPage(({ phone }) => {
    phone.deviceCredential.setCredentialSet(false);
    phone.privacyGateway.updateDeviceSecurity({
      securityPatchDate: '2023-05-01',
      userCertificates: [{ alias: 'user:1a2b3c4d.0', subjectName: 'CN=Example Proxy CA' }],
    });
  });
  await preview.openRoute('PrivacyAdvisor');
  await preview.waitForText('privacy.rules.noScreenLock.title');
}

async function openAppSheet(preview: PreviewDriver, label: string) {
  await preview.app.getByText(label).first().click();
  await preview.app.getByRole('dialog').waitFor();
}

async function selectStatus(preview: PreviewDriver, status: 'dismissed' | 'resolved') {
  const name = await preview.translateKey(`privacy.advisor.filters.${status}`);
  await preview.app.getByRole('radio', { name }).click();
}

function removeAllCauses(preview: PreviewDriver) {
  return preview.runInPage(({ phone }) => {
    for (const packageName of [...phone.appInventory.getInstalledApps().keys()])
      phone.privacyGateway.setAppAccess(packageName, {});
    phone.privacyGateway.updateDeviceSecurity({ hasUsbDebugging: false });
  });
}

export const SCENES: Scene[] = [
  { name: 'tab', setUp: openPrivacyTab },
  {
    name: 'tab-passed',
    async setUp(preview) {
      await removeAllCauses(preview);
      await openPrivacyTab(preview);
    },
  },
  { name: 'permissions', setUp: preview => preview.openRoute('AppPermissions') },
  {
    name: 'permissions-sheet',
    async setUp(preview) {
      await preview.openRoute('AppPermissions');
      await openAppSheet(preview, 'Sync Helper');
    },
  },
  {
    name: 'permissions-scope',
    async setUp(preview) {
      await preview.openRoute('AppPermissions');
      await preview.pressButton('privacy.permissions.scopeTitle');
    },
  },
  {
    name: 'permissions-no-match',
    async setUp(preview) {
      await preview.openRoute('AppPermissions');
      await preview.app.getByRole('textbox').fill('Calculator');
    },
  },
  { name: 'advisor', setUp: openAdvisor },
  {
    name: 'advisor-sheet',
    async setUp(preview) {
      await openAdvisor(preview);
      await openAppSheet(preview, 'Sync Helper');
    },
  },
  {
    name: 'advisor-dismissed',
    async setUp(preview) {
      await openAdvisor(preview);
      await openAppSheet(preview, 'Tunes');
      const name = await preview.translateKey('privacy.advisor.dismiss');
      await preview.app.getByRole('dialog').getByRole('button', { name }).click();
      await selectStatus(preview, 'dismissed');
    },
  },
  {
    name: 'advisor-resolved',
    async setUp(preview) {
      await openAdvisor(preview);
      await removeAllCauses(preview);
      await preview.runInPage(({ resumeApp }) => resumeApp());
      await selectStatus(preview, 'resolved');
    },
  },
  {
    name: 'advisor-unchecked',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => {
        phone.permissionGateway.setGranted('usageAccess', false);
        phone.privacyGateway.updateDeviceSecurity({ apiLevel: 37 });
        phone.privacyGateway.setAppAccessFailing(true);
      });
      await preview.openRoute('PrivacyAdvisor');
      await preview.waitForText('privacy.advisor.partial.title');
    },
  },
];
