import { createTestApp, type TestAppOptions } from './createTestApp';
import { advanceUntilSettled, flushPromises } from './time';

/** Its host is in the sample definitions. */
export const LISTED_URL = 'https://harbor-bank.login.example/verify';
/** Only the reputation service knows it, and only this path of its host. */
export const REPORTED_URL = 'https://pages.example/parcel-fee';
export const ORDINARY_URL = 'https://news.example/today';

export async function createShieldTestApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  const { phone, services } = app;
  phone.urlReputationService.setVerdict(REPORTED_URL, 'malicious');

  return {
    ...app,
    isBlockPageVisible: phone.overlayGateway.isOverlayVisible,
    goBack: () => advanceUntilSettled(services.webShield.goBack()),

    /** No fake time passes. */
    async visitUrl(...parameters: Parameters<typeof phone.browser.loadUrl>) {
      phone.browser.loadUrl(...parameters);
      await flushPromises();
    },

    async showApp(packageName: string) {
      phone.display.showApps(packageName);
      await flushPromises();
    },
  };
}
