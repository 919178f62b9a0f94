export function WifiTile() {
  return null;
}
