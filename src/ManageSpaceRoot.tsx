import { SheetHost } from './components/common/SheetHost';
import { ToastHost } from './components/common/Toast';
import { AppProviders, type RootProps } from './components/root/AppProviders';
import { ManageSpaceScreen } from './screens/vault/ManageSpaceScreen';

/** The root of ManageSpaceActivity.kt. */
export function ManageSpaceRoot(rootProps: RootProps) {
  return (
    <AppProviders {...rootProps}>
      <SheetHost>
        <ManageSpaceScreen />
      </SheetHost>
      <ToastHost />
    </AppProviders>
  );
}
