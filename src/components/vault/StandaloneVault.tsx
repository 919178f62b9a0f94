import { VaultFlow } from '../../screens/vault/VaultFlow';
import { SheetHost } from '../common/SheetHost';

/** The vault without the navigator, so that nothing else in Quillon can be reached from it. */
export function StandaloneVault({ onClose }: { onClose(): void }) {
  return (
    <SheetHost>
      <VaultFlow onClose={onClose} />
    </SheetHost>
  );
}
