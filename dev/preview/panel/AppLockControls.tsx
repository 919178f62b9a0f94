export function AppLockControls() {
  return null;
}
