export function VaultTile() {
  return null;
}
