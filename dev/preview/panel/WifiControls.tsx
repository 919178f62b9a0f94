export function WifiControls() {
  return null;
}
