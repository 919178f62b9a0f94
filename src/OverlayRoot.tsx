import { OverlayContentView } from './components/overlay/OverlayContentView';
import { AppProviders, type RootProps } from './components/root/AppProviders';

/** The root of the second Activity. */
export function OverlayRoot(rootProps: RootProps) {
  return (
    <AppProviders {...rootProps}>
      <OverlayContentView />
    </AppProviders>
  );
}
