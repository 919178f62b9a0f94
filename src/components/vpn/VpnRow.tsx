export function VpnRow() {
  return null;
}
