export function VpnControls() {
  return null;
}
