import { BROWSER_PACKAGE_NAME } from '../../fakes/webShield/createFakeBrowser';
import { getSamplePackageName, installSampleApp } from '../../sampleData/appSamples';
import { SAMPLE_SITES } from '../../sampleData/webShieldSamples';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

const UNSUPPORTED_BROWSER_LABEL = 'Swift Browser';

export function WebShieldControls() {
  const { phone, resumeApp } = usePreview();
  const { browser, browserGateway, display } = phone;
  const { listed, reported } = SAMPLE_SITES;

  function setDefaultUnsupported(isUnsupported: boolean) {
    if (isUnsupported) installSampleApp(phone, UNSUPPORTED_BROWSER_LABEL, 'explore', '#7C3AED');
    browserGateway.setDefaultBrowser(
      isUnsupported ? getSamplePackageName(UNSUPPORTED_BROWSER_LABEL) : BROWSER_PACKAGE_NAME,
    );
    return resumeApp();
  }

  return (
    <ControlSection title="Browser">
      <CheckboxControl
        label="Default browser is unsupported"
        getValue={() => browserGateway.getDefaultBrowser() !== BROWSER_PACKAGE_NAME}
        setValue={setDefaultUnsupported}
      />
      <button onClick={() => display.showApps(BROWSER_PACKAGE_NAME)}>Open the browser</button>
      <button onClick={() => browser.loadUrl(listed.url)}>Visit a listed site</button>
      <button onClick={() => browser.loadUrl(reported.url)}>
        Visit a page that only the server knows
      </button>
      <button onClick={() => browser.openTab(listed.url)}>Listed site with no history</button>
      <button onClick={() => browser.loadUrl(listed.url, { isBackIntercepted: true })}>
        Listed site that intercepts Back
      </button>
    </ControlSection>
  );
}
