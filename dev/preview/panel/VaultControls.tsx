export function VaultControls() {
  return null;
}
