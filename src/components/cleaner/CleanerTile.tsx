export function CleanerTile() {
  return null;
}
