export function BlockedSitesRow() {
  return null;
}
