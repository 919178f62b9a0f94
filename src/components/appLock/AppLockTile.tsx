export function AppLockTile() {
  return null;
}
