import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { usePolling, usePreview } from '../usePreview';

export function Launcher() {
  const { phone, resumeApp } = usePreview();
  const { appInventory, display } = phone;
  const apps = [...appInventory.getInstalledApps().values()].filter(app => app.hasLauncherIcon);
  usePolling();

  function openApp(packageName: string) {
    display.showApps(packageName);
    if (packageName === OWN_PACKAGE_NAME) void resumeApp();
  }

  return (
    <nav className="launcher" aria-label="Launcher">
      {apps.map(({ packageName, label }) => (
        <button key={packageName} onClick={() => openApp(packageName)}>
          <img src={appInventory.getIconUris().get(packageName)} alt="" />
          <span>{label}</span>
        </button>
      ))}
    </nav>
  );
}
