import { LAUNCHER_PACKAGE_NAME } from '../../fakes/createFakeDisplay';
import { BROWSER_PACKAGE_NAME } from '../../fakes/webShield/createFakeBrowser';
import { getSamplePackageName } from '../../sampleData/appSamples';
import { usePreview } from '../usePreview';
import { BrowserApp } from './BrowserApp';
import { GalleryApp } from './GalleryApp';
import { Launcher } from './Launcher';

function StandInApp({ packageName }: { packageName: string }) {
  const { appInventory, overlayGateway } = usePreview().phone;
  return (
    <div className="stand-in-app">
      <img src={appInventory.getIconUris().get(packageName)} alt="" />
      <h2>{appInventory.getInstalledApps().get(packageName)?.label ?? packageName}</h2>
      <p>This window stands in for the app.</p>
      <button onClick={overlayGateway.openLauncher}>Close</button>
    </div>
  );
}

/** The window of any app but Quillon. */
export function AppWindow({ packageName }: { packageName: string }) {
  switch (packageName) {
    case LAUNCHER_PACKAGE_NAME:
      return <Launcher />;
    case BROWSER_PACKAGE_NAME:
      return <BrowserApp />;
    case getSamplePackageName('Gallery'):
      return <GalleryApp />;
    default:
      return <StandInApp packageName={packageName} />;
  }
}
