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

const CONTROL_GROUPS = {
  Phone: [DeviceControls, AppLockControls, RealtimeControls],
  Threats: [ThreatControls, LookupControls, WebShieldControls, DefinitionsControls],
  Network: [WifiControls, VpnControls, SpeedTestControls],
  Storage: [CleanerControls, VaultControls],
  Privacy: [PrivacyControls, InsightsControls],
  Permissions: [PermissionControls, SettingsControls],
};

export function ControlPanel() {
  return (
    <aside className="panel" aria-label="Simulated phone controls">
      <header>
        <h1>Quillon preview</h1>
        <p>The app runs on a simulated phone. These controls change that phone.</p>
        <nav aria-label="Control groups">
          {Object.keys(CONTROL_GROUPS).map(name => (
            <a key={name} href={`#${name}`}>
              {name}
            </a>
          ))}
        </nav>
      </header>
      <div className="groups">
        {Object.entries(CONTROL_GROUPS).map(([name, components]) => (
          <div key={name} id={name}>
            <h2>{name}</h2>
            <div className="sections">
              {components.map((Controls, index) => (
                <Controls key={index} />
              ))}
            </div>
          </div>
        ))}
      </div>
    </aside>
  );
}
