import { AppLockControls } from './AppLockControls';
import { CleanerControls } from './CleanerControls';
import { DefinitionsControls } from './DefinitionsControls';
import { DeviceControls } from './DeviceControls';
import { InsightsControls } from './InsightsControls';
import { LookupControls } from './LookupControls';
import { PermissionControls } from './PermissionControls';
import { PrivacyControls } from './PrivacyControls';
import { RealtimeControls } from './RealtimeControls';
import { SettingsControls } from './SettingsControls';
import { SpeedTestControls } from './SpeedTestControls';
import { ThreatControls } from './ThreatControls';
import { VaultControls } from './VaultControls';
import { VpnControls } from './VpnControls';
import { WebShieldControls } from './WebShieldControls';
import { WifiControls } from './WifiControls';

export function ControlPanel() {
  return (
    <aside className="panel" aria-label="Simulated phone controls">
      <header>
        <h1>Quillon preview</h1>
        <p>The app runs on a simulated phone. These controls change that phone.</p>
      </header>
      <div className="sections">
        <DeviceControls />
        <ThreatControls />
        <PermissionControls />
        <LookupControls />
        <RealtimeControls />
        <SettingsControls />
        <DefinitionsControls />
        <WebShieldControls />
        <WifiControls />
        <VpnControls />
        <SpeedTestControls />
        <CleanerControls />
        <AppLockControls />
        <VaultControls />
        <PrivacyControls />
        <InsightsControls />
      </div>
    </aside>
  );
}
