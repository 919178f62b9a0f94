export function CleanerControls() {
  return null;
}
