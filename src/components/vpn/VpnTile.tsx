export function VpnTile() {
  return null;
}
