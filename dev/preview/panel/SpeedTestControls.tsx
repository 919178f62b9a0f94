export function SpeedTestControls() {
  return null;
}
