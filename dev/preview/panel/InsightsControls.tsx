import { MEGABYTE, MINUTE_MS } from '../../../src/utils/units';
import { getSamplePackageName } from '../../sampleData/appSamples';
import { usePreview } from '../usePreview';
import { CheckboxControl, ControlSection } from './controls';

const CLIPS_PACKAGE_NAME = getSamplePackageName('Clips');
const BYTES_PER_MINUTE = 8 * MEGABYTE;

export function InsightsControls() {
  const { phone, resumeApp } = usePreview();
  const { appInventory, clock, connectivity, usageGateway } = phone;

  /** Moves the clock on as if the user had been in Clips, then returns to Quillon. */
  function simulateSession(durationMin: number) {
    const app = appInventory.getInstalledApps().get(CLIPS_PACKAGE_NAME);
    if (!app) return;
    const networkType = connectivity.getConnectionType() === 'wifi' ? 'wifi' : 'mobile';
    usageGateway.addSession(app.packageName, clock.getNow().getTime(), durationMin * MINUTE_MS);
    usageGateway.addTransfer({
      uid: app.uid,
      networkType,
      byteCount: durationMin * BYTES_PER_MINUTE,
    });
    clock.advanceTime(durationMin * MINUTE_MS);
    return resumeApp();
  }

  function setFailing(isFailing: boolean) {
    usageGateway.setFailing(isFailing);
    return resumeApp();
  }

  return (
    <ControlSection title="Insights">
      <button onClick={() => simulateSession(2)}>Use Clips for 2 minutes</button>
      <button onClick={() => simulateSession(30)}>Use Clips for 30 minutes</button>
      <CheckboxControl
        label="Usage queries fail"
        getValue={usageGateway.isFailing}
        setValue={setFailing}
      />
    </ControlSection>
  );
}
